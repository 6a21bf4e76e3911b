import { expect, type Page } from '@playwright/test';

import type { App } from './app';

/**
 * What is wrong with the timer's fit: anything that scrolls, text that is cut off or leaves the
 * screen, a control under 64 points, or controls and readouts that overlap.
 */
function timerFitFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const shown = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
      (element) => element.checkVisibility() && !element.closest('svg'),
    );
    for (const element of shown) {
      const box = element.getBoundingClientRect();
      const { overflowY } = getComputedStyle(element);
      const name = element.dataset.testid ?? element.innerText;
      const isText = element.dir === 'auto';
      const overflows =
        element.scrollHeight > element.clientHeight + 2 ||
        element.scrollWidth > element.clientWidth + 1;
      if (overflows && overflowY === 'auto') faults.push(`scrolls: ${name}`);
      else if (overflows && isText && overflowY !== 'visible') faults.push(`cut off: ${name}`);
      if (box.left < 0 || box.right > innerWidth + 1 || box.bottom > innerHeight + 1) {
        faults.push(`off screen: ${name}`);
      }
      if (
        /^timer-(pause|continue|extend|skip|back|restart|undo|abandon|safelight|lock)$/.test(name)
      ) {
        if (Math.min(box.width, box.height) < 64) faults.push(`too small: ${name}`);
      }
    }
    const parts = shown.filter(({ dataset }) => /^(timer|error)-/.test(dataset.testid ?? ''));
    for (const [index, one] of parts.entries()) {
      for (const other of parts.slice(index + 1).filter((part) => !one.contains(part))) {
        const [a, b] = [one.getBoundingClientRect(), other.getBoundingClientRect()];
        const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        if (across > 1 && down > 1) {
          faults.push(`overlap: ${one.dataset.testid} and ${other.dataset.testid}`);
        }
      }
    }
    return faults;
  });
}

export async function expectTimerToFit(app: App, state?: string): Promise<void> {
  await expect
    .poll(async () => {
      // A change of layout is measured on a timeout, which the stopped clock holds back.
      await app.wait(0.01);
      return timerFitFaults(app.page);
    }, state)
    .toEqual([]);
}
