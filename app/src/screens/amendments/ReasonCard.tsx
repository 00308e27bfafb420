import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, TextField, type Form } from '../../components/index.ts';

/** Ends a correction's form by asking why. */
export function ReasonCard<Draft extends { reason: string }>({
  form,
}: {
  form: Form<Draft>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        form={form}
        name={'reason' as Path<Draft>}
        wraps
        label={t('amendments.reason')}
        hint={t('amendments.reasonHint')}
        required
      />
    </Card>
  );
}
