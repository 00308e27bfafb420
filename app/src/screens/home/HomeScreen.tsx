import { timeOf } from '@santun/domain/time';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../api/home.ts';
import { quietly } from '../../api/reading.ts';
import {
  Avatar,
  Column,
  DrawnLast,
  Loaded,
  ReadingAge,
  Row,
  ScrollBody,
  Section,
} from '../../components/index.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useMember, useTimezone } from '../../redux/hooks.ts';
import { space, useIsWide } from '../../theme/index.ts';
import { PushRefusedBanner } from '../alerts/PushRefusedBanner.tsx';
import { ClockCard } from '../attendance/ClockCard.tsx';
import { TurnsDue } from '../daily-care/TurnsDue.tsx';
import { Figures } from './Figures.tsx';
import { NeedsAction } from './NeedsAction.tsx';
import { QuickActions } from './QuickActions.tsx';
import { AbnormalVitals, Approvals, LowStock, Rounds } from './Sections.tsx';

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

// The greeting looks at the clock each minute, which is no reason to draw all this again.
const HomeBody = memo(function HomeBody(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isCarer = useCan('care.record');
  const reading = useHomeQuery(undefined, { selectFromResult: quietly });
  const home = reading.currentData;
  const Columns = isWide ? Row : Column;
  const figures = home && <Figures home={home} />;
  const needsAction = home && <NeedsAction home={home} />;
  const lowStock = home && <LowStock home={home} />;
  // It comes last, under whichever column is the shorter.
  const isStockLeft = isWide && isCarer;
  return (
    <ScrollBody fullWidth>
      <PushRefusedBanner />
      <ReadingAge reading={reading} />
      <Columns gap={space.gutter} align={isWide ? 'flex-start' : undefined}>
        <Column grow={isWide} gap={space.gutter}>
          <Loaded compact reading={reading}>
            {({ clock }) => <ClockCard status={clock} />}
          </Loaded>
          {/* A carer's first screenful goes to the round and to who is unwell. */}
          {!isCarer && figures}
          {!isCarer && needsAction}
          <Rounds />
          {home && <AbnormalVitals home={home} />}
          {isStockLeft && lowStock}
        </Column>
        <Column grow={isWide} gap={space.gutter}>
          {isCarer && needsAction}
          {isCarer && <TurnsDue />}
          {isCarer && figures}
          <DrawnLast>
            <Section title={t('common.quickActions')}>
              <QuickActions most={4} />
            </Section>
            {home && <Approvals home={home} />}
            {!isStockLeft && lowStock}
          </DrawnLast>
        </Column>
      </Columns>
    </ScrollBody>
  );
});

export function HomeScreen(): ReactElement {
  const { full_name } = useMember().user;
  return (
    <TabScreen
      fullWidth
      overline={useGreeting()}
      title={full_name}
      leading={<Avatar name={full_name} size={44} />}
    >
      <HomeBody />
    </TabScreen>
  );
}
