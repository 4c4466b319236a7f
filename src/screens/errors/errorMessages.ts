import { AllocationError } from '../../domain/addresses/allocation';
import { type LinkNames, RuleError, type RuleViolation } from '../../domain/errors';
import { LabelError, type LabelProblem } from '../../domain/kinetic/label';
import { formatList } from '../../domain/labels';
import { MAX_NAME_LENGTH, NameError, type NameProblem } from '../../domain/names';
import { MAX_CIRCADIAN_POINT_COUNT, MIN_CIRCADIAN_POINT_COUNT } from '../../domain/records/schemas';
import { MeshError, type MeshErrorCode } from '../../mesh/errors';
import { StorageError, type StorageErrorCode } from '../../storage/errors';

export type CapacityViolation = Extract<RuleViolation, { code: 'capacityExceeded' }>;

export const DUPLICATE_POINT_MESSAGE = 'Another point is at this time. Choose a different time.';
export const NO_WEEKDAYS_MESSAGE = 'Choose at least one day.';
export const UNKNOWN_ERROR_MESSAGE =
  'That didn’t work. Try again, and if it keeps happening, export the logs from More.';

export const MESH_ERROR_MESSAGES: Record<MeshErrorCode, string> = {
  bluetoothUnavailable: 'Bluetooth isn’t available. Turn it on and try again.',
  disconnected: 'Not connected to the lights. Check that Bluetooth is on, and move closer to one.',
  deviceNotFound: 'Not found. Check its power and move closer.',
  connectionFailed: 'Couldn’t connect. Move closer and try again.',
  staleGattCache: 'Couldn’t connect. Turn Bluetooth off and on in Settings, then try again.',
  timeout: 'Didn’t answer. Move closer.',
  cancelled: 'Stopped before it finished.',
  oobRequired: 'It asks for a security code. Add it again to enter the code.',
  wrongCode: 'That isn’t this device’s code. Check it and try again.',
  codeTimeout: 'The device waits less than a minute. Start again for a new code.',
  authenticationFailed:
    'It failed the security check. Switch its power off and on, then try again.',
  provisioningFailed: 'It refused to join. Switch its power off and on, then try again.',
  refused: 'The device refused the change. Check devices to see what it holds.',
};

