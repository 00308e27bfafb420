import { skipToken } from '@reduxjs/toolkit/query';
import { can } from '@santun/domain/access';
import type { AlertSummary } from '@santun/domain/alerts';
import { difference, union } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useAlertSummaryQuery } from '../../api/alerts.ts';
import { client } from '../../api/client.ts';
import { Notice } from '../../components/index.ts';
import { useStoreValue } from '../../redux/hooks.ts';
import type { Holder } from '../../redux/lock.ts';
import { callerOf, membershipOf } from '../../redux/session.ts';
import { URGENT_BUZZ_MS } from '../alerts/useBuzz.ts';

const POLL_MS = 30_000;

const urgentIdsOf = (summary: AlertSummary | undefined): string[] =>
  summary?.urgent.map(({ id }) => id) ?? [];

async function readUrgentIds(holder: Holder): Promise<string[]> {
  const role = membershipOf(holder)?.role;
  if (!role || !can(role, 'alerts.acknowledge')) return [];
  return client
    .request<AlertSummary>({ url: '/alerts/summary', caller: callerOf(holder) })
    .then(urgentIdsOf, () => []);
}

/** The socket is the last user's, so the other holders' alerts have to be asked for. */
function useUrgentCount(): number {
  const { me, centreId } = useStoreValue(({ session }) => session);
  const holders = useStoreValue(({ lock }) => lock.holders);
  const own = urgentIdsOf(
    useAlertSummaryQuery(centreId ? undefined : skipToken).currentData,
  );
  const [colleagues, setColleagues] = useState<string[]>([]);
  const known = union(own, colleagues);
  const show = useEffectEvent((ids: string[]) => {
    if (difference(ids, known).length > 0) Vibration.vibrate(URGENT_BUZZ_MS);
    setColleagues(ids);
  });
  const poll = useEffectEvent(() => {
    const others = holders.filter(holder => holder.me.id !== me?.id);
    void Promise.all(others.map(readUrgentIds)).then(ids => show(ids.flat()));
  });
  useEffect(() => {
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return known.length;
}

/** Says only how many there are: a visitor may be reading. */
export function UrgentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUrgentCount();
  return count > 0 ? (
    <Notice
      tone="danger"
      title={t('wardPhone.urgent', { count })}
      text={t('wardPhone.urgentHint')}
    />
  ) : null;
}
