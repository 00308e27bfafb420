import { boolean, type InferType } from 'yup';
import { can, type Permission, type Role } from '../access/index.ts';
import { choice, record, text } from '../core/index.ts';
import { ALERT_GROUPS, type AlertGroup } from './kinds.ts';

const RECEIVED_WITH: Record<AlertGroup, Permission> = {
  clinical: 'alerts.acknowledge',
  reviews: 'alerts.acknowledge',
  requests: 'own.work',
  stock: 'stock.write',
  roster: 'roster.read',
  payslips: 'own.work',
};

export function alertGroupsFor(role: Role): AlertGroup[] {
  return ALERT_GROUPS.filter(group => can(role, RECEIVED_WITH[group]));
}

export function canMute(
  group: AlertGroup,
  { role, isOnShift }: { role: Role; isOnShift: boolean },
): boolean {
  return !(group === 'clinical' && role === 'nurse' && isOnShift);
}

export const preferenceChangeSchema = record({
  group: choice(ALERT_GROUPS).required(),
  muted: boolean().required(),
});
export type PreferenceChange = InferType<typeof preferenceChangeSchema>;

export interface AlertPreference extends PreferenceChange {
  can_mute: boolean;
}

const LONGEST_TOKEN = 2000;
const pushToken = text(LONGEST_TOKEN).matches(/^[ -~]*$/);

/** The token goes by either name. An empty one ends the pushes. */
export const pushTokenSchema = record({
  push_token: pushToken,
  token: pushToken.when('push_token', {
    is: undefined,
    then: token => token.defined(),
  }),
});
export type PushTokenChange = InferType<typeof pushTokenSchema>;
