import { decodeData, encodeData } from '../lib/backup/data';
import { defaultSettings } from '../lib/schema/settings';
import { collectionNames } from '../lib/schema/stored';
import { createSerialQueue } from '../lib/serialQueue';
import { readAll } from '../lib/source';
import { createBreathe } from './breathe';
import type { SliceContext } from './types';

/** A spare copy of the records in a file, because a phone can empty its key-value store unasked. */
const SNAPSHOT = 'snapshot.json';
/** There while a recovery is under way, so that one cut short is taken up again. */
const RECOVERING = 'recovering.txt';
/** Turning a large library into text, on a slow phone. */
const ENCODE_MS = 500;

export interface Snapshot {
  /** Brings back the records that the store lacks, if it was lost or `damaged`. */
  recover(damaged: boolean): Promise<void>;
  /** From now on, keeps the file up to date. */
  follow(): void;
}

export function createSnapshot(context: SliceContext): Snapshot {
  const { set, get, subscribe, services } = context;
  const { files, repository } = services;
  const breathe = createBreathe(context);
  const inTurn = createSerialQueue();
  let waiting = false;

  function write(): void {
    if (waiting) return;
    waiting = true;
    inTurn(async () => {
      await breathe(ENCODE_MS);
      waiting = false;
      await files.write(SNAPSHOT, [encodeData(get())]);
      // The records themselves are stored, and the next change tries again.
    }).catch(() => undefined);
  }

  return {
    async recover(damaged) {
      // A page served over plain HTTP has no files at all.
      const source = await files.open(SNAPSHOT).catch(() => null);
      if (!source || !(damaged || repository.wasLost() || (await files.open(RECOVERING)))) return;
      const spare = await readAll(source)
        .then(decodeData)
        .catch(() => null);
      // A spare copy that is itself unreadable is set aside before a new one replaces it.
      if (!spare) return files.write(`snapshot-${services.newId()}.json`, [await readAll(source)]);

      await files.write(RECOVERING, [Uint8Array.of(1)]);
      let recovered = false;
      for (const name of collectionNames) {
        const held = new Set(get().library[name].map(({ id }) => id));
        const lacking = spare.library[name].filter(({ id }) => !held.has(id));
        set({ library: { ...get().library, [name]: [...get().library[name], ...lacking] } });
        for (const record of lacking) await repository.put(name, record);
        recovered ||= lacking.length > 0;
      }
      if (get().settings === defaultSettings) await get().changeSettings(spare.settings);
      await files.remove(RECOVERING);
      if (recovered) get().report('backup.recovered');
    },
    follow() {
      // Once now, in case the app was killed between a change and its snapshot.
      if (collectionNames.some((name) => get().library[name].length > 0)) write();
      subscribe(({ library, settings }, before) => {
        if (library !== before.library || settings !== before.settings) write();
      });
    },
  };
}
