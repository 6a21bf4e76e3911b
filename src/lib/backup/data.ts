import { z } from 'zod';

import { Refusal } from '../refusal';
import { photoFiles } from '../schema/photo';
import { settingsSchema, type Settings } from '../schema/settings';
import { collectionNames, recordSchemas, SCHEMA_VERSION, type Library } from '../schema/stored';

/** Everything the user has made, apart from the picture files. A backup and the snapshot hold it. */
export interface UserData {
  readonly settings: Settings;
  readonly library: Library;
}

/** The same data without photos that are waiting to be purged. */
export function withoutDeleted({ settings, library }: UserData): UserData {
  return {
    settings,
    library: { ...library, photos: library.photos.filter(({ deletedAt }) => !deletedAt) },
  };
}

export const filesOf = ({ photos }: Library): string[] => [...new Set(photos.flatMap(photoFiles))];

export function encodeData({ settings, library }: UserData): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, settings, ...library }),
  );
}

const envelopeSchema = z.looseObject({ schemaVersion: z.int().positive() });

function readEnvelope(bytes: Uint8Array): z.infer<typeof envelopeSchema> {
  try {
    return envelopeSchema.parse(
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
    );
  } catch {
    throw new Refusal('backup.errors.damaged', { file: 'data.json' });
  }
}

/** Checks the version, the JSON and every record. Throws a `Refusal` that names the first fault. */
export function decodeData(bytes: Uint8Array): UserData {
  const data = readEnvelope(bytes);
  if (data.schemaVersion > SCHEMA_VERSION) {
    throw new Refusal('backup.errors.newer', { version: data.schemaVersion });
  }
  function read<Value>(name: string, schema: z.ZodType<Value>): Value {
    const result = schema.safeParse(data[name], { reportInput: true });
    if (result.success) return result.data;
    const { path = [], input } = result.error.issues[0] ?? {};
    if (/path$/i.test(String(path.at(-1))) && typeof input === 'string') {
      throw new Refusal('backup.errors.path', { file: input.slice(0, 200) });
    }
    throw new Refusal('backup.errors.record', { place: [name, ...path].join('.') });
  }
  const collections = collectionNames.map((name) => {
    const records = z.array<z.ZodType<{ id: string }>>(recordSchemas[name]);
    // Two records under one id would be stored as one.
    return [
      name,
      read(
        name,
        records.refine((all) => new Set(all.map(({ id }) => id)).size === all.length),
      ),
    ];
  });
  return {
    settings: read('settings', settingsSchema),
    library: Object.fromEntries(collections) as Library,
  };
}
