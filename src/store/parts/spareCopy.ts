import { encodeData, readEnvelope, type Envelope } from '../../lib/backup/data';
import type { UserData } from '../../lib/schema/stored';
import { readAll } from '../../lib/source';
import type { SliceContext } from '../types';

const FILE = 'snapshot.json';

/** The records once more, in a file, because a phone can empty its key-value store unasked. */
export interface SpareCopy {
  /** Null if there is none, or it makes no sense. Rejects if the file cannot be read. */
  read(): Promise<Envelope | null>;
  /** Notes that the copy, as it was read, is faulty. It is then set aside before it is replaced. */
  onFault(error: unknown): void;
  write(data: UserData): Promise<void>;
  remove(): Promise<void>;
}

export function createSpareCopy({ services: { files, newId }, log }: SliceContext): SpareCopy {
  let faulty = false;

  function onFault(error: unknown): void {
    log.failure('reading the spare copy')(error);
    faulty = true;
  }

  async function setAsideIfFaulty(): Promise<void> {
    const source = faulty && (await files.open(FILE));
    if (source) await files.write(`snapshot-${newId()}.json`, [await readAll(source)]);
    faulty = false;
  }

  return {
    onFault,
    async read() {
      const source = await files.open(FILE);
      const bytes = source && (await readAll(source));
      try {
        return bytes && readEnvelope(bytes);
      } catch (error) {
        onFault(error);
        return null;
      }
    },
    write: (data) => setAsideIfFaulty().then(() => files.write(FILE, [encodeData(data)])),
    remove: () => setAsideIfFaulty().then(() => files.remove(FILE)),
  };
}
