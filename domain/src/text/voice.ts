import { compact } from 'es-toolkit';
import { dayOf, timeOf, type Day, type Instant } from '../time/index.ts';
import { formatDay, type DayStyle } from './dates.ts';
import type { Language } from './languages.ts';
import {
  translate,
  type Message,
  type MessageKey,
  type MessageValues,
} from './message.ts';
import { dayWithTime, labelled, listOf } from './phrases.ts';

/** Words and punctuation in one language. */
export interface Words {
  say: (key: MessageKey, values?: MessageValues) => string;
  tell: (message: Message) => string;
  list: (items: readonly string[]) => string;
  labelled: (label: string, value: string | number) => string;
}

/** With a centre's clock as well: what a screen and a printout both word a record with. */
export interface Voice extends Words {
  /** 3 Apr 1941, or in another style. */
  day: (day: Day, style?: DayStyle) => string;
  /** 08:10 */
  time: (instant: Instant) => string;
  /** The day and the time. */
  moment: (instant: Instant) => string;
  /** 12 h 40 min */
  duration: (minutes: number) => string;
}

export function wordsOf(language: Language): Words {
  return {
    say: (key, values) => translate({ key, values }, language),
    tell: message => translate(message, language),
    list: items => listOf(items, language),
    labelled: (label, value) => labelled(label, value, language),
  };
}

export function voiceOf(language: Language, timezone: string): Voice {
  const words = wordsOf(language);
  const day: Voice['day'] = (value, style) => formatDay(value, language, style);
  const time: Voice['time'] = instant => timeOf(instant, timezone);
  return {
    ...words,
    day,
    time,
    moment: instant =>
      dayWithTime(day(dayOf(instant, timezone)), time(instant), language),
    duration(total) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      return compact([
        hours > 0 && words.say('common.hours', { hours }),
        (minutes > 0 || hours === 0) &&
          words.say('common.minutes', { minutes }),
      ]).join(' ');
    },
  };
}
