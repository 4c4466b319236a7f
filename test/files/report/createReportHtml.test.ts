import { describeNetworkCheck } from '../../../src/domain/network/checkResult';
import { describeRoom } from '../../../src/domain/profiles/describeRoom';
import { findTimeZone, UTC } from '../../../src/domain/programs/timeZone';
import { createReportHtml } from '../../../src/files/report/createReportHtml';
import type { ReportInput, Verification } from '../../../src/files/report/reportInput';
import { ModelId } from '../../../src/mesh/models';
import { runStepsSync } from '../../../src/runtime/steps';
import { SampleRoom } from '../../domain/energy/sampleRoom';

const createOffice = (fields = {}) => new SampleRoom('iecc2021', 'privateOffice', fields);

const createResults = (verification: Verification) => ({
  getDeviceResult: () => ({ verification, observedAt: 0 }),
});

function createReport(room: SampleRoom, input: Partial<ReportInput> = {}) {
  return runStepsSync(
    createReportHtml({
      data: room.data,
      checks: [room.checkGroup()],
      unaddedDevices: [],
      walkTests: new Map(),
      lapsedCalibrationIds: new Set(),
      ...createResults('verified'),
      isConnected: true,
      checkedAt: null,
      hasRecentCheck: false,
      networkCheck: null,
      createdAt: Date.UTC(2027, 0, 1, 2),
      timeZone: UTC,
      manualClockChange: null,
      uses24HourClock: true,
      appVersion: '1.0.0',
      ...input,
    }),
  );
}

test('keeps every name as text', () => {
  const name = '<img src=x>';
  const room = createOffice({ name })
    .putDevice({ name, firmware: name })
    .putTimedScene(100, { name })
    .putButton({ action: 'toggle' });
  const data = { ...room.data, zone: { ...room.data.zone, name } };
  const report = createReport(room, { data, ...createResults('failed') });
  expect(report).toContain('&#60;img src=x&#62;');
  expect(report).not.toContain('<img');
});

test('holds no key', () => {
  expect(createReport(createOffice())).not.toMatch(/[0-9a-f]{32}/i);
});

test('describes each group’s behaviour', () => {
  expect(createReport(createOffice())).toContain('Lights come on to 70% when someone walks in');
});

test('says that the check certifies nothing', () => {
  expect(createReport(createOffice())).toContain('It certifies nothing');
});

test('has no open problems when every device is verified and every group passes', () => {
  expect(createReport(createOffice(), { hasRecentCheck: true })).toContain('No open problems');
});

test('has an open problem while a device is waiting', () => {
  const report = createReport(createOffice(), createResults('waiting'));
  expect(report).not.toContain('No open problems');
});

test('is dated in the phone’s time zone', () => {
  const report = createReport(createOffice(), { timeZone: findTimeZone('America/Los_Angeles') });
  expect(report).toContain('31 December 2026');
});

test('follows the phone’s 12-hour setting', () => {
  const room = createOffice().putTimer({ action: 'off', time: '19:30' });
  expect(createReport(room, { uses24HourClock: false })).toContain('7:30 pm');
});

test('gives a sun timer with its months, times and error', () => {
  const sun = { event: 'sunset', offsetMinutes: -30 };
  const { data } = createOffice().putTimer({ action: 'off', sun, months: 0b100000000001 });
  const zone = {
    ...data.zone,
    timeZone: 'Europe/London',
    location: { latitude: 51.5, longitude: -0.12 },
  };

  expect(createReport(createOffice(), { data: { ...data, zone } })).toMatch(
    /30 min before sunset.*\d in Dec.*Up to \d+ min early or late.*Every day · Dec and Jan.*51\.50° N, 0\.12° W/s,
  );
});

test('states the after-hours settings, and lists their recalls among the timers', () => {
  const afterHours = { turnOnLevel: 40, occupancyTimeoutS: 300 };
  const report = createReport(new SampleRoom('iecc2021', 'storage', { afterHours }));

  expect(report).toContain('Lights come on to 40% when someone walks in');
  expect(report).toContain('After-hours settings: <bdi>Room</bdi>');
});

