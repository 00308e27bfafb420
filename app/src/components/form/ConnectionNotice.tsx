import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfoQuery } from '../../api/installation.ts';
import { useIsOnline, useStoreValue } from '../../redux/hooks.ts';
import { Notice } from '../Notice.tsx';

const RECHECK_MS = 3000;

function Warning(): ReactElement {
  const { t } = useTranslation();
  // Before sign-in there is no socket, so nothing else would find that the server is back.
  useServerInfoQuery(undefined, {
    pollingInterval: RECHECK_MS,
    skip: useStoreValue(({ session }) => session.me !== null),
  });
  return (
    <Notice
      tone="warning"
      glyph={CloudOff}
      text={t('common.needsConnection')}
    />
  );
}

/** It only warns, since being offline is a guess that the next request may prove wrong. */
export function ConnectionNotice(): ReactElement | null {
  return useIsOnline() ? null : <Warning />;
}
