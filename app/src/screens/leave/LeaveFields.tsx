import { validate } from '@santun/domain/core';
import {
  LEAVE_TYPES,
  previewQuerySchema,
  takesCertificate,
  type LeaveType,
} from '@santun/domain/leave';
import { isDay } from '@santun/domain/time';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DayField,
  optionsOf,
  SelectField,
  TextField,
  type Form,
} from '../../components/index.ts';
import { AttachmentField } from '../files/AttachmentField.tsx';
import { LeavePreviewCard } from './LeavePreviewCard.tsx';
import { leaveTypeName } from './wording.ts';

interface LeaveDraft {
  user_id: string;
  payload: { type: LeaveType } & Record<
    'from' | 'to' | 'reason' | 'certificate_path',
    string
  >;
}

export function leaveDraft(user_id: string, type: LeaveType): LeaveDraft {
  return {
    user_id,
    payload: { type, from: '', to: '', reason: '', certificate_path: '' },
  };
}

/** What an application and an absence share. The children come first in the first card. */
export function LeaveFields({
  form,
  children,
}: {
  form: Form<LeaveDraft>;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue, trigger, watch } = form;
  const { user_id, payload } = watch();
  const query = validate(previewQuerySchema, { ...payload, user_id });

  useEffect(() => {
    if (!isDay(payload.from)) return;
    // One day then needs one date, and the second calendar opens in the right month.
    if (getValues('payload.to') < payload.from)
      setValue('payload.to', payload.from, { shouldValidate: true });
    void trigger('payload.from');
  }, [payload.from, getValues, setValue, trigger]);

  return (
    <>
      <Card>
        {children}
        <SelectField
          required
          form={form}
          name="payload.type"
          label={t('leave.type')}
          options={optionsOf(LEAVE_TYPES, leaveTypeName)}
        />
        <DayField
          required
          form={form}
          name="payload.from"
          label={t('leave.from')}
        />
        <DayField
          required
          form={form}
          name="payload.to"
          label={t('leave.to')}
        />
      </Card>
      {query.ok && user_id !== '' && !form.formState.errors.payload?.from && (
        <LeavePreviewCard query={query.value} />
      )}
      <Card>
        <TextField
          multiline
          form={form}
          name="payload.reason"
          label={t('leave.reason')}
        />
        {(takesCertificate(payload.type) ||
          payload.certificate_path !== '') && (
          <AttachmentField
            form={form}
            name="payload.certificate_path"
            label={t('leave.certificate')}
          />
        )}
      </Card>
    </>
  );
}
