import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedWrite } from '../offline/WriteQueue.ts';
import { StatusPill } from './StatusPill.tsx';

/** Marks a record that the server does not have. Draws nothing once it does. */
export function SyncMark({
  write,
}: {
  write?: Pick<QueuedWrite, 'state'>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (write?.state === 'waiting')
    return (
      <StatusPill
        tone="warning"
        glyph={CloudUpload}
        label={t('common.pendingSync')}
      />
    );
  if (write?.state === 'rejected')
    return (
      <StatusPill
        tone="danger"
        glyph={CircleAlert}
        label={t('common.rejected')}
      />
    );
  return null;
}
