import {
  nounOf,
  sentenceFor,
  type AuditEntry,
  type AuditField,
  type FactValue,
} from '@santun/domain/audit';
import { addDays, isDay, mondayOf } from '@santun/domain/time';
import { useTranslation } from 'react-i18next';
import { say } from '../../i18n/i18n.ts';
import { labelled, list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { useMember } from '../../redux/hooks.ts';
import { choicesOf } from './fieldChoices.ts';
import { labelOf } from './fieldLabels.ts';

interface EntryWords {
  sentence: string;
  facts: { field: AuditField; label: string; before?: string; value: string }[];
}

const MONEY: AuditField[] = ['amount_myr', 'unit_cost', 'unit_price'];
const WEEKDAYS: AuditField[] = ['weekdays', 'working_week'];
const INSTANT = /^T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

export function useEntryWords(entry: AuditEntry): EntryWords {
  const { t } = useTranslation();
  const format = useFormat();
  const noun = nounOf(entry.action);
  const monday = mondayOf(useToday());
  const { centre_name } = useMember().centre;

  function textOf(field: AuditField, text: string): string {
    const choices = choicesOf(noun, field);
    if (choices) return t(`${choices}.${text}`, text);
    if (isDay(text))
      return format.day(text, field === 'month' ? 'monthYear' : undefined);
    return isDay(text.slice(0, 10)) && INSTANT.test(text.slice(10))
      ? format.moment(text)
      : text;
  }

  function wordsFor(field: AuditField, value: FactValue): string {
    if (value === null) return t('audit.blank');
    if (typeof value === 'string') return textOf(field, value);
    if (typeof value === 'boolean') return t(`imports.answers.${value}`);
    if (typeof value === 'number') {
      if (WEEKDAYS.includes(field))
        return format.day(addDays(monday, value - 1), 'weekday');
      return MONEY.includes(field) ? format.money(value) : String(value);
    }
    if (Array.isArray(value)) {
      const items = value.map(item => wordsFor(field, item));
      return typeof value[0] === 'object' ? items.join('\n') : list(items);
    }
    // Names, days and times speak for themselves. A bare number does not.
    return (Object.entries(value) as [AuditField, FactValue][])
      .map(([part, held]) =>
        typeof held === 'number'
          ? labelled(t(labelOf(noun, part)), held)
          : wordsFor(part, held),
      )
      .join(' · ');
  }

  return {
    sentence: say(
      sentenceFor(entry.action, {
        who: entry.actor_name ?? 'Santun',
        resident: entry.resident_name ?? t('audit.noResident'),
        person: entry.person_name ?? t('audit.someone'),
        item: entry.item ?? entry.resident_name ?? centre_name,
      }),
    ),
    facts: entry.facts.map(({ field, before, value }) => ({
      field,
      label: t(labelOf(noun, field)),
      before: before === undefined ? undefined : wordsFor(field, before),
      value: wordsFor(field, value),
    })),
  };
}
