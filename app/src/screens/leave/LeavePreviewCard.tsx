import {
  countsCalendarDays,
  type LeavePreview,
  type LeaveType,
  type PreviewQuery,
} from '@santun/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeavePreviewQuery } from '../../api/leave.ts';
import {
  Card,
  Column,
  Loaded,
  Notice,
  Typography,
} from '../../components/index.ts';
import { BalancesAfter } from './BalanceMeter.tsx';

function basisOf(
  type: LeaveType,
  { follows_roster }: LeavePreview,
): 'calendar' | 'roster' | 'week' {
  if (countsCalendarDays(type)) return 'calendar';
  return follows_roster ? 'roster' : 'week';
}

/** The day count and the balance, before anything is sent. */
export function LeavePreviewCard({
  query,
}: {
  query: PreviewQuery;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useLeavePreviewQuery(query);
  return (
    <Card>
      <Loaded reading={reading}>
        {preview => (
          <>
            <Column gap={2} aria-live="polite">
              <Typography variant="figure">
                {t('leave.days', { count: preview.counted_days.length })}
              </Typography>
              <Typography variant="caption" ink="muted">
                {t(`leave.basis.${basisOf(query.type, preview)}`)}
                {preview.holidays.length > 0 &&
                  ` ${t('leave.holidaysLeftOut', { names: preview.holidays.join(', ') })}`}
              </Typography>
            </Column>
            {preview.years_without_holidays.map(year => (
              <Notice
                key={year}
                text={t('leave.countedWithoutHolidays', { year })}
              />
            ))}
            <BalancesAfter balances={preview.balances} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
