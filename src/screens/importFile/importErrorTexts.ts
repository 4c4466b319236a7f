import { formatAddress } from '../../domain/labels';
import type { ShownField } from '../../domain/merge/fieldRoles';
import { getCollection, mapCollections } from '../../domain/records/collections';
import { SETTING_LABELS } from '../../domain/settingTexts';
import { ImportError, type ImportProblem } from '../../files/ImportError';
import { getErrorMessage } from '../errors/errorMessages';

interface ImportErrorText {
  title: string;
  /** The cause and the next step. */
  message: string;
}

const EXPORT_AGAIN = 'Ask for a fresh export.';

const RECORD_NOUNS: Record<string, string> = {
  ...mapCollections((name) => getCollection(name).label.toLowerCase()),
  zone: 'zone',
  netKeys: 'network key',
  appKeys: 'application key',
  provisioners: 'provisioner',
  networkExclusions: 'exclusion',
};

export const FIELD_LABELS: Record<ShownField, string> & Partial<Record<string, string>> = {
  name: 'name',
  groupIds: 'groups',
  ...SETTING_LABELS,
  isDaylightZone: '“Near windows” setting',
  calibration: 'calibration',
  linkedRoomIds: 'linked rooms',
  linkSensorId: 'sensor for linked rooms',
  expectedLightCount: 'expected lights',
  listedValues: 'room list',
  disableMotion: 'motion trigger',
  switchMode: 'switch mode',
  nodeId: 'receiving light',
  unicastAddress: 'address',
  groupAddress: 'address',
  controlAddress: 'address',
  sensorAddress: 'address',
  sceneNumber: 'scene number',
  firmware: 'firmware',
  type: 'device type',
  state: 'setup state',
  isManaged: 'take-over',
  finishedAt: 'result',
  defaultTtl: 'hops',
  ttls: 'hops',
  nonRelayAddresses: 'relays',
  entries: 'levels',
  points: 'curve',
  profileId: 'profile',
  curve: 'circadian rhythm',
  rows: 'rows',
  scenes: 'scenes',
  keypads: 'keypad layout',
  level: 'level',
  cctK: 'colour temperature',
  time: 'time',
  weekdays: 'days',
  months: 'months',
  sceneId: 'scene',
  enabled: 'status',
  action: 'action',
  targetId: 'target',
  defaultSceneId: 'default scene',
  energyCode: 'energy code',
  timeZone: 'time zone',
  workingHours: 'working hours',
  location: 'location',
  nightlyReturnTime: 'nightly return',
  isNightlyReturnEnabled: 'nightly return',
};

/** `groups[2].occupancyTimeoutS` becomes "the timeout of group 3". */
function describePath(path: string): string {
  const segments = path.split('.').map((segment) => {
    const [name = '', index] = segment.split(/[[\]]/);
    return { name, index };
  });
  const record = segments.find(({ name }) => name in RECORD_NOUNS);
  const field = segments.at(-1);
  const fieldLabel = FIELD_LABELS[field?.name ?? ''] ?? `entry “${field?.name}”`;
  if (!record) return `the ${fieldLabel}`;
  const noun = RECORD_NOUNS[record.name];
  let recordLabel = `${noun} ${Number(record.index) + 1}`;
  if (record.index === undefined) {
    recordLabel = record.name === 'zone' ? 'the zone' : `the list of ${noun}s`;
  }
  return field === record ? recordLabel : `the ${fieldLabel} of ${recordLabel}`;
}

function describeProblem(problem: ImportProblem): ImportErrorText {
  switch (problem.code) {
    case 'empty':
      return {
        title: 'The file is empty',
        message: 'It may not have finished downloading. Ask for it to be sent again.',
      };
    case 'notRecognized':
      return {
        title: 'This isn’t a lighting file',
        message:
          'Choose a zone or template from this app, or a mesh configuration database. If it’s in a zip archive, unpack it first. If you edited it, save it as UTF-8. To import a room list, open its zone and tap +.',
      };
    case 'damaged':
      return {
        title: 'The file is damaged',
        message: 'It was cut short or corrupted on the way. Ask for it to be sent again.',
      };
    case 'newerFormat':
      return {
        title: 'The file is from a newer app',
        message: `This version can’t read format ${problem.format}. Update the app, then import it again.`,
      };
    case 'tooLarge':
      return {
        title: 'The file is too large',
        message: `The limit is ${problem.maxBytes / 2 ** 20} MB unpacked. Check that it is the right file.`,
      };
    case 'tooManyDevices':
      return {
        title: 'Too many devices',
        message: `A zone can have ${problem.maxDeviceCount} devices, and this one would have ${problem.deviceCount}. Split the site into several zones.`,
      };
    case 'tooManyGroups':
      return {
        title: 'Too many groups',
        message:
          'The file has more groups than a zone has addresses for. Delete unused ones in the other app, then export it again.',
      };
    case 'invalidValue': {
      const fault =
        problem.value === undefined
          ? 'is missing or wrong'
          : `is ${problem.value}, which isn’t allowed`;
      return {
        title: 'The file has a wrong value',
        message: `In the file, ${describePath(problem.path)} ${fault}. ${EXPORT_AGAIN}`,
      };
    }
    case 'duplicateId':
      return {
        title: 'The file lists something twice',
        message: `In the file, ${describePath(problem.path)} repeats an earlier one. ${EXPORT_AGAIN}`,
      };
    case 'duplicateUuid':
      return {
        title: 'A device is listed twice',
        message: `“${problem.otherName}” and “${problem.name}” have the same UUID, so they are one device. It was probably reset and added again. Delete the old entry in the other app, then export it again.`,
      };
    case 'addressOutOfRange':
      return {
        title: 'An address is too high',
        message: `“${problem.name}” needs addresses above 0x7FFF, the last that a device can have. ${EXPORT_AGAIN}`,
      };
    case 'duplicateAddress':
      return {
        title: 'An address is used twice',
        message: `“${problem.otherName}” and “${problem.name}” both have address ${formatAddress(problem.address)}. ${EXPORT_AGAIN}`,
      };
    case 'duplicateSceneNumber':
      return {
        title: 'A scene number is used twice',
        message: `“${problem.otherName}” and “${problem.name}” are both scene ${problem.sceneNumber}. ${EXPORT_AGAIN}`,
      };
    case 'danglingReference':
      return {
        title: `A ${problem.target} is missing`,
        message: `“${problem.name}” uses a ${problem.target} that isn’t in the file. ${EXPORT_AGAIN}`,
      };
    case 'wrongKind':
      return problem.actual === 'template'
        ? {
            title: 'This is a template, not a zone',
            message: 'It holds settings, and no devices. Import it from Templates.',
          }
        : {
            title: 'This is a zone, not a template',
            message: 'Import it from the Zone list. You can then save it as a template.',
          };
    case 'keyMismatch':
      return {
        title: 'The file doesn’t match this zone',
        message: `“${problem.name}” has another key in the file than on this phone, so the file was edited. ${EXPORT_AGAIN}`,
      };
    case 'readFailed':
      return {
        title: 'The file couldn’t be opened',
        message: 'If it is in cloud storage, download it to this phone first, then try again.',
      };
  }
}

export function describeImportError(error: unknown): ImportErrorText {
  if (error instanceof ImportError) return describeProblem(error.problem);
  return { title: 'The file wasn’t imported', message: getErrorMessage(error) };
}
