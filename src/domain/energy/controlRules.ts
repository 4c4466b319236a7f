import { ignoresManualOn } from '../devices/lightCapabilities';
import { deleteBindings, isSwitchOnAction } from '../edits/bindingEdits';
import { updateGroup } from '../edits/groupEdits';
import { canSwitchOn } from '../edits/turnOnMode';
import { formatCount } from '../labels';
import { describeBasicControllers } from '../planning/basicControllers';
import { describeDaylightExceptions, describeLostSensor } from '../planning/daylightLimitations';
import { followsGroupSwitching, isStoppedByButtons } from '../planning/lightInputs';
import type { Device } from '../records/schemas';
import { listMotionSources } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { findPermanentDimming } from './dimButtonRules';
import { createFix, type DeviceFacts, type Finding, type Fix, type Room } from './findings';

const ADD_SENSOR: Fix = { type: 'navigate', screen: 'members', label: 'Add a sensor' };

/** Finds what keeps the sensor settings from having their effect, under any code. */
export function checkControl(data: ZoneData, room: Room, facts: DeviceFacts): Finding[] {
  if (listMotionSources(data, room.group.id, room.members).length === 0) {
    const reason = 'No motion sensor turns these lights off when the room is empty.';
    return [{ status: 'toFix', reason, section: null, fix: ADD_SENSOR }];
  }
  const findings = [
    findUncontrolledLights(room, facts),
    findMissingOnButton(room),
    findManualMode(room, facts),
    findIgnoredManualOn(room),
    findSwitchOverride(room),
    findBasicControllers(room),
    findDaylightExceptions(room),
    findDimOverride(room),
  ];
  return [...listWithoutSection(findings), ...checkConfirmation(data, room, facts)];
}

/** Finds the devices that do not hold their settings yet. */
export function checkConfirmation(data: ZoneData, room: Room, facts: DeviceFacts): Finding[] {
  return listWithoutSection([
    findUnconfirmedDevices(data, room, facts),
    findUnaddedDevices(room, facts),
  ]);
}

function listWithoutSection(findings: ControlFinding[]): Finding[] {
  return findings.flatMap((finding) => (finding ? { ...finding, section: null } : []));
}

type ControlFinding = Omit<Finding, 'section'> | null;

function findUncontrolledLights({ group, lights }: Room, facts: DeviceFacts): ControlFinding {
  const count = lights.filter((light) => !facts.hasMotionControl(light)).length;
  if (count === 0) return null;
  const canUnify = group.mode === 'independent';
  return {
    status: 'toFix',
    reason: `No sensor turns off ${formatCount(count, 'light')} here${canUnify ? '' : ': the model can’t follow this group’s sensors'}.`,
    fix: canUnify
      ? createFix('Make the lights act as one', updateGroup(group.id, { mode: 'unified' }))
      : null,
  };
}

function findMissingOnButton({ index, group }: Room): ControlFinding {
  if (group.turnOnMode !== 'manual' || canSwitchOn(index, group.id)) return null;
  return {
    status: 'toFix',
    reason: 'The room is manual-on, but no switch turns its lights on.',
    fix: { type: 'navigate', screen: 'members', label: 'Add a switch' },
  };
}

function findManualMode({ group }: Room, facts: DeviceFacts): ControlFinding {
  switch (facts.getControlMode(group.id)) {
    case 'automatic':
      return null;
    case 'manual':
      return {
        status: 'toFix',
        reason: 'The lights were left in Manual, so the sensors won’t turn them off.',
        fix: { type: 'returnToAuto', label: 'Back to Auto' },
      };
    case null:
      return {
        status: 'passing',
        reason: 'The lights haven’t said yet whether they are in Manual.',
        fix: null,
      };
  }
}

function findIgnoredManualOn({ group, lights }: Room): ControlFinding {
  const count = lights.filter(ignoresManualOn).length;
  if (group.turnOnMode !== 'manual' || count === 0) return null;
  return {
    status: 'toFix',
    reason: `Motion still switches on ${formatCount(count, 'light')} here: the model has no manual-on.`,
    fix: createFix('Turn on with motion', updateGroup(group.id, { turnOnMode: 'automatic' })),
  };
}

/** A rocker cannot lose its On without its Off, so only separate On buttons have a fix. */
function findSwitchOverride({ index, lights, bindings }: Room): ControlFinding {
  const hasOnInput = (light: Device, targetId: string): boolean =>
    bindings.some((each) => each.targetId === targetId && isSwitchOnAction(each.action)) ||
    (index.sensorsByGroup.get(targetId)?.hasSwitchSensor === true &&
      followsGroupSwitching(index, light, targetId));
  const count = lights.filter(
    (light) =>
      isStoppedByButtons(index, light) &&
      [light.id, ...light.groupIds].some((targetId) => hasOnInput(light, targetId)),
  ).length;
  if (count === 0) return null;
  const onBindings = bindings.filter(({ action }) => action === 'on');
  return {
    status: 'toFix',
    reason: `After an On button, ${formatCount(count, 'light doesn’t', 'lights don’t')} time out until the next motion, so an empty room can stay lit.`,
    fix:
      onBindings.length > 0
        ? createFix('Clear the On buttons', ...deleteBindings(onBindings))
        : null,
  };
}

function findBasicControllers({ index, group }: Room): ControlFinding {
  const reason = describeBasicControllers(index, group);
  return reason === null ? null : { status: 'passing', reason, fix: null };
}

function findDaylightExceptions({ index, group }: Room): ControlFinding {
  const reason =
    group.calibration &&
    (describeLostSensor(index, group.id) ?? describeDaylightExceptions(index, group.id));
  return reason === null ? null : { status: 'passing', reason, fix: null };
}

function findDimOverride(room: Room): ControlFinding {
  const violation = findPermanentDimming(room);
  return violation && { ...violation, status: 'toFix' };
}

function findUnconfirmedDevices(data: ZoneData, room: Room, facts: DeviceFacts): ControlFinding {
  const switches = room.bindings.flatMap(
    ({ switchDeviceId }) => data.devices.get(switchDeviceId) ?? [],
  );
  const devices = [...new Set([...room.members, ...switches])];
  const count = devices.filter((device) => !facts.isConfirmed(device)).length;
  if (count === 0) return null;
  return {
    status: 'notChecked',
    reason: `Waiting for ${count} of ${formatCount(devices.length, 'device')} to confirm the settings.`,
    fix: { type: 'retrySync', label: 'Send again' },
  };
}

function findUnaddedDevices({ group }: Room, facts: DeviceFacts): ControlFinding {
  const count = facts.countUnaddedDevices(group.id);
  if (count === 0) return null;
  return {
    status: 'notChecked',
    reason: `${formatCount(count, 'device')} for this group ${count === 1 ? 'hasn’t' : 'haven’t'} been added yet.`,
    fix: { type: 'navigate', screen: 'adding', label: 'See why' },
  };
}
