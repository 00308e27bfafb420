import { useNavigation } from '@react-navigation/native';
import type { Home } from '@santun/domain/home';
import { compact } from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileSearch from 'lucide-react-native/icons/file-search';
import Pill from 'lucide-react-native/icons/pill';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import { IconDisc, ListRow, type Glyph } from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { useWaitingRows } from '../controlled-drugs/useWaitingRows.tsx';
import { useWaitingHandovers } from '../handover/useHandovers.ts';
import { WaitingRow } from '../handover/WaitingRow.tsx';
import { OpenIncidentsRow } from '../incidents/OpenIncidentsRow.tsx';
import { FoldedRows } from './Sections.tsx';

type Counted = 'heldWrites' | 'awaited' | 'toFix' | 'overdue';

/** What waits for this role and has no section of its own. */
export function NeedsAction({
  home: { held_writes, open_incidents, team, enquiries },
}: {
  home: Home;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewsOrders = useCan('orders.write');
  const handovers = useWaitingHandovers();
  const drugRows = useWaitingRows();
  const toReview =
    useResidentsQuery().currentData?.filter(
      ({ review_due_since, status }) =>
        reviewsOrders && review_due_since && status !== 'inactive',
    ) ?? [];

  const counted = (
    name: Counted,
    glyph: Glyph,
    count: number | undefined,
    open: () => void,
  ): ReactElement | null =>
    count ? (
      <ListRow
        key={name}
        leading={<IconDisc glyph={glyph} tone="warning" />}
        title={t(`home.${name}`, { count })}
        onPress={open}
      />
    ) : null;
  const openTeam = (): void =>
    navigation.navigate('Attendance', { tab: 'team' });
  const rows = [
    ...handovers.map(handover => (
      <WaitingRow key={handover.start + handover.ward} handover={handover} />
    )),
    open_incidents ? (
      <OpenIncidentsRow key="incidents" count={open_incidents} />
    ) : null,
    ...drugRows,
    counted('heldWrites', FileSearch, held_writes, () =>
      navigation.navigate('HeldWrites'),
    ),
    counted('awaited', UserX, team?.awaited, openTeam),
    counted('toFix', ClockAlert, team?.to_fix, openTeam),
    counted('overdue', CalendarClock, enquiries?.overdue, () =>
      navigation.navigate('Enquiries', { show: 'overdue' }),
    ),
    ...toReview.map(({ id, name }) => (
      <ListRow
        key={id}
        leading={<IconDisc glyph={Pill} tone="warning" />}
        title={name}
        detail={t('home.reviewDue')}
        onPress={() => navigation.navigate('Resident', { id, tab: 'mar' })}
      />
    )),
  ];
  return <FoldedRows title={t('home.needsAction')} rows={compact(rows)} />;
}
