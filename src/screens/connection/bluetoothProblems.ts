import type { BluetoothState } from '../../mesh/transport';

export interface BluetoothProblem {
  chipLabel: string;
  title: string;
  /** The cause and the fix. */
  message: string;
  canOpenSettings: boolean;
}

const BLUETOOTH_PROBLEMS: Partial<Record<BluetoothState, BluetoothProblem>> = {
  off: {
    chipLabel: 'Bluetooth off',
    title: 'Bluetooth is off',
    message: 'The app talks to your lights over Bluetooth. Turn it on to add or control devices.',
    canOpenSettings: true,
  },
  denied: {
    chipLabel: 'No permission',
    title: 'Bluetooth isn’t allowed',
    message:
      'The app needs your permission to find your lights. Allow Bluetooth or Nearby devices in its settings.',
    canOpenSettings: true,
  },
  locationOff: {
    chipLabel: 'Location off',
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth devices only while Location is on. The app never reads where you are.',
    canOpenSettings: true,
  },
  unsupported: {
    chipLabel: 'No Bluetooth',
    title: 'This device has no Bluetooth LE',
    message: 'Use another phone or tablet to add or control devices.',
    canOpenSettings: false,
  },
};

export function findBluetoothProblem(state: BluetoothState): BluetoothProblem | undefined {
  return BLUETOOTH_PROBLEMS[state];
}
