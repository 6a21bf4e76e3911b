import { expect } from '@playwright/test';

import { PHONE, SMALL_PHONE } from './support/app';
import { addBatch, editCopy } from './support/records';
import { test } from './support/test';

test.beforeEach(({ app }) => app.openAtNoon());

test('Pyrocat’s 1+1+100 is written with the usual baths, and mixed', async ({ app }) => {
  await app.tap('recipe-new');
  await app.field('Film').fill('FP4');
  await app.button('Second concentrate').click();
  await app.field('Part B').fill('1');
  await app.field('Water').fill('100');
  await app.field('Standard temperature (°C)').fill('68');
  await app.button('Did you mean 68 °F?').click();
  await app.get('step-minutes').fill('8');
  await app.field('Notes').fill('Staining');
  await app.tap('form-save');
  await expect(app.get('recipe-step-time')).toHaveText(['8:00', '0:30', '5:00', '10:00', '0:30']);
  await expect(app.text('Staining')).toBeVisible();
  await app.tap('recipe-start');
  await expect(app.get('setup-temperature')).toHaveValue('20');
  const readouts = {
    concentrate: '5 ml',
    'concentrate-b': '5 ml',
    water: '490 ml',
    exact: '4.9 ml',
  };
  for (const [name, amount] of Object.entries(readouts)) {
    await expect(app.get(`setup-${name}`)).toHaveText(amount);
  }
});

test('a two-hour stand is two steps in one bath, until another comes between', async ({ app }) => {
  await app.tap('recipe-new');
  await app.field('Film').fill('Stand');
  await app.get('step-minutes').fill('120');
  await app.tap('form-save');
  await expect(app.text('mark it “Stays in the same bath”')).toBeInViewport();
  await app.get('step-minutes').fill('60');
  await app.button('Add step').click();
  for (let moves = 0; moves < 4; moves += 1) await app.button('Move up').click();
  await app.tap('step-stays');
  await expect(app.field('Step name')).toHaveValue('Developer');
  await app.get('step-minutes').fill('60');
  await app.button('Move down').click();
  await app.button('Move up').click();
  await expect(app.get('step-stays')).not.toBeChecked();
  await app.tap('step-stays', 'form-save', 'recipe-start');
  await app.get('setup-temperature').fill('19');
  await expect(app.get('setup-adjusted')).toContainText(['66:00', '66:00', '0:30']);
  await app.tap('setup-wait', 'setup-start');
  await app.closeFor(67 * 60);
  await expect(app.get('timer-countdown')).toHaveText('65:00');
  await expect(app.get('timer-notice')).toHaveCount(0);
});

test('a copy linked to one’s own chemical keeps its dilution and its warning', async ({ app }) => {
  await addBatch(app, 'Rodinal', 0);
  await editCopy(app, 'Fomapan 100');
  await app.button('From Chemicals: None').click();
  await app.button('Rodinal, 1+0').click();
  await expect(app.field('Water')).toHaveValue('50');
  await expect(app.get('recipe-losses')).toHaveCount(0);
  await app.field('Film').fill('Acros');
  await expect(app.get('recipe-losses')).toHaveText('Saving drops the maker’s temperature table.');
  await app.tap('form-save');
  await expect(app.get('recipe-start')).toBeVisible();
  await expect(app.text('Fomapan')).toHaveCount(0);
  await app.tap('recipe-start');
  await app.get('setup-rolls').fill('3');
  await expect(app.text('Too little concentrate')).toBeVisible();
});

test('a failed save scrolls to the first error, each time', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.tap('recipe-new');
  await app.button(/^5\. /).click();
  await app.field('Notes').fill('At the bottom');
  await app.tap('form-save');
  await expect(app.text('Enter a name.')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Film')).toBeInViewport({ ratio: 1 });
  await app.field('Film').fill('Acros');
  await app.tap('form-save');
  await expect(app.text('A step lasts from 0:01')).toBeInViewport({ ratio: 1 });
  await expect(app.get('step-minutes')).toBeInViewport({ ratio: 1 });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  for (const size of [
    SMALL_PHONE,
    PHONE,
    { width: 430, height: 932 },
    { width: 820, height: 1180 },
  ]) {
    for (const block of ['start', 'end'] as const) {
      test(`Move stays under the finger at ${size.width}, scrolled to the ${block}`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize(size);
        await editCopy(app);
        for (const [name, positions] of [
          ['Move down', [2, 3, 4, 5, 5]],
          ['Move up', [4, 3, 2, 1, 1]],
        ] as const) {
          const button = app.button(name);
          await button.evaluate((element, to) => element.scrollIntoView({ block: to }), block);
          await page.waitForTimeout(600);
          const { x, y } = (await button.boundingBox())!;
          for (const position of positions) {
            await page.touchscreen.tap(x + 24, y + 24);
            await expect(app.text(`Step ${position} of 5`)).toBeVisible();
            expect((await button.boundingBox())!.y).toBeCloseTo(y, 0);
          }
        }
        await expect(page.getByRole('radio', { name: 'Developer' })).toBeChecked();
      });
    }
  }
});
