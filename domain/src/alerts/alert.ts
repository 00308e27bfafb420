import { isUuid } from '../core/index.ts';
import type { Instant } from '../time/index.ts';
import type { AlertKind } from './kinds.ts';
import type { AlertWording } from './wording.ts';

/** What has become of an alert, for everyone who got it. */
export interface AlertProgress {
  id: string;
  created_at: Instant;
  escalated_at: Instant | null;
  acknowledged_at: Instant | null;
  acknowledged_by_name: string | null;
}

/** An alert in one person's inbox. */
export interface Alert extends AlertProgress {
  kind: AlertKind;
  wording: AlertWording;
  link: string;
  subject_id: string | null;
  read_at: Instant | null;
}

export interface AlertSummary {
  unread: number;
  /** The person's clinical alerts that nobody has acknowledged, newest first. */
  urgent: Alert[];
}

/** The data of an `alert` frame and of a push. It holds nothing of the record. */
export type AlertNotice = {
  alert_id: string;
  centre_id: string;
  kind: AlertKind;
};

/** A push vendor may also carry messages that are not ours. */
export function isAlertNotice(
  data: Record<string, string>,
): data is AlertNotice {
  return isUuid(data.alert_id) && isUuid(data.centre_id);
}
