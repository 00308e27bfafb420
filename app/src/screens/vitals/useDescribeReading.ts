import { dotted } from '@santun/domain/text';
import {
  describeFinding,
  findingsOf,
  type ReadingFields,
} from '@santun/domain/vitals';
import { useTranslation } from 'react-i18next';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';

/** Puts a whole reading into one line of words. */
export function useDescribeReading(): (reading: ReadingFields) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return reading => {
    const parts = findingsOf(reading).map(finding =>
      say(describeFinding(reading, finding)),
    );
    if (reading.taken_at)
      parts.push(t('vitals.taken', { when: format.moment(reading.taken_at) }));
    return dotted(...parts);
  };
}
