/** Out-of-band (OOB) authentication of provisioning (Mesh Protocol 1.1, section 5.4.2.4). */
import { MeshError } from './errors';

/** An action's index is its bit in Provisioning Capabilities and its value in Provisioning Start. */
export const OUTPUT_ACTIONS = ['blink', 'beep', 'vibrate', 'number', 'text'] as const;
export const INPUT_ACTIONS = ['push', 'twist', 'number', 'text'] as const;

export type OutputAction = (typeof OUTPUT_ACTIONS)[number];
export type InputAction = (typeof INPUT_ACTIONS)[number];

/** Output and input are the device's. `size` is the code's maximum number of digits or characters. */
export type OobMethod =
  | { kind: 'static' }
  | { kind: 'output'; action: OutputAction; size: number }
  | { kind: 'input'; action: InputAction; size: number };

/** Where the advertised OOB Information says that a static code is. */
export type OobLocation =
  'online' | 'code2d' | 'barCode' | 'nfc' | 'onBox' | 'inBox' | 'paper' | 'manual' | 'onDevice';

export interface OobOffer {
  methods: [OobMethod, ...OobMethod[]];
  locations: OobLocation[];
}

export interface OobAuthentication {
  /** One of the offered methods, with at most its `size`. */
  method: OobMethod;
  /**
   * Called once the device outputs its code or waits for input. Resolves to hex digits for the
   * static method, digits and capitals for a `text` action, and decimal digits for the others.
   */
  getCode(): Promise<string>;
}

/** The time for entering a code, on either side. A device ends the session after 60 s without a PDU. */
export const CODE_TIMEOUT_MS = 55_000;

export class OobRequiredError extends MeshError {
  constructor(readonly offer: OobOffer) {
    super('oobRequired', 'The device accepts only out-of-band authentication');
  }
}
