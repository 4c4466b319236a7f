import type { BluetoothState } from '../../mesh/transport';
import { useAppStore } from '../common/storeHooks';
import { useAction } from '../common/useAction';

export interface BluetoothProblem {
  chipLabel: string;
  title: string;
  /** The cause and the fix. */
  message: string;
  /** Absent when no setting fixes the problem. */
  openSettings?: () => void;
}

const PROBLEM_TEXTS: Partial<Record<BluetoothState, BluetoothProblem>> = {
  off: {
    chipLabel: 'Bluetooth off',
    title: 'Bluetooth is off',
    message: 'The app talks to your lights over Bluetooth. Turn it on to add or control devices.',
  },
  denied: {
    chipLabel: 'No permission',
    title: 'Bluetooth isn’t allowed',
    message:
      'The app needs your permission to find your lights. Allow Bluetooth or Nearby devices in its settings.',
  },
  locationOff: {
    chipLabel: 'Location off',
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth devices only while Location is on. The app never reads where you are.',
  },
  unsupported: {
    chipLabel: 'No Bluetooth',
    title: 'This device has no Bluetooth LE',
    message: 'Use another phone or tablet to add or control devices.',
  },
};

/** Undefined while Bluetooth works. Call it in an `observer`. */
export function useBluetoothProblem(): BluetoothProblem | undefined {
  const { bluetooth } = useAppStore();
  const { runAction } = useAction();
  const texts = PROBLEM_TEXTS[bluetooth.state];
  if (!texts || bluetooth.state === 'unsupported') return texts;
  return { ...texts, openSettings: () => void runAction(() => bluetooth.openSettings()) };
}
