import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8 } from 'fflate';

import { launchApp, plan, settled, step } from '../../test/fixtures';
import { appWith, entry, exported, NOW, opened, restore, type App } from '../../test/library';
import { blankBatch, blankChemical } from '../lib/forms/chemicalForms';
import { createFakeServices } from '../services/fakes/fakeServices';

const BATCH = 'batch';

const moves = fc.oneof(
  fc.constantFrom('save', 'save', 'run', 'settings', 'restore', 'fill', 'free', 'wait', 'kill'),
  fc.record({ remove: fc.nat() }),
  fc.record({ killAfter: fc.nat(12) }),
  fc.record({ readFaults: fc.array(fc.boolean(), { maxLength: 14 }) }),
  fc.record({ damage: fc.nat() }),
  fc.constant('empty'),
);

/** The ids of the journal entries in each copy, read without the app's help. */
function copies({ device: { storage, disk } }: App) {
  const parsed = (text?: string) => (text?.endsWith('}') ? JSON.parse(text) : null);
  const file = disk.get('snapshot.json');
  const spare = file && parsed(strFromU8(file));
  const inStore = [...storage.data]
    .filter(([key]) => /^film:\d+:journal:/.test(key))
    .flatMap(([, text]) => parsed(text)?.id ?? []);
  const inSpare: string[] = (spare?.journal ?? []).map(({ id }: { id: string }) => id);
  return { inStore, inSpare, spare };
}

async function withBatch(app: App) {
  await app.state().save('chemicals', { ...blankChemical('chemical'), name: 'ID-11' });
  await app.state().save('batches', blankBatch(BATCH, 'chemical', NOW));
  await settled();
  return app;
}

/** A store as version 1 left it, with no run. */
function versionOne() {
  const data = new Map<string, string>(
    Object.entries(JSON.parse(readFileSync('test/formats/v1-store.json', 'utf8'))),
  );
  data.delete('film:1:run');
  const batch = JSON.parse([...data].find(([key]) => key.includes(':batches:'))![1]);
  return data.set(`film:1:batches:${BATCH}`, JSON.stringify({ ...batch, id: BATCH }));
}

test('under kills, a full disk, failed reads and damage, nothing is lost, revived or miscounted', async () => {
  const zip = await exported(await withBatch(await appWith(['restored'])));
  await fc.assert(
    fc.asyncProperty(
      fc.option(fc.nat(6), { freq: 2 }),
      fc.array(moves, { minLength: 3, maxLength: 20, size: 'max' }),
      async (upgradeWrites, script) => {
        let app: App;
        if (upgradeWrites === null) {
          app = await withBatch(await opened());
        } else {
          const services = createFakeServices(versionOne());
          services.device.storage.writesLeft = upgradeWrites;
          app = await opened(launchApp(services));
        }
        /** Entries that must be there at the end, and entries that must not. */
        let kept = new Set(copies(app).inStore);
        const gone = new Set<string>();
        const deleted = new Set<string>();
        /** Runs that storage has seen, and all runs. Null once their batch itself has been hit. */
        let rolls: { least: number; most: number } | null = { least: 0, most: 0 };
        let tankMl: number | null = null;
        let spoiled = false;

        async function relaunch(readFaults: boolean[] = []) {
          const { full } = app.device.storage;
          app = await opened(
            app.relaunch(60_000, ({ storage }) => Object.assign(storage, { full, readFaults })),
          );
        }

        for (const [index, move] of script.entries()) {
          const { storage } = app.device;
          if (move === 'save') {
            if (await app.state().save('journal', entry(`e${index}`))) kept.add(`e${index}`);
          } else if (move === 'settings') {
            tankMl = (await app.state().changeSettings({ tankMl: 200 + index }))
              ? 200 + index
              : null;
          } else if (move === 'run') {
            const { tankMl: remembered } = app.state().settings;
            const stepsSnapshot = [step('Developer', 5)];
            await app.state().beginRun(plan({ batchId: BATCH, stepsSnapshot, tankMl: remembered }));
            if (remembered !== tankMl) tankMl = null;
            const { id } = app.state().run!;
            const seen = [...storage.data.values()].some((text) => text.includes(`"${id}"`));
            rolls &&= { least: rolls.least + Number(seen), most: rolls.most + 1 };
            app.clock.run(5000);
            await app.state().closeRun();
          } else if (move === 'restore') {
            const before = copies(app);
            if (await restore(app, zip)) {
              for (const id of [...before.inStore, ...before.inSpare, ...kept]) gone.add(id);
              gone.delete('0restored');
              deleted.clear();
              [kept, rolls, tankMl] = [new Set(['0restored']), { least: 0, most: 0 }, 101];
            }
          } else if (move === 'fill' || move === 'free') {
            storage.full = move === 'fill';
          } else if (move === 'wait') {
            app.clock.run(30_000);
          } else if (move === 'kill') {
            await relaunch();
          } else if (move === 'empty' || 'damage' in (move as object)) {
            if (spoiled) continue;
            spoiled = true;
            const keys = [...storage.data.keys()];
            const key =
              move === 'empty' ? null : keys[(move as { damage: number }).damage % keys.length]!;
            const { inSpare, spare } = copies(app);
            const hit = (part: string) => key === null || key.includes(part);
            // What neither copy holds any more is beyond saving.
            for (const id of kept)
              if (hit(`:journal:${id}`) && !inSpare.includes(id)) kept.delete(id);
            if (hit(':settings') && spare?.settings.tankMl !== tankMl) tankMl = null;
            if ([`:batches:${BATCH}`, ':run', ':uncounted', ':chemicals:'].some(hit)) rolls = null;
            if (key === null) storage.data.clear();
            else storage.data.set(key, storage.data.get(key)!.slice(0, -1).replace(/}+$/, ''));
            await relaunch();
          } else if ('remove' in (move as object)) {
            const id = [...kept][(move as { remove: number }).remove % kept.size];
            if (id && (await app.state().remove('journal', id))) {
              kept.delete(id);
              deleted.add(id);
            }
          } else if ('killAfter' in (move as object)) {
            storage.writesLeft = Math.min(
              storage.writesLeft,
              (move as { killAfter: number }).killAfter * 2,
            );
          } else {
            await relaunch([...(move as { readFaults: boolean[] }).readFaults]);
          }
          await settled();
          const { inStore, inSpare } = copies(app);
          for (const id of deleted) if (![...inStore, ...inSpare].includes(id)) gone.add(id);
          if (app.device.storage.writesLeft <= 0) await relaunch();
        }

        app.device.storage.full = false;
        await relaunch();
        const { library, settings } = app.state();
        const ids = library.journal.map(({ id }) => id);
        expect([...kept].filter((id) => !ids.includes(id))).toEqual([]);
        // With no damage, a deletion holds whether or not the spare copy saw it.
        const neverAgain =
          spoiled || upgradeWrites !== null ? gone : new Set([...gone, ...deleted]);
        expect(ids.filter((id) => neverAgain.has(id))).toEqual([]);
        expect(settings.tankMl).toBe(tankMl ?? settings.tankMl);
        const used = library.batches.find(({ id }) => id === BATCH)?.rollsUsed ?? 0;
        expect(used).toBeGreaterThanOrEqual(rolls?.least ?? 0);
        expect(used).toBeLessThanOrEqual(
          rolls?.most ?? script.filter((move) => move === 'run').length,
        );
        expect(copies(app).inSpare.sort()).toEqual(ids.sort());
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 500) },
  );
});
