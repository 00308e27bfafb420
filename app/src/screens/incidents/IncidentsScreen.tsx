import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  optionsOf,
  Panes,
  Screen,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useIsWide } from '../../theme/index.ts';
import {
  IncidentList,
  LISTED_STATES,
  type ListedState,
} from './IncidentList.tsx';
import { IncidentDetail } from './IncidentScreen.tsx';

export function IncidentsScreen({
  route,
  navigation,
}: RouteProps<'Incidents'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [state, setState] = useState<ListedState | undefined>('open');
  const openId = isWide ? route.params?.id : undefined;
  const list = (
    <Screen
      title={t('incidents.title')}
      toolbar={
        <FilterPills
          options={[
            ...optionsOf(LISTED_STATES, name => t(`incidents.filters.${name}`)),
            { value: undefined, label: t('common.all') },
          ]}
          value={state}
          onChange={setState}
        />
      }
    >
      <IncidentList
        state={state}
        openId={openId}
        onOpen={id =>
          isWide
            ? navigation.setParams({ id })
            : navigation.navigate('Incident', { id })
        }
      />
    </Screen>
  );
  if (!isWide) return list;
  return (
    <Panes list={list}>
      {openId ? (
        <IncidentDetail key={openId} id={openId} isPane />
      ) : (
        <EmptyState
          glyph={Siren}
          title={t('incidents.choose')}
          hint={t('incidents.chooseHint')}
        />
      )}
    </Panes>
  );
}
