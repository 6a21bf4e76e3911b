import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import JSZip from 'jszip';

import { builtIn, launchApp, plan, settled } from '../../test/fixtures';
import { withoutDeleted } from '../lib/backup/data';
import { blankBatch, blankChemical } from '../lib/forms/chemicalForms';
import { newEntry } from '../lib/forms/journalForm';
import { noEdits, photoFiles } from '../lib/schema/photo';
import { sortedBy } from '../lib/sortedBy';
import { sourceOf } from '../lib/source';
import { createFakeServices } from '../services/fakes/fakeServices';

type App = Awaited<ReturnType<typeof launchApp>>;
const NOW = '2027-01-06T12:00:00.000Z';

async function opened(launching = launchApp()) {
  const app = await launching;
  await app.state().loadLibrary();
  await settled();
  return app;
}

/** One of each kind of record for each name. */
async function appWith(names: string[], picture = Uint8Array.of(1, 2, 3)) {
  const app = await opened();
  const { save, saveRecipe, changeSettings } = app.state();
  await changeSettings({ tankMl: 100 + names.length });
  for (const [index, name] of names.entries()) {
    const id = `${index}${name}`;
    const [sourcePath, path] = [`photos/in${index}.jpg`, `photos/out${index}.png`];
    app.device.disk.set(sourcePath, picture).set(path, strToU8(name));
    await saveRecipe({ ...builtIn('c41-cs41'), film: name });
    await save('chemicals', { ...blankChemical(id), name, notes: `${name}\n${name}` });
    await save('batches', blankBatch(id, id, NOW));
    await save('journal', { ...newEntry(id, NOW, []), film: name, actualTempC: 20.555, rating: 3 });
    await save('photos', {
      id,
      sourcePath,
      output: { path, format: 'png', width: 3, height: 2, bytes: 1 },
      format: '135',
      filmType: 'colorNeg',
      base: { r: 222, g: 140, b: 84 },
      edits: { ...noEdits, turns: 1 },
      rollId: id,
      frameNo: index + 1,
      createdAt: NOW,
      deletedAt: null,
    });
  }
  await settled();
  return app;
}

/** Everything the user has, with each photo's files in place of their names. */
function contents({ state, device }: App) {
  const { settings, library } = withoutDeleted(state());
  const photos = library.photos.map((photo) => ({
    ...photo,
    sourcePath: null,
    output: photo.output && { ...photo.output, path: null },
    files: photoFiles(photo).map((path) => Buffer.from(device.disk.get(path)!).toString('base64')),
  }));
  return { settings, ...library, photos };
}

async function exported(app: App) {
  await app.state().exportBackup();
  return app.device.disk.get(app.services.exchange.shared.at(-1)!)!;
}

async function restore(app: App, zip: Uint8Array, agreed = true) {
  app.services.exchange.offered = sourceOf(zip);
  const restored = await app.state().restoreBackup(async () => agreed);
  await settled();
  return restored;
}

/** Nothing is on the device but the live generation, its photos' files and the snapshot. */
function expectNoDebris({ state, device }: App) {
  const needed = [...state().library.photos.flatMap(photoFiles), 'snapshot.json'];
  expect([...device.disk.keys()].sort()).toEqual(needed.sort());
  expect(new Set([...device.storage.data.keys()].map((key) => key.split(':')[1])).size).toBe(2);
}

test('any library comes back whole, and jszip reads the same zip', async () => {
  const name = fc
    .array(fc.constantFrom(...'aé"\\łß<&', '🎞️', '現像', '\u2028', '👩‍🔬'), {
      minLength: 1,
      maxLength: 12,
    })
    .map((parts) => parts.join(''));
  const picture = fc
    .constantFrom(1, 16_384, 600_001)
    .map((length) => new Uint8Array(length).map((_, at) => at * 7));
  await fc.assert(
    fc.asyncProperty(fc.array(name, { maxLength: 3 }), picture, async (names, bytes) => {
      const [from, to] = [await appWith(names, bytes), await appWith(['old'])];
      const zip = await exported(from);
      const { files } = await JSZip.loadAsync(zip, { checkCRC32: true });
      expect(Object.keys(files)).toHaveLength(1 + 2 * names.length);
      expect(await restore(to, zip)).toBe(true);
      expect(contents(to)).toEqual(contents(from));
      expectNoDebris(to);
      expect(contents(await opened(to.relaunch()))).toEqual(contents(from));
    }),
    { numRuns: 25 },
  );
});

