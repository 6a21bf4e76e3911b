import type { z } from 'zod';

import { createSerialQueue } from '../../lib/serialQueue';
import type { KeyValueStore } from './keyValue';

export interface Loaded<Value> {
  readonly value: Value;
  /** How many stored values could not be read. */
  readonly unreadable: number;
}

/** JSON values checked by a schema on the way in and out. What cannot be read is never lost. */
export interface GuardedStore {
  read<Value>(keys: readonly string[], schema: z.ZodType<Value>): Promise<Loaded<Value[]>>;
  write<Value>(key: string, schema: z.ZodType<Value>, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

function parse<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** `asideKey` names an unused key under which to keep the unreadable value of a key. */
export function createGuardedStore(
  store: KeyValueStore,
  asideKey: (key: string) => string,
): GuardedStore {
  const inTurn = createSerialQueue();
  /** Keys that may still hold something unread, and so must be emptied before they are changed. */
  const unread = new Set<string>();

  async function setAside(key: string): Promise<void> {
    if (!unread.has(key)) return;
    const text = (await store.multiGet([key]))[0]?.[1];
    if (typeof text === 'string') {
      await store.setItem(asideKey(key), text);
      await store.removeItem(key);
    }
    unread.delete(key);
  }

  const change = (key: string, apply: () => Promise<void>): Promise<void> =>
    inTurn(() => setAside(key).then(apply));

  return {
    async read<Value>(keys: readonly string[], schema: z.ZodType<Value>) {
      const pairs = await store.multiGet(keys).catch((error: unknown) => {
        for (const key of keys) unread.add(key);
        throw error;
      });
      const value: Value[] = [];
      let unreadable = 0;
      for (const [key, text] of pairs) {
        unread.delete(key);
        if (text === null) continue;
        const parsed = parse(text, schema);
        if (parsed === undefined) {
          unreadable += 1;
          unread.add(key);
          // With no room for the copy, the value stays where it is and `change` tries again.
          await inTurn(() => setAside(key)).catch(() => undefined);
        } else {
          value.push(parsed);
        }
      }
      return { value, unreadable };
    },
    write: (key, schema, value) =>
      change(key, () => store.setItem(key, JSON.stringify(schema.parse(value)))),
    remove: (key) => change(key, () => store.removeItem(key)),
  };
}
