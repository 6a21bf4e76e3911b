import { useState } from 'react';

import { record, redo, undo, type History } from '../../lib/scan/history';
import type { Treatment } from '../../lib/schema/photo';

export interface Editing {
  /** What is on screen, which during a gesture is ahead of `settled`. */
  readonly shown: Treatment;
  readonly settled: Treatment;
  /** Shows a change while its gesture goes on. */
  preview(treatment: Treatment): void;
  /** Makes a change one step of undo. */
  commit(treatment: Treatment): void;
  readonly undo: (() => void) | null;
  readonly redo: (() => void) | null;
}

export function useTreatment(initial: Treatment, onStep: () => void): Editing {
  const [history, setHistory] = useState<History<Treatment>>({
    past: [],
    present: initial,
    future: [],
  });
  const [draft, setDraft] = useState<Treatment | null>(null);
  function step(change: (before: History<Treatment>) => History<Treatment>): void {
    setDraft(null);
    setHistory(change);
    onStep();
  }
  return {
    shown: draft ?? history.present,
    settled: history.present,
    preview: setDraft,
    commit: (treatment) => step((before) => record(before, treatment)),
    undo: history.past.length > 0 ? () => step(undo) : null,
    redo: history.future.length > 0 ? () => step(redo) : null,
  };
}
