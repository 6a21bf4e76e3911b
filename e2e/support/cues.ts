import type { Page } from '@playwright/test';

export interface Heard {
  /** The cue's name for a sound; the pattern for a vibration. */
  readonly what: string;
  readonly at: number;
}

declare global {
  interface Window {
    sounds: Heard[];
    vibrations: Heard[];
  }
}

/** Has each page note the sounds and vibrations that the app asks the browser for. */
export async function recordCues(page: Page): Promise<void> {
  await page.addInitScript(`
    window.sounds = [];
    window.vibrations = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      sounds.push({ what: /(\\w+)\\.\\w+\\.wav$/.exec(this.src)[1], at: Date.now() });
      return play.call(this);
    };
    navigator.vibrate = (pattern) => !!vibrations.push({ what: String(pattern), at: Date.now() });
  `);
}

export function cuesSoFar(page: Page, kind: 'sounds' | 'vibrations'): Promise<Heard[]> {
  return page.evaluate((name) => window[name], kind);
}
