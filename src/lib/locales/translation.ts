import type { en } from './en';

/** Japanese and Chinese have no singular form, and other languages have forms that English lacks. */
type Words<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Words<English[Key]>;
} & { [plural: `${string}_${'one' | 'few' | 'many'}`]: string };

/** A language has every key that English has. */
export type Translation = Words<typeof en>;
