import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

/** Makes the stored statuses those of a release that counted timeouts in Run and had other programs. */
function storeLegacySettings({ services: { keyValueStore } }: Simulator): void {
  const oldProperties: Record<string, string> = {
    runTimeMs: 'prolongTimeMs',
    prolongTimeMs: 'runTimeMs',
  };
  for (const key of keyValueStore.listKeys().filter((each) => each.includes('/status/'))) {
    const { version, value } = JSON.parse(keyValueStore.get(key) ?? '');
    const settings: { setting: { kind: string; property?: string } }[] = value.settings;
    if (settings.some(({ setting }) => setting.kind === 'scene')) {
      for (const { setting } of settings) {
        setting.property &&= oldProperties[setting.property] ?? setting.property;
      }
    }
    value.settings = settings.filter(
      ({ setting }) => !['scene', 'schedule'].includes(setting.kind),
    );
    value.hasLegacySettings = true;
    keyValueStore.set(key, JSON.stringify({ version, value }));
  }
}

async function startUpdate(app: AppDriver): Promise<void> {
  await app.press(/^Update \d+ devices/);
}

const arrange = storeLegacySettings;

defineCases('update', {
  card: { path: '', arrange, expectedText: 'Update available for' },
  'sync-status': { path: 'sync', arrange, expectedText: 'Update available for' },
  offer: { path: 'update', arrange, expectedText: 'devices to update', isMainScreen: true },
  'long-names': {
    scenario: 'longNames',
    path: 'update',
    arrange,
    expectedText: 'Scenes are stored again',
  },
  disconnected: {
    path: 'update',
    arrange,
    act: (app) => app.simulate(turnBluetoothOff),
    expectedText: 'devices to update',
  },
  running: {
    path: 'update',
    arrange,
    act: async (app) => {
      await startUpdate(app);
      await app.freezeAfter(4000);
    },
    expectedText: 'Updating…',
  },
  'partly-failed': {
    path: 'update',
    arrange,
    act: async (app) => {
      await app.simulate((simulator) => simulator.getNode('Kitchen Light 2').cutPower());
      await startUpdate(app);
      await app.advanceTime(400_000);
    },
    expectedText: 'not updated yet',
  },
  'up-to-date': { path: 'update', expectedText: 'No update to start' },
  group: { path: 'groups/{Boardroom}', arrange, expectedText: 'Update available' },
  'sensor-settings': { path: 'groups/{Boardroom}/sensors', arrange, expectedText: 'also updates' },
  'energy-code': { path: 'energy-code', arrange, expectedText: 'Update them first' },
});
