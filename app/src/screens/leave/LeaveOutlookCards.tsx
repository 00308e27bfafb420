import type { LeaveOutlook } from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Fact,
  Row,
  Section,
  Typography,
} from '../../components/index.ts';
import { list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { RequestStatusPill } from '../requests/RequestCard.tsx';
import { BalancesAfter } from './BalanceMeter.tsx';
import { useDayRange } from './wording.ts';

export function LeaveOutlookCards({
  outlook: { balances, rostered_days, also_away },
}: {
  outlook: LeaveOutlook;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dayRange = useDayRange();
  return (
    <>
      {balances.length + rostered_days.length > 0 && (
        <Card>
          <BalancesAfter balances={balances} />
          {rostered_days.length > 0 && (
            <>
              <Fact
                label={t('leave.shiftsToCover')}
                value={list(rostered_days.map(format.nearDay))}
              />
              <Button
                compact
                variant="secondary"
                label={t('leave.openRoster')}
                onPress={() =>
                  rootNavigation.navigate('Roster', {
                    tab: 'team',
                    week: rostered_days[0],
                  })
                }
              />
            </>
          )}
        </Card>
      )}
      {also_away && (
        <Section title={t('leave.alsoAway')}>
          <Card>
            {also_away.length === 0 && (
              <Typography ink="muted">{t('leave.nobodyAway')}</Typography>
            )}
            {also_away.map(colleague => (
              <Row key={colleague.id}>
                <Column grow gap={2}>
                  <Typography variant="strong">
                    {colleague.full_name}
                  </Typography>
                  <Typography variant="caption" ink="muted">
                    {dayRange(colleague)}
                  </Typography>
                </Column>
                <RequestStatusPill status={colleague.status} />
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
