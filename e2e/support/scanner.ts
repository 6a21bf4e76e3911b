import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import type { Point } from '../../src/lib/scan/geometry';
import type { Rect } from '../../src/lib/schema/photo';
import { decode, type Decoded } from '../../test/negative';
import type { App } from './app';

/** Spots are parts of the element's size. */
async function onPage(element: Locator, spots: readonly Point[]): Promise<Point[]> {
  await element.scrollIntoViewIfNeeded();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not on screen');
  return spots.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

async function stroke(app: App, element: Locator, spots: readonly Point[]): Promise<void> {
  // A touch that comes straight after a tap nearby would be ignored.
  await app.page.waitForTimeout(500);
  for (const [index, { x, y }] of (await onPage(element, spots)).entries()) {
    await app.page.mouse.move(x, y, { steps: 3 });
    if (index === 0) await app.page.mouse.down();
  }
  await app.page.mouse.up();
}

export const tapPreview = (app: App, spot: Point): Promise<void> =>
  stroke(app, app.get('editor-preview'), [spot]);

export const drag = (app: App, from: Point, to: Point): Promise<void> =>
  stroke(app, app.get('editor-preview'), [from, to]);

export function slide(app: App, name: string, ...stops: number[]): Promise<void> {
  const spots = [0.5, ...stops].map((x) => ({ x, y: 0.5 }));
  return stroke(app, app.page.getByRole('slider', { name }), spots);
}

/** The crop's outline, as parts of the preview. */
export async function outline(app: App): Promise<Rect> {
  const [whole, box] = [
    await app.get('editor-preview').boundingBox(),
    await app.get('frame-guide').boundingBox(),
  ];
  if (!whole || !box) throw new Error('The editor is not on screen');
  const { width, height } = whole;
  return {
    x: (box.x - whole.x) / width,
    y: (box.y - whole.y) / height,
    w: box.width / width,
    h: box.height / height,
  };
}

export const preview = async (app: App): Promise<Decoded> =>
  decode(await app.get('editor-preview').screenshot());

/** The file that Share gives. */
export const shared = async (app: App): Promise<Decoded> =>
  decode(await readFile(await app.download('photos-share')));

export const spread = (colour: number[]): number => Math.max(...colour) - Math.min(...colour);
