import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** iOS has no entry here: it prompts by itself and reports a refusal as the adapter's state. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasBluetoothPermission(): Promise<boolean> {
  const checks = listRuntimePermissions().map((name) => PermissionsAndroid.check(name));
  return (await Promise.all(checks)).every((isGranted) => isGranted);
}

export async function requestBluetoothPermission(): Promise<void> {
  if (await hasBluetoothPermission()) return;
  await PermissionsAndroid.requestMultiple(listRuntimePermissions());
}
