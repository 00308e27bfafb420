import { useNavigation } from '@react-navigation/native';
import type { Home } from '@santun/domain/home';
import { timeOf } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../api/home.ts';
import {
  Avatar,
  Button,
  Card,
  Column,
  Loaded,
  ReadingAge,
  Row,
  RowGroup,
  ScrollBody,
  Section,
} from '../../components/index.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useMember, useTimezone } from '../../redux/hooks.ts';
import { space, useIsWide } from '../../theme/index.ts';
import { PushRefusedBanner } from '../alerts/PushRefusedBanner.tsx';
import { ClockCard } from '../attendance/ClockCard.tsx';
import { ProductRow } from '../inventory/ProductRow.tsx';
import { RoundRows } from '../medication/RoundRows.tsx';
import { usePressingRounds } from '../medication/useDoses.ts';
import { RequestCard } from '../requests/RequestCard.tsx';
import { AbnormalVitalsRow } from '../vitals/AbnormalVitalsRow.tsx';
import { Figures } from './Figures.tsx';
import { NeedsAction } from './NeedsAction.tsx';
import { QuickActions } from './QuickActions.tsx';

function Rounds(): ReactElement | null {
  const { t } = useTranslation();
  const rounds = usePressingRounds() ?? [];
  if (rounds.length === 0) return null;
  return (
    <Section title={t('home.rounds')}>
      <RoundRows rounds={rounds} />
    </Section>
  );
}

function AbnormalVitals({
  home: { abnormal_vitals },
}: {
  home: Home;
}): ReactElement | null {
  const { t } = useTranslation();
  if (abnormal_vitals.length === 0) return null;
  return (
    <Section title={t('home.abnormalVitals')}>
      <RowGroup>
        {abnormal_vitals.map(abnormal => (
          <AbnormalVitalsRow key={abnormal.resident.id} abnormal={abnormal} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ViewAll({
  of,
  onPress,
}: {
  of: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="plain"
      label={t('common.viewAll')}
      aria-label={`${t('common.viewAll')}: ${of}`}
      onPress={onPress}
    />
  );
}

function Approvals({
  home: { approvals },
}: {
  home: Home;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('home.approvals');
  if (!approvals?.count) return null;
  return (
    <Section
      title={title}
      action={
        <ViewAll
          of={title}
          onPress={() => navigation.navigate('Tabs', { screen: 'Approvals' })}
        />
      }
    >
      {approvals.oldest.map(request => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}

function LowStock({
  home: { low_stock },
}: {
  home: Home;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('home.lowStock', { total: low_stock.count });
  if (low_stock.count === 0) return null;
  return (
    <Section
      title={title}
      action={
        <ViewAll
          of={title}
          onPress={() => navigation.navigate('Inventory', { show: 'low' })}
        />
      }
    >
      {low_stock.products.map(product => (
        <Card
          key={product.id}
          onPress={() => navigation.navigate('Product', { id: product.id })}
        >
          <ProductRow product={product} />
        </Card>
      ))}
    </Section>
  );
}

function useGreeting(): string {
  const { t } = useTranslation();
  const time = timeOf(useNow(), useTimezone());
  return t(
    time < '12:00'
      ? 'home.morning'
      : time < '19:00'
        ? 'home.afternoon'
        : 'home.evening',
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { full_name } = useMember().user;
  const isWide = useIsWide();
  const isCarer = useCan('care.record');
  const reading = useHomeQuery();
  const home = reading.currentData;
  const Columns = isWide ? Row : Column;
  const figures = home && <Figures home={home} />;
  return (
    <TabScreen
      fullWidth
      overline={useGreeting()}
      title={full_name}
      leading={<Avatar name={full_name} size={44} />}
    >
      <ScrollBody fullWidth>
        <PushRefusedBanner />
        <ReadingAge reading={reading} />
        <Columns gap={space.gutter} align={isWide ? 'flex-start' : undefined}>
          <Column grow={isWide} gap={space.gutter}>
            <Loaded reading={reading}>
              {({ clock }) => <ClockCard status={clock} />}
            </Loaded>
            {/* A carer's first screenful goes to the round. */}
            {!isCarer && figures}
            {home && <NeedsAction home={home} />}
            <Rounds />
            {home && <AbnormalVitals home={home} />}
          </Column>
          <Column grow={isWide} gap={space.gutter}>
            {isCarer && figures}
            <Section title={t('common.quickActions')}>
              <QuickActions most={4} />
            </Section>
            {home && <Approvals home={home} />}
            {home && <LowStock home={home} />}
          </Column>
        </Columns>
      </ScrollBody>
    </TabScreen>
  );
}
