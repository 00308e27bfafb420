import {
  ENQUIRY_STAGES,
  enquiryUpdateSchema,
  isOpenStage,
  LOST_REASONS,
  type Enquiry,
} from '@santun/domain/enquiries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditEnquiryMutation } from '../../api/enquiries.ts';
import {
  ChoiceField,
  ConfirmSheet,
  FormSheet,
  optionsOf,
  SelectField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { FollowUpField } from './FollowUpField.tsx';

/** Records a conversation: where the enquiry now stands, what was said and when to follow up. */
export function UpdateSheet({
  enquiry,
  onClose,
}: {
  enquiry: Enquiry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = enquiry;
  const [edit] = useEditEnquiryMutation();
  const [isOffering, setIsOffering] = useState(false);
  const form = useEditForm({
    schema: enquiryUpdateSchema,
    record: enquiry,
    draftOf: record => ({
      stage: record?.stage ?? enquiry.stage,
      lost_reason: record?.lost_reason ?? '',
      next_follow_up: record?.next_follow_up ?? '',
      comment: '',
    }),
    async onSubmit(update, _formId, base) {
      const { version } = base ?? enquiry;
      const saved = await edit({ ...update, id, version }).unwrap();
      if (saved.stage === 'admitted' && !saved.resident_id)
        return setIsOffering(true);
      const stage = t(`enquiries.stages.${saved.stage}`);
      toast(
        saved.stage === enquiry.stage
          ? t('common.saved')
          : t('enquiries.events.moved', { stage }),
      );
      onClose();
    },
  });
  const stage = form.watch('stage');

  return (
    <FormSheet form={form} title={enquiry.contact_name} onClose={onClose}>
      {!enquiry.resident_id && (
        <ChoiceField
          form={form}
          name="stage"
          label={t('enquiries.stage')}
          options={optionsOf(ENQUIRY_STAGES, name =>
            t(`enquiries.stages.${name}`),
          )}
        />
      )}
      {isOpenStage(stage) && (
        <FollowUpField
          form={form}
          name="next_follow_up"
          label={t('enquiries.nextFollowUp')}
        />
      )}
      {stage === 'lost' && (
        <SelectField
          form={form}
          name="lost_reason"
          label={t('enquiries.lostReason')}
          required
          options={optionsOf(LOST_REASONS, reason =>
            t(`enquiries.lostReasons.${reason}`),
          )}
        />
      )}
      <TextField
        form={form}
        name="comment"
        label={t('enquiries.comment')}
        multiline
      />
      {isOffering && (
        <ConfirmSheet
          title={t('enquiries.offerTitle')}
          text={t('enquiries.offerHint')}
          confirmLabel={t('enquiries.createResident')}
          cancelLabel={t('enquiries.later')}
          onConfirm={() => rootNavigation.navigate('Admission', { id })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
