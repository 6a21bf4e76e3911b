import type { Brightness } from './types';

export const brightness: Brightness = {
  ownLevel: () => Promise.resolve(null),
  dim: () => Promise.reject(new Error('A browser cannot dim the screen')),
  restore: () => Promise.resolve(),
};
