import { progressOf, type Handover } from '@santun/domain/handover';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HANDED_TOPICS } from '../../api/handover.ts';
import { Notice } from '../../components/index.ts';
import { paragraph } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import { useIsOnline, useMember } from '../../redux/hooks.ts';

/** Says when there is more to a handover than was read, or than this phone can show. */
export function HandoverNotices({
  handover,
}: {
  handover: Handover;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const unseen = progressOf(handover, useMember().user.id).unseen.length;
  const unsent = useQueuedWrites().filter(
    ({ state, topic }) => state !== 'sent' && HANDED_TOPICS.includes(topic),
  ).length;
  const gaps = paragraph([
    !isOnline &&
      t('handover.offline', { when: format.moment(handover.built_at) }),
    unsent > 0 && t('handover.unsent', { count: unsent }),
  ]);
  return (
    <>
      {unseen > 0 && (
        <Notice
          tone="warning"
          title={t('handover.unseen', { count: unseen })}
        />
      )}
      {gaps ? <Notice tone="neutral" glyph={CloudOff} text={gaps} /> : null}
    </>
  );
}
