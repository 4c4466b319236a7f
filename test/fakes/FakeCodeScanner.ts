import { useEffect } from 'react';

import type { CameraAccess, CodeScanner, ViewfinderProps } from '../../src/codeScanner';
import { Emitter } from '../../src/runtime/Emitter';

/** A camera without a picture, which reads the codes that `showCode` holds in front of it. */
export class FakeCodeScanner implements CodeScanner {
  /** The user's answer to the system's prompt. */
  access: CameraAccess = 'granted';
  hasCamera = true;
  private readonly codes = new Emitter<string>();

  readonly Viewfinder = createViewfinder(this, this.codes);

  async requestAccess(): Promise<CameraAccess> {
    return this.access;
  }

  async getAccess(): Promise<CameraAccess> {
    return this.access;
  }

  /** Does nothing unless a viewfinder is mounted. */
  showCode(text: string): void {
    this.codes.emit(text);
  }
}

function createViewfinder(
  scanner: { hasCamera: boolean },
  codes: Emitter<string>,
): CodeScanner['Viewfinder'] {
  return function Viewfinder({ onScan, onUnavailable }: ViewfinderProps): null {
    useEffect(
      () => (scanner.hasCamera ? codes.subscribe(onScan) : onUnavailable()),
      [onScan, onUnavailable],
    );
    return null;
  };
}
