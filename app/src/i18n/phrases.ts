import * as text from '@santun/domain/text';
import { compact } from 'es-toolkit';
import { i18n } from './i18n.ts';

export const appLanguage = (): text.Language => text.languageOf(i18n.language);

export const appWords = (): text.Words => text.wordsOf(appLanguage());

export const list = (items: readonly string[]): string =>
  text.listOf(items, appLanguage());

export const labelled = (label: string, value: string | number): string =>
  text.labelled(label, value, appLanguage());

export const paragraph = (sentences: (string | false | undefined)[]): string =>
  text.paragraphOf(compact(sentences), appLanguage());
