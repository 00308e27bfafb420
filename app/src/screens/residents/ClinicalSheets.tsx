import {
  allergiesSchema,
  medicalDetailsSchema,
  RESUSCITATION_WISHES,
} from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  optionsOf,
  Pill,
  Row,
  SelectField,
  TextField,
  type Form,
} from '../../components/index.ts';
import type { ResidentDraft } from './draft.ts';
import { useResidentEdit, type ResidentSheetProps } from './useResidentEdit.ts';

export function AllergiesField({
  form,
}: {
  form: Form<ResidentDraft>;
}): ReactElement {
  const { t } = useTranslation();
  const isBlank = !useWatch({ control: form.control, name: 'allergies' });
  const noneKnown = t('residents.noKnownAllergies');
  return (
    <>
      <TextField
        form={form}
        name="allergies"
        label={t('residents.allergies')}
        hint={t('residents.allergiesHint')}
        multiline
        autoCorrect={false}
      />
      {isBlank && (
        <Row>
          <Pill
            role="button"
            label={noneKnown}
            onPress={() =>
              form.setValue('allergies', noneKnown, { shouldDirty: true })
            }
          />
        </Row>
      )}
    </>
  );
}

export function AllergiesSheet(props: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useResidentEdit(allergiesSchema, props);
  return (
    <FormSheet
      form={form}
      title={t('residents.editAllergies')}
      subtitle={props.resident.name}
      onClose={props.onClose}
    >
      <AllergiesField form={form} />
    </FormSheet>
  );
}

export function MedicalDetailsSheet(props: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useResidentEdit(medicalDetailsSchema, props);
  return (
    <FormSheet
      form={form}
      title={t('residents.medical.edit')}
      subtitle={props.resident.name}
      onClose={props.onClose}
    >
      <TextField
        form={form}
        name="diagnoses"
        label={t('residents.medical.diagnoses')}
        multiline
      />
      <SelectField
        form={form}
        name="resuscitation"
        label={t('residents.medical.resuscitation')}
        options={[
          { value: '', label: t('common.notRecorded') },
          ...optionsOf(RESUSCITATION_WISHES, wish =>
            t(`residents.medical.wishes.${wish}`),
          ),
        ]}
      />
      <TextField
        form={form}
        name="resuscitation_note"
        wraps
        label={t('residents.medical.note')}
        hint={t('residents.medical.noteHint')}
      />
    </FormSheet>
  );
}
