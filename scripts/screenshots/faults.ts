import type { Simulator } from '../../dev/Simulator';

// These functions run in the page, so they refer to nothing but their parameter.

export function turnBluetoothOff(simulator: Simulator): void {
  simulator.setBluetoothState('off');
}

export function denyBluetooth(simulator: Simulator): void {
  simulator.setBluetoothState('denied');
}

/** Leaves the phone without a proxy to connect to. */
export function cutAllPower({ mesh }: Simulator): void {
  for (const node of mesh.nodes) node.cutPower();
}

export function restoreAllPower({ mesh }: Simulator): void {
  for (const node of mesh.nodes) node.restorePower();
}

export function cutOneKitchenLight(simulator: Simulator): void {
  simulator.getNode('Kitchen Light 2').cutPower();
}

export function failKeystore(simulator: Simulator): void {
  simulator.launchError = new Error(
    "Could not decrypt the value for key 'storageEncryptionKey' under keychain 'key_v1'. Caused by: Keystore operation failed",
  );
}
