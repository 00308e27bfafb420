import { ok } from './api.ts';

export function fallFields(resident, occurred_at, overrides = {}) {
  return {
    kind: 'fall',
    resident_id: resident?.id,
    occurred_at,
    place: 'bathroom',
    harm: 'minor',
    circumstances: ['unwitnessed'],
    actions: ['checked'],
    ...overrides,
  };
}

export function addFall(person, resident, occurredAt, overrides = {}) {
  return ok(
    person.post('/incidents', fallFields(resident, occurredAt, overrides)),
  );
}
