import type { Language } from '@santun/domain/text';
import { en } from '../i18n/en/index.ts';

// A browser's first load holds only the language that it shows.
const LOADERS: Record<Language, () => Promise<typeof en>> = {
  en: () => Promise.resolve(en),
  ms: async () => (await import('../i18n/ms/index.ts')).ms,
  zh: async () => (await import('../i18n/zh/index.ts')).zh,
};

export function loadScreenText(language: Language): Promise<typeof en> {
  return LOADERS[language]();
}
