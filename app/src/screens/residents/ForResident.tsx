import {
  byRoom,
  filterResidents,
  type Resident,
} from '@santun/domain/residents';
import { partition } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident, useResidentsQuery } from '../../api/residents.ts';
import {
  Card,
  CardList,
  EmptyState,
  Loaded,
  Screen,
  SearchField,
} from '../../components/index.ts';
import { useOwnWard } from '../home/useOwnWard.ts';
import { ResidentIdentity } from './ResidentIdentity.tsx';

export function ResidentChooser({
  title,
  withFormer,
  header,
  onChoose,
}: {
  title: string;
  withFormer?: boolean;
  header?: ReactNode;
  onChoose: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useResidentsQuery();
  const [search, setSearch] = useState('');
  const ownWard = useOwnWard();
  const nearestFirst = useMemo(
    () =>
      partition(
        byRoom(reading.currentData ?? []),
        ({ ward }) => ward === ownWard,
      ).flat(),
    [reading.currentData, ownWard],
  );
  const current = filterResidents(nearestFirst, { search }).filter(
    ({ status }) => withFormer || status !== 'inactive',
  );
  return (
    <Screen
      title={title}
      subtitle={t('residents.choose')}
      toolbar={
        <SearchField
          label={t('residents.search')}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <CardList
        reading={reading}
        items={current}
        header={header}
        renderItem={resident => (
          <Card onPress={() => onChoose(resident.id)}>
            <ResidentIdentity resident={resident} />
          </Card>
        )}
        empty={
          <EmptyState
            glyph={search ? SearchX : Users}
            title={t(search ? 'residents.noMatch' : 'residents.none')}
            hint={t(search ? 'residents.noMatchHint' : 'residents.noneHint')}
          />
        }
      />
    </Screen>
  );
}

interface Props {
  title: string;
  residentId?: string;
  children: (resident: Resident) => ReactNode;
}

/** A screen about one resident. Opened from "+", with no id, it first asks who. */
export function ForResident({
  title,
  residentId,
  children,
}: Props): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const id = residentId ?? chosenId;
  const reading = useResident(id);
  if (!id) return <ResidentChooser title={title} onChoose={setChosenId} />;
  return (
    <Loaded key={id} reading={reading} screenTitle={title}>
      {children}
    </Loaded>
  );
}
