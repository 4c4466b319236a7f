import { findTimeZone, UTC } from '../../../src/domain/programs/timeZone';
import { createReportHtml } from '../../../src/files/report/createReportHtml';
import type { ReportInput, Verification } from '../../../src/files/report/reportInput';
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
      walkTests: new Map(),
      lapsedCalibrationIds: new Set(),
      ...createResults('verified'),
      isConnected: true,
      checkedAt: null,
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
  expect(createReport(createOffice())).toContain('No open problems');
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

test('states the working hours', () => {
  expect(createReport(createOffice())).toContain('Working hours: Mon, Tue, Wed, Thu, Fri, ');
});

test('lists the nightly return among the timers', () => {
  expect(createReport(createOffice().putTimedScene(30))).toContain('Nightly return, lights off');
});
