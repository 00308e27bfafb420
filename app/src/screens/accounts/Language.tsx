import { LANGUAGES, type Language } from '@santun/domain/text';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsOf, Pill, Row } from '../../components/index.ts';
import { saveLanguage } from '../../redux/account.ts';
import { deviceChanged } from '../../redux/device.ts';
import { useIsOnline, useMember, useStoreValue } from '../../redux/hooks.ts';
import { store } from '../../redux/store.ts';
import { space } from '../../theme/index.ts';

// Each is named in itself, so that it can be found from the other.
const NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  zh: '简体中文',
};

export const LANGUAGE_OPTIONS = optionsOf(
  LANGUAGES,
  language => NAMES[language],
);

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const current = useStoreValue(({ device }) => device.language);
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('accounts.language')}
      gap={space.sm}
    >
      {LANGUAGE_OPTIONS.map(({ value: language, label }) => (
        <Pill
          key={language}
          label={label}
          selected={language === current}
          onPress={() => store.dispatch(deviceChanged({ language }))}
        />
      ))}
    </Row>
  );
}

/** A choice made offline, or before signing in, is saved once it can be. */
export function KeepLanguageSaved(): null {
  const { id, language: saved } = useMember().user;
  const shown = useStoreValue(({ device }) => device.language);
  const isOnline = useIsOnline();
  // Blind to the saved language changing, or two devices would undo each other for ever.
  const save = useEffectEvent(() => {
    if (shown !== saved) saveLanguage(id).catch(noop);
  });
  useEffect(() => {
    if (isOnline) save();
  }, [shown, isOnline]);
  return null;
}
