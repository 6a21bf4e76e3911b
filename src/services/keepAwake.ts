import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export type KeepAwake = (on: boolean) => Promise<void>;

const TAG = 'run';

export const keepAwake: KeepAwake = async (on) => {
  // Android sets its window flag only while no tag is held, so a re-created window needs a release
  // first. A browser rejects the release of a lock that it does not hold.
  await deactivateKeepAwake(TAG).catch(() => undefined);
  if (on) await activateKeepAwakeAsync(TAG);
};
