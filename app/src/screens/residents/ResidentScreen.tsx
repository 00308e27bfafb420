import type { Resident } from '@santun/domain/residents';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../api/residents.ts';
import { Loaded, optionsOf, Screen, TabStrip } from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { CarePlanTab } from '../care-plans/CarePlanTab.tsx';
import { DailyCareTab } from '../daily-care/DailyCareTab.tsx';
import { IncidentsTab } from '../incidents/IncidentsTab.tsx';
import { MarTab } from '../medication/MarTab.tsx';
import { NotesTab } from '../notes/NotesTab.tsx';
import { ResidentPrintButton } from '../printouts/PrintButton.tsx';
import { VitalsTab } from '../vitals/VitalsTab.tsx';
import { ProfileTab } from './ProfileTab.tsx';
import { whereabouts } from './ResidentIdentity.tsx';

const TAB_NAMES = [
  'profile',
  'vitals',
  'mar',
  'notes',
  'plan',
  'care',
  'incidents',
] as const;
export type ResidentTab = (typeof TAB_NAMES)[number];

const TABS: Record<ResidentTab, ComponentType<{ resident: Resident }>> = {
  profile: ProfileTab,
  vitals: VitalsTab,
  mar: MarTab,
  notes: NotesTab,
  plan: CarePlanTab,
  care: DailyCareTab,
  incidents: IncidentsTab,
};

interface Props {
  id: string;
  tab?: string;
  onTab: (tab: ResidentTab) => void;
  isPane?: boolean;
}

export function ResidentDetail({
  id,
  tab,
  onTab,
  isPane,
}: Props): ReactElement {
  const { t } = useTranslation();
  const openTab = TAB_NAMES.find(name => name === tab) ?? 'profile';
  const Tab = TABS[openTab];
  return (
    <Loaded
      reading={useResident(id)}
      screenTitle={isPane ? undefined : t('residents.resident')}
    >
      {resident => (
        <Screen
          isPane={isPane}
          title={resident.name}
          subtitle={whereabouts(resident)}
          actions={<ResidentPrintButton resident={resident} />}
          toolbar={
            <TabStrip
              options={optionsOf(TAB_NAMES, name =>
                t(`residents.tabs.${name}`),
              )}
              value={openTab}
              onChange={onTab}
            />
          }
        >
          <Tab resident={resident} />
        </Screen>
      )}
    </Loaded>
  );
}

export function ResidentScreen({
  route,
  navigation,
}: RouteProps<'Resident'>): ReactElement {
  return (
    <ResidentDetail
      key={route.params.id}
      {...route.params}
      onTab={tab => navigation.setParams({ tab })}
    />
  );
}
