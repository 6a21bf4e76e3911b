import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

export interface Light {
  /** How many pixels have any green or blue. */
  readonly notRed: number;
  /** The mean of the red channel, as a part of full red. */
  readonly mean: number;
}

export function measureLight(png: Buffer): Light {
  const { data, width, height } = PNG.sync.read(png);
  let notRed = 0;
  let red = 0;
  for (let at = 0; at < data.length; at += 4) {
    red += data.readUInt8(at);
    if (data.readUInt16BE(at + 1) !== 0) notRed += 1;
  }
  return { notRed, mean: red / (255 * width * height) };
}

/** Records every frame that the browser paints while `action` runs. */
export async function recordFrames(page: Page, action: () => Promise<void>): Promise<Buffer[]> {
  const session = await page.context().newCDPSession(page);
  const frames: Buffer[] = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await session.send('Page.startScreencast', { format: 'png' });
  await action();
  await session.detach();
  return frames;
}
