import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { launchApp } from '../../test/fixtures';
import { contents, opened, restore, type App } from '../../test/library';
import { createFakeServices } from '../services/fakes/fakeServices';

const storeOf = (version: number) =>
  new Map<string, string>(
    Object.entries(JSON.parse(readFileSync(`test/formats/v${version}-store.json`, 'utf8'))),
  );
const backupOf = (version: number) => readFileSync(`test/formats/v${version}-backup.zip`);

describe('format version 1', () => {
  function expectWhole({ state }: App) {
    const { library, settings } = state();
    expect(settings).toMatchObject({ tankMl: 101, language: 'en', betweenBaths: 0 });
    expect(library).toMatchObject({
      recipes: [{ film: 'Żółty 現像 🎞️', compFactor: 1.134, steps: { length: 4 } }],
      chemicals: [{ name: 'Żółty 現像 🎞️' }],
      batches: [{ volumeMl: 1000 }],
      journal: [{ actualTempC: 20.555, rating: 3, development: null }],
      photos: [{ frameNo: 1, edits: { turns: 1 }, output: { format: 'png' } }],
    });
  }

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, Infinity])(
    'a store opens whole with its run, after a first launch that is killed at write %d',
    async (writes) => {
      const services = createFakeServices(storeOf(1));
      services.device.storage.writesLeft = writes;
      const first = await opened(launchApp(services));
      expect(first.device.storage.writes[0] ?? 'film:root').toBe('film:root');
      for (const app of [first, await opened(first.relaunch())]) {
        expectWhole(app);
        expect(app.state().problem).toBeNull();
        expect(app.state().run).toMatchObject({
          safelight: true,
          position: { state: 'paused', stepIndex: 1, remainingMs: 30_000 },
          history: [{ from: { state: 'paused', stepIndex: 0, remainingMs: 480_000 } }],
        });
      }
    },
  );

  test('its wait switch becomes “wait”, and a run keeps its added time and its notice', async () => {
    const data = storeOf(1);
    for (const [key, text] of data) {
      const changed = text
        .replace('"waitBetweenSteps":false', '"waitBetweenSteps":true')
        .replace('"stepIndex":1,"extendedSec":0', '"stepIndex":1,"extendedSec":30')
        .replace(
          '"missed":null',
          '"missed":{"stepIndex":0,"endedAt":5,"lastIndex":0,"shown":true}',
        );
      data.set(key, changed);
    }
    const { settings, run } = (await launchApp(createFakeServices(data))).state();
    expect(settings.betweenBaths).toBe('wait');
    expect(run).toMatchObject({ betweenBaths: 'wait', addedSec: [0, 30], missed: { endedAt: 5 } });
  });

  test('a run that it had already counted is not counted again', async () => {
    const data = storeOf(1);
    const [key, text] = [...data].find(([name]) => name.includes(':batches:'))!;
    const batch = { ...JSON.parse(text), rollsUsed: 1, countedRunId: 'id-2' };
    const position = { state: 'finished', stepIndex: 2, endedAt: 0 };
    const run = { ...JSON.parse(data.get('film:1:run')!), batchId: batch.id, position };
    data.set(key, JSON.stringify(batch)).set('film:1:run', JSON.stringify(run));
    const app = await opened(launchApp(createFakeServices(data)));
    await app.state().closeRun();
    expect(app.state().library.batches).toMatchObject([{ rollsUsed: 1 }]);
  });

  test('its spare copy fills an empty store', async () => {
    const disk = new Map([['snapshot.json', unzipSync(backupOf(1))['data.json']!]]);
    expectWhole(await opened(launchApp(createFakeServices(new Map(), 0, disk))));
  });

  test('a backup restores whole', async () => {
    const app = await opened();
    await restore(app, backupOf(1));
    expectWhole(app);
    expect([app.state().problem, contents(app).photos[0]?.files[0]]).toEqual([null, 'AQID']);
  });
});

describe('format version 2', () => {
  function expectWhole({ state }: App) {
    const { library, settings, problem } = state();
    expect(problem).toBeNull();
    expect(settings).toMatchObject({
      betweenBaths: 20,
      batchByRecipe: { 'id-2': '0Żółty 現像 🎞️' },
      filmFormat: '6x7',
      roll: { id: 'roll', output: 'png' },
    });
    expect(library).toMatchObject({
      recipes: [
        { film: 'Żółty 現像 🎞️', reusePercent: 2, table: { times: { length: 7 } } },
        {
          notes: 'Zwei\nZeilen',
          dilution: { a: 1, a2: 1, b: 100 },
          steps: { 4: { staysInBath: true } },
        },
      ],
      chemicals: [{ name: 'Żółty 現像 🎞️' }],
      batches: [{ rollsUsed: 6, reused: true, countedRunIds: ['id-3'] }],
      journal: [
        { development: null },
        {
          development: { exposureIndex: 1600, steps: { 0: ['Developer', 1062, { reuse: 1170 }] } },
        },
      ],
      photos: [{ format: '6x4.5', edits: { guidePercent: 50 } }],
    });
  }

  test('a store opens whole, with its run paused in a pour', async () => {
    const app = await opened(launchApp(createFakeServices(storeOf(2), Date.UTC(2027, 0, 7))));
    expectWhole(app);
    expect(app.state().run).toMatchObject({
      safelight: true,
      addedSec: [30],
      position: { state: 'paused', stepIndex: 1, pouring: true, remainingMs: 15_000 },
      missed: { stepIndex: 0, carriedOn: false },
    });
  });

  test('a backup restores whole', async () => {
    const app = await opened();
    await restore(app, backupOf(2));
    expectWhole(app);
    expect(contents(app).photos[0]?.files[0]).toBe('AQID');
  });
});
