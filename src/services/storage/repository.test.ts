import { entry } from '../../../test/library';
import { put } from '../../lib/library/changes';
import { defaultSettings } from '../../lib/schema/settings';
import { createMemoryStore } from '../fakes/memoryStore';
import { createRepository } from './repository';

const ROOT = '{"schemaVersion":2,"generation":1}';
const settings = { ...defaultSettings, tankMl: 290 };
const stored = JSON.stringify({ ...settings, v: 2 });
const ignore = () => {};

function over(entries: Record<string, string>) {
  const store = createMemoryStore(new Map(Object.entries(entries)));
  let ids = 0;
  return { store, repository: createRepository(store, () => String((ids += 1))) };
}

test('the first write names the format, and values sit under the prefix', async () => {
  const { store, repository } = over({});
  await repository.write('settings', settings);
  expect([...store.data]).toEqual([
    ['film:root', ROOT],
    ['film:1:settings', stored],
  ]);
});

test('every record is stored and read, across the edges of pages', async () => {
  const { repository } = over({});
  const journal = Array.from({ length: 600 }, (_, index) => entry(`entry ${index}`));
  await repository.apply(
    journal.map((each) => put('journal', each)),
    ignore,
  );
  expect((await repository.readAll(ignore)).library.journal).toEqual(journal);
});

test.each(['{"tankMl":', '{"tankMl":-1}', 'null', '', JSON.stringify({ ...settings, v: 3 })])(
  '%j is reported, and set aside before it is replaced',
  async (text) => {
    const { store, repository } = over({ 'film:root': ROOT, 'film:1:settings': text });
    const onDamage = jest.fn();
    expect(await repository.read('settings', onDamage)).toEqual({ value: null, damaged: true });
    expect(onDamage).toHaveBeenCalledTimes(1);
    await repository.write('settings', settings);
    expect(store.data.get('film:aside:1:film:1:settings')).toBe(text);
  },
);

test('with no room to set a value aside, it is kept until there is', async () => {
  const { store, repository } = over({ 'film:root': ROOT, 'film:1:settings': 'junk' });
  store.full = true;
  await repository.read('settings', ignore);
  await expect(repository.write('settings', null)).rejects.toThrow('errors.saveFailed');
  store.full = false;
  await repository.write('settings', null);
  expect([...store.data.values()]).toContain('junk');
});

test('a damaged root leads to the newest complete generation', async () => {
  const { repository } = over({
    'film:root': '?',
    'film:2:settings': JSON.stringify({ ...defaultSettings, v: 2 }),
    'film:3:settings': stored,
    'film:4:journal:a': '{}',
  });
  expect((await repository.read('settings', ignore)).value).toEqual(settings);
});

test.each([
  ['{"schemaVersion":3,"shard":"a"}', 'errors.newerVersion'],
  ['{"schemaVersion":0,"generation":1}', 'errors.olderVersion'],
])('under the root %s nothing is read or touched', async (root, key) => {
  const { store, repository } = over({ 'film:root': root });
  await expect(repository.readAll(ignore)).rejects.toThrow(key);
  await expect(repository.write('settings', settings)).rejects.toThrow(key);
  await expect(repository.setFlag('dark', false)).rejects.toThrow(key);
  expect(store.writes).toEqual([]);
});

test('a flag can be raised on a full disk', async () => {
  const { store, repository } = over({});
  expect(await repository.flag('dark')).toBeNull();
  await repository.setFlag('dark', false);
  expect(await repository.flag('dark')).toBe(false);
  store.full = true;
  await repository.setFlag('dark', true);
  expect(await repository.flag('dark')).toBe(true);
});

test('a value that could not be read back is never written, and storage is not blamed', async () => {
  const { repository } = over({});
  await expect(repository.write('settings', { ...settings, tankMl: NaN })).rejects.toMatchObject({
    name: 'ZodError',
  });
});
