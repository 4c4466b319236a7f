import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';

import type { ConnectOptions } from '../../../src/bluetooth/BleCentral';
import { PlxBleCentral } from '../../../src/platform/ble/PlxBleCentral';
import { systemClock, waitFor } from '../../../src/runtime/clock';
import { FakePhoneSystem } from '../../fakes/FakePhoneSystem';
import {
  FakeBleManager,
  PROVISIONING_SERVICE,
  PROXY_SERVICE,
  SUBSCRIBE_DURATION_MS,
} from './FakeBleManager';

const TIMEOUT_MS = 4000;
const createPendingPromise = () => new Promise<never>(() => {});

function createCentral() {
  const manager = new FakeBleManager();
  const system = new FakePhoneSystem();
  const createManager = jest.fn(() => manager as never);
  const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
  const central = new PlxBleCentral({ createManager, system, clock: systemClock, logger });
  const scanListener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  const options = {
    service: 'proxy' as const,
    shouldRefreshGatt: false,
    timeoutMs: TIMEOUT_MS,
    onNotification: jest.fn(),
    onDisconnect: jest.fn(),
  };
  return { central, manager, system, createManager, scanListener, options };
}

async function createReadyCentral() {
  const setup = createCentral();
  await setup.central.requestAccess();
  return setup;
}

async function openConnection(central: PlxBleCentral, options: ConnectOptions) {
  const connection = central.connect('node', options);
  await jest.advanceTimersByTimeAsync(2 * SUBSCRIBE_DURATION_MS);
  return connection;
}

async function createConnection() {
  const setup = await createReadyCentral();
  return { ...setup, connection: await openConnection(setup.central, setup.options) };
}

function setAndroid(apiLevel: number, isGranted: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});
afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test('creates no manager before access is requested, because iOS would prompt', () => {
    const { central, createManager } = createCentral();
    expect(central.getState()).toBe('unknown');
    expect(createManager).not.toHaveBeenCalled();
  });

  test('resolves the request once the user has answered the iOS prompt', async () => {
    const { central, manager } = createCentral();
    manager.state = State.Unknown;
    const request = central.requestAccess();
    await jest.advanceTimersByTimeAsync(60_000);
    manager.emitState(State.Unauthorized);
    expect(await request).toBe('denied');
  });

  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expected) => {
    const requestMultiple = setAndroid(apiLevel, false);
    await createReadyCentral();
    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  test('is denied without the Android permission, although the adapter is on', async () => {
    setAndroid(34, false);
    const { central } = await createReadyCentral();
    await jest.advanceTimersByTimeAsync(0);
    expect(central.getState()).toBe('denied');
  });

  test('becomes ready when the user returns from granting the permission in Settings', async () => {
    setAndroid(34, false);
    const { central, system } = await createReadyCentral();
    setAndroid(34, true);
    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(central.getState()).toBe('ready');
  });

  test('becomes ready when Quick Settings closes after location was off', async () => {
    setAndroid(30, true);
    jest.mocked(AppState.addEventListener).mockClear();
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    manager.emitScanResult({ errorCode: BleErrorCode.LocationServicesDisabled });
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'focus') listener('active');
    }
    await jest.advanceTimersByTimeAsync(0);
    expect(central.getState()).toBe('ready');
  });

  test('refuses to connect while Bluetooth is off', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.emitState(State.PoweredOff);
    await expect(central.connect('node', options)).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('scanning', () => {
  test('scans for both mesh services at low latency, with duplicates', async () => {
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      [PROVISIONING_SERVICE, PROXY_SERVICE],
      { scanMode: ScanMode.LowLatency, allowDuplicates: true },
      expect.any(Function),
    );
  });

  test('decodes the service data of an advertisement', async () => {
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    const serviceData = { [PROVISIONING_SERVICE]: 'AQL/' };
    manager.emitScanResult(null, { id: 'node', localName: 'Panel', rssi: -60, serviceData });
    expect(scanListener.onAdvertisement).toHaveBeenCalledWith({
      peripheralId: 'node',
      service: 'provisioning',
      serviceData: Uint8Array.of(1, 2, 255),
      name: 'Panel',
      rssi: -60,
    });
  });

  test('ignores an advertisement without service data', async () => {
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    manager.emitScanResult(null, { id: 'node', rssi: -60, serviceData: null });
    expect(scanListener.onAdvertisement).not.toHaveBeenCalled();
  });

  test('leaves no listener behind when a scan is started twice', async () => {
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    central.startScan(scanListener)();
    expect(manager.scanListeners.size).toBe(0);
  });

  test.each([
    [BleErrorCode.ScanStartFailed, 'scanFailed', 'ready'],
    [BleErrorCode.LocationServicesDisabled, 'unavailable', 'locationOff'],
    [BleErrorCode.BluetoothUnauthorized, 'unavailable', 'denied'],
  ])('reports scan error %i as %s, in state %s', async (errorCode, code, state) => {
    const { central, manager, scanListener } = await createReadyCentral();
    central.startScan(scanListener);
    manager.emitScanResult({ errorCode });
    expect(scanListener.onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
    expect(central.getState()).toBe(state);
  });
});

describe('connecting', () => {
  test('passes a timeout, an MTU and the GATT refresh to ble-plx', async () => {
    const { central, manager, options } = await createReadyCentral();
    await openConnection(central, { ...options, shouldRefreshGatt: true });
    expect(manager.connectToDevice).toHaveBeenCalledWith('node', {
      timeout: TIMEOUT_MS + 1000,
      requestMTU: 247,
      refreshGatt: 'OnConnected',
    });
  });

  test('takes the write length from the MTU that discovery reports', async () => {
    const { connection } = await createConnection();
    expect(connection.maxWriteLength).toBe(66);
  });

  test('reports status 133 as a failed connection', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.connectToDevice.mockRejectedValue({ errorCode: 201, androidErrorCode: 133 });
    await expect(central.connect('node', options)).rejects.toMatchObject({
      code: 'connectionFailed',
    });
  });

  test('disconnects when the cached GATT table lacks the service', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.discoveredDevice.serviceUUIDs = [PROVISIONING_SERVICE];
    await expect(central.connect('node', options)).rejects.toMatchObject({
      code: 'serviceNotFound',
    });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('node');
  });

  test('fails when discovery never finishes', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(createPendingPromise);
    const failure = central.connect('node', options).catch((error) => error);
    await jest.runAllTimersAsync();
    expect(await failure).toMatchObject({ code: 'connectionFailed' });
  });

  test('cancels the native attempt when the signal aborts', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.connectToDevice.mockImplementation(createPendingPromise);
    const controller = new AbortController();
    const attempt = central.connect('node', { ...options, signal: controller.signal });
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    await expect(attempt).rejects.toMatchObject({ code: 'connectionFailed' });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('node');
  });

  test('ends a connection that opens after its attempt was cancelled', async () => {
    const { central, manager, options } = await createReadyCentral();
    manager.connectToDevice.mockImplementation(() => waitFor(systemClock, 500));
    const controller = new AbortController();
    central.connect('node', { ...options, signal: controller.signal }).catch(jest.fn());
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    manager.cancelDeviceConnection.mockClear();
    await jest.advanceTimersByTimeAsync(500);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('node');
  });

  test('delivers a notification once after five reconnections', async () => {
    const { central, manager, options } = await createConnection();
    for (let count = 0; count < 5; count++) {
      manager.emitDisconnect();
      await openConnection(central, options);
    }
    manager.emitNotification('AQI=');
    expect(options.onNotification.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
  });
});

