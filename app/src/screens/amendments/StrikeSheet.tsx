import { reasonSchema, type KeptRecord } from '@santun/domain/amendments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  TextField,
  Typography,
  useForm,
} from '../../components/index.ts';
import { useAmend, type Amending } from './useAmend.ts';

interface Props<Content, Stored extends KeptRecord<Content>> extends Amending<
  Content,
  Stored
> {
  onClose: () => void;
}

export function StrikeSheet<Content, Stored extends KeptRecord<Content>>({
  onClose,
  ...amending
}: Props<Content, Stored>): ReactElement {
  const { t } = useTranslation();
  const amend = useAmend(amending);
  const form = useForm({
    worksOffline: true,
    schema: reasonSchema,
    draft: { reason: '' },
    onSubmit: ({ reason }, id) => amend({ id, reason }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('amendments.strikeTitle')}
      subtitle={amending.resident.name}
      submitLabel={t('amendments.strike')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Typography variant="strong" numberOfLines={3}>
        {amending.describe(amending.record)}
      </Typography>
      <TextField
        form={form}
        name="reason"
        wraps
        label={t('amendments.strikeReason')}
        hint={t('amendments.strikeHint')}
        required
      />
    </FormSheet>
  );
}
