import type { InputAction, OutputAction } from '../../../src/mesh/authentication';
import type { SeededRandom } from '../SeededRandom';

/** The out-of-band (OOB) authentication that a node's firmware is built with. */
export interface OobSpecification {
  /**
   * `offered` also accepts no authentication. `demanded` sets Mesh 1.1's flag and has only HMAC.
   * The others are Mesh 1.0, with only CMAC and no flag: without authentication, one refuses
   * Provisioning Start, and one uses its static value anyway and refuses the confirmation.
   */
  policy: 'offered' | 'demanded' | 'enforcedAtStart' | 'enforcedAtConfirmation';
  /** Hex digits. */
  staticValue?: string;
  output?: { actions: OutputAction[]; size: number };
  input?: { actions: InputAction[]; size: number };
  /** The advertised OOB Information bits. */
  information?: number;
}

/** The Authentication Method, Action and Size fields of Provisioning Start. */
export type StartFields = [method: number, action: number, size: number];

const Method = { none: 0, static: 1, output: 2, input: 3 } as const;
const OUTPUT_ACTIONS: OutputAction[] = ['blink', 'beep', 'vibrate', 'number', 'text'];
const INPUT_ACTIONS: InputAction[] = ['push', 'twist', 'number', 'text'];
const STATIC_OOB_AVAILABLE = 0b01;
const OOB_REQUIRED = 0b10;
const TEXT_CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/**
 * A node's side of OOB authentication, after Zephyr's subsys/bluetooth/mesh/prov.c and
 * provisionee.c. It shares no code with the app, so that each checks the other.
 */
export class SimulatedOob {
  /** What the node shows now. The code of a blink, beep or vibration is their count. */
  output: { action: OutputAction; code: string } | null = null;
  /** What the node waits for now. */
  input: { action: InputAction; size: number } | null = null;
  authValue = new Uint8Array();
  private onInput: (() => void) | null = null;

  constructor(
    private readonly specification: OobSpecification | null,
    private readonly random: SeededRandom,
  ) {}

  supportsAlgorithm(algorithm: 'cmac' | 'hmac'): boolean {
    const policy = this.specification?.policy ?? 'offered';
    return policy === 'offered' || algorithm === (policy === 'demanded' ? 'hmac' : 'cmac');
  }

  /** The OOB Information field of the node's advertisement. */
  encodeInformation(): Uint8Array {
    const bits = this.specification?.information ?? 0;
    return Uint8Array.of(bits >> 8, bits & 0xff);
  }

  /** The last 7 octets of Provisioning Capabilities. */
  encodeCapabilities(): Uint8Array {
    const { policy, staticValue, output, input } = this.specification ?? {};
    return Uint8Array.of(
      (staticValue ? STATIC_OOB_AVAILABLE : 0) | (policy === 'demanded' ? OOB_REQUIRED : 0),
      output?.size ?? 0,
      0,
      encodeActions(OUTPUT_ACTIONS, output?.actions),
      input?.size ?? 0,
      0,
      encodeActions(INPUT_ACTIONS, input?.actions),
    );
  }

  /** Returns false if the node refuses the fields. `length` is that of the algorithm's AuthValue. */
  start([method, action, size]: StartFields, length: number): boolean {
    this.stop();
    this.authValue = new Uint8Array(length);
    if (method === Method.output) return this.startOutput(OUTPUT_ACTIONS[action], size);
    if (method === Method.input) return this.startInput(INPUT_ACTIONS[action], size);
    if (action !== 0 || size !== 0) return false;
    const policy = this.specification?.policy ?? 'offered';
    if (method === Method.none && policy !== 'enforcedAtConfirmation') return policy === 'offered';
    return method <= Method.static && this.loadStaticValue();
  }

  /** Calls `listener` at once if the node waits for no input. */
  waitForInput(listener: () => void): void {
    if (this.input) this.onInput = listener;
    else listener();
  }

  /** What a person does on the node. The code of pushes or twists is their count. */
  enterCode(code: string): void {
    const { input, onInput } = this;
    if (!input) throw new Error('The node waits for no input');
    this.storeCode(input.action, code);
    this.stop();
    onInput?.();
  }

  stop(): void {
    this.output = null;
    this.input = null;
    this.onInput = null;
  }

  private loadStaticValue(): boolean {
    const octets = this.specification?.staticValue?.match(/../g);
    if (!octets) return false;
    this.authValue = this.authValue.map((_, index) => parseInt(octets[index] ?? '0', 16));
    return true;
  }

  private startOutput(action: OutputAction | undefined, size: number): boolean {
    if (!action || !isSupported(this.specification?.output, action, size)) return false;
    const drawCharacter = (): string => TEXT_CHARACTERS.charAt(this.random.getInteger(0, 35));
    const code =
      action === 'text'
        ? Array.from({ length: size }, drawCharacter).join('')
        : String(this.random.getInteger(1, 10 ** size - 1));
    this.storeCode(action, code);
    this.output = { action, code };
    return true;
  }

  private startInput(action: InputAction | undefined, size: number): boolean {
    if (!action || !isSupported(this.specification?.input, action, size)) return false;
    this.input = { action, size };
    return true;
  }

  private storeCode(action: OutputAction | InputAction, code: string): void {
    const { length } = this.authValue;
    this.authValue = this.authValue.map((_, index) =>
      action === 'text'
        ? (code.codePointAt(index) ?? 0)
        : Math.floor(Number(code) / 256 ** (length - 1 - index)) % 256,
    );
  }
}

function encodeActions<Action>(allActions: Action[], actions: Action[] = []): number {
  return actions.reduce((bits, action) => bits | (1 << allActions.indexOf(action)), 0);
}

function isSupported<Action>(
  support: { actions: Action[]; size: number } | undefined,
  action: Action,
  size: number,
): boolean {
  return (
    support !== undefined && support.actions.includes(action) && size > 0 && size <= support.size
  );
}
