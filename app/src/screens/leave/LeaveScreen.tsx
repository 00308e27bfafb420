import {
  isInUse,
  permissionToAdjust,
  type LeaveAccount,
} from '@santun/domain/leave';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveAccountQuery } from '../../api/leave.ts';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Fact,
  Loaded,
  Screen,
  Section,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { KIND_GLYPHS } from '../requests/kinds.ts';
import { RequestList } from '../requests/RequestList.tsx';
import { AdjustmentSheet } from './AdjustmentSheet.tsx';
import { BalanceMeter } from './BalanceMeter.tsx';
import { LeaveRulesButton } from './LeaveRulesScreen.tsx';
import { useYearStepper } from './useYearStepper.tsx';

function AccountCard({
  account,
  isOwn,
}: {
  account: LeaveAccount;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const canAdjust = useCan(permissionToAdjust(isOwn));
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <Card>
      <Column gap={space.gutter}>
        {account.balances.filter(isInUse).map(balance => (
          <BalanceMeter key={balance.type} balance={balance} />
        ))}
      </Column>
      {account.balances.some(({ adjustment }) => adjustment !== 0) && (
        <Fact label={t('leave.adjusted')} value={account.adjustment_reason} />
      )}
      {canAdjust && (
        <Button
          compact
          variant="secondary"
          label={t('leave.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
      )}
      {isAdjusting && (
        <AdjustmentSheet
          account={account}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Card>
  );
}

/** One's own leave or, for an admin, one member of staff's. */
export function LeaveScreen({
  route,
  navigation,
}: RouteProps<'Leave' | 'PersonLeave'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const userId = route.params?.userId ?? user.id;
  const isOwn = userId === user.id;
  const [year, stepper] = useYearStepper();
  const reading = useLeaveAccountQuery({ userId, year });
  return (
    <Screen
      title={t('leave.title')}
      subtitle={isOwn ? undefined : reading.currentData?.full_name}
      actions={<LeaveRulesButton />}
      footer={
        isOwn ? (
          <Button
            label={t('leave.apply')}
            onPress={() => navigation.navigate('ApplyForLeave')}
          />
        ) : (
          <Button
            label={t('leave.recordAbsence')}
            onPress={() => navigation.navigate('RecordAbsence', { userId })}
          />
        )
      }
    >
      <RequestList
        query={{ kind: 'leave', requester: userId }}
        header={
          <Column gap={space.section}>
            <Column gap={space.sm}>
              {stepper}
              <Loaded compact reading={reading}>
                {account => <AccountCard account={account} isOwn={isOwn} />}
              </Loaded>
            </Column>
            <Section title={t('leave.applications')} />
          </Column>
        }
        empty={
          <EmptyState
            glyph={KIND_GLYPHS.leave}
            title={t('leave.none')}
            hint={t(isOwn ? 'leave.noneHint' : 'leave.noneHintAdmin')}
          />
        }
      />
    </Screen>
  );
}
