import type { Page } from '@playwright/test';

import type { App } from './app';

export interface Control {
  /** The same for a control wherever it turns up on one screen, and for all rows of one list. */
  readonly key: string;
  readonly label: string;
}

declare global {
  interface Window {
    controls(): (Control & { element: HTMLElement })[];
  }
}

/** Lets each page list what can be tapped, by role. */
export async function findControls(page: Page): Promise<void> {
  await page.addInitScript(`
    window.controls = () => {
      const shown = (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
      const all = (selector) => [...document.querySelectorAll(selector)].filter(shown);
      const general = (text) => text.replace(/\\d+/g, '#').replace(/: .*/, '');
      const onTimer = all('[data-testid=timer-safelight]')[0]?.ariaLabel;
      const screen = general(onTimer ?? all('[role=heading]')[0]?.textContent ?? '');
      return all('[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]')
        .filter((element) => element.tabIndex === 0)
        .map((element) => {
          const { ariaLabel: label, dataset: { testid } } = element;
          const name = testid?.startsWith('timer-') ? label : (testid ?? label);
          return { element, label, key: screen + ' › ' + general(name) };
        });
    };
  `);
}

export function controlsOn(page: Page): Promise<Control[]> {
  return page.evaluate(() =>
    // In another language every control would look new.
    document.querySelector('[role=main]')?.getAttribute('lang') === 'en'
      ? window.controls().map(({ key, label }) => ({ key, label }))
      : [],
  );
}

/** Presses a control as a screen reader does, which is never held up. */
export async function activate(page: Page, key: string): Promise<void> {
  await page.waitForFunction(
    (wanted) => {
      const control = window.controls().find((each) => each.key === wanted);
      control?.element.click();
      return !!control;
    },
    key,
    { timeout: 20_000 },
  );
}

/** Brings a control into view, and gives its centre. */
export async function centreOf(page: Page, key: string): Promise<[number, number]> {
  const centre = await page.waitForFunction((wanted) => {
    const element = window.controls().find((each) => each.key === wanted)?.element;
    element?.scrollIntoView({ block: 'nearest' });
    const box = element?.getBoundingClientRect();
    return box && [box.x + box.width / 2, box.y + box.height / 2];
  }, key);
  return (await centre.jsonValue()) as [number, number];
}

/** All that a user could notice of the app, once it has stopped changing. */
export async function outcome(page: Page): Promise<string> {
  const look = (): Promise<string> =>
    page.evaluate(() => {
      const each = (selector: string, read: (element: HTMLInputElement) => unknown): string =>
        [...document.querySelectorAll<HTMLInputElement>(selector)].map(read).join();
      return [
        document.body.innerText,
        each('input, textarea', (field) => field.value + (field === document.activeElement)),
        each(
          '[aria-checked], [aria-valuenow]',
          (element) => element.ariaChecked ?? element.ariaValueNow,
        ),
        each('[role=img]', (picture) => picture.clientWidth),
        `${window.sounds.length} sounds, ${localStorage.length} values`,
      ].join('\n');
    });
  for (let before = await look(); ;) {
    await new Promise((resolve) => setTimeout(resolve, 25));
    const after = await look();
    // A restore goes on working for as long as its question is open.
    const busy = /(Loading|Saving|Working)…/.test(after) && !after.includes('Replace everything');
    if (after === before && !busy) return after;
    before = after;
  }
}

/** Gives a function that puts the app's storage and files back as they are now, and opens it. */
export async function checkpoint(app: App): Promise<() => Promise<void>> {
  const { page } = app;
  const blank = `${app.url}blank`;
  await page.route(blank, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blank);
  const now = await page.evaluate(() => Date.now());
  const saved = await page.evaluate(async () => {
    const files: [string, string, number[]][] = [];
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      if (folder.kind !== 'directory') continue;
      for await (const file of folder.values()) {
        if (file.kind !== 'file') continue;
        const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
        files.push([folder.name, file.name, [...bytes]]);
      }
    }
    return JSON.stringify({ values: { ...localStorage }, files });
  });

  return async () => {
    await page.goto(blank);
    await page.clock.setSystemTime(now);
    await page.evaluate(async (json) => {
      const { values, files } = JSON.parse(json);
      localStorage.clear();
      Object.assign(localStorage, values);
      const root = await navigator.storage.getDirectory();
      await Promise.allSettled([root.removeEntry('snapshot.json')]);
      for (const [folder, name, bytes] of files) {
        const parent = await root.getDirectoryHandle(folder, { create: true });
        const file = await parent.getFileHandle(name, { create: true });
        if ((await file.getFile()).size > 0) continue;
        const stream = await file.createWritable();
        await stream.write(Uint8Array.from(bytes));
        await stream.close();
      }
    }, saved);
    await app.open();
  };
}
