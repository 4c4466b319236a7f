import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { type CodeProblem, getCodeFormat } from '../../commissioning/adding/oobCodes';
import { formatCount } from '../../domain/labels';
import type { InputAction, OobLocation, OobMethod, OutputAction } from '../../mesh/authentication';
import { hasMeshErrorCode } from '../../mesh/errors';
import { getErrorMessage } from '../errors/errorMessages';

interface MethodTexts {
  /** Names the method among others. */
  label: string;
  /** What happens after Start. */
  preparation: string;
  /** What to do while the time runs. */
  instruction: string;
}

const OUTPUT_TEXTS: Record<OutputAction, MethodTexts> = {
  blink: {
    label: 'Count its blinks',
    preparation: 'Tap Start and watch the device. It blinks up to 9 times.',
    instruction: 'How many times did it blink?',
  },
  beep: {
    label: 'Count its beeps',
    preparation: 'Tap Start and listen to the device. It beeps up to 9 times.',
    instruction: 'How many times did it beep?',
  },
  vibrate: {
    label: 'Count its vibrations',
    preparation: 'Hold the device and tap Start. It vibrates up to 9 times.',
    instruction: 'How many times did it vibrate?',
  },
  number: {
    label: 'Read a number from it',
    preparation: 'Tap Start, and the device shows a number to enter here.',
    instruction: 'Which number does it show?',
  },
  text: {
    label: 'Read a code from it',
    preparation: 'Tap Start, and the device shows a code to enter here.',
    instruction: 'Which code does it show?',
  },
};

const INPUT_TEXTS: Record<InputAction, MethodTexts> = {
  push: {
    label: 'Press its button',
    preparation: 'Stand by the device and tap Start to see how often to press.',
    instruction: 'Press its button',
  },
  twist: {
    label: 'Turn its knob',
    preparation: 'Stand by the device and tap Start to see how often to turn.',
    instruction: 'Turn its knob',
  },
  number: {
    label: 'Enter a number on it',
    preparation: 'Stand by the device and tap Start to see the number.',
    instruction: 'Enter this number on the device',
  },
  text: {
    label: 'Enter a code on it',
    preparation: 'Stand by the device and tap Start to see the code.',
    instruction: 'Enter this code on the device',
  },
};

const LOCATION_TEXTS: Record<OobLocation, string> = {
  onDevice: 'on the device',
  onBox: 'on the box',
  inBox: 'inside the box',
  paper: 'on its leaflet',
  manual: 'in the manual',
  code2d: 'in its QR code',
  barCode: 'in its barcode',
  nfc: 'in its NFC tag',
  online: 'on its maker’s website',
};

function describeLocations(locations: OobLocation[]): string {
  const texts = locations.map((location) => LOCATION_TEXTS[location]);
  const lastText = texts.pop();
  if (lastText === undefined) return 'Look on its label or box, or ask its maker.';
  return `Look ${texts.length > 0 ? `${texts.join(', ')} or ` : ''}${lastText}.`;
}

export function getMethodTexts(method: OobMethod, locations: OobLocation[]): MethodTexts {
  if (method.kind === 'output') return OUTPUT_TEXTS[method.action];
  if (method.kind === 'input') return INPUT_TEXTS[method.action];
  const label = 'Enter its security code';
  return { label, instruction: label, preparation: describeLocations(locations) };
}

/** What a waiting row needs. */
export function describeNeed({ method, locations, step }: CodeRequest): string {
  const { label, preparation, instruction } = getMethodTexts(method, locations);
  if (step.name === 'enterOnPhone') return instruction;
  if (step.name === 'enterOnDevice') return `${instruction}: ${formatInputCode(method, step.code)}`;
  return method.kind === 'static'
    ? `Needs its security code. ${preparation}`
    : `Needs a security check. ${label}.`;
}

export function formatInputCode(method: OobMethod, code: string): string {
  if (getCodeFormat(method) === 'count') return formatCount(Number(code), 'time');
  return code.length > 6 ? `${code.slice(0, 4)} ${code.slice(4)}` : code;
}

export function describeCodeProblem(method: OobMethod, code: string, problem: CodeProblem): string {
  const format = getCodeFormat(method);
  if (problem === 'empty') return format === 'count' ? 'Enter how many.' : 'Enter the code.';
  if (problem === 'invalidCharacter') {
    if (format === 'hex') return 'Use only 0 to 9 and A to F.';
    return format === 'text' ? 'Use only letters and digits.' : 'Use only digits.';
  }
  if (method.kind === 'static') return `The code has 32 or 64 characters. This has ${code.length}.`;
  if (format === 'count') return 'Enter a number from 1 to 9.';
  return `The code has at most ${formatCount(method.size, 'character')}. This has ${code.length}.`;
}

/** Why an attempt ended, and the next step. */
export function describeAttemptError(
  { method, code }: CodeRequest,
  error: unknown,
): { title: string; message: string } {
  if (hasMeshErrorCode(error, 'wrongCode')) {
    const messages = {
      static: 'That isn’t this device’s code. Check each character.',
      output: `The device didn’t accept ${code}. Start again, and it gives a new code.`,
      input: 'The device got something else. Start again for a new code.',
    };
    return { title: 'Wrong code', message: messages[method.kind] };
  }
  if (hasMeshErrorCode(error, 'codeTimeout')) {
    return { title: 'Time ran out', message: getErrorMessage(error) };
  }
  if (hasMeshErrorCode(error, 'cancelled')) {
    return { title: 'Cancelled', message: 'The device wasn’t added. Try again when you’re ready.' };
  }
  if (hasMeshErrorCode(error, 'disconnected')) {
    return { title: 'Connection lost', message: 'Stay near the device with this app open.' };
  }
  return { title: 'Not added', message: getErrorMessage(error) };
}
