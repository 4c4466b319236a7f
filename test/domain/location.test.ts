import { formatLocation, parseLocation } from '../../src/domain/location';

test.each([
  '51.5, -0.12',
  '51.5 -0.12',
  '51.5,-0.12',
  '(51.50, −0.12)',
  '51,5; -0,12',
  '51,5, -0,12',
  '51,5 N 0,12 W',
  '51.5°n 0.12°w',
  '0.12 W, 51.5 N',
  'N 51.5 W 0.12',
  `51°30'00"N 0°07'12"W`,
  '51°30′N 0°7′W',
  '51º 30’ N, 0º 7’ W',
  "N 51° 30.0' W 000° 07.2'",
  '51 30 N 0 7 W',
  "51° 30' -0° 7'",
  'Lat: 51.5, Long: -0.12',
  'geo:51.5,-0.12',
  'https://www.google.com/maps/@51.5,-0.12,15z',
  'https://maps.apple.com/?ll=51.5,-0.12&q=Office',
])('reads %s', (text) => {
  expect(parseLocation(text)).toEqual({ latitude: 51.5, longitude: -0.12 });
});

test.each([
  '',
  'London',
  '51.5',
  '51,5',
  '51.5, -0.12, 30',
  '91, 0',
  '0, 181',
  '51.5 N 0.12 S',
  '51.5 E 0.12 W',
  '51.5 N 7.1 O',
  '-51.5 N 0.12 W',
  "51°61'N 0°7'W",
  'lon -0.12 lat 51.5',
])('refuses "%s"', (text) => {
  expect(parseLocation(text)).toBeNull();
});

test('reads what it shows', () => {
  const sydney = { latitude: -33.87, longitude: 151.22 };

  expect(parseLocation(formatLocation(sydney))).toEqual(sydney);
});
