import { useNavigation } from '@react-navigation/native';
import {
  CARE_STATUSES,
  GENDERS,
  readMyKad,
  RESIDENT_STATUSES,
  residentSchema,
  type Resident,
  type ResidentFields,
} from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddResidentMutation,
  useEditResidentMutation,
  useResident,
} from '../../api/residents.ts';
import {
  Card,
  ChoiceField,
  DayField,
  FormScreen,
  Loaded,
  optionsOf,
  Row,
  Section,
  SelectField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';

export type ResidentDraft = Record<keyof ResidentFields, string>;

function draftOf(resident: Partial<ResidentFields>): ResidentDraft {
  const names = Object.keys(residentSchema.fields) as (keyof ResidentFields)[];
  return Object.fromEntries(
    names.map(name => [name, resident[name] ?? '']),
  ) as ResidentDraft;
}

interface Props {
  resident?: Resident;
  /** For an admission: the enquiry, and what it already tells of the person. */
  fromEnquiry?: { id: string; known: Partial<ResidentFields> };
}

export function ResidentForm({ resident, fromEnquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [add] = useAddResidentMutation();
  const [edit] = useEditResidentMutation();
  const form = useEditForm({
    schema: residentSchema,
    record: resident,
    draftOf: record =>
      draftOf(
        record ?? {
          status: 'active',
          admitted_on: today,
          ...fromEnquiry?.known,
        },
      ),
    async onSubmit(fields, id, base) {
      await (
        base
          ? edit({ ...fields, id: base.id, version: base.version })
          : add({ ...fields, id, enquiry_id: fromEnquiry?.id })
      ).unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });

  function fillFromMyKad(number: string): void {
    const facts = readMyKad(number, today);
    if (facts && !form.getValues('dob')) form.setValue('dob', facts.dob);
    if (facts && !form.getValues('gender'))
      form.setValue('gender', facts.gender);
  }

  return (
    <FormScreen
      form={form}
      title={t(resident ? 'residents.edit' : 'residents.add')}
    >
      <Section title={t('residents.personal')}>
        <Card>
          <TextField
            form={form}
            name="name"
            label={t('residents.name')}
            required
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name="ic_no"
            label={t('residents.icNo')}
            required
            autoCapitalize="characters"
            onChangeText={fillFromMyKad}
          />
          <DayField
            form={form}
            name="dob"
            label={t('residents.dob')}
            required
          />
          <ChoiceField
            form={form}
            name="gender"
            label={t('residents.gender')}
            required
            options={optionsOf(GENDERS, gender =>
              t(`residents.genders.${gender}`),
            )}
          />
          <TextField
            form={form}
            name="emergency_contact"
            label={t('residents.emergencyContact')}
          />
        </Card>
      </Section>
      <Section title={t('residents.care')}>
        <Card>
          <ChoiceField
            form={form}
            name="status"
            label={t('residents.status')}
            required
            options={optionsOf(RESIDENT_STATUSES, status =>
              t(`residents.statuses.${status}`),
            )}
          />
          <TextField
            form={form}
            name="ward"
            label={t('residents.ward')}
            required
          />
          <Row align="flex-start">
            <TextField
              grow
              form={form}
              name="floor"
              label={t('residents.floor')}
            />
            <TextField
              grow
              form={form}
              name="room"
              label={t('residents.room')}
              required
            />
          </Row>
          <SelectField
            form={form}
            name="care_status"
            label={t('residents.careStatus')}
            required
            options={optionsOf(CARE_STATUSES, status =>
              t(`residents.careStatuses.${status}`),
            )}
          />
          <TextField
            form={form}
            name="allergies"
            label={t('residents.allergies')}
            multiline
          />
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
