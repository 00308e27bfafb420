import {
  dayWithTime,
  languageOf,
  voiceOf,
  type Voice,
} from '@santun/domain/text';
import {
  dayOf,
  daysBetween,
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

export interface Format extends Voice {
  /** Today, or Mon, 8 Mar. */
  nearDay: (day: Day) => string;
  /** Today, 08:10 */
  moment: (instant: Instant) => string;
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
    const voice = voiceOf(language, timezone);
    const { day, time } = voice;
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
      ...voice,
      nearDay,
      moment: instant =>
        dayWithTime(nearDay(dayOf(instant, timezone)), time(instant), language),
      money: amount => `RM\u00a0${ringgit.format(amount)}`,
    };
  }, [t, language, timezone, today]);
}
