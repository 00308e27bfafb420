import { useNavigation } from '@react-navigation/native';
import { newStaffSchema } from '@santun/domain/staff';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerInfoQuery } from '../../api/installation.ts';
import { useAddStaffMutation, useColleaguesQuery } from '../../api/staff.ts';
import {
  Card,
  ChoiceField,
  EmailField,
  FormScreen,
  Loaded,
  SelectField,
  SwitchRow,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { useToday } from '../../offline/useNow.ts';
import { useCan, useStoreValue } from '../../redux/hooks.ts';
import { LANGUAGE_OPTIONS } from '../accounts/Language.tsx';
import { PostSection } from './PostSection.tsx';
import {
  HandoverSheet,
  makeTemporaryPassword,
  type Handover,
} from './TemporaryPassword.tsx';

function AddStaffForm({ sendsMail }: { sendsMail: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [add] = useAddStaffMutation();
  const mayShare = useCan('centres.manage') && !sendsMail;
  const colleagues =
    useColleaguesQuery(undefined, { skip: !mayShare }).currentData ?? [];
  const [isColleague, setIsColleague] = useState(false);
  const [password] = useState(makeTemporaryPassword);
  const [handover, setHandover] = useState<Handover>();
  const form = useForm({
    schema: newStaffSchema,
    draft: {
      full_name: '',
      email: '',
      role: '',
      staff_no: '',
      joined_on: useToday(),
      language: useStoreValue(({ device }) => device.language),
    },
    async onSubmit(person, id) {
      const temporary_password =
        sendsMail || isColleague ? undefined : password;
      const { joins_by } = await add({
        ...person,
        id,
        temporary_password,
      }).unwrap();
      if (joins_by === 'temporary_password')
        return setHandover({ ...person, password });
      toast(
        t(joins_by === 'invitation' ? 'staff.invitation.sent' : 'staff.shared'),
      );
      navigation.goBack();
    },
  });

  const { control, setValue } = form;
  const email = useWatch({ control, name: 'email' });
  const knownName = colleagues.find(
    person => person.email === email,
  )?.full_name;
  useEffect(() => {
    if (knownName) setValue('full_name', knownName, { shouldValidate: true });
  }, [knownName, setValue]);

  return (
    <FormScreen
      form={form}
      title={t('staff.add')}
      submitLabel={sendsMail ? t('staff.invitation.send') : undefined}
    >
      <Card>
        {colleagues.length > 0 && (
          <SwitchRow
            label={t('staff.worksElsewhere')}
            value={isColleague}
            onChange={setIsColleague}
          />
        )}
        {isColleague ? (
          <SelectField
            form={form}
            name="email"
            label={t('staff.person')}
            hint={t('staff.personHint')}
            required
            options={colleagues.map(person => ({
              value: person.email,
              label: `${person.full_name} (${person.email}), ${person.centre_name}`,
            }))}
          />
        ) : (
          <>
            <TextField
              form={form}
              name="full_name"
              label={t('staff.name')}
              required
              autoCapitalize="words"
            />
            <EmailField
              form={form}
              name="email"
              label={t('accounts.email')}
              hint={t(
                sendsMail ? 'staff.invitation.hint' : 'staff.temporary.hint',
              )}
              required
            />
          </>
        )}
        {sendsMail && (
          <ChoiceField
            form={form}
            name="language"
            label={t('staff.invitation.language')}
            options={LANGUAGE_OPTIONS}
          />
        )}
      </Card>
      <PostSection form={form} />
      {handover && (
        <HandoverSheet {...handover} onClose={() => navigation.goBack()} />
      )}
    </FormScreen>
  );
}

export function AddStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const server = useServerInfoQuery();
  return (
    <Loaded reading={server} screenTitle={t('staff.add')}>
      {({ sends_mail }) => <AddStaffForm sendsMail={sends_mail} />}
    </Loaded>
  );
}
