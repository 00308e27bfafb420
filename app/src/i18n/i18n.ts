import {
  DEFAULT_LANGUAGE,
  DOMAIN_TEXT,
  languageOf,
  message,
  translate,
  type Message,
} from '@santun/domain/text';
import { noop } from 'es-toolkit';
import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Failure } from '../api/failure.ts';
import { loadScreenText } from '../device/screenText';
import { en } from './en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; domain: typeof DOMAIN_TEXT.en };
    fallbackNS: 'domain';
  }
}

const screenText: BackendModule = {
  type: 'backend',
  init: noop,
  read: (language, _namespace, done) =>
    void loadScreenText(languageOf(language)).then(
      table => done(null, table),
      (error: Error) => done(error, false),
    ),
};

export const i18n = createInstance();

void i18n
  .use(screenText)
  .use(initReactI18next)
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    partialBundledLanguages: true,
    react: { useSuspense: false },
    resources: {
      en: { translation: en, domain: DOMAIN_TEXT.en },
      ms: { domain: DOMAIN_TEXT.ms },
      zh: { domain: DOMAIN_TEXT.zh },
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
