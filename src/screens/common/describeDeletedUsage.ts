import { parseTimeOfDay } from '../../domain/programs/localTime';
import { formatCount, formatList } from '../../domain/labels';
import type { SwitchBinding, Timer } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';

/** One sentence each on the timers and the buttons that are deleted with their target. */
export function describeDeletedUsage(
  data: ZoneData,
  { timers, bindings }: { timers: Timer[]; bindings: SwitchBinding[] },
  formatTime: (minuteOfDay: number) => string,
): string[] {
  const times = timers.map((timer) => formatTime(parseTimeOfDay(timer.time)));
  const switchIds = new Set(bindings.map((binding) => binding.switchDeviceId));
  const switchNames = [...switchIds].flatMap((id) => data.devices.get(id)?.name ?? []);
  return [
    timers.length > 0 &&
      `This also deletes ${formatCount(timers.length, 'timer')}, at ${formatList(times)}.`,
    bindings.length > 0 &&
      `${formatCount(bindings.length, 'button')} on ${formatList(switchNames)} will do nothing.`,
  ].filter((sentence) => sentence !== false);
}
