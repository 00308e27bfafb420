import {
  countedEntries,
  fluidTotals,
  NO_TARGETS,
  type CareEntry,
  type CareTargets,
  type FluidTotals,
} from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { addDays, dayOf, eachDay, type Day } from '@santun/domain/time';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Fact,
  Loaded,
  Notice,
  ProgressBar,
  Row,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { isAccepted } from './localCare.ts';
import { useCareDays, type Care } from './useDailyCare.ts';
import { limitRemark, ml, signed } from './wording.ts';

const COLUMNS = ['in', 'out', 'balance'] as const;

const figuresOf = (
  totals: FluidTotals,
): Record<(typeof COLUMNS)[number], string> => ({
  in: String(totals.in_ml),
  out: String(totals.out_ml),
  balance: signed(totals.balance_ml),
});

export function FluidLimit({
  care,
}: {
  care: Pick<Care, 'fluids' | 'targets'>;
}): ReactElement | null {
  const remark = limitRemark(care);
  return remark ? <Notice tone={remark.tone} title={remark.label} /> : null;
}

export function DayFluids({
  counted,
  targets = NO_TARGETS,
}: {
  counted: CareEntry[];
  /** Left out for an earlier day, when they may have been different. */
  targets?: CareTargets;
}): ReactElement {
  const { t } = useTranslation();
  const fluids = fluidTotals(counted);
  const target = targets.fluid_target_ml;
  const progress = t('dailyCare.fluids.ofTarget', {
    volume: fluids.in_ml,
    target,
  });
  return (
    <Card>
      <Row align="flex-start">
        {COLUMNS.map(column => (
          <Fact
            key={column}
            grow
            label={t(`dailyCare.fluids.${column}`)}
            value={ml(figuresOf(fluids)[column])}
          />
        ))}
      </Row>
      {target !== null && (
        <Column gap={6}>
          <ProgressBar
            done={Math.min(fluids.in_ml, target)}
            total={target}
            label={progress}
          />
          <Typography variant="caption" ink="muted">
            {progress}
          </Typography>
        </Column>
      )}
      {fluids.unmeasured > 0 && (
        <Typography variant="caption" ink="muted">
          {t('dailyCare.fluids.leftOut', { times: fluids.unmeasured })}
        </Typography>
      )}
      <FluidLimit care={{ fluids, targets }} />
    </Card>
  );
}

export function WeekFluids({
  resident,
  lastDay,
}: {
  resident: Resident;
  lastDay: Day;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const firstDay = addDays(lastDay, -6);
  const listing = useCareDays(resident, firstDay, lastDay);
  const byDay = groupBy(
    countedEntries(listing.records.filter(isAccepted), timezone),
    ({ occurred_at }) => dayOf(occurred_at, timezone),
  );
  const days = eachDay(firstDay, lastDay)
    .reverse()
    .map(day => ({ day, totals: byDay[day] && fluidTotals(byDay[day]) }));
  const table = (
    <Card>
      <Column role="table" aria-label={t('dailyCare.views.fluids')}>
        <Row role="row" gap={space.sm}>
          {['mL', ...COLUMNS.map(name => t(`dailyCare.fluids.${name}`))].map(
            (heading, index) => (
              <Typography
                key={heading}
                role="columnheader"
                variant="small"
                ink="muted"
                style={index === 0 ? styles.day : styles.figure}
              >
                {heading}
              </Typography>
            ),
          )}
        </Row>
        {days.map(({ day, totals }) => (
          <Row key={day} role="row" gap={space.sm}>
            <Typography role="rowheader" style={styles.day}>
              {format.nearDay(day) + (totals?.unmeasured ? ' *' : '')}
            </Typography>
            {COLUMNS.map(column => (
              <Typography
                key={column}
                role="cell"
                variant="strong"
                style={styles.figure}
              >
                {totals ? figuresOf(totals)[column] : '—'}
              </Typography>
            ))}
          </Row>
        ))}
      </Column>
      {days.some(({ totals }) => totals?.unmeasured) && (
        <Typography variant="caption" ink="muted">
          {t('dailyCare.fluids.starred')}
        </Typography>
      )}
    </Card>
  );
  // The few entries that a phone holds of earlier days would make false totals.
  return <Loaded reading={listing.reading}>{() => table}</Loaded>;
}

const styles = StyleSheet.create({
  day: { flex: 1.7 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
