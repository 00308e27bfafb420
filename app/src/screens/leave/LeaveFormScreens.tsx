import { formSchemas } from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordAbsenceMutation } from '../../api/requests.ts';
import { useStaffQuery } from '../../api/staff.ts';
import {
  FormScreen,
  Loaded,
  SelectField,
  toast,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { useMember } from '../../redux/hooks.ts';
import { useSendRequest } from '../requests/useSendRequest.ts';
import { leaveDraft, LeaveFields } from './LeaveFields.tsx';

export function ApplyForLeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const send = useSendRequest();
  const form = useForm({
    schema: formSchemas(useToday()).leave,
    draft: leaveDraft(useMember().user.id, 'annual'),
    onSubmit: ({ payload }, id) => send({ id, kind: 'leave', payload }),
  });
  return (
    <FormScreen
      form={form}
      title={t('leave.apply')}
      submitLabel={t('requests.send')}
    >
      <LeaveFields form={form} />
    </FormScreen>
  );
}

export function RecordAbsenceScreen({
  route,
  navigation,
}: RouteProps<'RecordAbsence'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const [recordAbsence] = useRecordAbsenceMutation();
  const form = useForm({
    schema: formSchemas(useToday()).absence,
    draft: leaveDraft(route.params?.userId ?? '', 'sick'),
    async onSubmit(absence, id) {
      await recordAbsence({ ...absence, id }).unwrap();
      toast(t('leave.absenceRecorded'));
      navigation.goBack();
    },
  });
  const reading = useStaffQuery();
  return (
    <FormScreen
      form={form}
      title={t('leave.recordAbsence')}
      subtitle={t('leave.absenceHint')}
    >
      <LeaveFields form={form}>
        <Loaded compact reading={reading}>
          {staff => (
            <SelectField
              required
              form={form}
              name="user_id"
              label={t('roster.person')}
              options={staff
                .filter(({ active, user_id }) => active && user_id !== user.id)
                .map(({ user_id, full_name }) => ({
                  value: user_id,
                  label: full_name,
                }))}
            />
          )}
        </Loaded>
      </LeaveFields>
    </FormScreen>
  );
}
