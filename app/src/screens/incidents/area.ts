import Siren from 'lucide-react-native/icons/siren';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AmendIncidentScreen } from './AmendIncidentScreen.tsx';
import { IncidentScreen } from './IncidentScreen.tsx';
import { IncidentsScreen } from './IncidentsScreen.tsx';
import { IncidentPhotoScreen } from './Photos.tsx';
import { ReportIncidentScreen } from './ReportIncidentScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    /** `id` is the report open beside the list, on a wide screen. */
    Incidents: { id?: string } | undefined;
    ReportIncident: { resident?: string; fix?: string } | undefined;
    Incident: { id: string };
    AmendIncident: { id: string; fix?: string };
    IncidentPhoto: { id: string };
  }
}

export const incidents: Area = {
  routes: {
    Incidents: {
      component: IncidentsScreen,
      path: 'incidents',
      access: 'residents.read',
    },
    ReportIncident: {
      component: ReportIncidentScreen,
      path: 'incidents/new',
      access: 'incidents.report',
    },
    Incident: {
      component: IncidentScreen,
      path: 'incidents/:id',
      access: 'residents.read',
    },
    AmendIncident: {
      component: AmendIncidentScreen,
      path: 'incidents/:id/amend',
      access: 'incidents.report',
    },
    IncidentPhoto: {
      component: IncidentPhotoScreen,
      path: 'incident-photos/:id',
      access: 'residents.read',
    },
  },
  menu: [
    {
      group: 'care',
      label: 'incidents.title',
      glyph: Siren,
      permission: 'residents.read',
      open: () => rootNavigation.navigate('Incidents'),
    },
  ],
  quickActions: [
    {
      label: 'incidents.report',
      glyph: Siren,
      permission: 'incidents.report',
      open: () => rootNavigation.navigate('ReportIncident'),
    },
  ],
};
