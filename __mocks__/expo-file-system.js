// expo-file-system's interface over real files in a temporary folder, so that SQLite can open them.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const DEVICE = path.join(tmpdir(), `atlas-device-${randomUUID()}`);

const toPath = (part) => part.path ?? (part.startsWith('file:') ? fileURLToPath(part) : part);

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map(toPath));
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get size() {
    return this.list().reduce((sum, entry) => sum + entry.size, 0);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory already exists.');
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get md5() {
    return createHash('md5').update(fs.readFileSync(this.path)).digest('hex');
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async text() {
    return this.textSync();
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('The destination already exists.');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  rename(name) {
    this.moveSync(new File(path.dirname(this.path), name));
  }
}

function systemFolder(name) {
  const folder = new Directory(DEVICE, name);
  folder.create({ idempotent: true });
  return folder;
}

export const Paths = {
  get cache() {
    return systemFolder('cache');
  },
  get document() {
    return systemFolder('documents');
  },
};

/** For tests: as a fresh install. */
export const wipeDevice = () => fs.rmSync(DEVICE, { recursive: true, force: true });
