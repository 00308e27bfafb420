import { minutesBetween, type Instant } from '../time/index.ts';
import type { AlertProgress } from './alert.ts';
import { ESCALATION_MINUTES } from './kinds.ts';

/** The latest alert about a record, as its author may see it. */
export interface AlertResponse {
  alert: AlertProgress | null;
  /** True while a nurse who got the alert has the app open. */
  nurse_connected: boolean;
}

type ResponseState =
  'acknowledged' | 'sending' | 'waiting' | 'offline' | 'noNurse' | 'unanswered';

/** What to tell whoever recorded a flagged reading or an incident. Undefined: there is nothing to tell. */
export function responseStateOf(
  response: AlertResponse | undefined,
  phone: { isOnline: boolean; isQueued: boolean; now: Instant },
): ResponseState | undefined {
  if (!phone.isQueued && response?.alert?.acknowledged_at)
    return 'acknowledged';
  if (!phone.isOnline) return 'offline';
  if (phone.isQueued) return 'sending';
  if (!response?.alert) return undefined;
  if (!response.nurse_connected) return 'noNurse';
  const waited = minutesBetween(response.alert.created_at, phone.now);
  return waited < ESCALATION_MINUTES ? 'waiting' : 'unanswered';
}
