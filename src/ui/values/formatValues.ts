export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

/** With a no-break space, so that the unit never wraps alone. */
export function formatKelvin(cctK: number): string {
  return `${Math.round(cctK)}\u00a0K`;
}

export function formatLux(lux: number): string {
  return `${Math.round(lux)}\u00a0lux`;
}

/** "7:30 pm" or "19:30". */
export function formatClockTime(minuteOfDay: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}
