import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { en } from './en/index.ts';
import type { Language } from './languages.ts';
import { ms } from './ms/index.ts';
import { zh } from './zh/index.ts';

type Paths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string
    ? Key
    : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & string];

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

export type MessageKey = WithoutPlural<Paths<typeof en>>;
export type MessageValues = Record<string, string | number>;

/** Something to tell a person, before their language is known. */
export type Message = { key: MessageKey; values?: MessageValues };

export function message(key: MessageKey, values?: MessageValues): Message {
  return { key, values };
}

export const DOMAIN_TEXT = { en, ms, zh };

const tables = createInstance();
void tables.init({
  resources: mapValues(DOMAIN_TEXT, translation => ({ translation })),
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The app declares its own keys to i18next, which would otherwise bind here too.
const lookUp = tables.t as (key: string, options: object) => string;

export function translate(
  { key, values }: Message,
  language: Language,
): string {
  return lookUp(key, { lng: language, count: values?.count, replace: values });
}
