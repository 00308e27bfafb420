import { recentSittings, type Sitting } from '@santun/domain/daily-care';
import { dotted } from '@santun/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '../../components/index.ts';
import { useNow, useToday } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { mealName } from './wording.ts';

const idOf = ({ day, meal }: Sitting): string => `${day} ${meal}`;

/** The meal being recorded. It starts as the current one, and stays put when the next one opens. */
export function useSitting(): {
  sitting: Sitting;
  choice: ChoiceProps<string> & { label: string };
} {
  const { t } = useTranslation();
  const today = useToday();
  const sittings = recentSittings({ now: useNow(), timezone: useTimezone() });
  const current = sittings.at(-1) as Sitting;
  const [chosen, setChosen] = useState(idOf(current));
  const sitting = sittings.find(one => idOf(one) === chosen) ?? current;
  return {
    sitting,
    choice: {
      label: t('dailyCare.fields.meal'),
      options: sittings.map(one => ({
        value: idOf(one),
        label: dotted(
          mealName(one.meal),
          one.day !== today && t('common.yesterday'),
        ),
      })),
      value: idOf(sitting),
      onChange: setChosen,
    },
  };
}
