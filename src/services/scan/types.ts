import type { SkiaPictureViewNativeProps, SkPicture } from '@shopify/react-native-skia';
import type { ComponentType } from 'react';

import type { Size } from '../../lib/scan/geometry';
import type { Analysable, Look, Rendering } from '../../lib/scan/rendering';
import type { OutputFormat } from '../../lib/schema/settings';

/** Resolves once JavaScript may be kept busy for about `ms`, having let everything else run. */
export type Breathe = (ms: number) => Promise<void>;

/** How long work goes along. A `breathe` that rejects stops it. */
export interface Pace {
  readonly breathe: Breathe;
  readonly onProgress?: (share: number) => void;
}

export type PictureView = ComponentType<SkiaPictureViewNativeProps>;

export interface Written extends Size {
  readonly parts: readonly Uint8Array[];
}

/** An open picture, upright. It holds native memory until it is closed. */
export interface Capture extends Analysable {
  /** Shows a preview. It comes with the capture because it cannot be imported before Skia loads. */
  readonly View: PictureView;
  /** The whole capture as a positive. The caller disposes of it. */
  preview(look: Look, size: Size): SkPicture;
  thumbnail(rendering: Rendering): Uint8Array;
  write(rendering: Rendering, format: OutputFormat, pace: Pace): Promise<Written>;
  close(): void;
}

export interface Imaging {
  /** Rejects with a `Refusal` if the picture is damaged, unsupported or too large. */
  open(bytes: Uint8Array, breathe: Breathe): Promise<Capture>;
}
