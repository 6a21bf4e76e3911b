import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { App } from './support/app';
import { fillStorage } from './support/storage';
import { test } from './support/test';

async function addChemical(app: App, name: string) {
  await app.tap('tab-more', 'more-chemicals', 'list-add');
  await app.field('Name').fill(name);
  await app.tap('form-save');
}

test('a save in one tab, after a restore in another, joins the restored records', async ({
  app,
  context,
}) => {
  await app.open();
  const second = new App(await context.newPage(), app.url);
  await second.open();
  await app.tap('tab-more', 'more-settings');
  await app.choose('backup-restore', 'test/formats/v1-backup.zip');
  await app.tap('dialog-confirm');
  await app.get('backup-restored').waitFor();

  await addChemical(second, 'Rodinal');
  await expect(second.get('chemical')).toHaveCount(2);
  await app.open();
  await app.tap('tab-more', 'more-chemicals');
  await expect(app.get('chemical')).toHaveText([/Rodinal/, /Żółty/]);
});

test('an emptied store comes back from the spare copy, with its settings', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('tab-more', 'more-settings', 'settings-temp-F', 'nav-back');
  await addChemical(app, 'Rodinal');
  const spare = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return (await (await root.getFileHandle('snapshot.json')).getFile()).text();
    });
  await expect(async () => expect(await spare()).toContain('Rodinal')).toPass();
  await page.evaluate(() => localStorage.clear());
  await app.open();
  await expect(app.get('error-message')).toContainText('was recovered');
  await expect(app.get('recipe-builtin').first()).toContainText('68 °F');
  await app.tap('tab-more', 'more-chemicals');
  await expect(app.get('chemical')).toContainText('Rodinal');
});

test('diagnostics give the cause of a failed save, and none of what was typed', async ({
  app,
  page,
}) => {
  await app.open();
  await fillStorage(page);
  await addChemical(app, 'My secret brew');
  await expect(app.get('error-message')).toContainText('Could not save');
  await app.tap('nav-back', 'dialog-confirm', 'nav-back', 'more-settings');
  const text = readFileSync(await app.download('diagnostics-share'), 'utf8');
  expect(text).toContain('QuotaExceededError');
  expect(text).not.toContain('secret');
});
