import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Permission } from '@santun/domain/access';
import type { ParseKeys } from 'i18next';
import { createContext, type ComponentType } from 'react';
import type { Glyph } from '../components/index.ts';

export type TabParams = {
  Home: undefined;
  /** `id` is the resident open beside the list, on a wide screen. */
  Residents: { id?: string; tab?: string } | undefined;
  Round: undefined;
  Approvals: undefined;
  More: undefined;
};

/** Each area adds its screens to this. Parameters appear in URLs, so they are text and never personal. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };
export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** How far a person has come before they are inside a centre. */
export const STAGES = ['noServer', 'signedOut', 'noCentre'] as const;
export type Stage = (typeof STAGES)[number];

export interface Route<Name extends keyof StackParams> {
  component: ComponentType<RouteProps<Name>>;
  /** The address in a browser, under `/app/`. */
  path: string;
  /** The stage that the screen belongs to or, inside a centre, the permission that it needs. */
  access: Stage | Permission;
}

/** For navigating from outside a screen. */
export const rootNavigation = createNavigationContainerRef<StackParamList>();

export interface Shortcut {
  label: ParseKeys;
  glyph: Glyph;
  permission: Permission;
  open: () => void;
}

/** Everything that one area of the product adds to the app's frame. */
export interface Area {
  /** The first route of a stage is the one that the stage opens on. */
  routes: { [Name in keyof StackParams]?: Route<Name> };
  /** Rows under More. */
  menu?: (Shortcut & { group: 'care' | 'work' | 'centre' | 'account' })[];
  /** What "+" and Home offer. */
  quickActions?: Shortcut[];
  /** Mounted, unseen, for as long as someone is inside a centre. */
  Background?: ComponentType;
}

export type Shortcuts = Required<Pick<Area, 'menu' | 'quickActions'>>;

/** The shortcuts that the signed-in role may use. */
export const ShortcutsContext = createContext<Shortcuts>({
  menu: [],
  quickActions: [],
});
