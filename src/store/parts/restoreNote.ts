import { z } from 'zod';

import { filesOf } from '../../lib/backup/data';
import { withThumbnails } from '../../lib/schema/photo';
import type { Library } from '../../lib/schema/stored';
import { readAll, type Source } from '../../lib/source';
import type { SliceContext } from '../types';

const FILE = 'restore.json';

const noteSchema = z.object({ oldFiles: z.array(z.string()), newFiles: z.array(z.string()) });

/** Written before a restore writes anything else, so that its leftovers can be found after a kill. */
export interface RestoreNote {
  write(note: z.infer<typeof noteSchema>): Promise<void>;
  /**
   * If there is a note, removes whichever side of its restore is not the `live` one. Null stands
   * for a library that may be incomplete, and then no photo file is removed.
   */
  tidy(live: Library | null): Promise<void>;
}

export function createRestoreNote({ services, log }: SliceContext): RestoreNote {
  const { files, repository } = services;

  async function filesNamedIn(source: Source): Promise<string[]> {
    try {
      const bytes = await readAll(source);
      const { oldFiles, newFiles } = noteSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
      return [...oldFiles, ...newFiles];
    } catch (error) {
      log.failure('reading the note of a restore')(error);
      return [];
    }
  }

  return {
    write: (note) => files.write(FILE, [new TextEncoder().encode(JSON.stringify(note))]),
    async tidy(live) {
      const source = await files.open(FILE);
      if (!source) return;
      await repository.dropOtherGenerations();
      if (live) {
        const inUse = new Set(filesOf(live));
        const unused = (await filesNamedIn(source)).filter((path) => !inUse.has(path));
        for (const path of withThumbnails(unused)) await files.remove(path);
      }
      await files.remove(FILE);
    },
  };
}
