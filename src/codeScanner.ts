import type { ComponentType } from 'react';

export type CameraAccess = 'granted' | 'denied';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called for each QR or Data Matrix code in view, many times a second. */
  onScan: (text: string) => void;
  /** The camera did not start: the phone has none, or another app holds it. */
  onUnavailable: () => void;
}

/** The phone's camera as a reader of codes. It stores no picture. */
export interface CodeScanner {
  /** Shows the system's prompt, if the user has not answered it for good. */
  requestAccess(): Promise<CameraAccess>;
  /** Never prompts. */
  getAccess(): Promise<CameraAccess>;
  /** Fills its parent, and runs the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
