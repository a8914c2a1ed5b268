import type { en } from './en';

type Widened<Words> = {
  [Key in keyof Words]: Words[Key] extends string ? string : Widened<Words[Key]>;
};

/** English is the source of the keys: a translation with one missing or spare fails the type check. */
export type Catalogue = Widened<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
