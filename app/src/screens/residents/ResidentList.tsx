import {
  filterResidents,
  RESIDENT_STATUSES,
  type Resident,
  type ResidentFilter,
} from '@santun/domain/residents';
import { partition } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  optionsOf,
  Row,
  SearchField,
  SelectPill,
  Typography,
} from '../../components/index.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { ImportButton, SpreadsheetButton } from '../imports/ListActions.tsx';
import { ResidentIdentity, ResidentStatusPills } from './ResidentIdentity.tsx';
import { usePlaces } from './usePlaces.ts';

type Filter = Required<ResidentFilter>;

const NO_FILTER: Filter = { search: '', ward: '', floor: '', status: '' };

function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = {
    ward: optionsOf(usePlaces('ward')),
    floor: optionsOf(usePlaces('floor'), floor =>
      /^\w{1,2}$/.test(floor) ? t('residents.floorNamed', { floor }) : floor,
    ),
    status: optionsOf([...RESIDENT_STATUSES, 'away'] as const, status =>
      t(`residents.statuses.${status}`),
    ),
  };
  return (
    <>
      <SearchField
        label={t('residents.search')}
        value={filter.search}
        onChange={search => onChange({ ...filter, search })}
      />
      <Row wrap gap={0} style={{ columnGap: space.sm }}>
        {(['ward', 'floor', 'status'] as const).map(name => (
          <SelectPill
            key={name}
            label={t(`residents.${name}`)}
            options={[{ value: '', label: t('common.all') }, ...options[name]]}
            value={filter[name]}
            onChange={value => onChange({ ...filter, [name]: value })}
          />
        ))}
      </Row>
    </>
  );
}

export function ResidentList({
  openId,
  onOpen,
}: {
  openId?: string;
  onOpen: (resident: Resident) => void;
}): ReactElement {
  const { t } = useTranslation();
  const canAdd = useCan('residents.write');
  const reading = useResidentsQuery();
  const everyone = reading.currentData;
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  const currentFirst = useMemo(
    () =>
      partition(
        filterResidents(everyone ?? [], applied),
        ({ status }) => status !== 'inactive',
      ).flat(),
    [everyone, applied],
  );
  const renderResident = useCallback(
    (resident: Resident) => (
      <Card selected={resident.id === openId} onPress={() => onOpen(resident)}>
        <ResidentIdentity resident={resident}>
          <ResidentStatusPills resident={resident} />
        </ResidentIdentity>
      </Card>
    ),
    [openId, onOpen],
  );

  return (
    <TabScreen
      title={t('common.tabs.Residents')}
      toolbar={<Filters filter={filter} onChange={setFilter} />}
      footer={
        canAdd && (
          <Row>
            <Button
              grow
              label={t('residents.add')}
              onPress={() => rootNavigation.navigate('AddResident')}
            />
            <SpreadsheetButton list="residents" />
          </Row>
        )
      }
    >
      <CardList
        // Another filter starts again from the top. Further letters of a search do not.
        key={JSON.stringify({ ...applied, search: applied.search !== '' })}
        reading={reading}
        items={currentFirst}
        header={
          currentFirst.length > 0 && (
            <Typography variant="label" ink="muted" aria-live="polite">
              {t('residents.count', { count: currentFirst.length })}
            </Typography>
          )
        }
        renderItem={renderResident}
        rowHeight={130}
        empty={
          everyone?.length ? (
            <EmptyState
              glyph={SearchX}
              title={t('residents.noMatch')}
              hint={t('residents.noMatchHint')}
            >
              <Button
                compact
                variant="secondary"
                label={t('residents.clearFilters')}
                onPress={() => setFilter(NO_FILTER)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              glyph={Users}
              title={t('residents.none')}
              hint={t(canAdd ? 'residents.noneHintAdd' : 'residents.noneHint')}
            >
              {canAdd && <ImportButton list="residents" />}
            </EmptyState>
          )
        }
      />
    </TabScreen>
  );
}
