import { useNavigation } from '@react-navigation/native';
import { permissionOver, type StaffMember } from '@santun/domain/staff';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditStaffMutation, useStaffMember } from '../../api/staff.ts';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  Fact,
  IconDisc,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { KIND_GLYPHS } from '../requests/kinds.ts';
import { FirstSignInCard } from './FirstSignInCard.tsx';
import { PersonRow } from './PersonRow.tsx';

const wordsFor = ({
  active,
}: StaffMember): 'staff.deactivate' | 'staff.reactivate' =>
  active ? 'staff.deactivate' : 'staff.reactivate';

function AccessButton({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const [edit] = useEditStaffMutation();
  // Held as it was when asked, so that a live change cannot turn the question round.
  const [asked, setAsked] = useState<StaffMember>();

  if (!useCan(permissionOver(member.role)))
    return <Notice tone="neutral" text={t('staff.seniorOnly')} />;
  return (
    <>
      <Button
        variant={member.active ? 'danger' : 'secondary'}
        label={t(`${wordsFor(member)}.action`)}
        onPress={() => setAsked(member)}
      />
      {asked && (
        <ConfirmSheet
          destructive={asked.active}
          title={t(`${wordsFor(asked)}.question`, { name: asked.full_name })}
          text={t(`${wordsFor(asked)}.hint`)}
          confirmLabel={t(`${wordsFor(asked)}.action`)}
          onConfirm={() =>
            edit({
              id: asked.user_id,
              version: asked.version,
              active: !asked.active,
            }).unwrap()
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

export function StaffDetail({
  id,
  isPane,
}: {
  id: string;
  isPane?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('staff.member');
  return (
    <Loaded
      reading={useStaffMember(id)}
      screenTitle={isPane ? undefined : title}
    >
      {member => (
        <Screen
          title={title}
          isPane={isPane}
          footer={
            <Button
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditStaff', { id })}
            />
          }
        >
          <ScrollBody>
            <Card>
              <PersonRow person={member} />
              <Divider />
              <Fact label={t('accounts.email')} value={member.email} />
              <Fact
                label={t('staff.joinedOn')}
                value={format.day(member.joined_on)}
              />
            </Card>
            {member.active && member.temporary_until ? (
              <FirstSignInCard member={member} until={member.temporary_until} />
            ) : null}
            <RowGroup>
              <ListRow
                leading={<IconDisc glyph={KIND_GLYPHS.leave} />}
                title={t('staff.leave')}
                onPress={() =>
                  navigation.navigate('PersonLeave', { userId: id })
                }
              />
              <ListRow
                leading={<IconDisc glyph={Clock} />}
                title={t('attendance.title')}
                onPress={() =>
                  navigation.navigate('StaffAttendance', { userId: id })
                }
              />
            </RowGroup>
            <AccessButton member={member} />
          </ScrollBody>
        </Screen>
      )}
    </Loaded>
  );
}

export function StaffMemberScreen({
  route,
}: RouteProps<'StaffMember'>): ReactElement {
  return <StaffDetail id={route.params.id} />;
}
