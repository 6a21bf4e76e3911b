export type ManualCameraModule = typeof import('./ManualCamera');

/** Only an iPhone has manual controls, and only its build links the library for them. */
export const loadManualCamera: (() => Promise<ManualCameraModule>) | null = null;
