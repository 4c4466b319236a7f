import type { Finding, NoResponseCause } from '../../commissioning/health/finding';
import type { SyncFailureCause } from '../../commissioning/sync/syncProgress';
import { isBatteryPowered, isSwitch } from '../../domain/devices/capabilities';
import { formatList } from '../../domain/labels';
import type { Device } from '../../domain/records/schemas';
import type { Tone } from '../../ui/theme/tokens';
import { UNKNOWN_ERROR_MESSAGE } from '../errors/errorMessages';
import { describeReplayListProblem, IGNORES_PHONE_TEXT } from './replayListTexts';

interface FindingText {
  /** Short enough for a row's subtitle. */
  title: string;
  /** The cause and the next step. */
  message: string;
  tone: Tone;
}

type FailureCause = Exclude<NoResponseCause, 'asleep' | 'longSilent'> | SyncFailureCause;

const CAUSE_TEXTS: Record<FailureCause, Omit<FindingText, 'tone'>> = {
  notResponding: {
    title: 'Not responding',
    message: 'Check that it has power, then move closer and try again.',
  },
  replayListFull: IGNORES_PHONE_TEXT,
  wasReset: {
    title: 'Was reset',
    message: 'It has lost its settings. Add it again, and it keeps its name and groups.',
  },
  subscriptionListFull: {
    title: 'In too many groups',
    message: 'It has no room for all of its groups. Take it out of one.',
  },
  programFull: {
    title: 'Too many scenes or timers',
    message:
      'It has no room for all of them. Delete a scene, timer or circadian point of its group.',
  },
  refused: {
    title: 'Refused a setting',
    message: 'Switch its power off and on, then try again.',
  },
  storage: {
    title: 'Settings not saved',
    message: 'This phone is out of space. Free some, then try again.',
  },
  unexpected: { title: 'Settings not saved', message: UNKNOWN_ERROR_MESSAGE },
};

/** By the warning's code; its error is the next code (Bluetooth Assigned Numbers, section 4.2.1). */
const FAULT_NAMES: Record<number, string> = {
  0x01: 'a low battery',
  0x03: 'low supply voltage',
  0x05: 'high supply voltage',
  0x07: 'a power interruption',
  0x09: 'no lamp connected',
  0x0b: 'an overload',
  0x0d: 'overheating',
  0x0f: 'condensation',
  0x17: 'a memory fault',
  0x19: 'a failed self-test',
  0x23: 'an open housing',
  0x25: 'tampering',
};

function describeFault(faultCode: number): string {
  const warningCode = faultCode % 2 === 0 ? faultCode - 1 : faultCode;
  return FAULT_NAMES[warningCode] ?? `fault ${faultCode}`;
}

export function describeWaking(device: Device): string {
  return isSwitch(device)
    ? 'To wake it, press one of its buttons.'
    : 'To wake it, press its setup button, or take its battery out and put it back.';
}

function describeCause(cause: NoResponseCause | SyncFailureCause, device: Device): FindingText {
  if (cause === 'asleep') {
    return {
      title: 'Asleep',
      message: `It sleeps to save its battery, and any changes wait for it. ${describeWaking(device)}`,
      tone: 'neutral',
    };
  }
  if (cause === 'longSilent') {
    return {
      title: 'No sign of life',
      message: `This phone hasn’t heard from it for over a day. It may be asleep, or its battery may be flat. ${describeWaking(device)}`,
      tone: 'warning',
    };
  }
  if (cause === 'notResponding' && isBatteryPowered(device)) {
    return {
      title: 'Doesn’t wake',
      message: `Change its battery, and stand near it. ${describeWaking(device)}`,
      tone: 'danger',
    };
  }
  return { ...CAUSE_TEXTS[cause], tone: 'danger' };
}

export function describeFinding(finding: Finding, device: Device): FindingText {
  switch (finding.kind) {
    case 'noResponse':
    case 'syncFailed':
      return describeCause(finding.cause, device);
    case 'replayList':
      return describeReplayListProblem(finding);
    case 'ignoresCommands':
      return {
        title: 'Ignores commands',
        message:
          'It has power and is in range, but can’t be controlled. Check it to see whether it has lost settings. If not, switch its power off and on.',
        tone: 'danger',
      };
    case 'checkIncomplete':
      return {
        title: 'Not fully checked',
        message:
          'It answers, but some of its settings couldn’t be read. Switch its power off and on, then check again.',
        tone: 'warning',
      };
    case 'repairPending':
      return {
        title: 'Repair not confirmed yet',
        message: 'Stay in range until it has saved this zone’s values.',
        tone: 'warning',
      };
    case 'addFailed':
      return {
        title: 'Adding didn’t finish',
        message: isBatteryPowered(device)
          ? `It isn’t set up yet, and may be asleep. ${describeWaking(device)} Then retry.`
          : 'It isn’t set up yet. Check that it has power, move closer and retry.',
        tone: 'danger',
      };
    case 'addressConflict':
      return {
        title: 'Needs adding again',
        message:
          'Two phones gave the same address to two devices. Stand near this one and add it again. It keeps its name and groups.',
        tone: 'danger',
      };
    case 'fault':
      return {
        title: 'Reports a fault',
        message: `It has recorded ${formatList([...new Set(finding.faultCodes.map(describeFault))])}. Inspect it and its wiring. The record stays until you mark it as fixed.`,
        tone: 'danger',
      };
    case 'stuckOn':
      return {
        title: 'Stuck on',
        message:
          'It has stopped timing out, as this model does after a power cut or an On button, so an empty room stays lit. Repair puts it back in Auto.',
        tone: 'warning',
      };
    case 'clockLost':
      return {
        title: 'Lost the time',
        message: 'Its timers and curve have stopped, probably after a power cut.',
        tone: 'warning',
      };
    case 'timersPending':
      return {
        title: 'Timers not restarted yet',
        message: 'Its time was lost or wrong. Stay in range until its timers and curve run again.',
        tone: 'warning',
      };
    case 'noReceiver':
      return {
        title: 'No light receives it',
        message:
          'Its light doesn’t support EnOcean, or has another switch. It does nothing until you choose a light.',
        tone: 'danger',
      };
    case 'receiverProblem':
      return {
        title: 'Its light needs attention',
        message: `“${finding.hostName}” receives this switch, which may not work until that light is fixed. Or choose another light.`,
        tone: 'warning',
      };
    case 'lowBattery':
      return {
        title: 'Battery low',
        message: `${finding.batteryPct}% is left. Change the battery soon. Its settings are kept.`,
        tone: 'warning',
      };
    case 'settingsDiffer':
      if (finding.differences.length === 0) {
        return {
          title: 'Settings differed',
          message:
            'It didn’t hold what this zone says. It is read again as soon as it is in reach.',
          tone: 'warning',
        };
      }
      return {
        title: 'Settings differ',
        message: finding.deviceSettings
          ? 'Another phone may have changed it. Repair sends this zone’s values. Keeping the device’s values applies them to its whole group.'
          : 'It doesn’t hold what this zone says. Repair sends only what differs.',
        tone: 'warning',
      };
  }
}
