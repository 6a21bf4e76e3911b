import { strFromU8, strToU8 } from 'fflate';

import { launchApp, plan, settled } from '../../test/fixtures';
import {
  appWith,
  contents,
  entry,
  exported,
  inOrder,
  message,
  opened,
  photo,
  restore,
  type App,
} from '../../test/library';
import { createFakeServices } from '../services/fakes/fakeServices';
import { isSafelightOn } from './safelight';

type Data = Map<string, string>;
const films = ({ state }: App) =>
  state()
    .library.journal.map(({ film }) => film)
    .sort();
const spare = ({ device }: App) => JSON.parse(strFromU8(device.disk.get('snapshot.json')!));

describe('a key-value store', () => {
  test.each<[string, (data: Data) => void]>([
    ['emptied', (data) => data.clear()],
    ['garbled', (data) => data.forEach((_, key) => data.set(key, '{"'))],
    ['with one record damaged', (data) => data.set('film:1:batches:0one', '{"')],
    ['with one record gone', (data) => data.delete('film:1:journal:1two')],
    ['with its settings cut short', (data) => data.set('film:1:settings', '{"tankMl')],
  ])('that comes back %s is recovered, wherever recovery is killed', async (_, spoil) => {
    for (let writes = 0; writes < 36; writes += 1) {
      const app = await appWith(['one', 'two']);
      spoil(app.device.storage.data);
      const first = await opened(app.relaunch(0, ({ storage }) => (storage.writesLeft = writes)));
      expect(inOrder(contents(first))).toEqual(inOrder(contents(app)));
      expect(message(first)).not.toBeNull();
      const again = await opened(first.relaunch());
      again.device.disk.delete('snapshot.json');
      expect(inOrder(contents(await opened(again.relaunch())))).toEqual(inOrder(contents(app)));
    }
  });

  test('that is emptied on a full disk loses nothing to the first save', async () => {
    const app = await appWith(['one', 'two']);
    app.device.storage.data.clear();
    const full = await opened(app.relaunch(0, ({ storage }) => (storage.full = true)));
    full.device.storage.full = false;
    await full.state().save('journal', entry('three'));
    const again = await opened(full.relaunch());
    expect(films(again)).toEqual(['one', 'three', 'two']);
    expect(spare(again).journal).toHaveLength(3);
  });

  test('that is empty with no spare copy leaves the photo files alone', async () => {
    const app = await appWith(['one']);
    app.device.storage.data.clear();
    app.device.disk.delete('snapshot.json');
    const note = { oldFiles: ['photos/in0.jpg'], newFiles: ['photos/out0.png'] };
    app.device.disk.set('restore.json', strToU8(JSON.stringify(note)));
    const { disk } = (await opened(app.relaunch())).device;
    expect([disk.has('photos/in0.jpg'), disk.has('photos/out0.png')]).toEqual([true, true]);
  });
});

test('a library of 600 entries comes back whole from the spare copy', async () => {
  const app = await opened();
  await Promise.all(
    Array.from({ length: 600 }, (_, index) => app.state().save('journal', entry(`${index}`))),
  );
  await settled();
  app.device.storage.data.clear();
  expect(films(await opened(app.relaunch()))).toEqual(films(app));
});

test('a start with no screen counts a run into a damaged batch', async () => {
  const app = await appWith(['one']);
  await app.state().beginRun(plan({ batchId: '0one' }));
  await settled();
  app.device.storage.data.set('film:1:batches:0one', '{"');
  const woken = await app.relaunch(750_000, (device) => device.setInFront(false));
  expect((await opened(woken.relaunch())).state().library.batches).toMatchObject([
    { rollsUsed: 1 },
  ]);
});

test('damaged settings are back before the first screen', async () => {
  const app = await opened();
  await app.state().changeSettings({ tempScale: 'F' });
  await settled();
  app.device.storage.data.set('film:1:settings', '{"unitSys');
  const again = await app.relaunch();
  expect([again.state().settings.tempScale, spare(again).settings.tempScale]).toEqual(['F', 'F']);
});

test('a damaged record with no spare is set aside, and reported once', async () => {
  const app = await appWith(['one']);
  app.device.storage.data.set('film:1:journal:other', 'precious');
  const again = await opened(app.relaunch());
  expect(message(again)).toBe('1 saved item could not be read. It has been set aside, not erased.');
  expect([...again.device.storage.data.values()]).toContain('precious');
  expect(message(await opened(again.relaunch()))).toBeNull();
});

