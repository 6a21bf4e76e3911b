import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CHUNK_BYTES, type Source } from '../../lib/source';
import type { Files } from './types';

const rootOf = (path: string): Directory =>
  /^(exports|partial)/.test(path) ? Paths.cache : Paths.document;
export const fileAt = (path: string): File => new File(rootOf(path), path);

/** On Android, each call passes its bytes through the small Java heap, so none moves many. */
function* pieces(bytes: Uint8Array): Generator<Uint8Array> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

/** For the app's own files only: on Android, a handle on a picked one leaks a descriptor. */
export function fileSource(file: File): Source {
  const { size } = file;
  return {
    size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        for (const piece of pieces(bytes)) piece.set(handle.readBytes(piece.length));
        return bytes;
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  // Written elsewhere and then moved, since a write is not atomic.
  async write(path, chunks) {
    const partial = fileAt(`partial/${path.replaceAll('/', '-')}`);
    try {
      partial.create({ intermediates: true, overwrite: true });
      const handle = partial.open(FileMode.WriteOnly);
      try {
        for await (const chunk of chunks) {
          for (const piece of pieces(chunk)) handle.writeBytes(piece);
        }
      } finally {
        handle.close();
      }
      fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true });
      await partial.move(fileAt(path), { overwrite: true });
    } catch (error) {
      if (partial.exists) partial.delete();
      throw error;
    }
  },
  open: async (path) => (fileAt(path).exists ? fileSource(fileAt(path)) : null),
  async remove(path) {
    const entry = path.includes('.') ? fileAt(path) : new Directory(rootOf(path), path);
    if (entry.exists) entry.delete();
  },
  address: async (path) =>
    fileAt(path).exists ? { uri: fileAt(path).uri, release: () => undefined } : null,
};
