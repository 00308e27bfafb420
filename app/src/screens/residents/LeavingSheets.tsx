import {
  deactivationSchema,
  LEAVING_REASONS,
  readmissionSchema,
} from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FormSheet,
  InstantField,
  Notice,
  optionsOf,
  Typography,
  type Form,
} from '../../components/index.ts';
import { useNow } from '../../offline/useNow.ts';
import type { ResidentDraft } from './draft.ts';
import { PlaceFields } from './PlaceFields.tsx';
import { useResidentEdit, type ResidentSheetProps } from './useResidentEdit.ts';

export function LeavingFields({
  form,
}: {
  form: Form<ResidentDraft>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name="left_reason"
        label={t('residents.leaving.reason')}
        required
        options={optionsOf(LEAVING_REASONS, reason =>
          t(`residents.reasons.${reason}`),
        )}
      />
      <InstantField
        form={form}
        name="left_at"
        label={t('residents.leaving.at')}
        hint={t('residents.leaving.hint')}
        required
      />
    </>
  );
}

export function DeactivationSheet(props: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useResidentEdit(deactivationSchema, props, {
    status: 'inactive',
    left_at: useNow(),
  });
  return (
    <FormSheet
      form={form}
      title={t('residents.leaving.deactivateResident')}
      subtitle={props.resident.name}
      submitLabel={t('residents.leaving.deactivate')}
      submitVariant="danger"
      onClose={props.onClose}
    >
      <LeavingFields form={form} />
    </FormSheet>
  );
}

export function ReadmissionSheet(props: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, address, left_reason } = props.resident;
  const form = useResidentEdit(readmissionSchema, props, {
    status: address ? 'homecare' : 'active',
  });
  return (
    <FormSheet
      form={form}
      title={t('residents.leaving.readmitResident')}
      subtitle={name}
      submitLabel={t('residents.leaving.readmit')}
      onClose={props.onClose}
    >
      {left_reason === 'deceased' && (
        <Notice tone="warning" text={t('residents.leaving.wasDeceased')} />
      )}
      <PlaceFields form={form} statuses={['active', 'homecare']} />
      <Typography variant="caption" ink="muted">
        {t('residents.review.follows')}
      </Typography>
    </FormSheet>
  );
}
