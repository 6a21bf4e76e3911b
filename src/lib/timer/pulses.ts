import type { CueKind } from './cueKinds';

interface Pulses {
  readonly count: number;
  readonly onMs: number;
  readonly offMs: number;
}

/** The counts differ as well as the lengths, because an iPhone makes every pulse equally long. */
export const cuePulses: Readonly<Record<CueKind, Pulses>> = {
  rest: { count: 1, onMs: 200, offMs: 0 },
  agitate: { count: 2, onMs: 300, offMs: 200 },
  drain: { count: 3, onMs: 100, offMs: 120 },
  change: { count: 4, onMs: 600, offMs: 250 },
  paused: { count: 6, onMs: 60, offMs: 60 },
};

/** Milliseconds on, off, on and so forth. */
export function vibrationPattern(kind: CueKind): number[] {
  const { count, onMs, offMs } = cuePulses[kind];
  return Array.from({ length: count * 2 - 1 }, (_, index) => (index % 2 === 0 ? onMs : offMs));
}
