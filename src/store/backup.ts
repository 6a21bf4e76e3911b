import { format } from 'date-fns/format';

import type { Backup } from '../lib/backup/archive';
import { filesOf } from '../lib/backup/data';
import type { ZipEntry } from '../lib/backup/readZip';
import { createFormat } from '../lib/format';
import { Refusal, StorageFailure } from '../lib/refusal';
import { photoPath } from '../lib/scan/photoPath';
import { photoFiles } from '../lib/schema/photo';
import type { Library, UserData } from '../lib/schema/stored';
import type { Chunks } from '../lib/source';
import { isActive } from '../lib/timer/position';
import { createBreathe } from './parts/breathe';
import type { Keeper } from './parts/keeper';
import { createRestoreNote } from './parts/restoreNote';
import type { RunSaver } from './parts/runSaver';
import { until } from './parts/until';
import { isSafelightOn } from './safelight';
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

/** A browser gives a site's records a few megabytes, however much of the disk is free. */
function overBrowserQuota(error: unknown): never {
  const isQuota =
    error instanceof StorageFailure && (error.cause as Error).name === 'QuotaExceededError';
  throw isQuota ? new Refusal('backup.errors.browserQuota', undefined, error) : error;
}

export function createBackupSlice(
  context: SliceContext,
  { keeper, saver }: { keeper: Keeper; saver: RunSaver },
): BackupSlice {
  const { set, get, services, i18n, log } = context;
  const { files, exchange, newId, clock } = services;
  const note = createRestoreNote(context);

  /** Gives a function that passes chunks on, counting them towards `size` and letting the timer run. */
  function progressTo(size: number): (chunks: Chunks) => Chunks {
    const breathe = createBreathe(context);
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

  async function alone<Value>(work: () => Promise<Value>): Promise<Value | null> {
    if (get().backupPercent !== null) return null;
    get().dismissProblem();
    const result = await get().attempt('backup', work);
    set({ backupPercent: null });
    return result;
  }

  /** Names a photo as its tile does. */
  function incomplete(missing: readonly string[]): Refusal | null {
    const { library, settings, deviceLocale } = get();
    const paths = new Set(missing);
    const photos = library.photos.filter((each) =>
      photoFiles(each).some((path) => paths.has(path)),
    );
    if (!photos[0]) return null;
    const { frameNo: frame, createdAt } = photos[0];
    const { date, time } = createFormat({ ...settings, ...deviceLocale });
    const name = frame === null ? i18n.t('photos.photo') : i18n.t('scan.frame', { frame });
    const photo = [name, date(Date.parse(createdAt)), time(Date.parse(createdAt))].join(', ');
    return new Refusal('backup.errors.incomplete', { photo, number: photos.length });
  }

  function refuseDuringRun(): void {
    if (isActive(get().run)) throw new Refusal('backup.errors.duringRun');
  }

  /** Gives each photo file a new name, so that none overwrites a file that is still in use. */
  function renamed({ data, files: entries }: Backup): {
    data: UserData;
    names: Map<string, ZipEntry>;
  } {
    const names = new Map<string, ZipEntry>();
    const photos = data.library.photos.map((photo) => {
      function rename(path: string): string {
        const name = photoPath(photo, newId(), path.slice(path.lastIndexOf('.') + 1));
        const entry = entries.get(path);
        if (entry) names.set(name, entry);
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
    // Whatever a recovery still owes is paid first, so that the library names every file in use.
    await keeper.settle();
    await note.tidy(get().library);
    const newFiles = [...names.keys()];
    try {
      await note.write({ oldFiles: [], newFiles });
      for (const [name, entry] of names) await files.write(name, counted(entry.chunks()));
      refuseDuringRun();
      if (!(await agree(data.library))) return false;

      refuseDuringRun();
      await get().closeRun();
      await note.write({ oldFiles: filesOf(get().library), newFiles });
      await keeper.replace(data).catch(overBrowserQuota);
      saver.forgetTallies();
      return true;
    } finally {
      // Whatever cannot be tidied now is tidied at the next launch.
      await note.tidy(get().library).catch(log.failure('tidying'));
    }
  }

  return {
    backupPercent: null,
    async exportBackup() {
      await alone(async () => {
        set({ backupPercent: 0 });
        if (!get().libraryWhole) throw new Refusal('errors.storageFailed');
        const { writeBackup } = await loadArchive();
        const { size, chunks, missing } = await writeBackup(get(), files.open);
        const path = `exports/film-backup-${format(clock.now(), 'yyyy-MM-dd')}.zip`;
        await files.remove('exports');
        await files.write(path, progressTo(size)(chunks));
        const warning = incomplete(missing);
        if (warning) get().report('backup', warning);
        // The share sheet is white, and a red run may have begun meanwhile.
        await until(context, (state) => !isSafelightOn(state));
        await exchange.share([path]);
      });
    },
    restoreBackup: async (agree) =>
      (await alone(async () => {
        refuseDuringRun();
        const source = await exchange.pick([
          'application/zip',
          'application/x-zip-compressed',
          'application/octet-stream',
        ]);
        if (!source) return false;
        set({ backupPercent: 0 });
        try {
          return await restore(await (await loadArchive()).readBackup(source), agree);
        } finally {
          // The restore's outcome stands whether or not its copy can be removed.
          await Promise.resolve()
            .then(source.release)
            .catch(log.failure('removing a backup’s copy'));
        }
      })) ?? false,
  };
}
