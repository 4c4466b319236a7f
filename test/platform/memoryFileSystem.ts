/** Stands in for the part of expo-file-system that the adapters use. */
export const storedFiles = new Map<string, string | Uint8Array>();

const { basename, join: joinPaths } = jest.requireActual('expo-file-system').Paths;

export const Paths = { cache: 'file:///cache', document: 'file:///documents', basename };

/** The ASCII characters that Android's `java.net.URI` accepts in a path. */
const JAVA_URI_PATTERN = /^([\w\-.!~*'():@&=+$,;/]|%[0-9a-f]{2})*$/i;

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = joinPaths(...segments.map((part) => (part instanceof Entry ? part.uri : part)));
    if (!JAVA_URI_PATTERN.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }

  get name() {
    return basename(this.uri);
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