test('states what an outdoor room does, with the error of its sun times', () => {
  const yard = new SampleRoom('iecc2021', 'outdoor');
  yard.data.zone.location = { latitude: 51.5, longitude: 0 };
  const report = createReport(yard);

  expect(report).toContain('Lights are on at 70% from sunset to sunrise.');
  expect(report).toMatch(/up to \d+ min early or late/);
});

test('states the working hours', () => {
  expect(createReport(createOffice())).toContain('Working hours: Mon, Tue, Wed, Thu, Fri, ');
});

test('lists the nightly return among the timers', () => {
  expect(createReport(createOffice().putTimedScene(30))).toContain('Nightly return, lights off');
});

describe('the network check', () => {
  function createNetworkReport(answerCount: number, nonRelayAddresses: number[] = []) {
    const room = createOffice();
    const [deviceId] = room.data.devices.keys();
    const nodes = [{ deviceId, tryCount: 10, answerCount, hopCount: 3, suggestedRelayId: null }];
    const check = { checkedAt: Date.UTC(2026, 11, 24), nodes, nonRelayAddresses };
    return createReport(room, { networkCheck: describeNetworkCheck(room.data, check) });
  }

  test('is shown as not run', () => {
    expect(createReport(createOffice())).toMatch(/Network check<\/h2>.*Not run/s);
  });

  test('has its own date', () => {
    expect(createNetworkReport(10)).toContain('24 December 2026 · The device answers');
  });

  test('is an open problem once the relays have changed', () => {
    expect(createNetworkReport(10, [2])).toContain('Network check out of date');
  });

  test('is not shown as passed once the relays have changed', () => {
    expect(createNetworkReport(10, [2])).not.toContain('No weak links');
  });

  test('says what to do about a weak link', () => {
    expect(createNetworkReport(6)).toContain(
      'It answered 6 of 10 tries. Add a mains-powered device',
    );
  });

  test.each([
    { answerCount: 10, isListed: false },
    { answerCount: 6, isListed: true },
    { answerCount: 0, isListed: true },
  ])('is an open problem after $answerCount answers: $isListed', ({ answerCount, isListed }) => {
    expect(createNetworkReport(answerCount).includes('Network check not passed')).toBe(isListed);
  });
});

test.each([
  [{ turnOnLevel: 70 }, 'In use: 70% · 49% power'],
  [{ lowEndTrim: 20 }, '20% · 4% power'],
  [{ luxTarget: { lux: 200, fullDeskLux: 500 } }, '200 lux on the desk · 500 lux at 100%'],
])('states the setting %j', (fields, expected) => {
  const modelIds = [ModelId.lightnessServer, ModelId.lightnessSetupServer, ModelId.lcServer];
  expect(createReport(createOffice(fields).putDevice({}, modelIds))).toContain(expected);
});

test('states the fade times', () => {
  expect(createReport(createOffice({ fadeOnS: 1.5, fadeOffS: 5 }))).toContain('1.5 s on · 5 s off');
});

test('lists a room’s own scene under the room, and not among the zone’s', () => {
  const room = createOffice();
  room.putTimedScene(28, { name: 'Film', roomId: room.checkGroup().group.id });

  const sections = createReport(room).split('<section>');

  expect(sections.filter((text) => text.includes('<bdi>Film</bdi> <b>28%'))).toEqual([
    expect.stringContaining('<h2>Groups</h2>'),
  ]);
});

test('names a room’s profile, and what the room has in place of it', () => {
  const room = createOffice({ profileId: 'profile', occupancyTimeoutS: 600 });
  const description = describeRoom(room.data, room.checkGroup().group.id);
  const profile = { ...description, id: 'profile', name: 'Office', occupancyTimeoutS: 900 };
  const data = { ...room.data, profiles: new Map([[profile.id, profile]]) };
  expect(createReport(room, { data })).toMatch(
    /Office.*, except:.*Timeout: 10 min \(profile: 15 min\)/s,
  );
});
