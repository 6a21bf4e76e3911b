/** Stands in for expo-file-system 57, after its Android source. `content://` is another app's file. */
export const device = {
  disk: new Map<string, Uint8Array>(),
  /** Descriptors that were opened and never closed. */
  leaked: 0,
  /** The largest array that was made on the Java heap. */
  largestOnHeap: 0,
  /** What the user picks. */
  picked: '',
  /** Whether its provider gives a pipe, which has no length and cannot seek. */
  piped: false,
  /** Copies to addresses that start with this fail halfway. */
  fullAt: null as string | null,
};
const { disk } = device;

function onHeap(bytes: Uint8Array) {
  device.largestOnHeap = Math.max(device.largestOnHeap, bytes.length);
  return bytes;
}

function store(uri: string, bytes: Uint8Array) {
  const full = device.fullAt !== null && uri.startsWith(device.fullAt);
  disk.set(uri, full ? bytes.subarray(0, bytes.length / 2) : bytes);
  if (full) throw new Error('ENOSPC');
}

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get within() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.within.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.within) disk.delete(uri);
  }
}

class Directory extends Entry {
  create() {}
  list = () => this.within.map((uri) => new File(uri));
}

class File extends Entry {
  static pickFileAsync = async () => ({ result: device.picked ? new File(device.picked) : null });
  type = 'image/png';
  name = this.uri.split('/').at(-1)!;
  parentDirectory = new Directory();
  private foreign = this.uri.startsWith('content://');
  private get content() {
    return this.foreign && device.piped ? new Uint8Array() : disk.get(this.uri)!;
  }
  get size() {
    return disk.get(this.uri)!.length;
  }
  create = () => disk.set(this.uri, new Uint8Array());
  bytes = async () => onHeap(disk.get(this.uri)!);
  write = (bytes: Uint8Array) => store(this.uri, onHeap(bytes));
  async copy(to: Entry, { overwrite = false } = {}) {
    const { uri } = to instanceof Directory ? new File(to, this.name) : to;
    if (disk.has(uri) && !overwrite) {
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS',
      });
    }
    store(uri, this.content);
  }
  move = (to: File, options?: { overwrite: boolean }) =>
    this.copy(to, options).then(() => this.delete());
  open() {
    device.leaked += 1;
    const handle = {
      offset: 0,
      readBytes: (length: number) =>
        onHeap(this.content.slice(handle.offset, (handle.offset += length))),
      writeBytes: (chunk: Uint8Array) =>
        store(this.uri, Buffer.concat([this.content, onHeap(chunk)])),
      // Closing a provider's file closes the channel, but not the descriptor under it.
      close: () => void (device.leaked -= this.foreign ? 0 : 1),
    };
    return handle;
  }
}

export const library = {
  File,
  Directory,
  FileMode: {},
  Paths: { document: new Directory('documents'), cache: new Directory('cache') },
};

export const legacy = {
  copyAsync: async ({ from, to }: { from: string; to: string }) => store(to, disk.get(from)!),
  StorageAccessFramework: {
    requestDirectoryPermissionsAsync: async () => ({
      granted: true,
      directoryUri: 'content://chosen',
    }),
  },
};
