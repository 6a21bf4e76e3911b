import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import JSZip from 'jszip';

import { plan, settled } from '../../test/fixtures';
import {
  appWith,
  contents,
  exported,
  message,
  opened,
  restore,
  type App,
} from '../../test/library';
import { photoFiles } from '../lib/schema/photo';

/** Nothing is on the device but the live generation, its photos' files and the snapshot. */
function expectNoDebris({ state, device }: App) {
  const needed = [...state().library.photos.flatMap(photoFiles), 'snapshot.json'];
  expect([...device.disk.keys()].filter((path) => path !== 'log.txt').sort()).toEqual(
    needed.sort(),
  );
  const generations = [...device.storage.data.keys()].flatMap((key) => /^film:\d+/.exec(key) ?? []);
  expect(new Set(generations).size).toBe(1);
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
  for (let writes = 0; writes < 60; writes += 1) {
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
      'with its dates in another time zone',
      () => withJson((text) => text.replaceAll('T12:00:00.000Z', 'T14:00:00+02:00')),
    ],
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

  /** Where the zip's directory describes this file. */
  const entryOf = (name: string, bytes: Buffer) => bytes.lastIndexOf(name) - 46;
  function declaring(name: string, size: number, bytes: Uint8Array) {
    const copy = Buffer.from(bytes);
    copy.writeUInt32LE(size, entryOf(name, copy) + 24);
    return copy;
  }
  function withMethod(method: number) {
    const copy = Buffer.from(zip);
    copy.writeUInt16LE(method, entryOf('data.json', copy) + 10);
    return copy;
  }
  const withEmptyRecipes = (count: number) =>
    withJson((text) => text.replace('"recipes":[', `"recipes":[${'{},'.repeat(count)}`));
  const bomb = () =>
    declaring(
      'photos/in0.jpg',
      5000,
      rezip((files) => ({ ...files, 'photos/in0.jpg': new Uint8Array(50e6) })),
    );

  test.each<[string, () => Uint8Array, string]>([
    ['broken JSON', () => withJson((text) => text.slice(0, 99)), 'data.json is damaged'],
    [
      'a newer version',
      () => withJson((text) => text.replace('"schemaVersion":2', '"schemaVersion":3')),
      'format 3, from a newer version',
    ],
    [
      'an older version that has no migration',
      () => withJson((text) => text.replace('"schemaVersion":2', '"schemaVersion":0')),
      'format 0, which is too old',
    ],
    ['a password', () => readFileSync('test/backups/password.zip'), 'is encrypted'],
    ['another compression', () => withMethod(9), 'Deflate64'],
    [
      'its data in UTF-16',
      () =>
        rezip((files) => ({
          ...files,
          'data.json': Buffer.from(`\ufeff${strFromU8(files['data.json']!)}`, 'utf16le'),
        })),
      'data.json was saved as UTF-16',
    ],
    ['too much data', () => declaring('data.json', 201e6, zip), 'at most 200 MB'],
    ['as many empty records as may be', () => withEmptyRecipes(99_999), 'recipes.0.id'],
    ['one record more than may be', () => withEmptyRecipes(100_000), 'too many records'],
    ['a million empty records', () => withEmptyRecipes(1e6), 'too many records'],
    [
      'a million empty steps',
      () => withJson((text) => text.replace('"steps":[', `"steps":[${'{},'.repeat(1e6)}`)),
      'too many records',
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
  ])('is refused by name with %s, and changes nothing', async (_, make, words) => {
    const app = await appWith(['old']);
    const old = contents(app);
    expect(await restore(app, make())).toBe(false);
    expect(message(app)).toContain(words);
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

test('a zip with the 64-bit extension is read', async () => {
  const app = await opened();
  expect(await restore(app, readFileSync('test/backups/zip64.zip'))).toBe(true);
  expect(contents(app).photos[0]?.files[0]).toBe('AQID');
});

test('commas, brackets and quotes in a note are not counted as records', async () => {
  const app = await appWith(['one']);
  const notes = `\\"${'[,'.repeat(9999)}`;
  await app.state().save('journal', { ...app.state().library.journal[0]!, notes });
  expect(await restore(app, await exported(app))).toBe(true);
});

test('an export that would be too large is refused before it starts', async () => {
  const app = await appWith(['one']);
  app.device.disk.set('photos/in0.jpg', { length: 4.1e9 } as Uint8Array);
  await app.state().exportBackup();
  expect([message(app), app.services.exchange.shared]).toEqual([
    'A backup can hold at most 4 GB.',
    [],
  ]);
});

test('with a capture missing, all else is exported and restores, and the photo is named', async () => {
  const [from, to] = [await appWith(['one', 'two']), await opened()];
  from.device.disk.delete('photos/in1.jpg');
  const zip = await exported(from);
  expect(message(from)).toMatch(/incomplete.*Frame 2, Jan 6, 2027, \d\d:\d\d/);
  expect(await restore(to, zip)).toBe(true);
  const present = to
    .state()
    .library.photos.map((photo) => photoFiles(photo).map((path) => to.device.disk.has(path)));
  expect(present).toEqual([
    [true, true],
    [false, true],
  ]);
});

test('an unreadable note of an earlier restore does not block the next', async () => {
  const [from, to] = [await appWith(['new']), await appWith(['old'])];
  to.device.disk.set('restore.json', strToU8('{"oldFi'));
  expect(await restore(to, await exported(from))).toBe(true);
  expectNoDebris(to);
});

test('the leftovers of a generation that was never finished are no part of the next', async () => {
  const [from, to] = [await appWith(['new']), await appWith(['old'])];
  const { data } = to.device.storage;
  data.set('film:2:journal:0old', data.get('film:1:journal:0old')!);
  await restore(to, await exported(from));
  expect(contents(await opened(to.relaunch()))).toEqual(contents(from));
});

test('a browser that cannot hold two generations says so', async () => {
  const [from, to] = [await appWith(['new']), await appWith(['old'])];
  const old = contents(to);
  const { setItem } = to.device.storage;
  to.device.storage.setItem = (key, value) =>
    key.startsWith('film:2:journal')
      ? Promise.reject(new DOMException('Over quota', 'QuotaExceededError'))
      : setItem(key, value);
  expect(await restore(to, await exported(from))).toBe(false);
  await settled();
  expect(message(to)).toContain('This browser’s limit');
  expect(contents(to)).toEqual(old);
  expectNoDebris(to);
});

test('an export that ends during a red run is shared only once the light is on', async () => {
  const app = await appWith(['one']);
  const exporting = app.state().exportBackup();
  await app.state().beginRun(plan({ safelight: true }));
  while (![...app.device.disk.keys()].some((path) => path.startsWith('exports/'))) await settled();
  await settled();
  expect([app.state().backupPercent, app.services.exchange.shared]).toEqual([100, []]);
  await app.state().command('safelightOff');
  await exporting;
  expect(app.services.exchange.shared).toHaveLength(1);
});
