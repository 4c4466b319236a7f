export type MeshErrorCode =
  /** Bluetooth is off, denied or unsupported. */
  | 'bluetoothUnavailable'
  /** No proxy is connected, or the connection ended while the request was pending. */
  | 'disconnected'
  /** The device did not advertise in time. */
  | 'deviceNotFound'
  | 'connectionFailed'
  /** The system's GATT cache holds the device's previous table. */
  | 'staleGattCache'
  /** No status arrived before the timeout. */
  | 'timeout'
  | 'cancelled'
  /** The device accepts only out-of-band authentication. See `OobRequiredError`. */
  | 'oobRequired'
  /** The device's out-of-band code differs from the phone's. */
  | 'wrongCode'
  /** The out-of-band code was not entered in time. */
  | 'codeTimeout'
  /** The device's public key or confirmation value is invalid. */
  | 'authenticationFailed'
  /** The device sent Provisioning Failed, or an unexpected provisioning PDU. */
  | 'provisioningFailed'
  /** The device answered with a status code other than success. */
  | 'refused';

export class MeshError extends Error {
  constructor(
    readonly code: MeshErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'MeshError';
  }
}

export function hasMeshErrorCode(error: unknown, ...codes: MeshErrorCode[]): boolean {
  return error instanceof MeshError && codes.includes(error.code);
}

/** Resolves to undefined when `request` times out. */
export async function ignoreTimeout<Reply>(request: Promise<Reply>): Promise<Reply | undefined> {
  try {
    return await request;
  } catch (error) {
    if (!hasMeshErrorCode(error, 'timeout')) throw error;
    return undefined;
  }
}

export function createCancelledError(): MeshError {
  return new MeshError('cancelled', 'The operation was cancelled');
}
