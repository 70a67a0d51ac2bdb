// An in-memory stand-in for the part of expo-file-system that the device services use.

export const textByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache', document: { parentDirectory: 'file:///container' } };

class FileSystemEntry {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends FileSystemEntry {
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

export class Directory extends FileSystemEntry {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return this.listUris().length > 0;
  }

  list() {
    const names = this.listUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    const uris = [...new Set(names)].map((name) => `${this.uri}/${name}`);
    return uris.map((uri) => (textByUri.has(uri) ? new File(uri) : new Directory(uri)));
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
