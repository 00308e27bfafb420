import { useNavigation } from '@react-navigation/native';
import {
  permissionOver,
  staffSchema,
  type StaffMember,
} from '@santun/domain/staff';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditStaffMutation, useStaffMember } from '../../api/staff.ts';
import {
  Card,
  FormScreen,
  Loaded,
  Notice,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { PostSection } from './PostSection.tsx';

function StaffForm({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayManage = useCan(permissionOver(member.role));
  const [edit] = useEditStaffMutation();
  const form = useEditForm({
    schema: staffSchema,
    record: member,
    draftOf: (record: StaffMember = member) =>
      pick(record, ['full_name', 'role', 'staff_no', 'joined_on']),
    async onSubmit(
      fields,
      _id,
      { user_id: id, version }: StaffMember = member,
    ) {
      await edit({ ...fields, id, version }).unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('staff.edit')} subtitle={member.full_name}>
      {mayManage ? (
        <Card>
          <TextField
            form={form}
            name="full_name"
            label={t('staff.name')}
            hint={t('staff.nameHint')}
            required
            autoCapitalize="words"
          />
        </Card>
      ) : (
        <Notice tone="neutral" text={t('staff.seniorOnly')} />
      )}
      <PostSection form={form} />
    </FormScreen>
  );
}

export function EditStaffScreen({
  route,
}: RouteProps<'EditStaff'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded
      reading={useStaffMember(route.params.id)}
      screenTitle={t('staff.edit')}
    >
      {member => <StaffForm member={member} />}
    </Loaded>
  );
}
