import { defaultSettings } from '../../lib/schema/settings';
import { createMemoryStore } from '../fakes/memoryStore';
import { createRepository } from './repository';

const ROOT = '{"schemaVersion":1,"generation":1}';
const settings = { ...defaultSettings, tankMl: 290 };

async function opened(entries: Record<string, string>) {
  const store = createMemoryStore(new Map(Object.entries(entries)));
  let ids = 0;
  const repository = createRepository(store, () => String((ids += 1)));
  return { store, repository, found: await repository.open() };
}

test('the first write names the format, and values sit under the prefix', async () => {
  const { store, repository } = await opened({});
  await repository.write('settings', settings);
  expect([...store.data]).toEqual([
    ['film:root', ROOT],
    ['film:1:settings', JSON.stringify(settings)],
  ]);
});

test.each(['{"tankMl":', '{"tankMl":-1}', 'null', ''])(
  '%j is set aside and counted',
  async (text) => {
    const { store, repository } = await opened({ 'film:root': ROOT, 'film:1:settings': text });
    expect(await repository.read('settings')).toEqual({ value: null, unreadable: 1 });
    await repository.write('settings', settings);
    expect(store.data.get('film:aside:1:film:1:settings')).toBe(text);
  },
);

test('with no room to set a value aside, it is kept until there is', async () => {
  const { store, repository } = await opened({ 'film:root': ROOT, 'film:1:settings': 'junk' });
  store.writesLeft = 0;
  await repository.read('settings');
  await expect(repository.write('settings', settings)).rejects.toThrow();
  store.writesLeft = Infinity;
  await repository.write('settings', settings);
  expect([...store.data.values()]).toContain('junk');
});

test('a value that a failed read never saw is not overwritten either', async () => {
  const { store, repository } = await opened({ 'film:root': ROOT, 'film:1:run': 'precious' });
  store.readsFail = true;
  await expect(repository.read('run')).rejects.toThrow();
  store.readsFail = false;
  await repository.write('run', null);
  expect([...store.data.values()]).toContain('precious');
});

test('a damaged root does not hide the data', async () => {
  const { repository, found } = await opened({
    'film:root': '?',
    'film:3:settings': JSON.stringify(settings),
  });
  expect(found.unreadable).toBe(1);
  expect((await repository.read('settings')).value).toEqual(settings);
});

test('what a newer version stored is neither read nor touched', async () => {
  const { store, repository, found } = await opened({
    'film:root': '{"schemaVersion":2,"generation":1}',
  });
  expect(found.value).toBe('newer');
  await expect(repository.write('settings', settings)).rejects.toThrow();
  expect(store.writes).toEqual([]);
});

test('a value that could not be read back is never written', async () => {
  const { repository } = await opened({});
  await expect(repository.write('settings', { ...settings, tankMl: NaN })).rejects.toThrow();
});
