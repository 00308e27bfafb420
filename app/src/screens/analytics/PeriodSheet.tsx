import { periodSchema, type Period } from '@santun/domain/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DayField,
  Sheet,
  SubmitButton,
  useForm,
} from '../../components/index.ts';

interface Props {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({
  period,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    worksOffline: true,
    schema: periodSchema,
    draft: period,
    onSubmit: chosen => Promise.resolve(onChoose(chosen)).then(onClose),
  });
  return (
    <Sheet title={t('analytics.chooseDates')} onClose={onClose}>
      <DayField form={form} name="from" label={t('analytics.from')} required />
      <DayField form={form} name="to" label={t('analytics.to')} required />
      <SubmitButton form={form} submitLabel={t('analytics.show')} />
    </Sheet>
  );
}
