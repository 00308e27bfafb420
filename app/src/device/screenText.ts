import type { Language } from '@santun/domain/text';
import { en } from '../i18n/en/index.ts';
import { ms } from '../i18n/ms/index.ts';
import { zh } from '../i18n/zh/index.ts';

export function loadScreenText(language: Language): Promise<typeof en> {
  return Promise.resolve({ en, ms, zh }[language]);
}
