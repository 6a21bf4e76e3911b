export const loadManualCamera = (): Promise<typeof import('./ManualCamera')> =>
  import('./ManualCamera');
