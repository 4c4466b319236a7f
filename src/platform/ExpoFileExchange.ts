import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Clock } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/Emitter';
import { isFileUrl } from '../runtime/fileUrl';
import type { FileExchange, IncomingFile, OutgoingFile } from '../runtime/phone';

/** Android's share sheet returns before the receiving app, such as a mail client, reads the file. */
const ANDROID_RETENTION_MS = 10 * 60_000;
/** In points. Only iOS reads these; Android takes the margins from the document's `@page` rule. */
const PDF_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export class ExpoFileExchange implements FileExchange {
  /** Holds one directory per shared file, named by the time at which it expires. */
  private readonly outbox = new Directory(Paths.cache, 'outbox');
  private hasReportedLaunchUrl = false;

  constructor(private readonly clock: Clock) {
    // The previous process may have ended before its copies expired.
    if (this.outbox.exists) this.outbox.list().forEach((entry) => this.deleteOnExpiry(entry));
  }

  shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
    return this.shareTemporaryFile(name, mimeType, (file) => {
      file.create({ overwrite: true });
      file.write(bytes);
    });
  }

  async sharePdf(name: string, html: string): Promise<void> {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    await this.shareTemporaryFile(name, 'application/pdf', (file) => new File(uri).moveSync(file));
  }

  async pickFile(): Promise<IncomingFile | null> {
    // Any type, because mail and messaging apps relabel attachments. The content is validated.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    return asset ? createIncomingFile(asset.uri, asset.name) : null;
  }

  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe {
    const reportUrl = (url: string | null): void => {
      if (url !== null && isFileUrl(url)) listener(createIncomingFile(url));
    };
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    if (!this.hasReportedLaunchUrl) {
      this.hasReportedLaunchUrl = true;
      reportUrl(Linking.getLinkingURL());
    }
    return () => subscription.remove();
  }

  private async shareTemporaryFile(
    name: string,
    mimeType: string,
    writeFile: (file: File) => void,
  ): Promise<void> {
    const retentionMs = Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0;
    const directory = new Directory(this.outbox, String(this.clock.getTimeMs() + retentionMs));
    directory.create({ intermediates: true, idempotent: true });
    try {
      const file = new File(directory, name);
      writeFile(file);
      await shareAsync(file.uri, { mimeType });
    } finally {
      this.clock.startTimer(retentionMs, () => deleteIfPresent(directory));
    }
  }

  private deleteOnExpiry(entry: Directory | File): void {
    const remainingMs = Math.max(0, Number(entry.name) - this.clock.getTimeMs());
    this.clock.startTimer(remainingMs, () => deleteIfPresent(entry));
  }
}

function createIncomingFile(uri: string, name?: string): IncomingFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    discard: () => {
      // iOS copies a picked or opened file into an Inbox directory. Android hands over the original.
      if (Platform.OS === 'ios' && /Inbox\/[^/]+$/.test(uri)) deleteIfPresent(file);
    },
  };
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
