import { useNavigation } from '@react-navigation/native';
import { ROLES } from '@santun/domain/access';
import { matchesPerson } from '@santun/domain/staff';
import IdCard from 'lucide-react-native/icons/id-card';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationsQuery, useStaffQuery } from '../../api/staff.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  FilterPills,
  optionsOf,
  Panes,
  Screen,
  SearchField,
  SelectPill,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useIsWide } from '../../theme/index.ts';
import { InvitationSheet } from './InvitationSheet.tsx';
import { PersonRow } from './PersonRow.tsx';
import { StaffDetail } from './StaffMemberScreen.tsx';

const GROUPS = ['current', 'former'] as const;

function StaffList({
  shownId,
  onOpen,
}: {
  shownId?: string;
  onOpen: (id: string) => void;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const staff = useStaffQuery();
  const invitations = useInvitationsQuery().currentData ?? [];
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('current');
  const [role, setRole] = useState('');
  const [invitationId, setInvitationId] = useState<string>();

  const isCurrent = group === 'current';
  const members = (staff.currentData ?? [])
    .filter(({ active }) => active === isCurrent)
    .map(member => ({ ...member, id: member.user_id }));
  const people = [...(isCurrent ? invitations : []), ...members].filter(
    person => (!role || person.role === role) && matchesPerson(person, search),
  );
  const openInvitation = invitations.find(({ id }) => id === invitationId);
  const emptiness = search || role ? 'noMatch' : 'noFormer';

  return (
    <Screen
      title={t('staff.title')}
      toolbar={
        <>
          <SearchField
            label={t('staff.search')}
            value={search}
            onChange={setSearch}
          />
          <FilterPills
            options={optionsOf(GROUPS, name => t(`staff.groups.${name}`))}
            value={group}
            onChange={setGroup}
          >
            <SelectPill
              label={t('staff.role')}
              options={[
                { value: '', label: t('common.all') },
                ...optionsOf(ROLES, name => t(`common.roles.${name}`)),
              ]}
              value={role}
              onChange={setRole}
            />
          </FilterPills>
        </>
      }
      footer={
        <Button
          label={t('staff.add')}
          onPress={() => navigation.navigate('AddStaff')}
        />
      }
    >
      <CardList
        reading={staff}
        items={people}
        renderItem={person => (
          <Card
            selected={person.id === shownId}
            onPress={() =>
              'user_id' in person
                ? onOpen(person.id)
                : setInvitationId(person.id)
            }
          >
            <PersonRow person={person} />
          </Card>
        )}
        empty={
          <EmptyState
            glyph={SearchX}
            title={t(`staff.${emptiness}`)}
            hint={t(`staff.${emptiness}Hint`)}
          />
        }
      />
      {openInvitation && (
        <InvitationSheet
          invitation={openInvitation}
          onClose={() => setInvitationId(undefined)}
        />
      )}
    </Screen>
  );
}

export function StaffScreen({
  route,
  navigation,
}: RouteProps<'Staff'>): ReactElement {
  const { t } = useTranslation();
  const shownId = route.params?.id;
  if (!useIsWide())
    return (
      <StaffList onOpen={id => navigation.navigate('StaffMember', { id })} />
    );
  return (
    <Panes
      list={
        <StaffList
          shownId={shownId}
          onOpen={id => navigation.setParams({ id })}
        />
      }
    >
      {shownId ? (
        <StaffDetail isPane key={shownId} id={shownId} />
      ) : (
        <EmptyState
          glyph={IdCard}
          title={t('staff.choose')}
          hint={t('staff.chooseHint')}
        />
      )}
    </Panes>
  );
}
