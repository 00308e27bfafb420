import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import {
  filterResidents,
  placesOf,
  RESIDENT_STATUSES,
  type Resident,
  type ResidentFilter,
} from '@santun/domain/residents';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  FilterPills,
  optionsOf,
  SearchField,
  SelectPill,
  StatusStripContext,
} from '../../components/index.ts';
import { rootNavigation, type TabParams } from '../../navigation/routes.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useCan } from '../../redux/hooks.ts';
import { themedStyles, useIsWide } from '../../theme/index.ts';
import { ResidentIdentity, ResidentStatusPills } from './ResidentIdentity.tsx';
import { ResidentDetail } from './ResidentScreen.tsx';

type Props = BottomTabScreenProps<TabParams, 'Residents'>;

function ResidentList({
  openId,
  onOpen,
}: {
  openId?: string;
  onOpen: (resident: Resident) => void;
}): ReactElement {
  const { t } = useTranslation();
  const canAdd = useCan('residents.write');
  const reading = useResidentsQuery();
  const everyone = useMemo(
    () => reading.currentData ?? [],
    [reading.currentData],
  );
  const [filter, setFilter] = useState<Required<ResidentFilter>>({
    search: '',
    ward: '',
    floor: '',
    status: '',
  });
  const matching = useMemo(
    () => filterResidents(everyone, filter),
    [everyone, filter],
  );
  const bind = (
    name: keyof ResidentFilter,
  ): { value: string; onChange: (value: string) => void } => ({
    value: filter[name],
    onChange: value => setFilter({ ...filter, [name]: value }),
  });
  const all = { value: '', label: t('common.all') };

  return (
    <TabScreen
      title={t('common.tabs.Residents')}
      toolbar={
        <>
          <SearchField label={t('residents.search')} {...bind('search')} />
          <FilterPills
            options={[
              all,
              ...optionsOf(RESIDENT_STATUSES, status =>
                t(`residents.statuses.${status}`),
              ),
            ]}
            {...bind('status')}
          >
            <SelectPill
              label={t('residents.ward')}
              options={[all, ...optionsOf(placesOf(everyone, 'ward'))]}
              {...bind('ward')}
            />
            <SelectPill
              label={t('residents.floor')}
              options={[all, ...optionsOf(placesOf(everyone, 'floor'))]}
              {...bind('floor')}
            />
          </FilterPills>
        </>
      }
      footer={
        canAdd && (
          <Button
            label={t('residents.add')}
            onPress={() => rootNavigation.navigate('AddResident')}
          />
        )
      }
    >
      <CardList
        reading={reading}
        items={matching}
        renderItem={resident => (
          <Card
            selected={resident.id === openId}
            onPress={() => onOpen(resident)}
          >
            <ResidentIdentity resident={resident}>
              <ResidentStatusPills resident={resident} />
            </ResidentIdentity>
          </Card>
        )}
        empty={
          everyone.length > 0 ? (
            <EmptyState
              glyph={SearchX}
              title={t('residents.noMatch')}
              hint={t('residents.noMatchHint')}
            />
          ) : (
            <EmptyState
              glyph={Users}
              title={t('residents.none')}
              hint={t(canAdd ? 'residents.noneHintAdd' : 'residents.noneHint')}
            />
          )
        }
      />
    </TabScreen>
  );
}

export function ResidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<Props['navigation']>();
  const { id, tab } = useRoute<Props['route']>().params ?? {};
  if (!useIsWide())
    return (
      <ResidentList
        onOpen={resident =>
          rootNavigation.navigate('Resident', { id: resident.id })
        }
      />
    );
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <ResidentList
          openId={id}
          onOpen={resident => navigation.setParams({ id: resident.id })}
        />
      </View>
      <View style={styles.detail}>
        <StatusStripContext value={null}>
          {id ? (
            <ResidentDetail
              isPane
              key={id}
              id={id}
              tab={tab}
              onTab={next => navigation.setParams({ tab: next })}
            />
          ) : (
            <EmptyState
              glyph={Users}
              title={t('residents.choose')}
              hint={t('residents.chooseHint')}
            />
          )}
        </StatusStripContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 400, borderRightWidth: 1, borderColor: colours.hairline },
  detail: { flex: 1, justifyContent: 'center' },
}));
