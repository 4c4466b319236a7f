import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, turnBluetoothOff } from '../faults';

const path = 'network-check';

async function checkNetwork(app: AppDriver): Promise<void> {
  await app.press('Check the network');
  await app.advanceTime(360_000);
}

/** Leaves the phone's proxy one faint link to the zone. */
function weakenProxyLinks({ mesh, radio }: Simulator): void {
  const proxy = mesh.nodes.find(({ isConnected }) => isConnected);
  if (radio.kind !== 'air' || !proxy) throw new Error('The phone has no proxy on simulated air');
  const others = mesh.nodes.filter((node) => node !== proxy);
  const relay = others.find(({ isRelayEnabled }) => isRelayEnabled);
  for (const node of others) radio.air.setSignalDbm(proxy, node, node === relay ? -89 : -120);
}

/** Leaves a light one faint link to a relay, and its links to the nodes that do not relay. */
function isolateOneLight({ mesh, radio }: Simulator): void {
  const light = mesh.nodes.find(
    (node) => node.isLight && !node.isRelayEnabled && !node.isConnected,
  );
  if (radio.kind !== 'air' || !light) throw new Error('No light on simulated air has relaying off');
  const relays = mesh.nodes.filter((node) => node.isRelayEnabled || node.isConnected);
  const linkedRelay = relays.find(({ room }) => room === light.room);
  for (const node of relays) radio.air.setSignalDbm(light, node, node === linkedRelay ? -90 : -120);
}

defineCases('network-check', {
  empty: { scenario: 'emptyZone', path, expectedText: 'No network to check' },
  start: { path, expectedText: 'Find weak links' },
  'in-progress': {
    path,
    act: async (app) => {
      await app.press('Check the network');
      await app.freezeAfter(6000);
    },
    expectedText: 'Asking each device',
  },
  stopped: {
    path,
    act: (app) => app.press('Check the network', 'Stop'),
    expectedText: 'Check stopped',
  },
  'connection-lost': {
    path,
    act: async (app) => {
      await app.press('Check the network');
      await app.simulate(cutAllPower);
      await app.advanceTime(60_000);
    },
    expectedText: 'The check didn’t finish',
  },
  'small-zone': {
    scenario: 'mixedBrands',
    path,
    act: checkNetwork,
    expectedText: 'devices answer',
  },
  'weak-link': {
    scenario: 'radioRange',
    path,
    act: checkNetwork,
    expectedText: 'has a weak link',
    isMainScreen: true,
  },
  'weak-proxy': {
    scenario: 'radioRange',
    path,
    act: async (app) => {
      await app.simulate(weakenProxyLinks);
      await checkNetwork(app);
    },
    expectedText: 'probably for one reason',
  },
  'suggested-relay': {
    scenario: 'radioRange',
    path,
    act: async (app) => {
      await app.simulate(isolateOneLight);
      await checkNetwork(app);
    },
    expectedText: 'reaches it and can relay',
  },
  'out-of-date': {
    scenario: 'radioRange',
    path,
    act: async (app) => {
      await app.simulate(isolateOneLight);
      await checkNetwork(app);
      await app.press(/^Make .* a relay$/);
      await app.advanceTime(300_000);
    },
    expectedText: 'Out of date',
  },
  tuning: {
    scenario: 'large',
    path,
    act: (app) => app.freezeOnText('Tuning the network'),
    expectedText: 'Tuning the network',
  },
  large: { scenario: 'large', path, act: checkNetwork, expectedText: '490 of 500 devices answer' },
  'long-names': { scenario: 'longNames', path, act: checkNetwork, expectedText: 'doesn’t answer' },
  'bluetooth-off': { path, arrange: turnBluetoothOff, expectedText: 'is off' },
});
