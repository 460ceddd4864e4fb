import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import {
  assertWritable,
  deleteTree,
  disk,
  IS_ANDROID,
  isAccessible,
  isDirectory,
  listChildPaths,
  readFile,
  truncateFile,
  writeAllBytes,
  writeAvailableBytes,
} from './disk';
import { getChildUri, getFileUri, isContentUri, isFromProvider, resolvePath } from './uris';

interface CreateOptions {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

abstract class NativePath {
  abstract uri: string;

  abstract get exists(): boolean;

  get path(): string {
    return resolvePath(this.uri);
  }

  validatePath(): void {
    if (!/^(file|content):/.test(this.uri)) throw new Error(`uri ${this.uri} is not supported`);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Unable to delete: ${this.uri} does not exist`);
    assertWritable(this.path);
    deleteTree(this.path);
  }

  protected assertCreatable({ intermediates, overwrite }: CreateOptions): void {
    if (this.exists && !overwrite) throw new Error(`Unable to create: ${this.uri} already exists`);
    if (!intermediates && !isDirectory(posix.dirname(this.path))) {
      throw new Error(`Unable to create: the parent of ${this.uri} does not exist`);
    }
  }
}

const openHandle = (path: string, mode: string) => {
  const { length } = readFile(path);
  if (mode !== 'r') assertWritable(path);
  if (mode === 'wt') truncateFile(path);
  let offset = mode === 'wa' ? length : 0;
  return {
    set offset(newOffset: number) {
      offset = newOffset;
    },
    readBytes: (count: number): Uint8Array => {
      const bytes = readFile(path).slice(offset, offset + count);
      offset += bytes.length;
      return bytes;
    },
    writeBytes: (bytes: Uint8Array): void => {
      writeAllBytes(path, bytes, offset);
      offset += bytes.length;
    },
    close: (): void => undefined,
  };
};

export class NativeFile extends NativePath {
  uri: string;

  constructor(uri: string) {
    super();
    this.uri = uri;
  }

  get exists(): boolean {
    return isAccessible(this.path) && disk.files.has(this.path);
  }

  get size(): number | null {
    return this.exists ? readFile(this.path).length : null;
  }

  get md5(): string | null {
    return this.exists ? createHash('md5').update(readFile(this.path)).digest('hex') : null;
  }

  create(options: CreateOptions = {}): void {
    this.assertCreatable(options);
    truncateFile(this.path);
  }

  open(mode = 'rw'): ReturnType<typeof openHandle> {
    if (isFromProvider(this.uri, 'attachment')) {
      throw new Error(`File handle is not supported for ${this.uri}`);
    }
    this.assertGranted();
    return openHandle(this.path, mode);
  }

  async bytes(): Promise<Uint8Array> {
    this.assertGranted();
    return readFile(this.path).slice();
  }

  /** Does not truncate a content URI, and does not report full storage for a file URI. */
  write(bytes: Uint8Array, { append = false } = {}): void {
    if (isContentUri(this.uri)) {
      writeAllBytes(this.path, bytes, append ? readFile(this.path).length : 0);
      return;
    }
    if (!append || !this.exists) truncateFile(this.path);
    writeAvailableBytes(this.path, bytes, readFile(this.path).length);
  }

  /** The copy of a cloud provider's document is empty. */
  async copy(destination: NativePath, options?: CreateOptions): Promise<void> {
    this.assertGranted();
    const path = this.clearDestination(destination, options);
    const bytes = readFile(this.path);
    truncateFile(path);
    if (!isFromProvider(this.uri, 'cloud')) writeAllBytes(path, bytes, 0);
  }

  async move(destination: NativePath, options?: CreateOptions): Promise<void> {
    const path = this.clearDestination(destination, options);
    disk.files.set(path, readFile(this.path));
    this.delete();
    this.uri = getFileUri(path);
  }

  private assertGranted(): void {
    if (isContentUri(this.uri) && !isAccessible(this.path)) {
      throw new Error(`java.lang.SecurityException: Permission Denial: reading ${this.uri}`);
    }
  }

  /** Deletes the destination, which both platforms do before they read the source. */
  private clearDestination(destination: NativePath, { overwrite }: CreateOptions = {}): string {
    const path =
      destination instanceof NativeFile
        ? destination.path
        : posix.join(destination.path, posix.basename(this.path));
    if (!isDirectory(posix.dirname(path))) throw new Error('The destination path does not exist');
    if (disk.files.has(path) && !overwrite) throw new Error('Destination already exists');
    assertWritable(path);
    deleteTree(path);
    return path;
  }
}

export class NativeDirectory extends NativePath {
  uri: string;

  constructor(uri: string) {
    super();
    this.uri = uri.replace(/\/?$/, '/');
  }

  get exists(): boolean {
    return isAccessible(this.path) && isDirectory(this.path);
  }

  create(options: CreateOptions = {}): void {
    if (this.exists && options.idempotent) return;
    this.assertCreatable(options);
    disk.createdDirectories.add(this.path);
  }

  listAsRecords(): { uri: string; isDirectory: boolean }[] {
    if (!this.exists && IS_ANDROID) return [];
    if (!this.exists) throw new Error(`The folder ${this.uri} couldn’t be opened`);
    return listChildPaths(this.path).map((path) => ({
      uri: getChildUri(this.uri, path),
      isDirectory: isDirectory(path),
    }));
  }

  /** Android numbers a name that is taken; iOS throws. */
  createFile(fileName: string): NativeFile {
    const { name, ext } = posix.parse(fileName);
    let path = posix.join(this.path, fileName);
    for (let number = 1; IS_ANDROID && disk.files.has(path); number += 1) {
      path = posix.join(this.path, `${name} (${number})${ext}`);
    }
    const file = new NativeFile(getChildUri(this.uri, path));
    file.create();
    return file;
  }
}
