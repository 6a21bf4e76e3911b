import type { FileServices } from './types';

export function createFileServices(): FileServices {
  return {};
}
