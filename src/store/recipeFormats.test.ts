import { readFileSync } from 'node:fs';

import { launchApp } from '../../test/fixtures';
import { opened, restore, type App } from '../../test/library';
import { setUp, timesOf } from '../../test/setup';
import { createFakeServices } from '../services/fakes/fakeServices';

function openStore(): Promise<App> {
  const stored = JSON.parse(readFileSync('test/formats/v1-store.json', 'utf8'));
  return opened(launchApp(createFakeServices(new Map(Object.entries<string>(stored)))));
}

async function restoreBackup(): Promise<App> {
  const app = await opened();
  await restore(app, readFileSync('test/formats/v1-backup.zip'));
  return app;
}

test.each([openStore, restoreBackup])(
  'a copy of Cs41 from format version 1 keeps its times (%p)',
  async (open) => {
    const { library } = (await open()).state();
    const [recipe, batch] = [library.recipes[0]!, library.batches[0]!];
    expect(recipe).toMatchObject({ table: null, speeds: [], reusePercent: null, notes: '' });
    expect(batch.reused).toBeNull();
    const used = { ...library, batches: [{ ...batch, rollsUsed: 5 }] };
    const setup = setUp(recipe, { temperature: '24', batchId: batch.id }, { library: used });
    expect(timesOf(setup)).toEqual(['23:05', '8:00', '3:00', '1:00']);
    expect(setup.unusualTemperature).toBe(true);
  },
);

test('a run begun in format version 1 goes into the journal with what is known of it', async () => {
  const { state } = await openStore();
  await state().addToJournal(state().run!);
  expect(state().library.journal.at(-1)?.development).toEqual({
    exposureIndex: null,
    dilution: null,
    tankMl: 101,
    rolls: 1,
    overrides: {},
    steps: [
      ['Developer', 480, { recipe: 480 }],
      ['Stop', 30],
      ['Fix', 240],
    ],
  });
});
