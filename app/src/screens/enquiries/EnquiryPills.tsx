import {
  isOverdue,
  type Enquiry,
  type EnquiryStage,
} from '@santun/domain/enquiries';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import type { Tone } from '../../theme/index.ts';

const TONES: Record<EnquiryStage, Tone> = {
  new: 'info',
  follow_up: 'info',
  visit: 'info',
  admitted: 'success',
  lost: 'neutral',
};

export function StagePill({ stage }: { stage: EnquiryStage }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill tone={TONES[stage]} label={t(`enquiries.stages.${stage}`)} />
  );
}

export function FollowUpPill({
  enquiry,
}: {
  enquiry: Enquiry;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const due = enquiry.next_follow_up;
  if (!due) return null;
  return isOverdue(enquiry, today) ? (
    <StatusPill
      glyph={CalendarClock}
      tone="danger"
      label={t('enquiries.overdueSince', { day: format.day(due, 'dayMonth') })}
    />
  ) : (
    <StatusPill
      glyph={CalendarClock}
      tone={due === today ? 'warning' : 'neutral'}
      label={format.nearDay(due)}
    />
  );
}
