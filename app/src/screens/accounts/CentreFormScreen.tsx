import { useNavigation } from '@react-navigation/native';
import { centreSchema, TIMEZONES, type Centre } from '@santun/domain/centres';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddCentreMutation,
  useCentreQuery,
  useEditCentreMutation,
} from '../../api/centres.ts';
import {
  Card,
  FormScreen,
  Loaded,
  optionsOf,
  SelectField,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { refreshProfile } from '../../redux/account.ts';
import { useMember } from '../../redux/hooks.ts';
import { StateField } from './StateField.tsx';

function CentreForm({ centre }: { centre?: Centre }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMember();
  const [add] = useAddCentreMutation();
  const [edit] = useEditCentreMutation();
  const form = useEditForm({
    schema: centreSchema,
    record: centre,
    draftOf: record => ({
      name: record?.name ?? '',
      state: record?.state ?? '',
      timezone: record?.timezone ?? DEFAULT_TIMEZONE,
    }),
    async onSubmit(fields, id, base) {
      if (base)
        await edit({ ...fields, id: base.id, version: base.version }).unwrap();
      else await add({ ...fields, id }).unwrap();
      await refreshProfile(user.id).catch(noop);
      toast(t(base ? 'common.saved' : 'accounts.centres.added'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(centre ? 'accounts.centres.edit' : 'accounts.centres.add')}
    >
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('accounts.centres.name')}
          required
          autoCapitalize="words"
        />
        <StateField form={form} name="state" required />
        <SelectField
          form={form}
          name="timezone"
          label={t('accounts.centres.timezone')}
          hint={t('accounts.centres.timezoneHint')}
          options={optionsOf(TIMEZONES, zone =>
            t(`accounts.timezones.${zone}`),
          )}
        />
      </Card>
    </FormScreen>
  );
}

export function AddCentreScreen(): ReactElement {
  return <CentreForm />;
}

export function EditCentreScreen({
  route,
}: RouteProps<'EditCentre'>): ReactElement {
  const { t } = useTranslation();
  const reading = useCentreQuery(route.params.id);
  return (
    <Loaded reading={reading} screenTitle={t('accounts.centres.edit')}>
      {centre => <CentreForm centre={centre} />}
    </Loaded>
  );
}
