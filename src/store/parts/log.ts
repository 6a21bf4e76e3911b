import { describeError } from '../../lib/describeError';
import { coalesced } from '../../lib/serialQueue';
import { readAll } from '../../lib/source';
import type { Services } from '../../services/types';
import type { AppState } from '../types';

const FILE = 'log.txt';
/** Several whole runs, cue by cue. */
const MOST_LINES = 600;

/** What happened and why, on this device only. Nothing that the user wrote may be passed to it. */
export interface Log {
  /** Kept in memory until the next `save`, so that ticking writes nothing. */
  note(event: string): void;
  /** Gives a handler that notes and saves whatever was caught while `doing` something. */
  failure(doing: string): (error: unknown) => void;
  save(): Promise<void>;
  /** Oldest first, with what could not be saved too. */
  lines(): Promise<readonly string[]>;
}

export function createLog({ files, clock }: Services, get: () => AppState): Log {
  let lines: string[] = [];
  let [latest, unsaved] = ['', false];
  let loaded = false;

  /** Returns false for a repeat: something that is tried again must not push the rest out. */
  function note(event: string): boolean {
    if (event === latest) return false;
    lines = [...lines, `${new Date(clock.now()).toISOString()} ${event}`].slice(-MOST_LINES);
    [latest, unsaved] = [event, true];
    return true;
  }

  /** The names that the app hands to the system, which might hand them back in an error. */
  function namesInUse(): string[] {
    const { run } = get();
    return run ? [run.film, run.developerName, ...run.stepsSnapshot.map(({ name }) => name)] : [];
  }

  let ownFailure = '';
  const save = coalesced(async () => {
    try {
      if (!loaded) {
        const source = await files.open(FILE);
        const earlier = source ? new TextDecoder().decode(await readAll(source)).split('\n') : [];
        [lines, loaded] = [[...earlier, ...lines].slice(-MOST_LINES), true];
      }
      if (!unsaved) return;
      unsaved = false;
      await files.write(FILE, [new TextEncoder().encode(lines.join('\n'))]);
      ownFailure = '';
    } catch (error) {
      unsaved = true;
      ownFailure = `The log is not saved: ${describeError(error, [])}`;
    }
  });

  return {
    note,
    save,
    failure: (doing) => (error) => {
      if (note(`${doing} failed: ${describeError(error, namesInUse())}`)) void save();
    },
    lines: () => save().then(() => (ownFailure ? [...lines, ownFailure] : lines)),
  };
}
