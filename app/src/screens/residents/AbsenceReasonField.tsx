import { REASONS_FOR, type ResidentAbsence } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  optionsOf,
  type FieldProps,
} from '../../components/index.ts';

export function AbsenceReasonField<Draft extends FieldValues>({
  kind,
  ...field
}: Pick<FieldProps<Draft>, 'form' | 'name'> &
  Pick<ResidentAbsence, 'kind'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...field}
      label={t('residents.away.reason')}
      required
      options={optionsOf(REASONS_FOR[kind], reason =>
        t(`residents.reasons.${reason}`),
      )}
    />
  );
}
