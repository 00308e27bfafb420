import { useFocusEffect } from '@react-navigation/native';
import type { MarEntry, RoundSummary } from '@santun/domain/medication';
import { filterResidents, placesOf } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import PillGlyph from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  FilterPills,
  Pill,
  ProgressBar,
  Row,
  Screen,
  SearchField,
  SelectPill,
  Typography,
  type FrameProps,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation, type RouteProps } from '../../navigation/routes.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useToday } from '../../offline/useNow.ts';
import { useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { wardOptions } from '../residents/wardOptions.ts';
import { DoseSheet } from './doses/DoseSheet.tsx';
import { RoundRows } from './RoundRows.tsx';
import { RoundStop } from './RoundStop.tsx';
import { FOLLOW_UPS, HOMECARE, useRound, type Stop } from './useRound.ts';
import { roundEnd, roundName } from './wording.ts';

// A shorter round is quicker to scroll than to search.
const STOPS_WORTH_SEARCHING = 15;
const STOP_HEIGHT = 200;

function RoundProgress({ round }: { round: RoundSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { recorded, total, missed } = round;
  const label = t('medication.round.progress', { recorded, total });
  return (
    <Column gap={6} style={{ paddingBottom: space.xs }}>
      <Row spread wrap gap={space.xs}>
        <Typography variant="caption" ink="muted">
          {format.time(round.first_at) + roundEnd(round, format)}
        </Typography>
        <Typography
          variant="label"
          ink={recorded === total ? 'success' : 'ink'}
        >
          {label}
          {missed > 0 && (
            <Typography
              variant="label"
              ink="danger"
            >{` · ${t('medication.round.overdue', { doses: missed })}`}</Typography>
          )}
        </Typography>
      </Row>
      <ProgressBar done={recorded} total={total} label={label} />
    </Column>
  );
}

function Round({
  Frame,
  firstId,
}: {
  Frame: ComponentType<FrameProps & { title: string }>;
  firstId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const mayOrder = useCan('orders.write');
  const [ward, setWard] = useState('');
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState(firstId);
  const [tapped, setTapped] = useState<MarEntry>();
  // The round being worked on stays put, and moves on with the clock once the screen is left.
  useFocusEffect(useCallback(() => setChosenId(firstId), [firstId]));

  const { reading, residents, orders, rounds, shownId, followUps, stops } =
    useRound(ward, chosenId);
  const shown = rounds.find(({ id }) => id === shownId);
  const waiting = rounds.filter(
    ({ id, state }) =>
      id !== shownId && (state === 'overdue' || state === 'due'),
  );
  const found = search
    ? new Set(filterResidents(residents, { search }))
    : undefined;
  const wards = [
    ...wardOptions(placesOf(residents, 'ward')),
    ...(residents.some(({ status }) => status === 'homecare')
      ? [{ value: HOMECARE, label: t('residents.statuses.homecare') }]
      : []),
  ];
  const followUpOption = {
    value: FOLLOW_UPS,
    label: t('medication.round.followUps', { doses: followUps }),
  };
  const choices = [
    ...rounds.map(round => ({
      value: round.id,
      label: dotted(
        roundName(round),
        round.day !== today && format.nearDay(round.day),
      ),
    })),
    ...(followUps > 0 ? [followUpOption] : []),
  ];

  const openDose = useCallback(
    (entry: MarEntry) => {
      setChosenId(shownId);
      setTapped(entry);
    },
    [shownId],
  );
  const renderStop = useCallback(
    (stop: Stop) => <RoundStop stop={stop} onTap={openDose} />,
    [openDose],
  );

  const toolbar = (
    <>
      <FilterPills options={[]} value={ward} onChange={setWard}>
        {shownId ? (
          <SelectPill
            label={t('medication.round.choose')}
            options={choices}
            value={shownId}
            onChange={setChosenId}
          />
        ) : null}
        {(wards.length > 2 || ward !== '') && (
          <SelectPill
            label={t('residents.ward')}
            options={wards}
            value={ward}
            onChange={setWard}
          />
        )}
        {followUps > 0 && shownId !== FOLLOW_UPS && (
          <Pill
            role="button"
            label={followUpOption.label}
            onPress={() => setChosenId(FOLLOW_UPS)}
          />
        )}
      </FilterPills>
      {shown && <RoundProgress round={shown} />}
    </>
  );
  return (
    <Frame title={t('common.tabs.Round')} toolbar={toolbar}>
      <CardList
        key={`${shownId} ${ward}`}
        reading={reading}
        items={
          found ? stops.filter(({ resident }) => found.has(resident)) : stops
        }
        header={
          <>
            <RoundRows rounds={waiting} onOpen={setChosenId} />
            {(stops.length > STOPS_WORTH_SEARCHING || found) && (
              <SearchField
                label={t('residents.search')}
                value={search}
                onChange={setSearch}
              />
            )}
          </>
        }
        renderItem={renderStop}
        rowHeight={STOP_HEIGHT}
        empty={
          found ? (
            <EmptyState
              glyph={SearchX}
              title={t('residents.noMatch')}
              hint={t('residents.noMatchHint')}
            />
          ) : (
            <EmptyState
              glyph={PillGlyph}
              title={t('medication.round.none')}
              hint={t('medication.noDosesHint')}
            >
              {mayOrder && (
                <Button
                  label={t('medication.order.add')}
                  onPress={() => rootNavigation.navigate('AddOrder')}
                />
              )}
            </EmptyState>
          )
        }
      />
      {tapped && (
        <DoseSheet
          tapped={tapped}
          resident={residents.find(({ id }) => id === tapped.resident_id)}
          sources={orders}
          onClose={() => setTapped(undefined)}
        />
      )}
    </Frame>
  );
}

export function RoundScreen(): ReactElement {
  return <Round Frame={TabScreen} />;
}

/** Reached from Home and from alerts, also by the roles that have no Round tab. */
export function LinkedRoundScreen({
  route,
}: RouteProps<'MedicationRound'>): ReactElement {
  return <Round Frame={Screen} firstId={route.params.id} />;
}
