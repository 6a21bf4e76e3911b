import type { ParseKeys } from 'i18next';

export type Values = Readonly<Record<string, string | number>>;

/** A failure whose cause the user can be told. */
export class Refusal extends Error {
  override readonly name: string = 'Refusal';

  constructor(
    readonly key: ParseKeys,
    readonly values?: Values,
    override readonly cause?: unknown,
  ) {
    super(key);
  }
}

/** The device would not read or write. No other failure is blamed on storage. */
export class StorageFailure extends Refusal {
  override readonly name = 'StorageFailure';

  constructor(
    readonly access: 'read' | 'write',
    cause: unknown,
  ) {
    super(access === 'read' ? 'errors.storageFailed' : 'errors.saveFailed', undefined, cause);
  }
}

/** Makes a call to the device's storage, and names it as the cause if the call fails. */
export async function onStorage<Value>(
  access: StorageFailure['access'],
  call: () => Promise<Value>,
): Promise<Value> {
  try {
    return await call();
  } catch (error) {
    throw error instanceof Refusal ? error : new StorageFailure(access, error);
  }
}
