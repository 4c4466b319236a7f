import { isLight } from '../../domain/devices/capabilities';
import type { GroupCheck } from '../../domain/energy/findings';
import { describeDevices, formatCount, joinDetails, ROOM_TYPE_LABELS } from '../../domain/labels';
import { describeBasicControllers } from '../../domain/planning/basicControllers';
import {
  describeDaylightExceptions,
  describeLostSensor,
  findActiveCalibration,
} from '../../domain/planning/daylightLimitations';
import { describeLinkSensor, listLinkLimitations } from '../../domain/planning/describeLinks';
import { getSensorBehaviour } from '../../domain/planning/groupBehaviour';
import { listRoomLinks } from '../../domain/planning/roomLinks';
import { describeSceneLevel } from '../../domain/planning/turnOnLevel';
import { createZoneIndex, type ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device, Group } from '../../domain/records/schemas';
import { listRows } from '../../domain/records/selectors';
import {
  describePassedWalkTest,
  WALK_TEST_STATUS_LABELS,
} from '../../domain/results/walkTestVerdict';
import { describeSensorBehaviour, getStageLevels } from '../../domain/sensorBehaviour';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { describeOutdoorBehaviour, renderAfterHours, renderDuskToDawn } from './hoursDetails';
import { html, type Html } from './html';
import {
  formatDate,
  formatNames,
  formatTime,
  renderCheckStatus,
  renderLightChip,
  renderName,
  renderSection,
  renderStatus,
  type Tone,
} from './parts';
import { renderRoomScenes } from './roomScenes';
import { renderProfile } from './profileDetails';
import type { ReportInput } from './reportInput';
import { renderSensorDiagram } from './sensorDiagram';
import { listSettingDetails } from './settingDetails';

export function* renderGroups(input: ReportInput): Steps<Html> {
  const index = createZoneIndex(input.data);
  const cards = yield* mapInSteps(input.checks, (check) => renderGroup(input, check, index));
  return renderSection('Groups', cards.length > 0 ? cards : html`<p class="secondary">None.</p>`);
}

