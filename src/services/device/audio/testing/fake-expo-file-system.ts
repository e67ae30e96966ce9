// The part of expo-file-system that the audio adapters use, in memory.
import { posix } from 'node:path';

export const bytesByUri = new Map<string, Uint8Array>();
export const Paths = { cache: '/cache' };

const listUrisUnder = (uri: string) =>
  [...bytesByUri.keys()].filter((key) => `${key}/`.startsWith(`${uri}/`));

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get name() {
    return posix.basename(this.uri);
  }

  get exists() {
    return listUrisUnder(this.uri).length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    listUrisUnder(this.uri).forEach((uri) => bytesByUri.delete(uri));
  }
}

export class Directory extends Entry {
  create() {}

  list() {
    return listUrisUnder(this.uri).map((uri) => new File(uri));
  }

  rename(name: string) {
    const destinationUri = posix.join(this.uri, '..', name);
    for (const file of this.list()) {
      bytesByUri.set(`${destinationUri}/${file.name}`, file.bytesSync());
      file.delete();
    }
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, directory: Directory) {
    const file = new File(directory, posix.basename(url));
    bytesByUri.set(file.uri, Uint8Array.of(1));
    return file;
  }

  get extension() {
    return posix.extname(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  bytesSync() {
    const bytes = bytesByUri.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  async bytes() {
    return this.bytesSync();
  }
}
