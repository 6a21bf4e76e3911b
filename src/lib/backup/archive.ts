import { limits } from '../limits';
import { Refusal } from '../refusal';
import type { UserData } from '../schema/stored';
import { joined, readAll, type Source } from '../source';
import { createCensus } from './census';
import { encodeData, filesOf, readData, readEnvelope, withoutDeleted } from './data';
import { readZip, type ZipEntry } from './readZip';
import { writeZip } from './writeZip';

const DATA = 'data.json';
/** A zip without the 64-bit extension, which jszip does not write, holds no more entries. */
const MOST_ENTRIES = 65_535;
const BYTES_PER_ENTRY = 256;

/** The total size, if a backup of this data and these files is within the limits. */
function sizeWithinLimits(dataSize: number, fileSizes: readonly number[]): number {
  const size = fileSizes.reduce((sum, each) => sum + each, dataSize);
  if (dataSize > limits.backupDataMegabytes * 1e6) {
    throw new Refusal('backup.errors.dataTooLarge', { max: limits.backupDataMegabytes });
  }
  if (fileSizes.length >= MOST_ENTRIES) {
    throw new Refusal('backup.errors.tooManyFiles', { max: MOST_ENTRIES - 1 });
  }
  if (size + fileSizes.length * BYTES_PER_ENTRY > limits.backupGigabytes * 1e9) {
    throw new Refusal('backup.errors.tooLarge', { max: limits.backupGigabytes });
  }
  return size;
}

/** Checks that all will fit, and only then starts. Files that the device lacks are `missing`. */
export async function writeBackup(
  all: UserData,
  open: (path: string) => Promise<Source | null>,
): Promise<{ size: number; chunks: AsyncIterable<Uint8Array>; missing: string[] }> {
  const data = withoutDeleted(all);
  const files: { name: string; source: Source }[] = [];
  const missing: string[] = [];
  for (const name of filesOf(data.library)) {
    const source = await open(name);
    if (source?.size) files.push({ name, source });
    else missing.push(name);
  }
  const json = await joined(encodeData(data, missing));
  const size = sizeWithinLimits(
    json.length,
    files.map(({ source }) => source.size),
  );
  // What a restore would refuse is not written.
  createCensus()(json);
  return {
    size,
    missing,
    chunks: writeZip([
      { name: DATA, load: () => Promise.resolve(json) },
      ...files.map(({ name, source }) => ({ name, load: () => readAll(source) })),
    ]),
  };
}

export interface Backup {
  readonly data: UserData;
  /** The photo files by their paths in `data`. Each is checked as it is read. */
  readonly files: ReadonlyMap<string, ZipEntry>;
  readonly size: number;
}

async function* counted(entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const count = createCensus();
  for await (const chunk of entry.chunks()) {
    count(chunk);
    yield chunk;
  }
}

/** Checks the data and that every file is present. It may have been unzipped and zipped again. */
export async function readBackup(source: Source): Promise<Backup> {
  sizeWithinLimits(0, [source.size - BYTES_PER_ENTRY]);
  const entries = await readZip(source);
  const [dataName, other] = [...entries.keys()].filter(
    (name) => (name === DATA || name.endsWith(`/${DATA}`)) && !name.startsWith('__MACOSX/'),
  );
  const dataEntry = other === undefined && dataName !== undefined && entries.get(dataName);
  if (!dataEntry) throw new Refusal('backup.errors.notBackup');
  const escaping = [...entries.keys()].find((name) => /^\/|(^|\/)\.\.(\/|$)/.test(name));
  if (escaping) throw new Refusal('backup.errors.path', { file: escaping.slice(0, 200) });

  sizeWithinLimits(dataEntry.size, []);
  const envelope = readEnvelope(await joined(counted(dataEntry)));
  const data = withoutDeleted(readData(envelope));
  const folder = dataName.slice(0, -DATA.length);
  const neverExported = new Set(envelope.missingFiles);
  const files = new Map<string, ZipEntry>();
  for (const path of filesOf(data.library)) {
    const entry = entries.get(folder + path);
    if (entry?.size) files.set(path, entry);
    else if (!neverExported.has(path)) throw new Refusal('backup.errors.missing', { file: path });
  }
  const sizes = [...files.values()].map(({ size }) => size);
  return { data, files, size: sizeWithinLimits(0, sizes) };
}
