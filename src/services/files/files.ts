import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Source } from '../../lib/source';
import type { Files } from './types';

const rootOf = (path: string): Directory =>
  /^(exports|partial)/.test(path) ? Paths.cache : Paths.document;
export const fileAt = (path: string): File => new File(rootOf(path), path);

export function fileSource(file: File): Source {
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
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
        for await (const chunk of chunks) handle.writeBytes(chunk);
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
