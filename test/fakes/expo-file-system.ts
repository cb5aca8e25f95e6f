// The phone's disk, in memory. As in the library, `write`, `copy`, `move` and `text` return promises,
// while `create`, `delete` and `list` do not, and nothing is overwritten unless asked.
import { posix } from 'node:path';
import { Platform } from 'react-native';

const fresh = () => ({
  container: '/app/A',
  /** Contents by absolute path. */
  files: new Map<string, Uint8Array>(),
  folders: new Set(['/', '/app/A/Documents', '/app/A/Caches']),
  /** Once the files add up to this many bytes, the disk is full. */
  capacity: Infinity,
  largestRead: 0,
  openHandles: 0,
  /** What the trainee chooses the next time that the folder picker opens. Without it, they cancel. */
  pickedFolder: null as string | null,
});

export const disk = fresh();
beforeEach(() => void Object.assign(disk, fresh()));

export const usedBytes = () => [...disk.files.values()].reduce((total, bytes) => total + bytes.length, 0);

/** iOS gives the app's folders a new path with each update. */
export function moveContainer(container = '/app/B') {
  const moved = (path) => path.replace(disk.container, container);
  disk.files = new Map([...disk.files].map(([path, bytes]) => [moved(path), bytes]));
  disk.folders = new Set([...disk.folders].map(moved));
  disk.container = container;
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };
export const EncodingType = { UTF8: 'utf8', Base64: 'base64' };

const PROVIDER = '/documents';

const toUri = (path: string) =>
  `${path.startsWith(`${PROVIDER}/`) ? 'content:/' : 'file://'}${path.split('/').map(encodeURIComponent).join('/')}`;

function toPath([first, ...names]) {
  const uri = first.uri ?? first;
  if (!/^(file|content):\/\//.test(uri)) throw new Error(`URI is not absolute: ${uri}`);
  const { host, pathname } = new URL(uri);
  return posix.resolve(posix.join('/', host, decodeURIComponent(pathname), ...names));
}

function makeFolders(path: string) {
  for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) disk.folders.add(folder);
}

/** A write that runs out of room leaves behind the part that fitted. */
function store(path: string, bytes: Uint8Array) {
  if (!disk.folders.has(posix.dirname(path))) throw new Error(`ENOENT: no such folder for ${path}`);
  disk.files.delete(path);
  const room = Math.max(0, disk.capacity - usedBytes());
  disk.files.set(path, bytes.length > room ? bytes.slice(0, room) : bytes);
  if (bytes.length > room) throw new Error('write failed: ENOSPC (No space left on device)');
}

function read(path: string, start = 0, length = Infinity) {
  const bytes = disk.files.get(path);
  if (!bytes) throw new Error(`ENOENT: ${path} does not exist`);
  const part = new Uint8Array(bytes.subarray(start, start + length));
  disk.largestRead = Math.max(disk.largestRead, part.length);
  return part;
}

class Entry {
  path: string;
  constructor(...parts) {
    this.path = toPath(parts as any);
  }
  get name() {
    return posix.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(toUri(posix.dirname(this.path)));
  }
}

/**
 * Puts files, by their paths inside it, in a folder of the trainee's own, which the folder picker then gives.
 * On both phones these are the originals. Android shows them through a `content:` address.
 */
export function pickFolderNext(files: Record<string, string | Uint8Array> = {}, name = 'Music') {
  const path = `${Platform.OS === 'android' ? PROVIDER : '/user'}/${name}`;
  makeFolders(path);
  for (const [inside, content] of Object.entries(files)) {
    makeFolders(posix.dirname(`${path}/${inside}`));
    disk.files.set(`${path}/${inside}`, Buffer.from(content));
  }
  disk.pickedFolder = path;
  return new Directory(toUri(path));
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const path = disk.pickedFolder;
    disk.pickedFolder = null;
    if (path) return new Directory(toUri(path));
    const code = Platform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
    throw Object.assign(new Error('The picker was cancelled by the user'), { code });
  }
  /** Android's provider renames a file whose name is taken. iOS throws. */
  createFile(name: string, _mimeType?: string | null) {
    const { name: stem, ext } = posix.parse(name);
    let file = new File(this, name);
    for (let copy = 1; file.exists && this.path.startsWith(PROVIDER); copy++)
      file = new File(this, `${stem} (${copy})${ext}`);
    file.create();
    return file;
  }
  get uri() {
    return `${toUri(this.path)}/`;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    if (!intermediates && !this.parentDirectory.exists) throw new Error(`ENOENT: no parent of ${this.path}`);
    makeFolders(this.path);
  }
  list() {
    if (!this.exists) throw new Error(`ENOENT: ${this.path} does not exist`);
    const inside = (paths) => [...paths].filter((path) => posix.dirname(path) === this.path).map(toUri);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    disk.folders.delete(this.path);
  }
}

export class File extends Entry {
  get uri() {
    return toUri(this.path);
  }
  get extension() {
    return posix.extname(this.path);
  }
  get exists() {
    return disk.files.has(this.path);
  }
  get size() {
    return disk.files.get(this.path)?.length ?? 0;
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    if (intermediates) makeFolders(posix.dirname(this.path));
    store(this.path, new Uint8Array());
  }
  delete() {
    if (!disk.files.delete(this.path)) throw new Error(`ENOENT: ${this.path} does not exist`);
  }
  writeSync(content, { encoding = 'utf8' as BufferEncoding, append = false } = {}) {
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : new Uint8Array(content);
    store(this.path, append && this.exists ? Buffer.concat([disk.files.get(this.path)!, bytes]) : bytes);
  }
  bytesSync = () => read(this.path);
  textSync = () => Buffer.from(this.bytesSync()).toString();
  write = async (content, options?) => this.writeSync(content, options);
  bytes = async () => this.bytesSync();
  arrayBuffer = async () => this.bytesSync().buffer;
  text = async () => this.textSync();
  base64 = async () => Buffer.from(this.bytesSync()).toString('base64');

  private targetIn(destination: Entry, { overwrite = false } = {}) {
    const target =
      destination instanceof Directory ? new File(destination, this.name) : (destination as File);
    if (!this.exists || !target.parentDirectory.exists) throw new Error(`ENOENT: cannot place ${this.path}`);
    if (target.exists && !overwrite) throw new Error(`${target.path} already exists`);
    return target.path;
  }
  async copy(destination, options?) {
    store(this.targetIn(destination, options), disk.files.get(this.path)!);
  }
  /** Needs no room, and this object follows the file. */
  async move(destination, options?) {
    const [target, bytes] = [this.targetIn(destination, options), disk.files.get(this.path)!];
    disk.files.delete(this.path);
    disk.files.set(target, bytes);
    this.path = target;
  }

  open(_mode?) {
    const { path, size } = this;
    read(path, 0, 0);
    disk.openHandles += 1;
    const handle = {
      size,
      offset: 0 as number | null,
      readBytesSync(length) {
        if (handle.offset === null) throw new Error('The file handle is closed');
        const bytes = read(path, handle.offset, length);
        handle.offset += bytes.length;
        return bytes;
      },
      readBytes: async (length) => handle.readBytesSync(length),
      close() {
        if (handle.offset !== null) disk.openHandles -= 1;
        handle.offset = null;
      },
    };
    return handle;
  }
}

export const Paths = {
  get document() {
    return new Directory(toUri(`${disk.container}/Documents`));
  },
  get cache() {
    return new Directory(toUri(`${disk.container}/Caches`));
  },
  get availableDiskSpace() {
    return Math.min(Number.MAX_SAFE_INTEGER, disk.capacity - usedBytes());
  },
};