function renderGroup(input: ReportInput, check: GroupCheck, index: ZoneIndex): Html {
  const { group, sceneLevel } = check;
  const members = index.membersByGroup.get(group.id) ?? [];
  const { duskToDawn } = group;
  const hasSensors = !duskToDawn && index.sensorsByGroup.get(group.id)?.hasMotionSource === true;
  const isOutdated = members.some(
    (device) => input.getDeviceResult(device).verification === 'outdated',
  );
  const turnOnLevel = sceneLevel?.level ?? group.turnOnLevel;
  const behaviour = getSensorBehaviour(index, { ...group, turnOnLevel });
  const roomType = group.roomType && ROOM_TYPE_LABELS[group.roomType];
  const indoorText = hasSensors
    ? describeSensorBehaviour(behaviour)
    : describeWithoutSensors(members);
  const details = Object.entries({
    Profile: renderProfile(input, group),
    Sensors: hasSensors && describeSensorOptions(group, members),
    'After hours': renderAfterHours(index, group),
    'Dusk to dawn': renderDuskToDawn(index, group),
    'Also on with': renderLinks(index, group),
    Update:
      isOutdated &&
      'Not installed. The lights work as an earlier version of the app set them up, which can differ from this.',
    'Turn-on level':
      sceneLevel &&
      `${describeSceneLevel(sceneLevel)} The room’s own is ${getStageLevels(group).occupied}%.`,
    Exceptions: !isOutdated && describeBasicControllers(index, group),
    ...listSettingDetails(index, group, behaviour, hasSensors),
    Calibration: !duskToDawn && describeCalibration(input, index, group),
    Rows: renderRows(input, index, group),
    Scenes: renderRoomScenes(input, group),
    Circadian: !duskToDawn && renderCircadian(input, group),
    'Walk test': renderWalkTest(input, group),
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
      <p><span class="secondary">Energy code</span> ${renderCheckStatus(check.status)}</p>
    </div>
    <div class="row">
      <p class="behaviour fill">
        ${duskToDawn ? describeOutdoorBehaviour(index, group, duskToDawn) : indoorText}
      </p>
      ${hasSensors && renderSensorDiagram(behaviour)}
    </div>
    <table class="details">
      ${details}
    </table>
  </article>`;
}

function describeWithoutSensors(members: Device[]): string {
  return members.length > 0 && members.every((device) => !device.node.isManaged)
    ? 'This group has the settings that another app gave it.'
    : 'This group has no motion sensor of its own.';
}

function describeSensorOptions(group: Group, members: Device[]): string {
  const disabled = members.filter((device) => isLight(device) && device.disableMotion);
  return joinDetails(
    group.mode === 'unified' ? 'All lights act as one' : 'Each light acts on its own',
    disabled.length > 0 && `motion trigger off in ${formatNames(disabled)}`,
  );
}

function renderLinks(index: ZoneIndex, group: Group): Html[] | null {
  const links = listRoomLinks(index, group);
  if (links.length === 0) return null;
  return [
    ...links.map(
      (link) => html`<div>${renderName(link.room.name)} · ${describeLinkSensor(index, link)}</div>`,
    ),
    ...listLinkLimitations(index, group).map((sentence) => html`<div>${sentence}</div>`),
  ];
}

function describeCalibration(
  input: ReportInput,
  index: ZoneIndex,
  { id, calibration }: Group,
): Html | string | null {
  if (calibration === null) return null;
  const exceptions = describeDaylightExceptions(index, id);
  if (!findActiveCalibration(index, id)) return describeLostSensor(index, id) ?? exceptions;
  const measured = `measured ${formatDate(input, calibration.measuredAt)}`;
  if (input.lapsedCalibrationIds.has(id)) {
    return html`${renderStatus('warning', 'Out of date')} · ${measured}
      <div>The lights or the sensor have changed since.</div>`;
  }
  const target = `Holds ${Math.round(calibration.targetLux)} lux at the sensor at 100%`;
  return joinDetails(target, measured, exceptions);
}

function renderRows(input: ReportInput, index: ZoneIndex, room: Group): Html[] | null {
  const rows = listRows(input.data, room.id);
  if (rows.length === 0) return null;
  return rows.map((row) => {
    const lightCount = index.membersByGroup.get(row.id)?.length ?? 0;
    const details = joinDetails(
      formatCount(lightCount, 'light'),
      row.isDaylightZone && 'near windows',
    );
    const daylight =
      describeCalibration(input, index, row) ??
      (room.calibration ? 'Dims with the room' : 'No daylight control');
    return html`<div>${renderName(row.name)} · ${details} · ${daylight}</div>`;
  });
}

function renderCircadian(input: ReportInput, group: Group): Html[] | null {
  const profile = input.data.circadian.get(group.id);
  if (!profile?.enabled) return null;
  return profile.points.map((point) => renderLightChip(formatTime(input, point.time), point));
}

function renderWalkTest(input: ReportInput, group: Group): Html | null {
  const verdict = input.walkTests.get(group.id);
  if (!verdict || verdict.status === 'notNeeded') return null;
  const label = WALK_TEST_STATUS_LABELS[verdict.status];
  if (!('result' in verdict)) return html`<span class="secondary">${label}</span>`;
  const renderResult = (tone: Tone, details: string[]): Html =>
    html`${renderStatus(tone, label)} · tested ${formatDate(input, verdict.result.finishedAt)}
    ${details.map((detail) => html`<div>${detail}</div>`)}`;
  switch (verdict.status) {
    case 'passed':
      return renderResult('success', [describePassedWalkTest(verdict.result)]);
    case 'lapsed':
      return renderResult('warning', [verdict.reason]);
    case 'failed':
      return renderResult(
        'danger',
        verdict.problems.map((problem) => `${problem.label}: ${formatNames(problem.records)}`),
      );
  }
}
