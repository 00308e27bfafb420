import {
  dayWithTime,
  voiceOf,
  type Language,
  type Voice,
} from '@santun/domain/text';
import {
  dayOf,
  daysBetween,
  type Day,
  type Instant,
} from '@santun/domain/time';
import { memoize } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useToday } from '../offline/useNow.ts';
import { useTimezone } from '../redux/hooks.ts';
import { i18n } from './i18n.ts';
import { appLanguage } from './phrases.ts';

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
  /** 08:10 if it was today, and otherwise only its day. */
  timeOrDay: (instant: Instant) => string;
  /** RM 1,250.00 */
  money: (amount: number) => string;
}

// Every row of a list asks for it, so they all share one.
const formatFor = memoize((key: string): Format => {
  const [language, timezone, today] = key.split(' ') as [Language, string, Day];
  const voice = voiceOf(language, timezone);
  const { day, time } = voice;
  const nearDay: Format['nearDay'] = value => {
    const word = NEAR_DAYS[daysBetween(today, value) + 1];
    return word
      ? i18n.t(word)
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
    timeOrDay: instant => {
      const itsDay = dayOf(instant, timezone);
      return itsDay === today ? time(instant) : nearDay(itsDay);
    },
    money: amount => `RM\u00a0${ringgit.format(amount)}`,
  };
});

function followLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Dates, times and money, in the app's language and the centre's time zone. */
export function useFormat(): Format {
  const language = useSyncExternalStore(followLanguage, appLanguage);
  return formatFor(`${language} ${useTimezone()} ${useToday()}`);
}
