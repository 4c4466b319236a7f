import type { Location } from './records/schemas';

/** "51.51° N, 0.13° W". A hundredth of a degree moves the sun by a few seconds. */
export function formatLocation({ latitude, longitude }: Location): string {
  const format = (degrees: number, [positive, negative]: string): string =>
    `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negative : positive}`;
  return `${format(latitude, 'NS')}, ${format(longitude, 'EW')}`;
}
