import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { readAll } from '../../lib/source';
import { exchange } from './exchange';
import { files } from './files';

const mockDisk = new Map<string, number[]>();
const mockGallery = { granted: true, added: [] as string[] };

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get within() {
      return [...mockDisk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.within.length > 0;
    }
    delete = () => this.within.forEach((uri) => mockDisk.delete(uri));
  }
  class Directory extends Entry {
    create() {}
    createFile = (name: string) => new File(this, name);
  }
  class File extends Entry {
    type = 'image/png';
    name = this.uri.split('/').at(-1);
    parentDirectory = new Directory();
    get size() {
      return mockDisk.get(this.uri)!.length;
    }
    create = () => mockDisk.set(this.uri, []);
    bytes = async () => mockDisk.get(this.uri);
    write = (bytes: number[]) => mockDisk.set(this.uri, bytes);
    copy = async (to: File) => to.write(mockDisk.get(this.uri)!);
    move = (to: File) => this.copy(to).then(this.delete);
    open() {
      const bytes = mockDisk.get(this.uri)!;
      const handle = {
        offset: 0,
        readBytes: (length: number) =>
          Uint8Array.from(bytes.slice(handle.offset, handle.offset + length)),
        writeBytes: (chunk: Uint8Array) => bytes.push(...chunk),
        close() {},
      };
      return handle;
    }
  }
  return {
    File,
    Directory,
    FileMode: {},
    Paths: { document: new Directory('documents'), cache: new Directory('cache') },
  };
});
jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: {
    requestDirectoryPermissionsAsync: async () => ({ granted: true, directoryUri: 'chosen' }),
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: async (writeOnly: boolean) => ({
    granted: writeOnly && mockGallery.granted,
  }),
  Asset: { create: async (uri: string) => mockGallery.added.push(uri) },
}));

beforeEach(async () => {
  jest.clearAllMocks();
  mockDisk.clear();
  await files.write('photos/a.png', [Uint8Array.of(1, 2), Uint8Array.of(3)]);
  await files.write('photos/b.png', [Uint8Array.of(4)]);
});

test('a write that fails partway leaves the old file and nothing else', async () => {
  function* untilFull() {
    yield Uint8Array.of(9);
    throw new Error('No space left');
  }
  await expect(files.write('photos/a.png', untilFull())).rejects.toThrow('No space');
  const source = (await files.open('photos/a.png'))!;
  expect([[...(await readAll(source))], [...(await source.read(1, 1))]]).toEqual([[1, 2, 3], [2]]);
  expect([...mockDisk.keys()]).toEqual(['documents/photos/a.png', 'documents/photos/b.png']);
  await files.remove('photos');
  expect(await files.open('photos/a.png')).toBeNull();
});

test('one photo is shared where it is, and several from the cache', async () => {
  await exchange.share(['photos/a.png']);
  expect(shareAsync).toHaveBeenCalledWith('documents/photos/a.png', { mimeType: 'image/png' });
  await exchange.share(['photos/a.png', 'photos/b.png']);
  expect(jest.mocked(Share.open).mock.lastCall?.[0].urls).toEqual([
    'cache/exports/a.png',
    'cache/exports/b.png',
  ]);
});

test('Copy to folder is the folder picker on Android and the share sheet on iOS', async () => {
  await exchange.copyToFolder(['photos/a.png']);
  expect([mockDisk.get('chosen/a.png'), jest.mocked(shareAsync).mock.calls.length]).toEqual(
    Platform.OS === 'ios' ? [undefined, 1] : [[1, 2, 3], 0],
  );
});

test('the gallery is asked for write access only, and a refusal is named', async () => {
  await exchange.addToGallery(['photos/a.png']);
  expect(mockGallery.added).toEqual(['documents/photos/a.png']);
  mockGallery.granted = false;
  await expect(exchange.addToGallery(['photos/a.png'])).rejects.toThrow('photos.galleryRefused');
});
