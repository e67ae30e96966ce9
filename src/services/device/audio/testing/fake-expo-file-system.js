// The part of expo-file-system that the audio adapters use, in memory.
import { posix } from 'node:path';

export const bytesByUri = new Map();
export const Paths = { cache: '/cache' };

const listUrisUnder = (uri) =>
  [...bytesByUri.keys()].filter((key) => `${key}/`.startsWith(`${uri}/`));

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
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

  rename(name) {
    const destinationUri = posix.join(this.uri, '..', name);
    for (const file of this.list()) {
      bytesByUri.set(`${destinationUri}/${file.name}`, bytesByUri.get(file.uri));
      file.delete();
    }
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, directory) {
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

  async bytes() {
    return bytesByUri.get(this.uri);
  }
}
