import { z, ZodError } from 'zod';

import { Refusal } from '../refusal';
import { photoFiles } from '../schema/photo';
import {
  collectionNames,
  SCHEMA_VERSION,
  type CollectionName,
  type Library,
  type Stored,
  type UserData,
} from '../schema/stored';
import { upgrade, versionProblem } from '../schema/upgrade';

/** The same data without photos that are waiting to be purged. */
export function withoutDeleted({ settings, library }: UserData): UserData {
  return {
    settings,
    library: { ...library, photos: library.photos.filter(({ deletedAt }) => !deletedAt) },
  };
}

export const filesOf = ({ photos }: Library): string[] => [...new Set(photos.flatMap(photoFiles))];

const RECORDS_PER_CHUNK = 250;

/**
 * The data as JSON, a few records at a time, so that a large library need not hold anything up.
 * `missingFiles` are those that a photo names and the device no longer had.
 */
export function* encodeData(
  { settings, library }: UserData,
  missingFiles: readonly string[] = [],
): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  const inside = (value: object): string => JSON.stringify(value).slice(1, -1);
  yield encoder.encode(`{${inside({ schemaVersion: SCHEMA_VERSION, settings })}`);
  for (const name of collectionNames) {
    const records = library[name];
    yield encoder.encode(`,"${name}":[`);
    for (let from = 0; from < records.length; from += RECORDS_PER_CHUNK) {
      const part = inside(records.slice(from, from + RECORDS_PER_CHUNK));
      yield encoder.encode(from === 0 ? part : `,${part}`);
    }
    yield encoder.encode(']');
  }
  yield encoder.encode(`,${inside({ missingFiles })}}`);
}

/** A backup's `data.json` or the spare copy, with its records not yet checked. */
export type Envelope = Readonly<Record<CollectionName | 'missingFiles', readonly unknown[]>> & {
  readonly schemaVersion: number;
  readonly settings: unknown;
};

const versionedSchema = z.looseObject({ schemaVersion: z.int() });

function readVersioned(bytes: Uint8Array): z.infer<typeof versionedSchema> {
  try {
    return versionedSchema.parse(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    );
  } catch (error) {
    // No JSON in UTF-8 has a zero byte, and in UTF-16 its opening brace does.
    const fault = bytes.subarray(0, 4).includes(0) && bytes.includes(0x7b) ? 'notUtf8' : 'damaged';
    throw new Refusal(`backup.errors.${fault}`, { file: 'data.json' }, error);
  }
}

/** Checks the JSON, the version and the outline. Throws a `Refusal` that names the fault. */
export function readEnvelope(bytes: Uint8Array): Envelope {
  const data = { missingFiles: [], ...readVersioned(bytes) } as unknown as Envelope &
    Record<string, unknown>;
  const problem = versionProblem(data.schemaVersion);
  if (problem) throw new Refusal(`backup.errors.${problem}`, { version: data.schemaVersion });
  const place = [...collectionNames, 'missingFiles'].find((name) => !Array.isArray(data[name]));
  if (place) throw new Refusal('backup.errors.record', { place });
  return data;
}

function faultAt(place: readonly PropertyKey[], error: unknown): unknown {
  if (!(error instanceof ZodError)) return error;
  const { path = [], input } = error.issues[0] ?? {};
  return /path$/i.test(String(path.at(-1))) && typeof input === 'string'
    ? new Refusal('backup.errors.path', { file: input.slice(0, 200) }, error)
    : new Refusal('backup.errors.record', { place: [...place, ...path].join('.') }, error);
}

/** Checks every record, and throws a `Refusal` that names the first faulty one. */
export function readData(envelope: Envelope): UserData {
  function read<Name extends keyof Stored>(
    name: Name,
    value: unknown,
    ...index: number[]
  ): Stored[Name] {
    try {
      return upgrade(name, value, envelope.schemaVersion);
    } catch (error) {
      throw faultAt([name, ...index], error);
    }
  }
  const collections = collectionNames.map((name) => {
    const records = envelope[name].map((record, index) => read(name, record, index));
    // Two records under one id would be stored as one.
    if (new Set(records.map(({ id }) => id)).size < records.length) {
      throw new Refusal('backup.errors.record', { place: name });
    }
    return [name, records];
  });
  return {
    settings: read('settings', envelope.settings),
    library: Object.fromEntries(collections) as Library,
  };
}
