import { randomUUID } from 'node:crypto';
import { ok } from './api.ts';

export const AS_NEEDED = {
  drug: 'Paracetamol',
  dose: '1 g',
  pattern: 'as_needed',
  indication: 'Pain',
  min_gap_hours: 4,
  max_per_day: 2,
};

export function orderFields(overrides = {}) {
  return {
    drug: 'Amlodipine',
    dose: '5 mg',
    route: 'oral',
    times: ['08:00'],
    start: '2027-03-01',
    ...overrides,
  };
}

export function addOrder(nurse, resident, overrides = {}) {
  return ok(
    nurse.post(`/residents/${resident.id}/medications`, orderFields(overrides)),
  );
}

export async function marOf(person, resident, date = '') {
  return (await ok(person.get(`/residents/${resident.id}/mar?date=${date}`)))
    .items;
}

export async function alertsAbout(person, subjectId) {
  const { items } = await ok(person.get('/alerts'));
  return items.filter(({ subject_id }) => subject_id === subjectId);
}

export function recordDose(person, { id }, body = {}) {
  return person.post(`/mar/${id}/records`, {
    id: randomUUID(),
    status: 'given',
    ...body,
  });
}

export async function concernsTold(person, { id }) {
  return (await alertsAbout(person, id)).flatMap(({ wording }) =>
    wording.facts.map(({ key }) => key.split('.').at(-1)),
  );
}
