import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createSerialQueue } from '../lib/serialQueue';

/** The screen stays on for as long as any reason holds it. */
export type KeepAwake = (reason: 'run' | 'lightPanel', on: boolean) => Promise<void>;

const TAG = 'app';

export function createKeepAwake(): KeepAwake {
  const inTurn = createSerialQueue();
  const reasons = new Set<string>();
  let held = false;

  return (reason, on) =>
    inTurn(async () => {
      reasons[on ? 'add' : 'delete'](reason);
      // Android sets its window flag only while no tag is held, so a re-created window needs a
      // release first.
      const release = held;
      held = false;
      if (release) await deactivateKeepAwake(TAG);
      if (reasons.size === 0) return;
      await activateKeepAwakeAsync(TAG);
      held = true;
    });
}
