/** What can change under an open screen. The app caches its reads by these. */
export const TOPICS = [
  'alerts',
  'attendance',
  'carePlans',
  'centres',
  'channels',
  'controlledDrugs',
  'dailyCare',
  'enquiries',
  'handovers',
  'heldWrites',
  'incidents',
  'mar',
  'medications',
  'notes',
  'payslips',
  'products',
  'requests',
  'residents',
  'shifts',
  'staff',
  'vitals',
  'workCalendar',
] as const;
export type Topic = (typeof TOPICS)[number];

/** One message on the socket, in either direction. */
export interface Frame<Data = unknown> {
  event: string;
  data: Data;
}

/** The data of a `changed` frame. It names a record and never holds one. */
export interface Change {
  centre_id: string;
  topic: Topic;
  /** The record that changed, or the resident whose records did. */
  id?: string;
}

/** The socket's close code for a token that has expired or been ended. */
export const SOCKET_UNAUTHORISED = 4401;

/** The socket's close code for too many sockets or frames. */
export const SOCKET_TOO_OFTEN = 4429;
