import type { AppState, SliceContext } from './types';

export interface SafelightSlice {
  /** There is no run, but there may have been a red one. The room may still be dark. */
  readonly strandedInSafelight: boolean;
  readonly dimmingFailed: boolean;
  leaveStrandedSafelight(): void;
}

export function isSafelightOn({ run, strandedInSafelight }: AppState): boolean {
  return run?.safelight ?? strandedInSafelight;
}

export function createSafelightSlice({ set }: SliceContext): SafelightSlice {
  return {
    strandedInSafelight: false,
    dimmingFailed: false,
    leaveStrandedSafelight: () => set({ strandedInSafelight: false }),
  };
}
