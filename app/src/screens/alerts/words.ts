import type {
  AlertKind,
  AlertWording,
  ValueFormat,
} from '@santun/domain/alerts';
import {
  dotted,
  message,
  type Message,
  type MessageKey,
} from '@santun/domain/text';
import { mapValues } from 'es-toolkit';
import { say } from '../../i18n/i18n.ts';
import type { Format } from '../../i18n/useFormat.ts';

export function headingOf(kind: AlertKind): string {
  return say(message(`alerts.kinds.${kind}`));
}

function show(value: string, as: ValueFormat, format: Format): string {
  switch (as) {
    case 'key':
      return say(message(value as MessageKey));
    case 'money':
      return format.money(Number(value));
    case 'month':
      return format.day(value, 'monthYear');
    default:
      return format[as](value);
  }
}

/** An alert's two lines, in the reader's language and the centre's time zone. */
export function linesOf(
  { text, facts = [], formats = {} }: AlertWording,
  format: Format,
): { text: string; facts: string } {
  const word = ({ key, values = {} }: Message): string =>
    say({
      key,
      values: mapValues(values, (value, name) =>
        formats[name] ? show(String(value), formats[name], format) : value,
      ),
    });
  return { text: word(text), facts: dotted(...facts.map(word)) };
}
