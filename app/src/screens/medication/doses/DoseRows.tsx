import {
  allergyStanding,
  awaitsFollowUp,
  concernsOf,
  isMissedByClock,
  minutesOffTime,
  orderConcern,
  rivalReport,
  rivalReports,
  versionOf,
  type DoseAtHand,
  type DoseSource,
  type DoseStatus,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  memo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  StatusPill,
  SyncMark,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useIsOnline } from '../../../redux/hooks.ts';
import type { Tone } from '../../../theme/index.ts';
import { ControlledMark } from '../../controlled-drugs/OnTheDose.tsx';
import { concernName, doseAndRoute } from '../wording.ts';
import { useDoseWrites } from './doseWrites.ts';

const TONES: Record<DoseStatus, Tone> = {
  due: 'info',
  given: 'success',
  refused: 'warning',
  held: 'neutral',
  missed: 'danger',
  cancelled: 'neutral',
};

// A longer status goes under the drug, which then keeps the whole width.
const SHORT_STATUS_LENGTH = 13;

export function useStatusPill(
  entry: MarEntry,
): ComponentProps<typeof StatusPill> {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isOnline = useIsOnline();
  const { status, given_at, administered_by: giver } = entry;
  if (given_at)
    return {
      tone: 'success',
      label: t('medication.givenAt', { time: format.time(given_at) }),
    };
  // A colleague may have given it since this phone last heard.
  if (isMissedByClock(entry) && !isOnline)
    return { tone: 'warning', label: t('medication.nothingRecordedHere') };
  if (status === 'due' && giver !== 'staff')
    return { label: t(`medication.givenBy.${giver}`) };
  if (status === 'due' && minutesOffTime(entry, now) < 0)
    return { label: t('medication.notDueYet') };
  if (status === 'held' && !entry.by)
    return { label: t('medication.heldAway') };
  if (status === 'cancelled' && entry.version > 0)
    return { label: t('medication.statuses.entered_in_error') };
  return { tone: TONES[status], label: t(`medication.statuses.${status}`) };
}

/** What there is to say of a dose besides its status, as pills. */
export function useDoseMarks(entry: MarEntry): ReactNode[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { records, given_at } = entry;
  const unsynced = useDoseWrites(
    ({ id, state }) =>
      state !== 'sent' &&
      records.some(record => record.id === id && !record.synced_at),
  );
  const offTime = given_at ? minutesOffTime(entry, given_at) : 0;
  return [
    offTime !== 0 && (
      <StatusPill
        key="offTime"
        tone="warning"
        label={t(offTime > 0 ? 'medication.late' : 'medication.early')}
      />
    ),
    ...rivalReports(records).map(report => (
      <StatusPill
        key={report.id}
        tone="danger"
        label={rivalReport(report, format)}
      />
    )),
    ...concernsOf(records).map(concern => (
      <StatusPill
        key={concern}
        tone="danger"
        glyph={TriangleAlert}
        label={concernName(concern)}
      />
    )),
    awaitsFollowUp(entry) && (
      <StatusPill
        key="followUp"
        tone="info"
        label={t('medication.asNeeded.awaitsFollowUp')}
      />
    ),
    entry.stock_unit && <ControlledMark key="controlled" entry={entry} />,
    unsynced.length > 0 && <SyncMark key="sync" write={unsynced.at(-1)} />,
  ];
}

const DoseRow = memo(function DoseRow({
  entry,
  order,
  allergies,
  onTap,
}: Pick<DoseAtHand, 'entry' | 'order' | 'allergies'> &
  Pick<Props, 'onTap'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useStatusPill(entry);
  const marks = useDoseMarks(entry);
  const isShort = status.label.length <= SHORT_STATUS_LENGTH;
  const isOpen = !entry.by && entry.status !== 'cancelled';
  const change = isOpen && orderConcern(order, entry.order_version);
  return (
    <ListRow
      title={entry.drug}
      detail={dotted(
        format[entry.as_needed ? 'moment' : 'time'](entry.scheduled_at),
        doseAndRoute(entry),
      )}
      trailing={isShort && <StatusPill {...status} />}
      onPress={() => onTap(entry)}
    >
      {!isShort && <StatusPill {...status} />}
      {marks}
      {isOpen &&
        allergyStanding(order, allergies, versionOf(order, entry.order_version))
          .needsOverride && (
          <StatusPill
            tone="danger"
            glyph={TriangleAlert}
            label={t('medication.allergy.warning')}
          />
        )}
      {change && <StatusPill tone="warning" label={concernName(change)} />}
    </ListRow>
  );
});

interface Props {
  resident: Resident;
  entries: readonly MarEntry[];
  sources: readonly DoseSource[];
  heading?: ReactNode;
  onTap: (entry: MarEntry) => void;
}

/** One card of a resident's doses. */
export function DoseRows({
  resident,
  entries,
  sources,
  heading,
  onTap,
}: Props): ReactElement {
  return (
    <RowGroup>
      {heading}
      {entries.map(entry => {
        const source = sources.find(
          ({ order }) => order.id === entry.medication_id,
        );
        return (
          source && (
            <DoseRow
              key={entry.id}
              entry={entry}
              order={source.order}
              allergies={resident.allergies}
              onTap={onTap}
            />
          )
        );
      })}
    </RowGroup>
  );
}
