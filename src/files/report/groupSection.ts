import { isLight } from '../../domain/capabilities';
import type { GroupCheck } from '../../domain/energy/findings';
import { describeDevices, formatCount, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import type { Device, Group } from '../../domain/schemas';
import { indexMembersByGroup, listMotionSources } from '../../domain/selectors';
import { describeSensorBehaviour } from '../../domain/sensorBehaviour';
import { html, type Html } from './html';
import { formatDate, formatTime, renderCheckStatus, renderName, renderSection } from './parts';
import type { ReportInput } from './reportInput';
import { renderSensorDiagram } from './sensorDiagram';

export function renderGroups(input: ReportInput): Html {
  const membersByGroup = indexMembersByGroup(input.data);
  const cards = input.checks.map((check) =>
    renderGroup(input, check, membersByGroup.get(check.group.id) ?? []),
  );
  return renderSection('Groups', cards.length > 0 ? cards : html`<p class="secondary">None.</p>`);
}

function renderGroup(input: ReportInput, check: GroupCheck, members: Device[]): Html {
  const { group } = check;
  const hasSensors = listMotionSources(input.data, group.id, members).length > 0;
  const roomType = group.roomType && ROOM_TYPE_LABELS[group.roomType];
  const details = Object.entries({
    Sensors: hasSensors && describeSensorOptions(group, members),
    'High-end trim': group.highEndTrim < 100 && `${group.highEndTrim}%`,
    Calibration: describeCalibration(input, group),
    Circadian: renderCircadian(input, group),
    'Walk test': hasSensors && describeWalkTest(input, group),
  }).map(
    ([label, text]) =>
      text &&
      html`<tr>
        <th>${label}</th>
        <td>${text}</td>
      </tr>`,
  );

  return html`<article class="group">
    <div class="row">
      <div class="fill">
        <h3>${renderName(group.name)}</h3>
        <p class="secondary">${joinDetails(roomType, describeDevices(members))}</p>
      </div>
      ${renderCheckStatus(check.status)}
    </div>
    <div class="row">
      <div class="fill">
        <p class="behaviour">
          ${hasSensors ? describeSensorBehaviour(group) : 'This group has no motion sensor of its own.'}
        </p>
        <table class="details">
          ${details}
        </table>
      </div>
      ${hasSensors && renderSensorDiagram(group)}
    </div>
  </article>`;
}

function describeSensorOptions(group: Group, members: Device[]): string {
  const disabledCount = members.filter((device) => isLight(device) && device.disableMotion).length;
  return joinDetails(
    group.mode === 'unified' ? 'All lights act as one' : 'Each light acts on its own',
    disabledCount > 0 && `motion trigger off in ${formatCount(disabledCount, 'light')}`,
  );
}

function describeCalibration(input: ReportInput, { calibration }: Group): string | null {
  if (calibration === null) return null;
  return joinDetails(
    `Holds ${Math.round(calibration.targetLux)} lux at the sensor at 100%`,
    formatDate(input, calibration.measuredAt),
  );
}

function renderCircadian(input: ReportInput, group: Group): Html[] | null {
  const profile = input.data.circadian.get(group.id);
  if (!profile?.enabled) return null;
  return profile.points.map(
    ({ time, level, cctK }) =>
      html`<span class="chip">${formatTime(input, time)} <b>${level}% · ${cctK} K</b></span>`,
  );
}

function describeWalkTest(input: ReportInput, group: Group): string {
  const walkTest = input.data.walkTests.get(group.id);
  if (!walkTest) return 'Not done';
  const detectedCount = walkTest.sensors.filter((sensor) => sensor.detectionCount > 0).length;
  return joinDetails(
    `${detectedCount} of ${formatCount(walkTest.sensors.length, 'sensor')} detected motion`,
    walkTest.didLightsTimeOut ? 'lights timed out' : 'timeout not seen',
    formatDate(input, walkTest.finishedAt),
  );
}
