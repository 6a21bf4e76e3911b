import { encodeData, readEnvelope, type Envelope } from '../../lib/backup/data';
import type { UserData } from '../../lib/schema/stored';
import { readAll } from '../../lib/source';
import type { SliceContext } from '../types';
import { createBreathe } from './breathe';

const FILE = 'snapshot.json';
/** A chunk this small takes no time worth a pause. */
const SMALL_BYTES = 32_000;

/** The records once more, in a file, because a phone can empty its key-value store unasked. */
export interface SpareCopy {
  /** Null if there is none, or it makes no sense. Rejects if the file cannot be read. */
  read(): Promise<Envelope | null>;
  /** Notes that the copy, as it was read, is faulty. It is then set aside before it is replaced. */
  onFault(error: unknown): void;
  write(data: UserData): Promise<void>;
  remove(): Promise<void>;
}

export function createSpareCopy(context: SliceContext): SpareCopy {
  const { log, services } = context;
  const { files, newId } = services;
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

  async function* breathing(data: UserData): AsyncGenerator<Uint8Array> {
    const breathe = createBreathe(context);
    for (const chunk of encodeData(data)) {
      yield chunk;
      // Out of sight there is nothing to make room for, and Android's timers may have stopped.
      if (chunk.length > SMALL_BYTES && services.presence.isInFront()) await breathe(0);
    }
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
    write: (data) => setAsideIfFaulty().then(() => files.write(FILE, breathing(data))),
    remove: () => setAsideIfFaulty().then(() => files.remove(FILE)),
  };
}