describe('subscribing to Data Out', () => {
  test.each([
    ['provisioning', PROVISIONING_SERVICE],
    ['proxy', PROXY_SERVICE],
  ] as const)('delivers the first write to the %s service', async (service, serviceUuid) => {
    const { central, manager, options } = await createReadyCentral();
    manager.discoveredDevice.serviceUUIDs = [serviceUuid];
    void central
      .connect('node', { ...options, service })
      .then((connection) => connection.write(Uint8Array.of(1, 2, 255)));
    await jest.advanceTimersByTimeAsync(2 * SUBSCRIBE_DURATION_MS);
    expect(manager.acceptedWrites).toEqual(['AQL/']);
  });

  describe('on iOS, before the node has confirmed', () => {
    async function startSubscribing() {
      jest.replaceProperty(Platform, 'OS', 'ios');
      const setup = await createReadyCentral();
      setup.manager.confirmsSubscription = false;
      const outcome = setup.central.connect('node', setup.options).catch((error) => error);
      await jest.advanceTimersByTimeAsync(SUBSCRIBE_DURATION_MS);
      return { ...setup, outcome };
    }

    test('fails the connection at the timeout', async () => {
      const { outcome } = await startSubscribing();
      await jest.runAllTimersAsync();
      expect(await outcome).toMatchObject({ code: 'connectionFailed' });
    });

    test('fails the connection when the node refuses the subscription', async () => {
      const { manager, outcome } = await startSubscribing();
      manager.emitSubscriptionError();
      expect(await outcome).toMatchObject({ code: 'connectionFailed' });
    });

    test('stops polling when the link is lost', async () => {
      const { manager } = await startSubscribing();
      manager.emitDisconnect();
      manager.characteristicsForDevice.mockClear();
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
      expect(manager.characteristicsForDevice).not.toHaveBeenCalled();
    });

    test('delivers a notification, such as the beacon of a proxy', async () => {
      const { manager, options } = await startSubscribing();
      manager.emitNotification('AQI=');
      expect(options.onNotification).toHaveBeenCalledWith(Uint8Array.of(1, 2));
    });
  });
});

describe('an open connection', () => {
  test('writes base64 to Data In without response', async () => {
    const { connection, manager } = await createConnection();
    await connection.write(Uint8Array.of(1, 2, 255));
    expect(manager.writeCharacteristicWithoutResponseForDevice).toHaveBeenCalledWith(
      'node',
      PROXY_SERVICE,
      '00002add-0000-1000-8000-00805f9b34fb',
      'AQL/',
    );
  });

  test('ends when a write stalls', async () => {
    const { connection, manager, options } = await createConnection();
    manager.writeCharacteristicWithoutResponseForDevice.mockImplementation(createPendingPromise);
    const failure = connection.write(Uint8Array.of(1)).catch((error) => error);
    await jest.runAllTimersAsync();
    expect(await failure).toMatchObject({ code: 'disconnected' });
    expect(options.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('reports a lost link once', async () => {
    const { manager, options } = await createConnection();
    manager.emitDisconnect();
    await jest.runAllTimersAsync();
    expect(options.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report a deliberate disconnect', async () => {
    const { connection, options } = await createConnection();
    await connection.disconnect();
    expect(options.onDisconnect).not.toHaveBeenCalled();
  });

  test('ends when Bluetooth is switched off', async () => {
    const { manager, options } = await createConnection();
    manager.emitState(State.PoweredOff);
    expect(options.onDisconnect).toHaveBeenCalledTimes(1);
  });
});
