import { found } from '@santun/server/platform/database/queries';
import { heldWrites } from '@santun/server/sync/sync.tables';
import type { SampleHome } from './home.ts';

const NOTE = 'Slept through the night. Asked for warm water at five.';

/** A note that its author's phone could no longer send, left for a nurse to review. */
export async function addHeldWrite(home: SampleHome): Promise<void> {
  const resident = found(home.residents);
  const author = found(home.everyone('caregiver').slice(-1));
  await home.scope.db.insert(heldWrites).values({
    centre_id: home.centre.id,
    author: author.id,
    author_role: author.role,
    acted_at: home.at(1, '06:40'),
    title: `Note for ${resident.name}`,
    detail: NOTE,
    url: `/residents/${resident.id}/notes`,
    body: { type: 'clinical', body: NOTE },
  });
}
