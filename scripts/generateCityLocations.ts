// Writes the latitude and longitude of each time zone's city, from zone.tab of the IANA time zone
// database, which is in the public domain. Run it with `npx tsx scripts/generateCityLocations.ts`.
import { readFileSync, writeFileSync } from 'node:fs';

const INPUT_PATH = '/usr/share/zoneinfo/zone.tab';
const OUTPUT_PATH = 'src/domain/cityLocations.json';
/** ISO 6709, with optional seconds: "+513030-0000731". */
const LINE = /^\w\w\t([+-])(\d\d)(\d\d)\d*([+-])(\d{3})(\d\d)\d*\t(\S+)/gm;

function toDegrees([sign, degrees, minutes]: string[]): number {
  return Number(`${sign}${(Number(degrees) + Number(minutes) / 60).toFixed(2)}`);
}

const lines = [...readFileSync(INPUT_PATH, 'utf8').matchAll(LINE)].map(
  (match) => `  "${match[7]}": [${toDegrees(match.slice(1))}, ${toDegrees(match.slice(4))}]`,
);
writeFileSync(OUTPUT_PATH, `{\n${lines.sort().join(',\n')}\n}\n`);
