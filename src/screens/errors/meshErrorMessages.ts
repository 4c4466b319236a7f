import { MeshError, type MeshErrorCode } from '../../mesh/errors';

export const MESH_ERROR_MESSAGES: Record<MeshErrorCode, string> = {
  bluetoothUnavailable: 'Bluetooth isn’t available. Turn it on and try again.',
  disconnected: 'Not connected to the lights. Move closer to one and try again.',
  deviceNotFound: 'Not found. Check its power and move closer.',
  connectionFailed: 'Couldn’t connect. Move closer and try again.',
  staleGattCache: 'Couldn’t connect. Turn Bluetooth off and on in Settings, then try again.',
  timeout: 'Didn’t answer. Move closer.',
  cancelled: 'Stopped before it finished.',
  oobRequired: 'It asks for a security code, which this app can’t enter. Use its maker’s app.',
  authenticationFailed:
    'It failed the security check. Switch its power off and on, then try again.',
  provisioningFailed: 'It refused to join. Switch its power off and on, then try again.',
  refused: 'The device refused the change. Check devices to see what it holds.',
};

export function describeMeshError(error: unknown): string | undefined {
  return error instanceof MeshError ? MESH_ERROR_MESSAGES[error.code] : undefined;
}
