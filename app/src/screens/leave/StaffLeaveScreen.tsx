import { daysLeft, isInUse, type Balance } from '@santun/domain/leave';
import { holdsEveryWord } from '@santun/domain/text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveAccountsQuery } from '../../api/leave.ts';
import {
  Avatar,
  Button,
  Card,
  CardList,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
  StatusPill,
} from '../../components/index.ts';
import { labelled } from '../../i18n/phrases.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { LeaveRulesButton } from './LeaveRulesScreen.tsx';
import { useYearStepper } from './useYearStepper.tsx';
import { leaveTypeName } from './wording.ts';

function BalancePill({ balance }: { balance: Balance }): ReactElement {
  const { t } = useTranslation();
  const left = daysLeft(balance);
  const standing = t(left < 0 ? 'leave.over' : 'leave.left', {
    count: Math.abs(left),
  });
  return (
    <StatusPill
      tone={left < 0 ? 'warning' : 'neutral'}
      label={labelled(leaveTypeName(balance.type), standing)}
    />
  );
}

export function StaffLeaveScreen({
  navigation,
}: RouteProps<'StaffLeave'>): ReactElement {
  const { t } = useTranslation();
  const [year, stepper] = useYearStepper();
  const [search, setSearch] = useState('');
  const reading = useLeaveAccountsQuery(year);
  const matching = (reading.currentData ?? [])
    .filter(({ full_name }) => holdsEveryWord([full_name], search))
    .map(account => ({ ...account, id: account.user_id }));
  return (
    <Screen
      title={t('leave.staffLeave')}
      actions={<LeaveRulesButton />}
      toolbar={
        <SearchField
          label={t('leave.search')}
          value={search}
          onChange={setSearch}
        />
      }
      footer={
        <Button
          label={t('leave.recordAbsence')}
          onPress={() => navigation.navigate('RecordAbsence')}
        />
      }
    >
      <CardList
        reading={reading}
        items={matching}
        header={stepper}
        renderItem={({ id, full_name, balances }) => (
          <Card
            onPress={() => navigation.navigate('PersonLeave', { userId: id })}
          >
            <ListRow leading={<Avatar name={full_name} />} title={full_name}>
              {balances.filter(isInUse).map(balance => (
                <BalancePill key={balance.type} balance={balance} />
              ))}
            </ListRow>
          </Card>
        )}
        empty={
          <EmptyState
            glyph={SearchX}
            title={t('roster.noMatch')}
            hint={t('leave.noMatchHint')}
          />
        }
      />
    </Screen>
  );
}
