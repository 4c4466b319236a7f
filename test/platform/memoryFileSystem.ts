/** Stands in for the part of expo-file-system that the adapters use. */
export const storedFiles = new Map<string, string | Uint8Array>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (part instanceof Entry ? part.uri : part)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    for (const uri of this.listFileUris()) storedFiles.delete(uri);
  }

  protected listFileUris() {
    return [...storedFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  list() {
    const names = this.listFileUris().flatMap((uri) =>
      uri.slice(this.uri.length + 1).split('/', 1),
    );
    return [...new Set(names)].map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return storedFiles.get(this.uri)?.length;
  }

  write(content: string | Uint8Array) {
    storedFiles.set(this.uri, content);
  }

  textSync() {
    return String(storedFiles.get(this.uri));
  }

  moveSync(destination: File) {
    destination.write(this.textSync());
    this.delete();
  }
}