test('a spare copy with a faulty record gives back the rest, and is kept', async () => {
  const app = await appWith(['one', 'two']);
  const text = strFromU8(app.device.disk.get('snapshot.json')!).replace('"rating":3', '"rating":9');
  app.device.disk.set('snapshot.json', strToU8(text));
  app.device.storage.data.clear();
  const again = await opened(app.relaunch());
  expect(films(again)).toEqual(['two']);
  expect([...again.device.disk.values()].map((bytes) => strFromU8(bytes))).toContain(text);
});

test('a record deleted on a full disk stays deleted, even when another is recovered', async () => {
  const app = await appWith(['one', 'two']);
  app.device.storage.full = true;
  expect(await app.state().remove('journal', '0one')).toBe(true);
  app.device.storage.data.set('film:1:journal:1two', '{"');
  expect(films(await opened(app.relaunch()))).toEqual(['two']);
});

test('a deletion on a full disk does not cost a lost record that is waiting to go back', async () => {
  const app = await appWith(['one', 'two']);
  app.device.storage.data.delete('film:1:journal:1two');
  const full = await opened(app.relaunch(0, ({ storage }) => (storage.full = true)));
  expect(await full.state().remove('journal', '0one')).toBe(true);
  expect(films(await opened(full.relaunch()))).toContain('two');
});

test.each([true, false])(
  'an emptied store opens red only if safelight has been used: %s',
  async (safelightNoteSeen) => {
    const app = await opened();
    await app.state().changeSettings({ safelightNoteSeen });
    await settled();
    app.device.storage.data.clear();
    expect(isSafelightOn((await app.relaunch()).state())).toBe(safelightNoteSeen);
  },
);

test('photos can be deleted on a full disk, and their room is freed', async () => {
  const app = await appWith(['one']);
  app.device.storage.full = true;
  await app.state().deletePhotos(['0one']);
  expect([message(app), contents(app).photos]).toEqual([null, []]);
  app.clock.run(5000);
  await settled();
  expect(app.device.disk.has('photos/in0.jpg')).toBe(false);
  expect((await opened(app.relaunch())).state().library.photos).toEqual([]);
});

test('deleting 36 photos writes the spare copy twice', async () => {
  const app = await opened();
  const photos = Array.from({ length: 36 }, (_, index) => photo(index));
  for (const each of photos) await app.state().save('photos', each);
  await settled();
  const written = jest.spyOn(app.device.disk, 'set');
  await app.state().deletePhotos(photos.map(({ id }) => id));
  await settled();
  app.clock.run(5000);
  await settled();
  expect(written.mock.calls.map(([path]) => path)).toEqual(['snapshot.json', 'snapshot.json']);
  expect(spare(app).photos).toEqual([]);
});

test.each([[[]], [['old']]])('a second tab follows a restore over %j', async (names) => {
  const first = await appWith(names);
  const { storage, disk } = first.device;
  const second = await opened(launchApp(createFakeServices(storage.data, 0, disk)));
  await restore(first, await exported(await appWith(['new'])));
  second.device.otherTabChanged();
  await second.state().save('journal', entry('newer'));
  await settled();
  expect(films(second)).toEqual(['new', 'newer']);
  expect(films(await opened(first.relaunch()))).toEqual(['new', 'newer']);
});

describe('a launch that cannot read', () => {
  async function relaunched(failures: number) {
    const app = await launchApp();
    await app.state().beginRun(plan());
    const { pending } = app.services.notifier;
    const services = createFakeServices(app.device.storage.data, app.clock.now());
    for (const [id, alert] of pending) services.notifier.pending.set(id, alert);
    services.device.storage.readFaults = Array(failures).fill(true);
    return { again: await launchApp(services), alerts: [...pending.keys()] };
  }

  test('once shows the run as if nothing had happened', async () => {
    const { again } = await relaunched(1);
    expect([again.state().run?.film, message(again)]).toEqual(['Test film', null]);
  });

  test('for a while stays red, cancels no alert, and keeps trying', async () => {
    const { again, alerts } = await relaunched(1000);
    await again.services.notifier.fire({ type: 'wake' });
    expect(isSafelightOn(again.state())).toBe(true);
    expect(message(again)).toContain('could not be read');
    expect([...again.services.notifier.pending.keys()]).toEqual(alerts);

    again.device.storage.readFaults = [];
    again.clock.run(5000);
    await settled();
    expect([again.state().run?.film, message(again)]).toEqual(['Test film', null]);
  });
});
