// An in-memory subset of expo-file-system's File, Directory and Paths.

export const bytesByUri = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return bytesByUri.has(this.uri);
  }

  create() {
    bytesByUri.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    bytesByUri.set(this.uri, bytes);
  }

  async bytes() {
    if (!this.exists) throw new Error(`File does not exist: ${this.uri}`);
    return bytesByUri.get(this.uri);
  }

  delete() {
    if (!bytesByUri.delete(this.uri)) throw new Error(`File does not exist: ${this.uri}`);
  }

  async move(destination) {
    destination.write(await this.bytes());
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  create() {}

  delete() {
    for (const file of this.list()) file.delete();
  }

  list() {
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
