import { addMinutes } from '@santun/domain/time';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { ChoicePills } from './ChoiceFields.tsx';
import { InstantField } from './DateFields.tsx';
import type { FieldProps } from './Field.tsx';

const MINUTES_AGO = [15, 30, 60, 120];

/** An instant that is usually a little while ago, and then takes one tap. */
export function RecentInstantField<Draft extends FieldValues>(
  props: FieldProps<Draft>,
): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [openedAt] = useState(useNow());
  const { field } = useController({
    control: props.form.control,
    name: props.name,
  });
  return (
    <>
      <InstantField {...props} />
      <ChoicePills
        label={t('common.howLongAgo')}
        options={MINUTES_AGO.map(minutes => ({
          value: addMinutes(openedAt, -minutes),
          label: format.duration(minutes),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
