// A light runs its timers and curve points without a message, so the app derives them from the time.
import { findNextRunMs, formatTimeOfDay } from '../../domain/programs/localTime';
import type { Setting } from '../../domain/settings/setting';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import type { DeviceLink } from '../clients/deviceLink';
import type { TimedCommand } from './commandEffects';

/** Every entry of the present month has run within it. */
const WEEK_MS = 7 * 24 * 60 * 60_000;

/** By the phone's clock, when the light next runs one of its entries. Infinity if it runs none. */
export function findNextEntryMs(link: DeviceLink, afterMs: number): number {
  return Math.min(...listEntries(link).map((entry) => findEntryRunMs(link, entry, afterMs)));
}

/** What the light's scheduler has done since `startMs`. */
export function listScheduledCommands(link: DeviceLink, startMs: number): TimedCommand[] {
  const nowMs = link.context.clock.getTimeMs();
  const commands: TimedCommand[] = [];
  for (const entry of listEntries(link)) {
    let timeMs = findEntryRunMs(link, entry, Math.max(startMs, nowMs - WEEK_MS));
    for (; timeMs <= nowMs; timeMs = findEntryRunMs(link, entry, timeMs)) {
      commands.push({ timeMs, command: createCommand(entry) });
    }
  }
  return commands;
}

function listEntries({ context, device }: DeviceLink): Setting<'schedule'>[] {
  if (context.zoneClock.hasLostClock(device)) return [];
  return getLastKnownSettings(context.statuses.get(device.id).settings).list('schedule');
}

function findEntryRunMs(
  { context: { zoneClock } }: DeviceLink,
  { secondOfDay, weekdays, months, dayOfMonth }: Setting<'schedule'>,
  afterMs: number,
): number {
  const offsetMs = (secondOfDay % 60) * 1000 - (zoneClock.differenceMs ?? 0);
  const time = formatTimeOfDay(Math.floor(secondOfDay / 60));
  const timer = { time, weekdays, months, dayOfMonth, enabled: true };
  return (findNextRunMs(timer, zoneClock.timeZone, afterMs - offsetMs) ?? Infinity) + offsetMs;
}

function createCommand({
  action,
  sceneNumber,
  fadeS,
}: Setting<'schedule'>): TimedCommand['command'] {
  return action === 'recall'
    ? { opcode: 'SCENE_RECALL', params: { sceneNumber, transitionMs: fadeS * 1000 } }
    : { opcode: 'ON_OFF_SET', params: { isOn: action === 'on' } };
}
