import {
  dayWithTime,
  formatDay,
  languageOf,
  type DayStyle,
} from '@santun/domain/text';
import {
  dayOf,
  daysBetween,
  timeOf,
  type Day,
  type Instant,
} from '@santun/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../offline/useNow.ts';
import { useTimezone } from '../redux/hooks.ts';

const NEAR_DAYS = [
  'common.yesterday',
  'common.today',
  'common.tomorrow',
] as const;
const ringgit = new Intl.NumberFormat('en-MY', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export interface Format {
  /** 3 Apr 1941, or in another style. */
  day: (day: Day, style?: DayStyle) => string;
  /** Today, or Mon, 8 Mar. */
  nearDay: (day: Day) => string;
  /** 08:10 */
  time: (instant: Instant) => string;
  /** Today, 08:10 */
  moment: (instant: Instant) => string;
  /** 12 h 40 min */
  duration: (minutes: number) => string;
  /** RM 1,250.00 */
  money: (amount: number) => string;
}

/** Dates, times and money, in the app's language and the centre's time zone. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const timezone = useTimezone();
  const today = useToday();
  const language = languageOf(i18n.language);

  return useMemo(() => {
    const day: Format['day'] = (value, style) =>
      formatDay(value, language, style);
    const time: Format['time'] = instant => timeOf(instant, timezone);
    const nearDay: Format['nearDay'] = value => {
      const word = NEAR_DAYS[daysBetween(today, value) + 1];
      return word
        ? t(word)
        : day(
            value,
            value.slice(0, 4) === today.slice(0, 4) ? 'weekdayDate' : undefined,
          );
    };
    return {
      day,
      nearDay,
      time,
      moment: instant =>
        dayWithTime(nearDay(dayOf(instant, timezone)), time(instant), language),
      duration: total => {
        const [hours, minutes] = [
          Math.floor(Math.round(total) / 60),
          Math.round(total) % 60,
        ];
        const parts = [
          hours > 0 && t('common.hours', { hours }),
          (minutes > 0 || hours === 0) && t('common.minutes', { minutes }),
        ];
        return parts.filter(Boolean).join(' ');
      },
      money: amount => `RM\u00a0${ringgit.format(amount)}`,
    };
  }, [t, language, timezone, today]);
}
