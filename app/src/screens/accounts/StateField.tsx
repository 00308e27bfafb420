import { STATES } from '@santun/domain/centres';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  optionsOf,
  SelectField,
  type FieldProps,
} from '../../components/index.ts';

export function StateField<Draft extends FieldValues>(
  field: Pick<FieldProps<Draft>, 'form' | 'name' | 'required'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      {...field}
      label={t('accounts.centres.state')}
      hint={t('accounts.centres.stateHint')}
      options={optionsOf(STATES, state => t(`accounts.states.${state}`))}
    />
  );
}
