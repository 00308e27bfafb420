import { daysLeft, type Balance } from '@santun/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Notice, Row, Typography } from '../../components/index.ts';
import { radius, themedStyles } from '../../theme/index.ts';
import { leaveTypeName } from './wording.ts';

export function BalanceMeter({
  balance,
  title = leaveTypeName(balance.type),
}: {
  balance: Balance;
  title?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entitled, taken, pending } = balance;
  const left = daysLeft(balance);
  return (
    <Column gap={6}>
      <Row spread>
        <Typography variant="strong">{title}</Typography>
        <Typography
          variant="strong"
          ink={left < 0 ? 'warning' : 'primary'}
          style={styles.figure}
        >
          {t(left < 0 ? 'leave.over' : 'leave.left', { count: Math.abs(left) })}
        </Typography>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.taken, { flexGrow: taken }]} />
        <View style={[styles.pending, { flexGrow: pending }]} />
        <View style={{ flexGrow: Math.max(left, 0) }} />
      </View>
      <Typography variant="caption" ink="muted">
        {t(pending > 0 ? 'leave.usedAndPending' : 'leave.used', {
          entitled,
          taken,
          pending,
        })}
      </Typography>
    </Column>
  );
}

/** Each year's balance with one request counted in, and a word if that goes over. */
export function BalancesAfter({
  balances,
}: {
  balances: Balance[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {balances.map(balance => (
        <BalanceMeter
          key={balance.year}
          balance={balance}
          title={t('leave.balanceAfter', { year: balance.year })}
        />
      ))}
      {balances.some(balance => daysLeft(balance) < 0) && (
        <Notice tone="warning" text={t('leave.goesOver')} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  figure: { flexShrink: 0 },
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colours.tint,
  },
  taken: { backgroundColor: colours.primary },
  pending: { backgroundColor: colours.primary, opacity: 0.45 },
}));
