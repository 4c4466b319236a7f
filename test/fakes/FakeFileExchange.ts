import { Emitter, type Unsubscribe } from '../../src/runtime/Emitter';
import type { FileExchange, IncomingFile, OutgoingFile } from '../../src/runtime/phone';

/** Records what the app shares, and supplies the files that the user picks or opens. */
export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: OutgoingFile[] = [];
  readonly sharedPdfs: { name: string; html: string }[] = [];
  readonly discardedFileNames: string[] = [];
  /** While set, sharing rejects with this error. */
  shareError: Error | null = null;

  private readonly filesToPick: IncomingFile[] = [];
  private readonly openedFiles = new Emitter<IncomingFile>();

  /** Makes the next `pickFile` return this file. With none queued, the user cancels the picker. */
  queuePickedFile(name: string, bytes: Uint8Array): void {
    this.filesToPick.push(this.createIncomingFile(name, bytes));
  }

  /** Opens a file in the app, as another app would. */
  openFile(name: string, bytes: Uint8Array): void {
    this.openedFiles.emit(this.createIncomingFile(name, bytes));
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }

  async sharePdf(name: string, html: string): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedPdfs.push({ name, html });
  }

  async pickFile(): Promise<IncomingFile | null> {
    return this.filesToPick.shift() ?? null;
  }

  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe {
    return this.openedFiles.subscribe(listener);
  }

  private createIncomingFile(name: string, bytes: Uint8Array): IncomingFile {
    return {
      name,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
      discard: () => {
        this.discardedFileNames.push(name);
      },
    };
  }
}
