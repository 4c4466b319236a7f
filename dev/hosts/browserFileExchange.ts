import type { FileExchange, IncomingFile, OutgoingFile } from '../../src/runtime/phone';

const DOWNLOAD_RETENTION_MS = 60_000;

function createIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => undefined,
  };
}

async function downloadFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_RETENTION_MS);
}

/** Opens the print dialog, which can save a PDF. */
function printDocument(name: string, html: string): Promise<void> {
  document.querySelector('iframe[data-print]')?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { title: name, srcdoc: html, hidden: true });
  frame.dataset.print = '';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

function pickFile(): Promise<IncomingFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createIncomingFile(file) : null);
    });
    input.click();
  });
}

/** Dropping a file on the page stands for opening it from another app. */
function onFileDropped(listener: (file: IncomingFile) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const handleDrop = (event: DragEvent): void => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) listener(createIncomingFile(file));
  };
  addEventListener('dragover', (event) => event.preventDefault(), { signal });
  addEventListener('drop', handleDrop, { signal });
  return () => controller.abort();
}

export const browserFileExchange: FileExchange = {
  shareFile: downloadFile,
  sharePdf: printDocument,
  pickFile,
  onFileOpened: onFileDropped,
};
