import { useNavigation } from '@react-navigation/native';
import {
  ENQUIRY_SOURCES,
  enquirySchema,
  isOpenStage,
  PROSPECT_STATUSES,
  type Enquiry,
  type EnquiryFields,
} from '@santun/domain/enquiries';
import { CARE_STATUSES, GENDERS } from '@santun/domain/residents';
import { mapValues } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddEnquiryMutation,
  useEditEnquiryMutation,
  useEnquiryQuery,
} from '../../api/enquiries.ts';
import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  optionsOf,
  Section,
  SelectField,
  TextField,
  toast,
  useEditForm,
  type Form,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { FollowUpField } from './FollowUpField.tsx';
import { PhoneNotice } from './PhoneNotice.tsx';

type Draft = Record<keyof EnquiryFields, string>;

function draftOf(enquiry: Enquiry | undefined): Draft {
  return mapValues(enquirySchema.fields, (_field, name) =>
    String(enquiry?.[name] ?? ''),
  );
}

function ContactFields({
  form,
  enquiry,
}: {
  form: Form<Draft>;
  enquiry?: Enquiry;
}): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Card>
      <TextField
        form={form}
        name="contact_name"
        label={t('enquiries.contactName')}
        required
        autoCapitalize="words"
        autoFocus={!enquiry}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        form={form}
        name="phone"
        label={t('enquiries.phone')}
        required
        inputMode="tel"
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      <PhoneNotice
        phone={form.watch('phone')}
        exceptId={enquiry?.id}
        isTyping={isTyping}
      />
      <ChoiceField
        form={form}
        name="source"
        label={t('enquiries.source')}
        required
        options={optionsOf(ENQUIRY_SOURCES, source =>
          t(`enquiries.sources.${source}`),
        )}
      />
      <TextField
        form={form}
        name="relationship"
        label={t('enquiries.relationship')}
        hint={t('enquiries.relationshipHint')}
      />
    </Card>
  );
}

function ProspectFields({ form }: { form: Form<Draft> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        form={form}
        name="prospect_name"
        label={t('residents.name')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="prospect_age"
        label={t('enquiries.age')}
        inputMode="numeric"
      />
      <ChoiceField
        form={form}
        name="prospect_gender"
        label={t('residents.gender')}
        options={optionsOf(GENDERS, gender => t(`residents.genders.${gender}`))}
      />
      <ChoiceField
        form={form}
        name="prospect_status"
        label={t('enquiries.lookingFor')}
        options={optionsOf(PROSPECT_STATUSES, status =>
          t(`enquiries.services.${status}`),
        )}
      />
      <SelectField
        form={form}
        name="prospect_care_status"
        label={t('residents.careStatus')}
        options={[
          { value: '', label: t('enquiries.notKnown') },
          ...optionsOf(CARE_STATUSES, status =>
            t(`residents.careStatuses.${status}`),
          ),
        ]}
      />
      <TextField
        form={form}
        name="prospect_ic_no"
        label={t('residents.icNo')}
        autoCapitalize="characters"
      />
    </Card>
  );
}

function EnquiryForm({ enquiry }: { enquiry?: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [add] = useAddEnquiryMutation();
  const [edit] = useEditEnquiryMutation();
  const form = useEditForm({
    schema: enquirySchema,
    record: enquiry,
    draftOf,
    async onSubmit(fields, id, base) {
      const saving = base
        ? edit({ ...fields, id: base.id, version: base.version })
        : add({ ...fields, id });
      await saving.unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(enquiry ? 'enquiries.edit' : 'enquiries.add')}
    >
      <Section title={t('enquiries.contact')}>
        <ContactFields form={form} enquiry={enquiry} />
      </Section>
      <Section title={t('enquiries.prospect')}>
        <ProspectFields form={form} />
      </Section>
      <Section title={t('enquiries.nextSteps')}>
        <Card>
          {(!enquiry || isOpenStage(enquiry.stage)) && (
            <FollowUpField
              form={form}
              name="next_follow_up"
              label={t('enquiries.nextFollowUp')}
            />
          )}
          <TextField
            form={form}
            name="notes"
            label={t('enquiries.notes')}
            hint={t('enquiries.notesHint')}
            multiline
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function AddEnquiryScreen(): ReactElement {
  return <EnquiryForm />;
}

export function EditEnquiryScreen({
  route,
}: RouteProps<'EditEnquiry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded
      reading={useEnquiryQuery(route.params.id)}
      screenTitle={t('enquiries.edit')}
    >
      {enquiry => <EnquiryForm enquiry={enquiry} />}
    </Loaded>
  );
}
