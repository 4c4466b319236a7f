import {
  DEFAULT_SENSOR_SETTINGS,
  describeSensorBehaviour,
  formatDuration,
  getStageLevels,
} from '../../src/domain/sensorBehaviour';

it('describes the default settings as 15 minutes, then off', () => {
  expect(describeSensorBehaviour(DEFAULT_SENSOR_SETTINGS)).toBe(
    'Lights come on to 100% when someone walks in, and turn off 15 min after the last motion.',
  );
});

it('describes manual turn-on, a dimmed stage and a vacancy level', () => {
  const changes = { turnOnMode: 'manual', dimmedDurationS: 300, vacancyLevel: 10 } as const;
  expect(describeSensorBehaviour({ ...DEFAULT_SENSOR_SETTINGS, ...changes })).toBe(
    'Lights come on to 100% from a switch. After 15 min without motion they dim to 50%, and drop to 10% 5 min later.',
  );
});

it('limits every stage to the high-end trim', () => {
  const settings = { ...DEFAULT_SENSOR_SETTINGS, highEndTrim: 40, vacancyLevel: 60 };
  expect(getStageLevels(settings)).toEqual({ occupied: 40, dimmed: 40, vacant: 40 });
});

it.each([
  [0, '0 s'],
  [90, '1 min 30 s'],
  [3600, '1 h'],
])('formats %i seconds as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
