import { formatCount } from '../../domain/labels';

/** Says "exported", not "backed up": the share sheet does not report whether the file was kept. */
export function describeUnexportedDevices(deviceCount: number): string {
  return `${formatCount(deviceCount, 'device')} not exported yet`;
}
