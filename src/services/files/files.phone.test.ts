import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import * as mockFileSystem from '../../../test/phone/expoFileSystem';
import { CHUNK_BYTES, chunksOf, joined, readAll } from '../../lib/source';
import { exchange } from './exchange';
import { files } from './files';

const { device } = mockFileSystem;
const { disk } = device;
const LARGE = Uint8Array.from({ length: 3 * CHUNK_BYTES + 5 }, (_, at) => at % 251);
const isLarge = (bytes?: Uint8Array) => !!bytes && Buffer.from(bytes).equals(LARGE);
const under = (start: string) => [...disk.keys()].filter((uri) => uri.startsWith(start));
const mockGallery = { granted: true, added: [] as string[] };

jest.mock('expo-file-system', () => mockFileSystem.library);
jest.mock('expo-file-system/legacy', () => mockFileSystem.legacy);
// The user picks a HEIC. This has none of the calls that ask for a permission.
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  async launchImageLibraryAsync({ quality = 1, preferredAssetRepresentationMode = 'current' }) {
    const ios = jest.requireActual('react-native').Platform.OS === 'ios';
    const jpeg = ios ? preferredAssetRepresentationMode === 'compatible' : quality !== 1;
    const uri = 'cache/ImagePicker/1.jpeg';
    const content = jpeg ? `JPEG ${Math.floor(quality * 100)}` : 'HEIC';
    mockFileSystem.device.disk.set(uri, Buffer.from(content));
    return { assets: [{ uri }] };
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

afterEach(() => {
  expect([device.leaked, device.largestOnHeap <= CHUNK_BYTES]).toEqual([0, true]);
});

beforeEach(async () => {
  jest.clearAllMocks();
  disk.clear();
  Object.assign(device, { leaked: 0, largestOnHeap: 0, piped: false, fullAt: null });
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
  expect([...disk.keys()]).toEqual(['documents/photos/a.png', 'documents/photos/b.png']);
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

test('a large file is written and read whole, a little at a time', async () => {
  await files.write('photos/c.png', [LARGE]);
  const source = (await files.open('photos/c.png'))!;
  expect(isLarge(await readAll(source))).toBe(true);
  expect(await source.read(LARGE.length - 2, 100)).toHaveLength(2);
});

describe('a picked file', () => {
  beforeEach(() => void disk.set((device.picked = 'content://provider/1'), LARGE));

  test.each([false, true])('is read from a copy that then goes (piped: %s)', async (piped) => {
    device.piped = piped;
    const picked = (await exchange.pick(['application/zip']))!;
    expect(isLarge(await joined(chunksOf(picked)))).toBe(true);
    picked.release();
    expect([under('cache'), under('content')]).toEqual([[], [device.picked]]);
  });

  test('with no room for its copy blames storage, and leaves nothing', async () => {
    device.fullAt = 'cache';
    await expect(exchange.pick(['application/zip'])).rejects.toThrow('errors.saveFailed');
    expect(under('cache')).toEqual([]);
  });
});

test('a HEIC from the photo library arrives as a JPEG of the best quality that allows', async () => {
  const picked = (await exchange.pickPhoto())!;
  expect(String(Buffer.from(await readAll(picked)))).toBe(
    Platform.OS === 'ios' ? 'JPEG 100' : 'JPEG 99',
  );
  picked.release();
  expect(under('cache')).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('Copy to folder is the share sheet', async () => {
    await exchange.copyToFolder(['photos/a.png']);
    expect([under('content'), jest.mocked(shareAsync).mock.calls.length]).toEqual([[], 1]);
  });
} else {
  test('Copy to folder replaces nothing, and leaves no part of a file', async () => {
    await files.write('photos/c.png', [LARGE]);
    disk.set('content://chosen/c.png', Uint8Array.of(7));
    await exchange.copyToFolder(['photos/c.png']);
    expect(isLarge(disk.get('content://chosen/c-2.png'))).toBe(true);
    device.fullAt = 'content';
    await expect(exchange.copyToFolder(['photos/c.png'])).rejects.toThrow('photos.folderFailed');
    expect([under('content'), under('cache')]).toEqual([
      ['content://chosen/c.png', 'content://chosen/c-2.png'],
      [],
    ]);
    expect(disk.get('content://chosen/c.png')).toHaveLength(1);
  });
}

test('the gallery is asked for write access only, and a refusal is named', async () => {
  await exchange.addToGallery(['photos/a.png']);
  expect(mockGallery.added).toEqual(['documents/photos/a.png']);
  mockGallery.granted = false;
  await expect(exchange.addToGallery(['photos/a.png'])).rejects.toThrow('photos.galleryRefused');
});
