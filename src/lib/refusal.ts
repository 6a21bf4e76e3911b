import type { ParseKeys } from 'i18next';

/** A failure whose cause the user can be told. */
export class Refusal extends Error {
  constructor(
    readonly key: ParseKeys,
    readonly values?: Readonly<Record<string, string | number>>,
  ) {
    super(key);
  }
}
