// An in-memory stand-in for the part of expo-file-system that the device services use.

export const textByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return textByUri.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(this.textSync());
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    textByUri.set(this.uri, '');
  }

  write(text: string) {
    textByUri.set(this.uri, text);
  }

  textSync() {
    const text = textByUri.get(this.uri);
    if (text === undefined) throw new Error(`${this.uri} does not exist`);
    return text;
  }

  async text() {
    return this.textSync();
  }

  rename(newName: string) {
    const target = new File(this.uri.slice(0, -this.name.length) + newName);
    target.create();
    target.write(this.textSync());
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    if (!textByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  createFile(name: string) {
    const file = new File(this.uri, name);
    file.create();
    return file;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => textByUri.delete(uri));
  }

  private listUris() {
    return [...textByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}
