import { strToU8 } from 'fflate';

import { withoutDeleted } from '../src/lib/backup/data';
import { blankBatch, blankChemical } from '../src/lib/forms/chemicalForms';
import { newEntry } from '../src/lib/forms/journalForm';
import { noEdits, photoFiles, type Photo } from '../src/lib/schema/photo';
import { sortedBy } from '../src/lib/sortedBy';
import { sourceOf } from '../src/lib/source';
import { builtIn, launchApp, settled } from './fixtures';

export type App = Awaited<ReturnType<typeof launchApp>>;
export const NOW = '2027-01-06T12:00:00.000Z';

export async function opened(launching = launchApp()) {
  const app = await launching;
  await app.state().loadLibrary();
  await settled();
  return app;
}

export const photo = (index: number): Photo => ({
  id: `photo-${index}`,
  sourcePath: `photos/in${index}.jpg`,
  output: { path: `photos/out${index}.png`, format: 'png', width: 3, height: 2, bytes: 1 },
  convertTo: null,
  format: '135',
  filmType: 'colorNeg',
  base: { r: 222, g: 140, b: 84 },
  edits: { ...noEdits, turns: 1 },
  rollId: null,
  frameNo: index + 1,
  createdAt: NOW,
  deletedAt: null,
});

export const entry = (id: string, film = id) => ({ ...newEntry(id, NOW), film });

/** One of each kind of record for each name. */
export async function appWith(names: string[], picture = Uint8Array.of(1, 2, 3)) {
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
    await save('journal', { ...entry(id, name), actualTempC: 20.555, rating: 3 });
    await save('photos', { ...photo(index), id, rollId: id });
  }
  await settled();
  return app;
}

/** Everything the user has, with each photo's files in place of their names. */
export function contents({ state, device }: App) {
  const { settings, library } = withoutDeleted(state());
  const photos = library.photos.map((photo) => ({
    ...photo,
    sourcePath: null,
    output: photo.output && { ...photo.output, path: null },
    files: photoFiles(photo).map((path) => Buffer.from(device.disk.get(path)!).toString('base64')),
  }));
  return { settings, ...library, photos };
}

export async function exported(app: App) {
  await app.state().exportBackup();
  return app.device.disk.get(app.services.exchange.shared.at(-1)!)!;
}

export async function restore(app: App, zip: Uint8Array, agreed = true) {
  app.services.exchange.offered = sourceOf(zip);
  const restored = await app.state().restoreBackup(async () => agreed);
  await settled();
  return restored;
}

export const inOrder = ({ settings, ...library }: ReturnType<typeof contents>) => [
  settings,
  ...Object.values(library).map((records) => sortedBy<{ id: string }>(records, ({ id }) => id)),
];

/** The error on screen, in English. */
export function message({ state, store }: App) {
  const { problem } = state();
  return problem && store.i18n.t(problem.key, { ...problem.values });
}
