export type StorageErrorCode =
  /** Nothing was changed. The usual cause is a full disk. */
  | 'writeFailed'
  | 'zoneNotFound'
  /** The record that holds the zone's keys is damaged, or was written by a newer release. */
  | 'zoneUnreadable';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageError';
  }
}
