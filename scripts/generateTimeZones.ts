// Writes the time zone picker's list from the Unicode CLDR data in Node, since Hermes can list
// neither time zones nor countries. Run it with `npx tsx scripts/generateTimeZones.ts`.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/screens/timeZone/timeZones.json';
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Newer versions of Node have the method, and older ones the property. */
type RegionLocale = Intl.Locale & { getTimeZones?: () => string[]; timeZones?: string[] };

function getGenericName(timeZone: string): string | undefined {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  const name = format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value;
  return name?.startsWith('GMT') ? undefined : name;
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const descriptions = new Map([['UTC', 'Coordinated Universal Time']]);
for (const region of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
  const locale: RegionLocale = new Intl.Locale('und', { region });
  for (const id of locale.getTimeZones?.() ?? locale.timeZones ?? []) {
    descriptions.set(id, [countryNames.of(region), getGenericName(id)].filter(Boolean).join(' · '));
  }
}
const entries = [...descriptions].sort(([first], [second]) => first.localeCompare(second));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
