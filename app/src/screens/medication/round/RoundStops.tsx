import {
  inMarOrder,
  type MarEntry,
  type RoundSummary,
} from '@santun/domain/medication';
import { filterResidents, type Resident } from '@santun/domain/residents';
import { isEqual } from 'es-toolkit';
import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../../api/reading.ts';
import {
  Button,
  CardList,
  EmptyState,
  SearchField,
} from '../../../components/index.ts';
import { rootNavigation } from '../../../navigation/routes.ts';
import { useCan } from '../../../redux/hooks.ts';
import { ResidentIdentity } from '../../residents/ResidentIdentity.tsx';
import { DoseRows } from '../doses/DoseRows.tsx';
import { RoundRows } from './RoundRows.tsx';
import { useShownRound } from './useRound.ts';

// A shorter round is quicker to scroll than to search.
const STOPS_WORTH_SEARCHING = 15;
const STOP_HEIGHT = 200;

interface Props {
  ward: string;
  onChoose: (id: string) => void;
  onTap: (entry: MarEntry) => void;
}

/** It finds its own doses, so that the list is not drawn again when they change. */
function StopCard({
  resident,
  onTap,
}: Pick<Props, 'onTap'> & { resident: Resident }): ReactElement | undefined {
  const stop = useShownRound().stops.find(({ id }) => id === resident.id);
  const heading = useMemo(
    () => <ResidentIdentity resident={resident} />,
    [resident],
  );
  return useMemo(
    () =>
      stop && (
        <DoseRows
          heading={heading}
          resident={stop.resident}
          sources={stop.sources}
          entries={inMarOrder(stop.entries)}
          onTap={onTap}
        />
      ),
    [stop, heading, onTap],
  );
}

function NoStops({ isSearching }: { isSearching: boolean }): ReactElement {
  const { t } = useTranslation();
  const mayOrder = useCan('orders.write');
  return isSearching ? (
    <EmptyState
      glyph={SearchX}
      title={t('residents.noMatch')}
      hint={t('residents.noMatchHint')}
    />
  ) : (
    <EmptyState
      glyph={Pill}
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
  );
}

interface ListProps extends Omit<Props, 'ward'> {
  reading: Reading<unknown>;
  residents: Resident[];
  otherRounds: RoundSummary[];
  search: string;
  onSearch: (search: string) => void;
}

const StopList = memo(function StopList({
  reading,
  residents,
  otherRounds,
  search,
  onSearch,
  onChoose,
  onTap,
}: ListProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = search !== '';
  return (
    <CardList
      reading={reading}
      items={filterResidents(residents, { search })}
      header={
        <>
          <RoundRows rounds={otherRounds} onOpen={onChoose} />
          {(residents.length > STOPS_WORTH_SEARCHING || isSearching) && (
            <SearchField
              label={t('residents.search')}
              value={search}
              onChange={onSearch}
            />
          )}
        </>
      }
      renderItem={useCallback(
        (resident: Resident) => (
          <StopCard resident={resident} onTap={onTap} />
        ),
        [onTap],
      )}
      rowHeight={STOP_HEIGHT}
      empty={<NoStops isSearching={isSearching} />}
    />
  );
}, isEqual);

/** A card for each resident on the round, under any other round that waits. */
export function RoundStops({ ward, ...handlers }: Props): ReactElement {
  const { reading, rounds, shownId, stops } = useShownRound();
  const [search, setSearch] = useState('');
  return (
    <StopList
      key={`${shownId} ${ward}`}
      {...handlers}
      reading={reading}
      residents={stops.map(({ resident }) => resident)}
      otherRounds={rounds.filter(
        ({ id, state }) =>
          id !== shownId && (state === 'overdue' || state === 'due'),
      )}
      search={search}
      onSearch={setSearch}
    />
  );
}
