import type { ParseKeys } from 'i18next';

import { Refusal, type Values } from '../lib/refusal';
import type { SliceContext } from './types';

/** What the app was doing. A success clears only an error of its own topic. */
export type Topic =
  | 'launch'
  | 'library'
  | 'recovery'
  | 'run'
  | 'records'
  | 'settings'
  | 'alerts'
  | 'backup'
  | 'diagnostics'
  | 'scan'
  | 'convert'
  | 'photos';

/** Kept as a key, so that it follows a change of language. */
interface Problem {
  readonly topic: Topic;
  readonly key: ParseKeys;
  readonly values?: Values;
}

export interface ProblemsSlice {
  /** The error on screen. */
  readonly problem: Problem | null;
  /** Shows a `Refusal` in its own words. Anything else gets `otherwise`, or is called unexpected. */
  report(topic: Topic, error: unknown, otherwise?: ParseKeys): void;
  /** Given a topic, leaves the errors of all others. */
  dismissProblem(topic?: Topic): void;
  /** Does some work. If it fails, logs and reports the cause, and resolves to null. */
  attempt<Value>(
    topic: Topic,
    work: () => Promise<Value>,
    otherwise?: ParseKeys,
  ): Promise<Value | null>;
  /** Gives a handler for a failure that the user need not hear of. `doing` is never user's text. */
  logFailure(doing: string): (error: unknown) => void;
  /** The only way for the log to leave the device. */
  shareDiagnostics(): Promise<void>;
}

const DIAGNOSTICS = 'exports/film-diagnostics.txt';

export function createProblemsSlice({ set, get, services, log }: SliceContext): ProblemsSlice {
  return {
    problem: null,
    logFailure: log.failure,
    report(topic, error, otherwise = 'errors.unexpected') {
      const { key, values } = error instanceof Refusal ? error : { key: otherwise, values: {} };
      set({ problem: { topic, key, values } });
    },
    dismissProblem(topic) {
      const { problem } = get();
      if (problem && (!topic || topic === problem.topic)) set({ problem: null });
    },
    async attempt(topic, work, otherwise) {
      const earlier = get().problem;
      try {
        const value = await work();
        if (get().problem === earlier) get().dismissProblem(topic);
        return value;
      } catch (error) {
        log.failure(topic)(error);
        get().report(topic, error, otherwise);
        return null;
      }
    },
    async shareDiagnostics() {
      await get().attempt('diagnostics', async () => {
        const lines = [services.identity, ...(await log.lines())];
        await services.files.write(DIAGNOSTICS, [new TextEncoder().encode(lines.join('\n'))]);
        await services.exchange.share([DIAGNOSTICS]);
      });
    },
  };
}
