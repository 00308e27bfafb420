import type { Alert } from '@santun/domain/alerts';
import { dayOf } from '@santun/domain/time';
import { compact, difference, groupBy, keyBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAlertsInfiniteQuery,
  useAlertSummaryQuery,
  useReadAllAlertsMutation,
} from '../../api/alerts.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  CardList,
  EmptyState,
  Screen,
  Typography,
  useAction,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { AlertCard } from './AlertCard.tsx';

type InboxRow = Alert | { id: string; heading: string };

const section = (heading: string, alerts: Alert[]): InboxRow[] =>
  alerts.length > 0 ? [{ id: heading, heading }, ...alerts] : [];

/**
 * Every alert that has been urgent since the screen opened. One that left its
 * place when acknowledged would slide the next under a second tap.
 */
function usePinnedIds(urgent: Alert[]): string[] {
  const [pinned, setPinned] = useState<string[]>([]);
  const arrived = difference(
    urgent.map(({ id }) => id),
    pinned,
  );
  if (arrived.length > 0) setPinned([...arrived, ...pinned]);
  return pinned;
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const reading = useAlertsInfiniteQuery();
  const { unread = 0, urgent = [] } = useAlertSummaryQuery().currentData ?? {};
  const [readAll] = useReadAllAlertsMutation();
  const markAllRead = useAction(() => readAll().unwrap());

  const listed = loadedItems(reading);
  const byId = keyBy([...listed, ...urgent], ({ id }) => id);
  const pinnedIds = usePinnedIds(urgent);
  const days = groupBy(
    listed.filter(({ id }) => !pinnedIds.includes(id)),
    ({ created_at }) => dayOf(created_at, timezone),
  );
  const rows = [
    ...section(t('alerts.urgent'), compact(pinnedIds.map(id => byId[id]))),
    ...Object.entries(days).flatMap(([day, alerts]) =>
      section(format.nearDay(day), alerts),
    ),
  ];

  return (
    <Screen
      title={t('alerts.title')}
      actions={
        unread > 0 && (
          <Button
            compact
            variant="plain"
            label={t('alerts.markAllRead')}
            busy={markAllRead.isBusy}
            onPress={() => markAllRead.run()}
          />
        )
      }
    >
      <CardList
        reading={reading}
        items={rows}
        renderItem={row =>
          'heading' in row ? (
            <Typography
              variant="label"
              ink="muted"
              role="heading"
              aria-level={2}
            >
              {row.heading}
            </Typography>
          ) : (
            <AlertCard alert={row} />
          )
        }
        empty={
          <EmptyState
            glyph={Bell}
            title={t('alerts.none')}
            hint={t('alerts.noneHint')}
          />
        }
      />
    </Screen>
  );
}
