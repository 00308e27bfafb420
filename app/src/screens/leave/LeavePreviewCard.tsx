import {
  countsCalendarDays,
  holidayName,
  overlapMessage,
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
import { say } from '../../i18n/i18n.ts';
import { appLanguage, list, paragraph } from '../../i18n/phrases.ts';
import { useIsOnline } from '../../redux/hooks.ts';
import { BalancesAfter } from './BalanceMeter.tsx';

function CountCard({
  type,
  preview,
}: {
  type: LeaveType;
  preview: LeavePreview;
}): ReactElement {
  const { t } = useTranslation();
  const { counted_days, follows_roster, holidays } = preview;
  const workingDays = follows_roster ? 'roster' : 'week';
  const explanation = [
    t(`leave.basis.${countsCalendarDays(type) ? 'calendar' : workingDays}`),
    holidays.length > 0 &&
      t('leave.holidaysLeftOut', {
        names: list(holidays.map(name => holidayName(name, appLanguage()))),
      }),
    counted_days.length === 0 && t('leave.nothingCounted'),
  ];
  return (
    <Card>
      <Column gap={2} aria-live="polite">
        <Typography variant="figure">
          {t('leave.days', { count: counted_days.length })}
        </Typography>
        <Typography variant="caption" ink="muted">
          {paragraph(explanation)}
        </Typography>
      </Column>
      {preview.years_without_holidays.map(year => (
        <Notice key={year} text={t('leave.countedWithoutHolidays', { year })} />
      ))}
      <BalancesAfter balances={preview.balances} />
    </Card>
  );
}

/** The day count and the balance, or the leave in the way, before anything is sent. */
export function LeavePreviewCard({
  query,
}: {
  query: PreviewQuery;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reading = useLeavePreviewQuery(query, { skip: !isOnline });
  if (!isOnline) return <Notice text={t('leave.countNeedsConnection')} />;
  return (
    <Loaded compact reading={reading}>
      {preview =>
        preview.overlap ? (
          <Notice tone="warning" text={say(overlapMessage(preview.overlap))} />
        ) : (
          <CountCard type={query.type} preview={preview} />
        )
      }
    </Loaded>
  );
}
