import { onStorage } from '../../lib/refusal';
import type { KeyValueStore } from './keyValue';

/** What a key holds: a value, or the reason why its text cannot be read. */
export type Entry<Value> =
  | { readonly key: string; readonly damaged: false; readonly value: Value }
  | { readonly key: string; readonly damaged: true; readonly cause: unknown };

/**
 * JSON values, of which one that cannot be read is never lost: it stays where it is until its key
 * is next changed, and is copied aside first. Each call rejects with a `StorageFailure`.
 */
export interface GuardedStore {
  keys(): Promise<readonly string[]>;
  /** Leaves out the keys that hold nothing. `parse` throws if a value is faulty. */
  read<Value>(keys: readonly string[], parse: (json: unknown) => Value): Promise<Entry<Value>[]>;
  /** Removes the key if the value is null. */
  write(key: string, value: object | null): Promise<void>;
}

/** `asideKey` names an unused key under which to keep the unreadable value of a key. */
export function createGuardedStore(
  store: KeyValueStore,
  asideKey: (key: string) => string,
): GuardedStore {
  const unreadable = new Map<string, string>();
  const set = (key: string, text: string): Promise<void> =>
    onStorage('write', () => store.setItem(key, text));

  return {
    keys: () => onStorage('read', () => store.getAllKeys()),
    async read<Value>(keys: readonly string[], parse: (json: unknown) => Value) {
      const pairs = await onStorage('read', () => store.multiGet(keys));
      return pairs.flatMap(([key, text]): Entry<Value>[] => {
        unreadable.delete(key);
        if (text === null) return [];
        try {
          return [{ key, damaged: false, value: parse(JSON.parse(text)) }];
        } catch (cause) {
          unreadable.set(key, text);
          return [{ key, damaged: true, cause }];
        }
      });
    },
    async write(key, value) {
      const text = unreadable.get(key);
      if (text !== undefined) await set(asideKey(key), text);
      unreadable.delete(key);
      await (value
        ? set(key, JSON.stringify(value))
        : onStorage('write', () => store.removeItem(key)));
    },
  };
}
