import { memoize } from 'es-toolkit';
import type { InferType } from 'yup';
import {
  choice,
  day,
  pageQuerySchema,
  text,
  uuid,
  type Page,
} from '../core/index.ts';
import { LANGUAGES, translate } from '../text/index.ts';
import type { Instant } from '../time/index.ts';
import {
  AUDIT_ACTIONS,
  AUDIT_KINDS,
  sentenceFor,
  type AuditAction,
} from './actions.ts';
import type { AuditFact } from './facts.ts';

export const auditSearchSchema = pageQuerySchema.shape({
  /** In the centre's days, both included. */
  from: day(),
  to: day(),
  /** Who acted. */
  user_id: uuid(),
  kind: choice(AUDIT_KINDS),
  resident_id: uuid(),
  words: text(100),
});
export type AuditSearch = InferType<typeof auditSearchSchema>;

export interface AuditEntry {
  id: string;
  at: Instant;
  action: AuditAction;
  /** Null when the system acted. */
  actor_name: string | null;
  resident_id: string | null;
  resident_name: string | null;
  /** The member of staff whom it was about. */
  person_name: string | null;
  /** The drug, product, goal or such. */
  item: string | null;
  facts: AuditFact[];
}

/** A page can be short, or empty, and still have a `next`: one request searches only so far. */
export interface AuditPage extends Page<AuditEntry> {
  searched_to: Instant | null;
}

const NO_NAMES = { who: '', resident: '', person: '', item: '' };

/** The actions whose sentence holds this word in any language. */
export function actionsSaying(word: string): AuditAction[] {
  return AUDIT_ACTIONS.filter(action =>
    wordingOf(action).includes(word.toLowerCase()),
  );
}

const wordingOf = memoize((action: AuditAction) =>
  LANGUAGES.map(language => translate(sentenceFor(action, NO_NAMES), language))
    .join(' ')
    .toLowerCase(),
);
