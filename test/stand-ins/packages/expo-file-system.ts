// expo-file-system over a real temporary folder, with the refusals of its Kotlin and Swift source.
// A folder or file that the user picks on Android has a content:// address.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { onWipe, sqliteControl } from '../expo-sqlite-native';

const PROVIDER = 'content://documents';
const isContent = (uri) => uri.startsWith(PROVIDER);
const pathOf = (uri) => fileURLToPath(uri.replace(PROVIDER, 'file://'));
const uriOf = (path) => pathToFileURL(path).href;

function madeFolder(name) {
  const path = join(sqliteControl.device, name);
  fs.mkdirSync(path, { recursive: true });
  return path;
}

const defaults = () => ({
  /** The name of the folder that the user picks, or null to cancel. */
  pickedFolder: 'Backups',
  /** Sees each write, and may throw or return other content to write instead. */
  beforeWrite: (content, _path) => content,
});

export const fileControl = {
  ...defaults(),
  pathOf,
  /** The path of a folder outside the app. */
  outside: (name) => madeFolder(join('outside', name)),
  /** The address at which a picker hands over something outside the app. */
  pickedUri: (path) =>
    Platform.OS === 'android' ? uriOf(path).replace('file://', PROVIDER) : uriOf(path),
};
onWipe(() => Object.assign(fileControl, defaults()));

class Entry {
  constructor(first, ...names) {
    const base = first.uri ?? first;
    if (!/^(file|content):\/\//.test(base)) throw new Error('URI is not absolute');
    this.uri = [base.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
  }
  get path() {
    return pathOf(this.uri);
  }
  get name() {
    return basename(this.path);
  }
  get stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get exists() {
    return this.stat?.isFile() ?? false;
  }
  get size() {
    return this.stat?.size ?? 0;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (isContent(this.uri)) throw new Error('File.create does not work with content:// uris');
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  async write(content, { encoding = 'utf8', append = false } = {}) {
    if (!this.exists) this.create();
    // The storage access framework need not truncate, which leaves old bytes at the end.
    const flag = append ? 'a' : isContent(this.uri) ? 'r+' : 'w';
    fs.writeFileSync(this.path, fileControl.beforeWrite(content, this.path), { encoding, flag });
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(to, { overwrite = false } = {}) {
    const target = to instanceof Directory ? new File(to, this.name) : to;
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to, options) {
    await this.copy(to, options);
    this.delete();
    this.uri = (to instanceof Directory ? new File(to, this.name) : to).uri;
  }
  rename(name) {
    const path = join(dirname(this.path), name);
    if (fs.existsSync(path)) throw new Error('The destination already exists');
    fs.renameSync(this.path, path);
    this.uri = uriOf(path);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (fileControl.pickedFolder !== null) {
      return new Directory(fileControl.pickedUri(fileControl.outside(fileControl.pickedFolder)));
    }
    const [code, message] =
      Platform.OS === 'android'
        ? ['ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user']
        : ['ERR_FILE_PICKING_CANCELLED', 'File picking was cancelled by the user'];
    throw Object.assign(new Error(message), { code });
  }
  get exists() {
    return this.stat?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (isContent(this.uri)) throw new Error('Directory.create does not work with content:// uris');
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  createFile(name, mimeType) {
    const file = new File(this, name);
    // Android's document provider numbers a name that is taken.
    if (file.exists && isContent(this.uri)) {
      return this.createFile(name.replace(/(\.\w+)?$/, ' (1)$1'), mimeType);
    }
    fs.writeFileSync(file.path, '', { flag: 'wx' });
    return file;
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get cache() {
    return new Directory(uriOf(madeFolder('cache')));
  },
  get document() {
    return new Directory(uriOf(madeFolder('documents')));
  },
};