test('a restore that dies at any write leaves all old or all new, and no debris', async () => {
  const from = await appWith(['new', 'newer']);
  const zip = await exported(from);
  const outcomes = [];
  for (let writes = 0; writes < 45; writes += 1) {
    const app = await appWith(['old']);
    const old = contents(app);
    app.device.storage.writesLeft = writes;
    const restored = await restore(app, zip);
    expect(contents(app)).toEqual(restored ? contents(from) : old);
    outcomes.push(restored ? app.device.storage.writesLeft > 0 : 'old');
    const again = await opened(app.relaunch());
    expect(contents(again)).toEqual(restored ? contents(from) : old);
    expectNoDebris(again);
  }
  // It was stopped before the switch, stopped after it, and left to finish.
  expect(new Set(outcomes)).toEqual(new Set(['old', false, true]));
});

describe('a backup that has been tampered with', () => {
  let zip: Uint8Array;
  let original: ReturnType<typeof contents>;
  beforeAll(async () => {
    const app = await appWith(['Żółty'], new Uint8Array(5000).fill(7));
    [zip, original] = [await exported(app), contents(app)];
  });
  const rezip = (change: (files: Record<string, Uint8Array>) => Zippable) =>
    zipSync(change(unzipSync(zip)));
  const withJson = (change: (text: string) => string) =>
    rezip((files) => ({ ...files, 'data.json': strToU8(change(strFromU8(files['data.json']!))) }));

  test.each<[string, () => Uint8Array]>([
    ['compressed', () => rezip((files) => files)],
    [
      'in a folder, from a Mac',
      () =>
        rezip((files) => ({
          'Sicherung ä': files,
          __MACOSX: { 'Sicherung ä': { '._data.json': strToU8('x') } },
        })),
    ],
    [
      'with backslashes',
      () =>
        rezip((files) =>
          Object.fromEntries(
            Object.entries(files).map(([name, data]) => [`a\\${name.replace('/', '\\')}`, data]),
          ),
        ),
    ],
    [
      'with a byte-order mark and CRLF',
      () =>
        withJson(
          (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`,
        ),
    ],
  ])('restores when zipped again %s', async (_, make) => {
    const app = await appWith(['old']);
    expect(await restore(app, make())).toBe(true);
    expect(contents(app)).toEqual(original);
  });

  /** Declares 5,000 bytes and holds 50 MB. */
  function bomb() {
    const big = Buffer.from(
      rezip((files) => ({ ...files, 'photos/in0.jpg': new Uint8Array(50e6) })),
    );
    big.writeUInt32LE(5000, big.lastIndexOf('photos/in0.jpg') - 46 + 24);
    return big;
  }

  test.each<[string, () => Uint8Array, string]>([
    ['broken JSON', () => withJson((text) => text.slice(0, 99)), 'data.json is damaged'],
    [
      'a newer version',
      () => withJson((text) => text.replace('"schemaVersion":1', '"schemaVersion":2')),
      'format 2',
    ],
    [
      'a faulty record',
      () => withJson((text) => text.replace('1.134', '9')),
      'recipes.0.compFactor',
    ],
    [
      'a path out of the folder',
      () => withJson((text) => text.replace('photos/in0', 'photos/../in0')),
      'photos/../in0.jpg',
    ],
    [
      'an entry out of the folder',
      () => rezip((files) => ({ ...files, '../evil': strToU8('x') })),
      '../evil',
    ],
    [
      'a missing file',
      () => rezip(({ 'photos/out0.png': _, ...files }) => files),
      'lacks photos/out0.png',
    ],
    [
      'a damaged file',
      () => Buffer.from(zip).fill(0, zip.length - 2000, zip.length - 1999),
      'photos/in0.jpg is damaged',
    ],
    ['a file far larger than declared', bomb, 'photos/in0.jpg is damaged'],
    ['its end cut off', () => zip.subarray(0, zip.length - 30), 'incomplete'],
    ['no data in it', () => zipSync({ 'notes.txt': strToU8('x') }), 'not a backup'],
    ['no zip in it', () => strToU8('hello'), 'not a backup'],
  ])('is refused by name with %s, and changes nothing', async (_, make, message) => {
    const app = await appWith(['old']);
    const old = contents(app);
    expect(await restore(app, make())).toBe(false);
    const { key, values } = app.state().problem!;
    expect(app.store.i18n.t(key, { ...values })).toContain(message);
    expectNoDebris(app);
    expect(contents(await opened(app.relaunch()))).toEqual(old);
  });

  test('changes nothing if the user says no, or during a run', async () => {
    const app = await appWith(['old']);
    const old = contents(app);
    expect(await restore(app, zip, false)).toBe(false);
    await app.state().beginRun(plan({ tankMl: 101 }));
    expect(await restore(app, zip)).toBe(false);
    expect(app.state().problem?.key).toBe('backup.errors.duringRun');
    expect(contents(app)).toEqual(old);
    expectNoDebris(app);
  });
});

test.each([
  ['too large', { length: 4.1e9 } as Uint8Array, 'backup.errors.tooLarge'],
  ['missing', undefined, 'backup.errors.lost'],
])('an export with a file that is %s is refused before it starts', async (_, file, key) => {
  const app = await appWith(['one']);
  app.device.disk.set('photos/in0.jpg', file!);
  await app.state().exportBackup();
  expect([app.state().problem?.key, app.services.exchange.shared]).toEqual([key, []]);
});

const inOrder = ({ settings, ...library }: ReturnType<typeof contents>) => [
  settings,
  ...Object.values(library).map((records) => sortedBy<{ id: string }>(records, ({ id }) => id)),
];

describe('a key-value store', () => {
  test.each<[string, (data: Map<string, string>) => void]>([
    ['emptied', (data) => data.clear()],
    ['garbled', (data) => data.forEach((_, key) => data.set(key, '{"'))],
  ])('that comes back %s is recovered, even if recovery is cut short', async (_, spoil) => {
    for (const writes of [1, 4, 7, 20, Infinity]) {
      const app = await appWith(['one', 'two']);
      spoil(app.device.storage.data);
      const first = await app.relaunch();
      first.device.storage.writesLeft = writes;
      await opened(Promise.resolve(first));
      expect(first.state().problem).not.toBeNull();
      const again = await opened(first.relaunch());
      expect(inOrder(contents(again))).toEqual(inOrder(contents(app)));
    }
  });

  test('that is empty with no snapshot leaves the photo files alone', async () => {
    const app = await appWith(['one']);
    app.device.storage.data.clear();
    app.device.disk.delete('snapshot.json');
    expect([...(await opened(app.relaunch())).device.disk.keys()]).toEqual([
      'photos/in0.jpg',
      'photos/out0.png',
    ]);
  });
});

describe('format version 1', () => {
  const stored: Record<string, string> = JSON.parse(
    readFileSync('test/formats/v1-store.json', 'utf8'),
  );

  function expectWhole({ state }: App) {
    const { library, settings, problem } = state();
    expect(problem).toBeNull();
    expect(settings).toMatchObject({ tankMl: 101, language: 'en' });
    expect(library).toMatchObject({
      recipes: [{ film: 'Żółty 現像 🎞️', compFactor: 1.134, steps: { length: 4 } }],
      chemicals: [{ name: 'Żółty 現像 🎞️' }],
      batches: [{ volumeMl: 1000 }],
      journal: [{ actualTempC: 20.555, rating: 3 }],
      photos: [{ frameNo: 1, edits: { turns: 1 }, output: { format: 'png' } }],
    });
  }

  test('a store opens whole, with its run', async () => {
    const app = await opened(launchApp(createFakeServices(new Map(Object.entries(stored)))));
    expectWhole(app);
    expect(app.state().run).toMatchObject({
      safelight: true,
      position: { state: 'paused', stepIndex: 1, remainingMs: 30_000 },
    });
  });

  test('a backup restores whole', async () => {
    const app = await opened();
    await restore(app, readFileSync('test/formats/v1-backup.zip'));
    expectWhole(app);
    expect(contents(app).photos[0]?.files[0]).toBe('AQID');
  });
});
