/** Stands in for the sound files: Jest makes every asset the same number. */
import { cueKinds } from '../../src/lib/timer/cueKinds';

export const sounds = Object.fromEntries(cueKinds.map((kind) => [kind, kind]));
export const bedSound = 'bed';
