import { beforeEach, expect, test } from 'vitest';
import { inboxOf, raiseAlert, summaryOf } from '../../test/alerts.ts';
import { addCentre, addMember, ok, startServer } from '../../test/index.ts';

const server = await startServer();

let centre, offDuty;
beforeEach(async () => {
  centre = await addCentre(server);
  offDuty = await addMember(server, centre.id, 'nurse', 'Grace Wong');
});

const raise = (overrides?) => raiseAlert(server, centre, overrides);

test('pages newest first with nothing skipped', async () => {
  const links = Array.from({ length: 60 }, (_, index) => `stock/${index}`);
  for (const link of links)
    await raise({ kind: 'low_stock', to: { users: [offDuty.id] }, link });
  const first = await ok(offDuty.get('/alerts'));
  const second = await ok(offDuty.get(`/alerts?cursor=${first.next}`));
  expect([...first.items, ...second.items].map(({ link }) => link)).toEqual(
    links.reverse(),
  );
  expect(second.next).toBeNull();
});

test("reading is one person's, and acknowledges nothing", async () => {
  for (let count = 0; count < 3; count++) await raise();
  const [{ id }] = await inboxOf(centre.nurse);
  await ok(centre.nurse.post(`/alerts/${id}/read`));
  expect((await summaryOf(centre.nurse)).unread).toBe(2);
  await ok(centre.nurse.post('/alerts/read'));
  const { unread, urgent } = await summaryOf(centre.nurse);
  expect([unread, urgent.length]).toEqual([0, 3]);
  expect((await summaryOf(offDuty)).unread).toBe(3);
});
