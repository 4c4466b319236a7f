import { MAX_DEVICE_COUNT } from '../domain/schemas';
import { ImportError } from './ImportError';

const MAX_FILE_BYTES = 32 * 2 ** 20;
export const FILE_FORMAT = 1;

/** A zone file has this key once for each device that is not deleted, in the device's status. */
const DEVICE_MARKER = new TextEncoder().encode('"subscriptionCapacity":');
/** Capital letters are rare in a zone file, so the search stops at few positions. */
const ANCHOR_BYTE = 'C'.charCodeAt(0);
const ANCHOR_OFFSET = DEVICE_MARKER.indexOf(ANCHOR_BYTE);

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES)
    throw new ImportError({ code: 'tooLarge', maxBytes: MAX_FILE_BYTES });
}

export function assertDeviceCount(deviceCount: number): void {
  if (deviceCount <= MAX_DEVICE_COUNT) return;
  throw new ImportError({ code: 'tooManyDevices', deviceCount, maxDeviceCount: MAX_DEVICE_COUNT });
}

/**
 * Returns a check for the consecutive chunks of a zone file, which throws once they hold too many
 * devices. It misses a marker that spans two chunks, so `assertDeviceCount` must still follow.
 */
export function createDeviceLimitCheck(): (chunk: Uint8Array) => void {
  let markerCount = 0;
  return (chunk) => {
    markerCount += countDeviceMarkers(chunk);
    if (markerCount <= MAX_DEVICE_COUNT) return;
    throw new ImportError({
      code: 'tooManyDevices',
      deviceCount: null,
      maxDeviceCount: MAX_DEVICE_COUNT,
    });
  };
}

function countDeviceMarkers(chunk: Uint8Array): number {
  let markerCount = 0;
  let anchorIndex = chunk.indexOf(ANCHOR_BYTE);
  while (anchorIndex >= 0) {
    const start = anchorIndex - ANCHOR_OFFSET;
    if (DEVICE_MARKER.every((byte, offset) => chunk[start + offset] === byte)) markerCount++;
    anchorIndex = chunk.indexOf(ANCHOR_BYTE, anchorIndex + 1);
  }
  return markerCount;
}
