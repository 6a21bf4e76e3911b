import { expect } from '@playwright/test';

import { launchOptions } from '../scripts/chromium';
import { negative } from '../test/negative';
import { PHONE, SMALL_PHONE, type App } from './support/app';
import {
  activate,
  centreOf,
  checkpoint,
  controlsOn,
  findControls,
  outcome,
  type Control,
} from './support/crawl';
import { recordCues } from './support/cues';
import { test } from './support/test';

/** The few controls whose second tap counts. */
const REPEATS = /› \+# s|› (.*move|.*rotate)|^Edit photo › .*(undo|redo)/i;

interface Scene {
  /** Leaves what it needs in storage. */
  prepare?: (app: App) => Promise<void>;
  /** Goes on from the launch to where the search begins. */
  enter?: (app: App) => Promise<void>;
  /** The screens and dialogs that this scene answers for. */
  covers: RegExp;
}

const run =
  (...choices: string[]) =>
  async (app: App) => {
    await app.openSetup();
    for (const choice of choices) await app.get(choice).press('Enter');
    await app.get('setup-start').press('Enter');
    await app.get('timer-countdown').waitFor();
  };
const after = (seconds: number, prepare: (app: App) => Promise<void>) => async (app: App) => {
  await prepare(app);
  await app.closeFor(seconds);
};
async function withRecords(app: App) {
  await app.tap('tab-more', 'more-settings');
  await app.choose('backup-restore', 'test/formats/v1-backup.zip');
  await app.tap('dialog-confirm');
  await app.get('backup-restored').waitFor();
}
async function withPhoto(app: App) {
  await app.openPicture(await negative(96, 72).jpeg().toBuffer());
  await app.tap('editor-save');
  await app.get('photo').waitFor();
}

const TIMER = /^(Safelight|Light up|Abandon this|Switch safelight|No screen)/;
const SCANNER = /^(Scan|Photo|Selected|Edit photo|Camera settings|Frame| ›)/;
const RECIPES = /^(Develop|Built-in|Mine|Run setup|Save these|No screen)/;
const EDITOR = /^(New recipe|Edit recipe)/;
const except = (...others: RegExp[]) =>
  new RegExp(`^(?!${others.map(({ source }) => source).join('|')})`);

const scenes: Record<string, Scene> = {
  recipes: { prepare: withRecords, covers: RECIPES },
  'the recipe editor': {
    prepare: withRecords,
    enter: (app) => app.tap('recipe-mine', 'recipe-edit'),
    covers: /^(Edit recipe|Delete|Discard)/,
  },
  'records and settings': {
    prepare: withRecords,
    enter: (app) => app.tap('tab-more'),
    covers: except(TIMER, SCANNER, RECIPES, EDITOR),
  },
  'the scanner': {
    prepare: withPhoto,
    enter: (app) => app.tap('tab-photos'),
    covers: new RegExp(`${SCANNER.source}|^Discard`),
  },
  'starting over a run, at an odd temperature': {
    prepare: run(),
    async enter(app) {
      await app.tap('nav-back');
      await app.openSetup();
      await app.get('setup-temperature').fill('68');
    },
    covers: /^(Start at|Abandon the|Develop › run-banner|Run setup › (setup-start|Did you))/,
  },
  'a run': { prepare: after(520.2, run()), covers: TIMER },
  'a pour': { prepare: run('setup-pour-20'), covers: /^Safelight › (Pause|Skip|Restart|\+)/ },
  waiting: { prepare: after(490.2, run('setup-wait')), covers: /^Safelight › Start/ },
  'a finished red run': {
    prepare: after(3600, async (app) => {
      await run('setup-safelight', 'dialog-confirm')(app);
      // Closed any sooner, the app would show its first-use note again.
      await expect
        .poll(() => app.page.evaluate(() => JSON.parse(localStorage['film:1:settings'])))
        .toMatchObject({ safelightNoteSeen: true });
    }),
    covers: /^(Light up|Switch safelight)/,
  },
  'replacing everything': {
    async enter(app) {
      await app.tap('tab-more', 'more-settings');
      await app.choose('backup-restore', 'test/formats/v1-backup.zip');
      await app.get('dialog-confirm').waitFor();
    },
    covers: /^Replace everything/,
  },
};

function difference(once: string, twice: string) {
  const [before, later] = [once.split('\n'), twice.split('\n')];
  const at = later.findIndex((line, index) => line !== before[index]);
  return at < 0 ? 'did not repeat' : `“${before[at]}” became “${later[at]}”`;
}

test.use({
  launchOptions: launchOptions('--use-fake-device-for-media-stream'),
  permissions: ['camera'],
});

for (const viewport of [SMALL_PHONE, PHONE, { width: 430, height: 932 }]) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, hasTouch: true });

    for (const [title, { prepare, enter, covers }] of Object.entries(scenes)) {
      test(`a double tap is one tap in ${title}`, async ({ app, page }) => {
        test.setTimeout(400_000);
        await Promise.all([recordCues(page), findControls(page)]);
        page.on('filechooser', () => {});
        await app.openAtNoon();
        await prepare?.(app);
        await outcome(page);
        const restore = await checkpoint(app);
        const frames = await page.context().newCDPSession(page);

        async function goBy(path: string[]) {
          await frames.send('Animation.setPlaybackRate', { playbackRate: 1 });
          await restore();
          await enter?.(app);
          for (const key of path) await activate(page, key).then(() => outcome(page));
          // From here on only the page's clock tells how far apart the taps are, however slow the machine.
          await frames.send('Animation.setPlaybackRate', { playbackRate: 0 });
        }

        let taps = 0;
        async function doubleTap(key: string, patienceMs: number) {
          await app.wait(0.5);
          const [x, y] = await centreOf(page, key);
          await page.touchscreen.tap(x, y);
          await outcome(page);
          // From 60 to 300 ms apart.
          await app.wait(0.06 * (1 + ((taps += 1) % 5)));
          await new Promise((resolve) => setTimeout(resolve, patienceMs));
          const once = await outcome(page);
          const repeats =
            REPEATS.test(key) && (await controlsOn(page)).some((each) => each.key === key);
          await page.touchscreen.tap(x + 3, y - 2);
          const twice = await outcome(page);
          return { repeats, fault: repeats === (twice === once) && difference(once, twice) };
        }

        /** Each control, with the presses that lead to it. */
        const found = new Map<string, string[]>();
        const tried = new Set<string>();
        const faults: string[] = [];
        let path: string[] = [];
        await goBy(path);
        await outcome(page);

        for (;;) {
          const here = (await controlsOn(page)).filter(({ key }: Control) => covers.test(key));
          for (const { key } of here) if (!found.has(key)) found.set(key, path);
          // Whatever is at hand comes first, which saves starting the app again.
          const atHand = here.findLast(({ key }) => !tried.has(key))?.key;
          const key = atHand ?? [...found.keys()].find((each) => !tried.has(each));
          if (!key) break;
          if (!atHand) await goBy((path = found.get(key)!));
          tried.add(key);

          let result = await doubleTap(key, 0);
          if (result.fault) {
            // What the first tap began may only have been slow to show.
            await goBy(path);
            result = await doubleTap(key, 2000);
          }
          if (result.fault) faults.push(`${[...path.slice(-2), key].join(', ')}: ${result.fault}`);
          path = [...path, key, ...(result.repeats ? [key] : [])];
        }
        test.info().annotations.push({ type: 'controls', description: [...tried].join('\n') });
        expect(tried.size).toBeGreaterThan(0);
        expect(faults).toEqual([]);
      });
    }
  });
}
