import { expect } from '@playwright/test';

import { SMALL_PHONE } from './support/app';
import { seriousFaults } from './support/axe';
import { test } from './support/test';

test.use({ viewport: SMALL_PHONE });

test('axe finds no serious fault on the way through a run, in either palette', async ({
  app,
  page,
}) => {
  const check = async (shows: string) => {
    await expect(app.get(shows).first()).toBeVisible();
    expect.soft(await seriousFaults(page), shows).toEqual([]);
  };
  await app.open();
  await check('recipe-builtin');
  await app.openRecipe('T-Max 100');
  await check('recipe-start');
  await app.tap('recipe-start');
  await app.get('setup-temperature').fill('68');
  await app.get('setup-volume').fill('');
  await check('setup-warning');
  await app.get('setup-temperature').fill('20');
  await app.get('setup-volume').fill('300');
  await app.tap('setup-start');
  await check('timer-countdown');
  await app.tap('nav-back');
  await check('run-banner');
  await app.tap('run-banner', 'timer-safelight');
  await check('dialog-confirm');
  await app.tap('dialog-confirm', 'timer-pause');
  await check('timer-lock');
  for (let step = 0; step < 5; step += 1) await app.tap('timer-skip');
  await check('timer-finished');
});
