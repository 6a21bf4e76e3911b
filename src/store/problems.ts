import type { ParseKeys } from 'i18next';

import { Refusal } from '../lib/refusal';
import type { Loaded } from '../services/storage/guardedStore';
import type { SliceContext } from './types';

/** Kept as a key, so that it follows a change of language. */
interface Problem {
  readonly key: ParseKeys;
  readonly values?: Readonly<Record<string, string | number>>;
}

export interface ProblemsSlice {
  /** The error on screen. */
  readonly problem: Problem | null;
  report(key: ParseKeys, values?: Problem['values']): void;
  dismissProblem(): void;
  /** Awaits a write and says whether it succeeded. A failure is reported; a success clears that. */
  reportWrite(write: Promise<unknown>, key?: ParseKeys): Promise<boolean>;
  /** Does some work. If it fails, reports its cause, or else `key`, and resolves to null. */
  attempt<Value>(work: () => Promise<Value>, key?: ParseKeys): Promise<Value | null>;
  /** Awaits a read, and reports what it could not read. Null if the read failed altogether. */
  reportRead<Value>(read: Promise<Loaded<Value>>): Promise<Loaded<Value> | null>;
}

export function createProblemsSlice({ set, get }: SliceContext): ProblemsSlice {
  let setAside = 0;
  return {
    problem: null,
    report: (key, values) => set({ problem: { key, values } }),
    dismissProblem: () => set({ problem: null }),
    async attempt(work, key = 'errors.saveFailed') {
      try {
        return await work();
      } catch (error) {
        if (error instanceof Refusal) get().report(error.key, error.values);
        else get().report(key);
        return null;
      }
    },
    async reportWrite(write, key = 'errors.saveFailed') {
      const written = await get().attempt(() => write.then(() => true), key);
      if (written && get().problem?.key === key) get().dismissProblem();
      return written ?? false;
    },
    async reportRead(read) {
      try {
        const loaded = await read;
        setAside += loaded.unreadable;
        if (loaded.unreadable > 0) get().report('errors.unreadable', { count: setAside });
        return loaded;
      } catch {
        if (get().problem?.key !== 'errors.newerVersion') get().report('errors.storageFailed');
        return null;
      }
    },
  };
}
