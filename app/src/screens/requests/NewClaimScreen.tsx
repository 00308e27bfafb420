import {
  ADMIN_CLAIM_LIMIT,
  CLAIM_CATEGORIES,
  formSchemas,
} from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DayField,
  FormScreen,
  optionsOf,
  Section,
  SelectField,
  TextField,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { AttachmentField } from '../files/AttachmentField.tsx';
import { useSendRequest } from './useSendRequest.ts';

export function NewClaimScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const send = useSendRequest();
  const form = useForm({
    schema: formSchemas(today).claim,
    draft: {
      payload: {
        amount_myr: '',
        category: '',
        date: today,
        note: '',
        receipt_path: '',
      },
    },
    onSubmit: ({ payload }, id) => send({ id, kind: 'claim', payload }),
  });
  return (
    <FormScreen
      form={form}
      title={t('requests.own.claim.add')}
      submitLabel={t('requests.send')}
    >
      <Section title={t('requests.expense')}>
        <Card>
          <TextField
            required
            form={form}
            name="payload.amount_myr"
            label={t('requests.amountInRinggit')}
            hint={t('requests.holds.managementHint', {
              limit: format.money(ADMIN_CLAIM_LIMIT),
            })}
            inputMode="decimal"
          />
          <SelectField
            required
            form={form}
            name="payload.category"
            label={t('requests.category')}
            options={optionsOf(CLAIM_CATEGORIES, category =>
              t(`requests.categories.${category}`),
            )}
          />
          <DayField
            required
            form={form}
            name="payload.date"
            label={t('requests.spentOn')}
          />
          <TextField
            form={form}
            name="payload.note"
            label={t('requests.purpose')}
          />
          <AttachmentField
            form={form}
            name="payload.receipt_path"
            label={t('requests.receipt')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
