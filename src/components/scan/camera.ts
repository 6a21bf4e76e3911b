import type { Ref } from 'react';

import type { Range } from '../../lib/limits';
import type { Size } from '../../lib/scan/geometry';

export interface CameraHandle {
  /** Resolves to the picture's address. A `rough` one is only for measuring the light. */
  take(rough?: boolean): Promise<string>;
}

export interface CameraProps {
  readonly ref: Ref<CameraHandle>;
  /** Gives the proportions of the pictures that it will take. */
  readonly onReady: (shape: Size) => void;
  readonly onError: (error: unknown) => void;
}

export interface Exposure {
  readonly seconds: number;
  readonly iso: number;
  /** From 0, nearest, to 1. */
  readonly focus: number;
}

/** What a camera's manual controls can be set to. */
export type ExposureLimits = Record<keyof Exposure, Range>;

/** A phone's photos are 4:3, and the app is held upright. */
export const PHONE_SHAPE: Size = { width: 3, height: 4 };
