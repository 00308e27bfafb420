import { StackActions, useNavigation } from '@react-navigation/native';
import {
  addressedResidentSchema,
  CARE_STATUSES,
  RESIDENT_STATUSES,
  residentFormSchema,
  type NewResident,
  type Resident,
  type ResidentFields,
} from '@santun/domain/residents';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAddResidentMutation,
  useEditResidentMutation,
  useResident,
} from '../../api/residents.ts';
import {
  Card,
  DayField,
  FormScreen,
  Loaded,
  optionsOf,
  Section,
  SelectField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useNow, useToday } from '../../offline/useNow.ts';
import { AllergiesField } from './ClinicalSheets.tsx';
import { draftOf, withOnePlace, type ResidentDraft } from './draft.ts';
import { IdentityFields, RecordLink } from './IdentityFields.tsx';
import { LeavingFields } from './LeavingSheets.tsx';
import { PlaceFields } from './PlaceFields.tsx';

interface Props {
  resident?: Resident;
  /** For an admission: the enquiry, and what it already tells of the person. */
  fromEnquiry?: { id: string; known: Partial<ResidentFields> };
}

export function ResidentForm({ resident, fromEnquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [openedAt] = useState(useNow());
  const [add] = useAddResidentMutation();
  const [edit] = useEditResidentMutation();
  const hasLeft = resident?.status === 'inactive';
  const form = useEditForm<Resident, ResidentDraft, NewResident>({
    schema: hasLeft ? addressedResidentSchema : residentFormSchema,
    record: resident,
    draftOf: record =>
      draftOf({
        ...(record ?? {
          status: 'active',
          admitted_on: today,
          ...fromEnquiry?.known,
        }),
        left_at: openedAt,
      }),
    async onSubmit(entered, id, base) {
      const fields = withOnePlace(entered);
      const saved = await (
        base
          ? edit({ ...fields, id: base.id, version: base.version })
          : add({ ...fields, id, enquiry_id: fromEnquiry?.id })
      ).unwrap();
      toast(t('common.saved'));
      if (fromEnquiry) navigation.goBack();
      else
        navigation.dispatch(
          StackActions.popTo('Tabs', {
            screen: 'Residents',
            params: { id: saved.id },
          }),
        );
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const { code, detail } = form.failure ?? {};

  return (
    <FormScreen
      form={form}
      title={t(resident ? 'residents.edit' : 'residents.add')}
      footer={
        code === 'already_admitted' && (
          <RecordLink id={detail?.resident_id as string} />
        )
      }
    >
      <Section title={t('residents.personal')}>
        <Card>
          <IdentityFields form={form} residentId={resident?.id} />
          <TextField
            form={form}
            name="emergency_contact"
            wraps
            label={t('residents.emergencyContact')}
            hint={t('residents.emergencyContactHint')}
            autoCapitalize="words"
          />
        </Card>
      </Section>
      <Section title={t('residents.stay')}>
        <Card>
          <PlaceFields form={form} statuses={RESIDENT_STATUSES} />
          <DayField
            form={form}
            name="admitted_on"
            label={t('residents.admittedOn')}
          />
          {status === 'inactive' && !hasLeft && <LeavingFields form={form} />}
        </Card>
      </Section>
      <Section title={t('residents.care')}>
        <Card>
          <SelectField
            form={form}
            name="care_status"
            label={t('residents.careStatus')}
            required
            options={optionsOf(CARE_STATUSES, option =>
              t(`residents.careStatuses.${option}`),
            )}
          />
          <AllergiesField form={form} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function AddResidentScreen(): ReactElement {
  return <ResidentForm />;
}

export function EditResidentScreen({
  route,
}: RouteProps<'EditResident'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded
      reading={useResident(route.params.id)}
      screenTitle={t('residents.edit')}
    >
      {resident => <ResidentForm resident={resident} />}
    </Loaded>
  );
}
