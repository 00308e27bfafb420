import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.ts';
import type { Listing } from './recordIn.ts';

/** Keeps the few records on this phone from passing for the whole history. */
export function PartialListNotice({
  reading,
  records,
}: Listing<unknown>): ReactElement | null {
  const { t } = useTranslation();
  const isPartial = reading.error && !reading.currentData && records.length > 0;
  return isPartial ? (
    <Notice
      tone="neutral"
      glyph={CloudOff}
      text={t('amendments.partialList')}
    />
  ) : null;
}
