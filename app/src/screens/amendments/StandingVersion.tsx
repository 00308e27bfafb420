import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.ts';

/** Shows someone who redoes a rejected amendment what they are about to replace. */
export function StandingVersion({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="warning" title={t('amendments.standing')} text={text} />;
}
