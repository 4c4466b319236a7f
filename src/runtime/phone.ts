import type { Unsubscribe } from './Emitter';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that the user chose. It is read only after its size has been checked. */
export interface IncomingFile {
  /** Empty when the system does not tell it. */
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if there is one. */
  discard(): void;
}

/** The share sheet, the document picker and printing. No method leaves a copy in the cache. */
export interface FileExchange {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Renders `html` as a PDF and opens the share sheet with it. */
  sharePdf(name: string, html: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports each file that another app opens in this one, including the file that launched it. */
  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe;
}

export type SettingsPage = 'bluetooth' | 'appPermissions' | 'location';

/** The remaining operating system features that the app uses. */
export interface PhoneSystem {
  readonly appVersion: string;
  /** The make, the model and the operating system. */
  readonly phoneModel: string;
  uses24HourClock(): boolean;
  /** The IANA name of the time zone that the phone has now. */
  getTimeZoneId(): string | null;
  openSettings(page: SettingsPage): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
