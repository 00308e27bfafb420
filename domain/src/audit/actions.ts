import { audit as words } from '../text/en/audit.ts';
import { message, type Message } from '../text/index.ts';

type Sentences = typeof words.actions;

/** What an action is done to. */
export type AuditNoun = keyof Sentences;

/** `noun.verb`. An action exists only by having its sentence, which every language must then have. */
export type AuditAction = {
  [Noun in AuditNoun]: `${Noun}.${keyof Sentences[Noun] & string}`;
}[AuditNoun];

export const AUDIT_ACTIONS = Object.entries(words.actions).flatMap(
  ([noun, verbs]) =>
    Object.keys(verbs).map(verb => `${noun}.${verb}` as AuditAction),
);

export const AUDIT_KINDS = [
  'residents',
  'medication',
  'care',
  'incidents',
  'transfers',
  'staff',
  'roster',
  'requests',
  'stock',
  'centre',
] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

const KINDS: Record<AuditNoun, AuditKind> = {
  resident: 'residents',
  medication: 'medication',
  dose: 'medication',
  drugEntry: 'medication',
  vitals: 'care',
  notes: 'care',
  dailyCare: 'care',
  careTargets: 'care',
  carePlan: 'care',
  careTask: 'care',
  handover: 'care',
  heldWrite: 'care',
  incidents: 'incidents',
  alert: 'incidents',
  printout: 'transfers',
  residents: 'transfers',
  products: 'transfers',
  timesheet: 'transfers',
  staff: 'staff',
  invitation: 'staff',
  payslip: 'staff',
  attendance: 'roster',
  shift: 'roster',
  roster: 'roster',
  presets: 'roster',
  request: 'requests',
  absence: 'requests',
  leaveBalance: 'requests',
  product: 'stock',
  stock: 'stock',
  enquiry: 'residents',
  centre: 'centre',
  channel: 'centre',
  holidays: 'centre',
  leavePolicy: 'centre',
};

export const nounOf = (action: AuditAction): AuditNoun =>
  action.slice(0, action.indexOf('.')) as AuditNoun;

export const kindOf = (action: AuditAction): AuditKind => KINDS[nounOf(action)];

export const sentenceFor = (
  action: AuditAction,
  names: Record<'who' | 'resident' | 'person' | 'item', string>,
): Message => message(`audit.actions.${action}`, names);
