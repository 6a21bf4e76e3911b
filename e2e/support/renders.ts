import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** For each native element that React drew again: the nearest test id at or above it. */
    redrawn: string[];
    storageWrites: number;
  }
}

/**
 * Has each page note what React draws again, and count its writes to storage. React reports every
 * commit to this hook, in a production build too; an element drawn again has new props.
 */
export async function recordWork(page: Page): Promise<void> {
  await page.addInitScript(`
    window.redrawn = [];
    window.storageWrites = 0;
    for (const name of ['setItem', 'removeItem']) {
      const write = Storage.prototype[name];
      Storage.prototype[name] = function (...args) {
        storageWrites += 1;
        return write.apply(this, args);
      };
    }
    const visit = (fiber) => {
      const before = fiber.alternate;
      if (!before) return;
      if (typeof fiber.type === 'string' && fiber.memoizedProps !== before.memoizedProps) {
        redrawn.push(fiber.stateNode.closest('[data-testid]')?.dataset.testid ?? fiber.type);
      }
      if (fiber.child === before.child) return;
      for (let child = fiber.child; child; child = child.sibling) visit(child);
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => visit(root.current),
    };
  `);
}

/** The parts of the timer that count seconds. */
export const TICKING = ['countdown-ring', 'timer-agitation-time', 'timer-countdown'];

/** What was drawn again and how many writes were made while `action` ran. */
export async function workDuring(
  page: Page,
  action: () => Promise<void>,
): Promise<{ redrawn: string[]; writes: number }> {
  await page.evaluate(() => Object.assign(window, { redrawn: [], storageWrites: 0 }) && undefined);
  await action();
  return page.evaluate(() => ({
    redrawn: [...new Set(window.redrawn)].sort(),
    writes: window.storageWrites,
  }));
}
