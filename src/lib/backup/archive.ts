import { limits } from '../limits';
import { Refusal } from '../refusal';
import { joined, readAll, type Source } from '../source';
import { decodeData, encodeData, filesOf, withoutDeleted, type UserData } from './data';
import { readZip, type ZipEntry } from './readZip';
import { writeZip } from './writeZip';

const DATA = 'data.json';
/** A zip without the 64-bit extension, which jszip does not write, holds no more entries. */
const MOST_ENTRIES = 65_535;
const BYTES_PER_ENTRY = 256;

/** The total size, if a backup of this data and these files is within the limits. */
function sizeWithinLimits(dataSize: number, fileSizes: readonly number[]): number {
  const size = fileSizes.reduce((sum, each) => sum + each, dataSize);
  if (
    dataSize > limits.backupDataMegabytes * 1e6 ||
    fileSizes.length >= MOST_ENTRIES ||
    size + fileSizes.length * BYTES_PER_ENTRY > limits.backupGigabytes * 1e9
  ) {
    throw new Refusal('backup.errors.tooLarge', { max: limits.backupGigabytes });
  }
  return size;
}

/** Checks that every file is there and that all will fit, and only then starts. */
export async function writeBackup(
  all: UserData,
  open: (path: string) => Promise<Source | null>,
): Promise<{ size: number; chunks: AsyncIterable<Uint8Array> }> {
  const data = withoutDeleted(all);
  const json = encodeData(data);
  const files: { name: string; source: Source }[] = [];
  for (const name of filesOf(data.library)) {
    const source = await open(name);
    if (!source) throw new Refusal('backup.errors.lost', { file: name });
    files.push({ name, source });
  }
  return {
    size: sizeWithinLimits(
      json.length,
      files.map(({ source }) => source.size),
    ),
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
  const data = withoutDeleted(decodeData(await joined(dataEntry.chunks())));
  const folder = dataName.slice(0, -DATA.length);
  const files = new Map(
    filesOf(data.library).map((path) => {
      const entry = entries.get(folder + path);
      if (!entry?.size) throw new Refusal('backup.errors.missing', { file: path });
      return [path, entry];
    }),
  );
  return {
    data,
    files,
    size: sizeWithinLimits(
      0,
      [...files.values()].map(({ size }) => size),
    ),
  };
}
