import type { FileServices } from '../files/types';
import type { ScanServices } from './types';

export function createScanServices(_files: FileServices): ScanServices {
  return {};
}
