import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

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
    // Without `textZoom`, Android scales the text by the phone's font size.
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: 100 });
    await this.shareTemporaryFile(name, 'application/pdf', (file) => new File(uri).moveSync(file));
  }

  async pickFile(): Promise<IncomingFile | null> {
    // Any type, because mail and messaging apps relabel attachments. The content is validated.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    return asset ? createIncomingFile(asset.uri, asset.name) : null;
  }

  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe {
    const reportLatestUrl = (): void => {
      const url = Linking.getLinkingURL();
      if (url === null || !isFileUrl(url)) return;
      Linking.clearInitialURL();
      // A `content:` URL ends in an ID, and expo-file-system does not expose the display name.
      listener(createIncomingFile(url, url.startsWith('content:') ? '' : Paths.basename(url)));
    };
    const subscriptions = [
      Linking.addEventListener('url', reportLatestUrl),
      // A file that starts a new Android activity in a running process sends no `url` event.
      AppState.addEventListener('change', reportLatestUrl),
    ];
    reportLatestUrl();
    return () => subscriptions.forEach((subscription) => subscription.remove());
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
      // `File` leaves characters such as brackets in a name unescaped, and Android rejects that URI.
      const file = new File(`${directory.uri}/${encodeURIComponent(name)}`);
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

function createIncomingFile(uri: string, name: string): IncomingFile {
  const file = new File(uri);
  return {
    name,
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
