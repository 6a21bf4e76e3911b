import { builtIn, launchApp, plan, settled } from '../../test/fixtures';
import { blankBatch, blankChemical } from '../lib/forms/chemicalForms';

type App = Awaited<ReturnType<typeof launchApp>>;
const batch = blankBatch('batch', 'chemical', '2027-01-01T00:00:00.000Z');

async function withBatch() {
  const app = await launchApp();
  await app.state().save('batches', batch);
  await app.state().beginRun(plan({ batchId: 'batch', rolls: 2 }));
  return app;
}

async function rollsUsed({ state }: App) {
  await state().loadLibrary();
  await settled();
  return state().library.batches[0]?.rollsUsed;
}

test.each([0, 1, 2, 3, 4])(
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

test.each([0, 1, 2, 3])(
  'deleting a chemical with room for %d writes leaves no loose ends',
  async (writes) => {
    const app = await launchApp();
    await app.state().save('chemicals', { ...blankChemical('chemical'), name: 'ID-11' });
    await app.state().save('batches', batch);
    await app.state().saveRecipe({ ...builtIn('hp5-id11'), chemicalId: 'chemical' });
    app.device.storage.writesLeft = writes;
    expect(await app.state().deleteChemical('chemical')).toBe(writes === 3);

    const again = await app.relaunch();
    await again.state().loadLibrary();
    const { chemicals, batches, recipes } = again.state().library;
    expect(chemicals).toHaveLength(writes === 3 ? 0 : 1);
    expect(batches).toHaveLength(writes >= 2 ? 0 : 1);
    expect(recipes).toMatchObject([
      { developerName: 'Ilford ID-11', chemicalId: writes >= 1 ? null : 'chemical' },
    ]);
  },
);
