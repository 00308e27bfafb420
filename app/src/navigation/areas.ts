import { can, type Permission, type Role } from '@santun/domain/access';
import type { ComponentType } from 'react';
import { accounts } from '../screens/accounts/area.ts';
import { alerts } from '../screens/alerts/area.ts';
import { analytics } from '../screens/analytics/area.ts';
import { attendance } from '../screens/attendance/area.ts';
import { audit } from '../screens/audit/area.ts';
import { carePlans } from '../screens/care-plans/area.ts';
import { controlledDrugs } from '../screens/controlled-drugs/area.ts';
import { dailyCare } from '../screens/daily-care/area.ts';
import { enquiries } from '../screens/enquiries/area.ts';
import { handover } from '../screens/handover/area.ts';
import { imports } from '../screens/imports/area.ts';
import { incidents } from '../screens/incidents/area.ts';
import { inventory } from '../screens/inventory/area.ts';
import { leave } from '../screens/leave/area.ts';
import { medication } from '../screens/medication/area.ts';
import { messages } from '../screens/messages/area.ts';
import { notes } from '../screens/notes/area.ts';
import { payslips } from '../screens/payslips/area.ts';
import { printouts } from '../screens/printouts/area.ts';
import { requests } from '../screens/requests/area.ts';
import { residents } from '../screens/residents/area.ts';
import { roster } from '../screens/roster/area.ts';
import { staff } from '../screens/staff/area.ts';
import { sync } from '../screens/sync/area.ts';
import { vitals } from '../screens/vitals/area.ts';
import { wardPhone } from '../screens/ward-phone/area.ts';
import {
  STAGES,
  type Area,
  type Route,
  type Shortcut,
  type Shortcuts,
  type StackParams,
  type Stage,
} from './routes.ts';

/** In the order in which their shortcuts are offered. */
export const AREAS: Area[] = [
  vitals,
  dailyCare,
  notes,
  medication,
  handover,
  controlledDrugs,
  carePlans,
  residents,
  enquiries,
  inventory,
  analytics,
  incidents,
  attendance,
  roster,
  leave,
  requests,
  payslips,
  messages,
  alerts,
  staff,
  printouts,
  imports,
  audit,
  sync,
  accounts,
  wardPhone,
];

export type NamedRoute = Omit<Route<never>, 'component'> & {
  name: keyof StackParams;
  component: ComponentType;
};

const isStage = (access: Stage | Permission): access is Stage =>
  STAGES.includes(access as Stage);

/** The screens of a role inside a centre or, with no role, of the stage before it. */
export function routesFor(stage: Stage, role: Role | undefined): NamedRoute[] {
  const routes = AREAS.flatMap(area =>
    Object.entries(area.routes).map(
      ([name, route]) => ({ ...route, name }) as NamedRoute,
    ),
  );
  return routes.filter(({ access }) =>
    role ? !isStage(access) && can(role, access) : access === stage,
  );
}

export function shortcutsFor(role: Role | undefined): Shortcuts {
  const isAllowed = ({ permission }: Shortcut): boolean =>
    role !== undefined && can(role, permission);
  return {
    menu: AREAS.flatMap(({ menu = [] }) => menu).filter(isAllowed),
    quickActions: AREAS.flatMap(({ quickActions = [] }) => quickActions).filter(
      isAllowed,
    ),
  };
}
