import { builtIn, launchApp, plan, settled } from '../../test/fixtures';
import { namedBatches } from '../lib/chemistry/batch';
import { blankBatch, blankChemical } from '../lib/forms/chemicalForms';

type App = Awaited<ReturnType<typeof launchApp>>;
const batch = blankBatch('batch', 'chemical', '2027-01-01T00:00:00.000Z');

async function withBatch() {
  const app = await launchApp();
  await app.state().save('batches', batch);
  await app.state().beginRun(plan({ batchId: 'batch', rolls: 2 }));
  await settled();
  return app;
}

async function rollsUsed({ state }: App) {
  await state().loadLibrary();
  await settled();
  return state().library.batches[0]?.rollsUsed;
}

test.each([0, 1, 2, 3, 4, 5, 6])(
  'killed after %d writes of finishing, the rolls count once',
  async (writes) => {
    const app = await withBatch();
    app.device.storage.writesLeft = writes;
    app.clock.run(750_000);
    await app.state().closeRun();
    const again = await app.relaunch();
    expect(await rollsUsed(again)).toBe(2);
    await again.state().closeRun();
    expect(await rollsUsed(await again.relaunch())).toBe(2);
  },
);

test('a finish that is undone, and then abandoned, counts no rolls', async () => {
  const app = await withBatch();
  app.clock.run(600_000);
  await app.state().command('skip');
  expect(await rollsUsed(app)).toBe(2);
  await app.state().command('undo');
  await app.state().command('abandon');
  await app.state().closeRun();
  expect(await rollsUsed(await app.relaunch())).toBe(0);
});

test('a run that finishes while its batch is being edited keeps its rolls', async () => {
  const app = await withBatch();
  app.clock.run(750_000);
  await settled();
  await app.state().saveBatch(batch, { ...batch, capacityRolls: 10 });
  await app.state().closeRun();
  expect(await rollsUsed(app)).toBe(2);
});

test('an edit saved while a finished run is being counted keeps both', async () => {
  const app = await withBatch();
  app.clock.run(750_000);
  await app.state().saveBatch(batch, { ...batch, capacityRolls: 10 });
  await settled();
  const again = await app.relaunch();
  expect([await rollsUsed(again), again.state().library.batches[0]?.capacityRolls]).toEqual([
    2, 10,
  ]);
});

test('on a full disk, Done keeps the error and the rolls, which count after a relaunch', async () => {
  const app = await withBatch();
  app.device.storage.full = true;
  app.clock.run(750_000);
  await app.state().closeRun();
  expect(app.state().problem?.key).toBe('errors.rollsNotCounted');
  expect(await rollsUsed(await app.relaunch())).toBe(2);
});

test('rolls that could not be counted are counted once there is room, even under the next run', async () => {
  const app = await withBatch();
  app.device.storage.full = true;
  app.clock.run(750_000);
  await app.state().closeRun();
  await app.state().beginRun(plan({ batchId: 'batch', rolls: 3 }));
  app.device.storage.full = false;
  app.clock.run(30_000);
  await settled();
  expect([app.state().problem, await rollsUsed(app)]).toEqual([null, 2]);
  expect(await rollsUsed(await app.relaunch(750_000))).toBe(5);
});

test.each([0, 1, 2, 3, 4, 5, 'a full disk'])(
  'deleting a chemical, cut short by %s, happens wholly or not at all',
  async (limit) => {
    const app = await launchApp();
    await app.state().save('chemicals', { ...blankChemical('chemical'), name: 'ID-11' });
    await app.state().save('batches', batch);
    await app.state().save('batches', { ...batch, id: 'second' });
    await app.state().saveRecipe({ ...builtIn('hp5-id11'), chemicalId: 'chemical' });
    await settled();
    Object.assign(
      app.device.storage,
      typeof limit === 'number' ? { writesLeft: limit } : { full: true },
    );
    await app.state().deleteChemical('chemical');

    const again = await app.relaunch();
    await again.state().loadLibrary();
    const { chemicals, batches, recipes } = again.state().library;
    const kept = limit === 0 || limit === 1;
    expect([chemicals.length, batches.length]).toEqual(kept ? [1, 2] : [0, 0]);
    expect(recipes).toMatchObject([
      { developerName: 'Ilford ID-11', chemicalId: kept ? 'chemical' : null },
    ]);
  },
);

test('renaming a chemical reaches the recipes linked to it, which keep the maker’s figures', async () => {
  const { state } = await launchApp();
  const recipe = builtIn('hp5-ddx');
  await state().saveRecipe({ ...recipe, chemicalId: 'chemical' });
  await state().saveRecipe(recipe);
  await state().saveChemical({ ...blankChemical('chemical'), name: 'Blue bottle' });
  expect(state().library.recipes).toMatchObject([
    { developerName: 'Blue bottle', table: recipe.table, speeds: recipe.speeds },
    { developerName: recipe.developerName },
  ]);
});

test('batches of one chemical and one day are numbered in the order of mixing', () => {
  const at = (id: string, day: number, hour: number, chemicalId = 'a') =>
    blankBatch(id, chemicalId, new Date(2027, 0, day, hour).toISOString());
  const named = namedBatches({
    chemicals: ['a', 'b'].map((id) => ({ ...blankChemical(id), name: id })),
    batches: [at('late', 1, 23), at('early', 1, 1), at('other', 1, 5, 'b'), at('next', 2, 1)],
  });
  expect(named.map(({ id, number }) => [id, number])).toEqual([
    ['next', undefined],
    ['late', 2],
    ['other', undefined],
    ['early', 1],
  ]);
});

test.each([0, 1, 2, 3, 4])(
  'killed after %d writes of “Add to journal”, the run or its entry is there, and never two entries',
  async (writes) => {
    const app = await withBatch();
    app.clock.run(750_000);
    await settled();
    app.device.storage.writesLeft = writes;
    if (await app.state().addToJournal(app.state().run!)) await app.state().closeRun();
    const { state } = await app.relaunch();
    await state().loadLibrary();
    const { run } = state();
    if (run) await state().addToJournal(run);
    expect(state().library.journal).toMatchObject([{ development: { rolls: 2 } }]);
  },
);
