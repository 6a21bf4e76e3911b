import type { Page } from '@playwright/test';

/** Makes every write fail until the page is loaded again, as a full disk would. */
export async function fillStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

/** Cuts the stored run short, and returns what is left of it. */
export function damageRun(page: Page): Promise<string> {
  return page.evaluate(() => {
    const damaged = (localStorage.getItem('film:1:run') ?? '').slice(0, 90);
    localStorage.setItem('film:1:run', damaged);
    return damaged;
  });
}
