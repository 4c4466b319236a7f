import { MAX_DEVICE_COUNT } from '../domain/records/schemas';
import { ImportError } from './ImportError';

const MAX_FILE_BYTES = 32 * 2 ** 20;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES)
    throw new ImportError({ code: 'tooLarge', maxBytes: MAX_FILE_BYTES });
}

export function assertDeviceCount(deviceCount: number): void {
  if (deviceCount <= MAX_DEVICE_COUNT) return;
  throw new ImportError({ code: 'tooManyDevices', deviceCount, maxDeviceCount: MAX_DEVICE_COUNT });
}
