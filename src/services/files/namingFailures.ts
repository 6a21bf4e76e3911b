import { onStorage } from '../../lib/refusal';
import type { Files } from './types';

/** The same files, rejecting with a `StorageFailure` whenever it was the device that failed. */
export function namingFailures(files: Files): Files {
  return {
    async write(path, chunks) {
      const supply: { failure?: unknown } = {};
      async function* watched(): AsyncGenerator<Uint8Array> {
        try {
          yield* chunks;
        } catch (error) {
          throw (supply.failure = error);
        }
      }
      await onStorage('write', () => files.write(path, watched())).catch((error: unknown) => {
        throw supply.failure ?? error;
      });
    },
    async open(path) {
      const source = await onStorage('read', () => files.open(path));
      return (
        source && {
          size: source.size,
          read: (offset, length) => onStorage('read', () => source.read(offset, length)),
        }
      );
    },
    remove: (path) => onStorage('write', () => files.remove(path)),
    address: (path) => onStorage('read', () => files.address(path)),
  };
}