const NAME_MESSAGES: Record<NameProblem, string> = {
  empty: 'Enter a name.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

const LABEL_MESSAGES: Record<LabelProblem, string> = {
  notALabel: 'That isn’t the code of an EnOcean switch. Use the one on the back of its module.',
  damaged: 'This code is damaged or incomplete. Try again, or enter the ID and key separately.',
  zigbee: 'This is a Zigbee switch (PTM 215ZE). You need the Bluetooth kind: PTM 215B or 216B.',
  invalidAddress: 'Enter the ID’s 12 characters, 0–9 and A–F. It usually starts with E215.',
  invalidKey: 'Enter the key’s 32 characters, 0–9 and A–F.',
};

const STORAGE_MESSAGES: Record<StorageErrorCode, string> = {
  writeFailed: 'Couldn’t save, so nothing changed. Free some space on this phone and try again.',
  zoneNotFound: 'This zone is no longer on this phone. Import its file to get it back.',
  zoneUnreadable:
    'This zone can’t be read. Update the app, or import the zone’s file to restore it.',
};

const ALLOCATION_MESSAGES: Record<AllocationError['code'], string> = {
  unicastAddress: 'This zone has no room for more devices. Add them to a new zone.',
  sourceAddress: 'This zone has no room for another phone. Use one that already has the zone.',
  groupAddress: 'This zone has no room for more groups. Reuse one, or start a new zone.',
  sceneNumber: 'This zone has no room for more scenes. Change one that you no longer need.',
};

/** Names the group, and what to free there. */
function describeUnlinking({ roomName, linkedRoomNames }: LinkNames): string {
  const prefix = linkedRoomNames.length > 1 ? 'one of ' : '';
  return `Unlink ${prefix}${formatList(linkedRoomNames)} from “${roomName}”`;
}

function describeCapacityViolation(violation: CapacityViolation): string {
  const { resource, groupNames, capacity, requiredCount, usage } = violation;
  const lights = `The lights in ${formatList(groupNames.map((name) => `“${name}”`))}`;
  const contents = resource === 'scenes' ? 'stored settings' : 'timed changes';
  // A timer that recalls a scene takes no stored setting of its own.
  const timerRemedy = resource === 'scenes' ? 'delete an on or off timer' : 'switch off a timer';
  const remedies = [
    usage.scenes > 0 && 'delete a scene or take the group out of one',
    usage.timers > 0 && timerRemedy,
    usage.circadian > 0 && 'delete a circadian point',
    usage.afterHours > 0 && 'switch off after hours',
    usage.duskToDawn > 1 && 'run dusk to dawn by light sensor',
  ].filter(Boolean);
  return (
    `${lights} have room for ${capacity} ${contents}, and this needs ${requiredCount}. ` +
    `To free ${requiredCount - capacity}, ${remedies.join(', or ')}.`
  );
}

export function describeViolation(violation: RuleViolation): string {
  switch (violation.code) {
    case 'recordNotFound':
      return 'Something that this change needs has been deleted. Go back and choose again.';
    case 'duplicateGroupName':
      return `There is already a group called “${violation.name}”. Choose another name.`;
    case 'manualOnWithoutSwitch':
      return `No switch turns on “${violation.groupName}”, so it can’t be manual-on. Add a switch first.`;
    case 'luxTargetOutOfReach':
      return `“${violation.groupName}” can’t hold its target of ${violation.lux} lux. ${violation.reason}`;
    case 'switchAlreadyAdded':
      return `This switch is already in this zone, as “${violation.name}”.`;
    case 'receiverNotFree':
      return `“${violation.deviceName}” can no longer take a switch. Choose another light.`;
    case 'replayListFull':
      return (
        `“${violation.deviceName}” can listen to ${violation.capacity} sensors, buttons and phones, ` +
        `and this needs ${violation.requiredCount}, plus ${violation.reserveCount} kept free for new phones. ` +
        (violation.hasZoneRecall
          ? 'A button for a scene of several groups takes many of them, so give each button a scene of one group.'
          : violation.links
            ? `${describeUnlinking(violation.links)}, or set that room to Independent.`
            : 'Split the group, or set it to Independent.')
      );
    case 'subscriptionListFull':
      return violation.links
        ? `“${violation.deviceName}” has no room for another linked room or group. ${describeUnlinking(violation.links)}, or take the light out of a group.`
        : `“${violation.deviceName}” has no room for another group or row. Take it out of a group first.`;
    case 'keypadNumberShared': {
      const [first, second] = violation.recalls;
      return (
        `“${first.switchName}” and “${second.switchName}” both send scene number ${violation.sceneNumber} to the same lights, ` +
        `which can’t hold both “${first.sceneName}” and “${second.sceneName}” under it. Give both buttons the same scene, or clear one.`
      );
    }
    case 'capacityExceeded':
      return describeCapacityViolation(violation);
    case 'sceneWithoutGroups':
      return 'Add at least one group to the scene.';
    case 'duplicateProfileName':
      return `There is already a profile called “${violation.name}”. Choose another name.`;
    case 'duplicateSceneName':
      return `There is already a scene called “${violation.name}”. Choose another name.`;
    case 'timerForEmptyScene':
      return `“${violation.name}” has no groups, so this timer would do nothing. Add a group to the scene first.`;
    case 'conflictingTimers':
      return `Two timers would set lights in “${violation.groupName}” differently at ${violation.time}. Give one another time or other days.`;
    case 'timerWithoutWeekdays':
      return NO_WEEKDAYS_MESSAGE;
    case 'timerWithoutMonths':
      return 'Choose at least one month.';
    case 'timerWithoutTarget':
      return 'Choose a scene, or at least one group.';
    case 'sunTimerWithoutLocation':
      return 'Sunrise and sunset need this zone’s location. Set it in the Timers tab first.';
    case 'circadianPointCount':
      return `A curve needs ${MIN_CIRCADIAN_POINT_COUNT} to ${MAX_CIRCADIAN_POINT_COUNT} points.`;
    case 'duplicateCircadianTime':
      return DUPLICATE_POINT_MESSAGE;
    default:
      return UNKNOWN_ERROR_MESSAGE;
  }
}

/** The cause and the next step in the installer's words, never the error's own message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof MeshError) return MESH_ERROR_MESSAGES[error.code];
  if (error instanceof NameError) return NAME_MESSAGES[error.code];
  if (error instanceof LabelError) return LABEL_MESSAGES[error.code];
  if (error instanceof StorageError) return STORAGE_MESSAGES[error.code];
  if (error instanceof AllocationError) return ALLOCATION_MESSAGES[error.code];
  if (error instanceof RuleError) return describeViolation(error.violation);
  return UNKNOWN_ERROR_MESSAGE;
}
