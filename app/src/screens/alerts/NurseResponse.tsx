import { responseStateOf } from '@santun/domain/alerts';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAlertResponseQuery,
  useAlertSummaryQuery,
} from '../../api/alerts.ts';
import { Notice } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useIsOnline } from '../../redux/hooks.ts';
import { AcknowledgeButton } from './AcknowledgeButton.tsx';

// No frame tells of a replica that has died with a nurse's socket on it.
const RECHECK_MS = 30_000;

function AskToAcknowledge({
  alertId,
}: {
  alertId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const urgent = useAlertSummaryQuery().currentData?.urgent ?? [];
  const isOfferedByStrip = urgent.length === 1 && urgent[0]?.id === alertId;
  if (isOfferedByStrip) return null;
  return (
    <Notice tone="danger" title={t('alerts.response.unanswered')}>
      <AcknowledgeButton alertId={alertId} />
    </Notice>
  );
}

interface Props {
  recordId: string;
  /** True while the reading is still in this phone's queue. */
  queued: boolean;
}

/** Tells whoever recorded a flagged reading or an incident whether a nurse has it, or to call one. */
export function NurseResponse({
  recordId,
  queued,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { currentData, isError } = useAlertResponseQuery(recordId, {
    skip: queued,
    pollingInterval: RECHECK_MS,
  });
  const canAcknowledge = useCan('alerts.acknowledge');
  const isOnline = useIsOnline() && !isError;
  const state = responseStateOf(currentData, {
    isOnline,
    isQueued: queued,
    now: useNow(),
  });
  const { id, acknowledged_at, acknowledged_by_name } =
    currentData?.alert ?? {};
  if (canAcknowledge && isOnline && id && !acknowledged_at)
    return <AskToAcknowledge alertId={id} />;

  switch (state) {
    case undefined:
      return null;
    case 'acknowledged':
      return (
        <Notice
          tone="success"
          title={t('alerts.response.acknowledged')}
          text={t('alerts.acknowledgedBy', {
            name: acknowledged_by_name,
            time: acknowledged_at && format.time(acknowledged_at),
          })}
        />
      );
    case 'sending':
    case 'waiting':
      return (
        <Notice
          tone="warning"
          title={t(`alerts.response.${state}`)}
          text={t(`alerts.response.${state}Hint`)}
        />
      );
    default:
      return (
        <Notice
          tone="danger"
          glyph={PhoneCall}
          title={t('alerts.response.callNow')}
          text={t(`alerts.response.${state}`)}
        />
      );
  }
}
