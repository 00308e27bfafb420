import {
  DEFAULT_LANGUAGE,
  DOMAIN_TEXT,
  languageOf,
  message,
  translate,
  type Message,
} from '@santun/domain/text';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Failure } from '../api/failure.ts';
import { en } from './en/index.ts';
import { ms } from './ms/index.ts';
import { zh } from './zh/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; domain: typeof DOMAIN_TEXT.en };
    fallbackNS: 'domain';
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  resources: {
    en: { translation: en, domain: DOMAIN_TEXT.en },
    ms: { translation: ms, domain: DOMAIN_TEXT.ms },
    zh: { translation: zh, domain: DOMAIN_TEXT.zh },
  },
  // Words that printouts share with screens are the domain's.
  fallbackNS: 'domain',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Words one of the domain's messages in the app's language. */
export function say(domainMessage: Message): string {
  return translate(domainMessage, languageOf(i18n.language));
}

export function describeFailure({
  code,
  message: fromServer,
}: Failure): string {
  if (code === 'unreachable') return i18n.t('common.unreachable');
  if (code === 'id_reused') return i18n.t('common.alreadySaved');
  if (code === 'not_signed_in') return say(message('core.notSignedIn'));
  return fromServer || i18n.t('common.appFault');
}
