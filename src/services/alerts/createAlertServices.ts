import type { AlertServices } from './types';

export function createAlertServices(): AlertServices {
  return {};
}
