import { z } from 'zod';

import { withThumbnails } from '../lib/schema/photo';
import { readAll } from '../lib/source';
import type { SliceContext } from './types';

/** Written before a restore writes anything else, so that its leftovers can be found after a kill. */
const NOTE = 'restore.json';

const noteSchema = z.object({
  /** The generation that was live when the restore began. */
  from: z.int(),
  oldFiles: z.array(z.string()),
  newFiles: z.array(z.string()),
});

export interface Switchover {
  begin(oldFiles: string[], newFiles: string[]): Promise<void>;
  /**
   * Removes whichever side of a restore is not the live one, if a restore has left a note. A store
   * that has lost its root is not `trusted` to say which that is, and both stay.
   */
  tidy(trusted?: boolean): Promise<void>;
}

export function createSwitchover({
  get,
  services: { files, repository },
}: SliceContext): Switchover {
  return {
    async begin(oldFiles, newFiles) {
      // The note is trusted only by a store that has a root, and on a fresh one this write makes it.
      await repository.write('settings', get().settings);
      const note = { from: repository.generation(), oldFiles, newFiles };
      return files.write(NOTE, [new TextEncoder().encode(JSON.stringify(note))]);
    },
    async tidy(trusted = true) {
      const source = await files.open(NOTE);
      if (!source) return;
      const { from, oldFiles, newFiles } = noteSchema.parse(
        JSON.parse(new TextDecoder().decode(await readAll(source))),
      );
      const switched = repository.generation() === from + 1;
      if (trusted) {
        const unused = withThumbnails(switched ? oldFiles : newFiles);
        for (const path of unused) await files.remove(path);
        await repository.dropGeneration(switched ? from : from + 1);
      }
      await files.remove(NOTE);
    },
  };
}
