import { format } from 'date-fns/format';

import type { Backup } from '../lib/backup/archive';
import { filesOf, type UserData } from '../lib/backup/data';
import { Refusal } from '../lib/refusal';
import { photoPath } from '../lib/scan/photoPath';
import type { Library } from '../lib/schema/stored';
import type { Chunks } from '../lib/source';
import { isActive } from '../lib/timer/position';
import { createBreathe } from './breathe';
import { createSwitchover } from './switchover';
import type { SliceContext } from './types';

export interface BackupSlice {
  /** How far an export or restore has got; null when there is none. */
  readonly backupPercent: number | null;
  exportBackup(): Promise<void>;
  /** Asks for a file and checks it. If `agree` then says yes, replaces everything in one step. */
  restoreBackup(agree: (incoming: Library) => Promise<boolean>): Promise<boolean>;
}

/** jszip and fflate are loaded only when a backup is. */
const loadArchive = (): Promise<typeof import('../lib/backup/archive')> =>
  import('../lib/backup/archive');

export function createBackupSlice(context: SliceContext): BackupSlice {
  const { set, get, services } = context;
  const { files, exchange, repository, newId, clock } = services;
  const switchover = createSwitchover(context);
  const breathe = createBreathe(context);

  /** Gives a function that passes chunks on, counting them towards `size` and letting the timer run. */
  function progressTo(size: number): (chunks: Chunks) => Chunks {
    let done = 0;
    set({ backupPercent: 0 });
    return async function* counted(chunks) {
      for await (const chunk of chunks) {
        yield chunk;
        done += chunk.length;
        const backupPercent = Math.min(100, Math.floor((100 * done) / size));
        if (backupPercent !== get().backupPercent) set({ backupPercent });
        await breathe(0);
      }
    };
  }

  async function alone<Value>(
    work: () => Promise<Value>,
    key?: 'backup.errors.restoreFailed',
  ): Promise<Value | null> {
    if (get().backupPercent !== null) return null;
    get().dismissProblem();
    const result = await get().attempt(work, key);
    set({ backupPercent: null });
    return result;
  }

  function refuseDuringRun(): void {
    if (isActive(get().run)) throw new Refusal('backup.errors.duringRun');
  }

  /** Gives each photo file a new name, so that none overwrites a file that is still in use. */
  function renamed({ data }: Backup): { data: UserData; names: Map<string, string> } {
    const names = new Map<string, string>();
    const photos = data.library.photos.map((photo) => {
      function rename(path: string): string {
        const name = photoPath(photo, newId(), path.slice(path.lastIndexOf('.') + 1));
        names.set(name, path);
        return name;
      }
      const output = photo.output && { ...photo.output, path: rename(photo.output.path) };
      return { ...photo, sourcePath: rename(photo.sourcePath), output };
    });
    return { data: { ...data, library: { ...data.library, photos } }, names };
  }

  async function restore(
    backup: Backup,
    agree: (incoming: Library) => Promise<boolean>,
  ): Promise<boolean> {
    const { data, names } = renamed(backup);
    const counted = progressTo(backup.size);
    await switchover.tidy();
    await switchover.begin([], [...names.keys()]);
    for (const [name, path] of names) {
      await files.write(name, counted(backup.files.get(path)?.chunks() ?? []));
    }
    if (!(await agree(data.library))) return false;

    refuseDuringRun();
    await get().closeRun();
    await switchover.begin(filesOf(get().library), [...names.keys()]);
    await repository.replaceAll(data);
    get().adopt(data);
    return true;
  }

  return {
    backupPercent: null,
    async exportBackup() {
      await alone(async () => {
        set({ backupPercent: 0 });
        if (!get().libraryWhole) throw new Refusal('errors.storageFailed');
        const { writeBackup } = await loadArchive();
        const { size, chunks } = await writeBackup(get(), files.open);
        const path = `exports/film-backup-${format(clock.now(), 'yyyy-MM-dd')}.zip`;
        await files.remove('exports');
        await files.write(path, progressTo(size)(chunks));
        await exchange.share([path]);
      });
    },
    restoreBackup: async (agree) =>
      (await alone(async () => {
        refuseDuringRun();
        if (!get().libraryWhole) throw new Refusal('errors.storageFailed');
        const source = await exchange.pick([
          'application/zip',
          'application/x-zip-compressed',
          'application/octet-stream',
        ]);
        if (!source) return false;
        set({ backupPercent: 0 });
        const backup = await (await loadArchive()).readBackup(source);
        // Whatever cannot be tidied now is tidied at the next launch.
        return restore(backup, agree).finally(() => switchover.tidy().catch(() => undefined));
      }, 'backup.errors.restoreFailed')) ?? false,
  };
}
