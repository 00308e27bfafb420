import { eq } from 'drizzle-orm';
import { memberships } from '../src/centres/centres.tables.ts';
import { ok } from './api.ts';

export const WEEK = '2027-03-01';

export const ask = (person, kind, payload) =>
  ok(person.post('/requests', { kind, payload }));

export const askLeave = (person, type, from, to = from) =>
  ask(person, 'leave', { type, from, to, reason: 'Private' });

/** What a centre's office does to its staff's weeks. */
export function officeOf(server, { id: centreId, admin }) {
  return {
    place: (person, day, kind, more = {}, planner = admin) =>
      planner.post('/shifts', { user_id: person.id, day, kind, ...more }),
    publish: (week = WEEK) => ok(admin.post('/roster/publish', { week })),
    approve: ({ id }) => ok(admin.post(`/requests/${id}/approve`, {})),
    deactivate: ({ id }) =>
      server.asSystem(centreId, ({ db }) =>
        db
          .update(memberships)
          .set({ active: false })
          .where(eq(memberships.user_id, id)),
      ),
  };
}
