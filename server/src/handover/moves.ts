import { wardOf } from '@santun/domain/handover';
import type { Resident } from '@santun/domain/residents';
import type { Instant } from '@santun/domain/time';
import { and, desc, eq, gte } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { auditEvents, isOfProfile } from '../audit/audit.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';

type Placed = Pick<Resident, 'id' | 'status' | 'ward'>;

/** A resident's passing from one ward's handover to another's. */
export interface Move {
  id: string;
  resident_id: string;
  at: Instant;
  by: string | null;
  from: string;
  to: string;
}

/** Oldest first. A profile holds only the present ward, so this works back through its edits. */
export async function movesSince(
  { db }: CentreScope,
  since: Instant,
  residents: Placed[],
): Promise<Move[]> {
  const { id, subject_id, at, actor, action, detail } = auditEvents;
  const edits = await db
    .select({
      id,
      at,
      detail,
      resident_id: subject_id,
      by: nameOf<string | null>(actor),
    })
    .from(auditEvents)
    .where(
      and(
        isOfProfile(auditEvents),
        eq(action, 'resident.edit'),
        gte(at, since),
      ),
    )
    .orderBy(desc(at));
  const places = new Map(residents.map(resident => [resident.id, resident]));
  const moves: Move[] = [];
  for (const { detail, ...edit } of edits) {
    const after = places.get(edit.resident_id);
    if (!after) continue;
    const before = { ...after, ...(detail as { before: object }).before };
    places.set(edit.resident_id, before);
    const [from, to] = [wardOf(before), wardOf(after)];
    if (from !== to) moves.unshift({ ...edit, from, to });
  }
  return moves;
}
