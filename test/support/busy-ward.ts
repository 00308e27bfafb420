import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { openDriver } from '@santun/server/platform/database/database';
import { rowsOf } from '@santun/server/platform/database/queries';
import { Log } from '@santun/server/platform/log';
import { Settings } from '@santun/server/platform/settings';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { addResident, ok, signIn } from '../../server/test/index.ts';
import { addOrder, AS_NEEDED } from '../../server/test/medication.ts';

const WRITERS = 8;
const ORDERS = 40;

/** The rows that each kind of write must leave exactly once, by the write's id. */
const TRACES = {
  dose: ['select id from dose_records'],
  reading: [
    'select id from vital_readings',
    `select subject_id as id from alerts where kind = 'vitals_flagged'`,
  ],
  note: ['select id from notes'],
  movement: ['select id from stock_movements'],
};

/**
 * Writers that never pause. Like the app's queue, each sends a write again until
 * it is confirmed, and never afterwards, so a confirmed write that is lost stays lost.
 */
export async function startBusyWard(urls: string[], centre) {
  const everywhere = ({ email }) =>
    Promise.all(urls.map(url => signIn(url, email, centre.id)));
  const nurses = await everywhere(centre.nurse);
  const admins = await everywhere(centre.admin);
  const resident = await addResident({ admin: admins[0] });
  const orders = await Promise.all(
    range(ORDERS).map(() =>
      addOrder(nurses[0], resident, {
        ...AS_NEEDED,
        start: new Date().toISOString().slice(0, 10),
      }),
    ),
  );
  const product = await ok(
    admins[0].post('/products', {
      sku: 'GLV-M',
      name: 'Gloves',
      category: 'consumable',
      unit: 'box',
      qty: 0,
      reorder_level: 0,
      unit_cost: 1,
      unit_price: 2,
    }),
  );
  const writesAt = (count: number) =>
    Object.entries({
      dose: [
        nurses,
        `/medications/${orders[count % ORDERS].id}/doses`,
        { reason: 'Knee pain', override_reason: 'Doctor agreed' },
      ],
      reading: [nurses, `/residents/${resident.id}/vitals`, { spo2: 89 }],
      note: [
        nurses,
        `/residents/${resident.id}/notes`,
        { type: 'clinical', body: 'Slept well' },
      ],
      movement: [
        admins,
        `/products/${product.id}/movements`,
        { delta: 1, reason: 'receive' },
      ],
    });

  const confirmed = [];
  /** How often each status came back. With no reply it is 0. */
  const replies = {};
  let [isFinishing, isAbandoned] = [false, false];
  onTestFinished(() => void (isAbandoned = true));

  async function keepWriting(writer: number) {
    let [id, writes] = [randomUUID(), writesAt(writer)];
    for (let turn = 0; !isAbandoned; turn++) {
      const [kind, [senders, path, body]] = writes[writer % writes.length];
      const { status } = await senders[turn % senders.length]
        .post(path, { ...body, id })
        .catch(() => ({ status: 0 }));
      replies[status] = (replies[status] ?? 0) + 1;
      if (status === 201) {
        confirmed.push({ kind, id });
        [id, writes] = [randomUUID(), writesAt(confirmed.length)];
        if (isFinishing) return;
      } else if (status === 0 || status === 503) await setTimeout(500);
      else return;
    }
  }
  const writers = range(WRITERS).map(keepWriting);

  return {
    confirmed,
    replies,
    nurses,
    async confirmsMore(count: number) {
      const goal = confirmed.length + count;
      await expect
        .poll(() => confirmed.length, { interval: 5, timeout: 60_000 })
        .toBeGreaterThanOrEqual(goal);
    },
    /** A long run outlasts an access token. */
    async refreshTokens() {
      for (const { post, tokens, headers } of [...nurses, ...admins]) {
        Object.assign(tokens, await ok(post('/auth/refresh', tokens)));
        headers.authorization = `Bearer ${tokens.access_token}`;
      }
    },
    async finish() {
      isFinishing = true;
      await Promise.all(writers);
    },
  };
}

/** Reads the database itself, which no server may be holding if it is the embedded one. */
export async function expectStoredOnce(variables, confirmed) {
  const driver = await openDriver(new Settings(variables), new Log('error'));
  const query = statement =>
    driver.withOwner(owner => rowsOf(owner, sql.raw(statement)));
  const sortedIds = rows => rows.map(({ id }) => id).sort();
  const ofKind = kind => confirmed.filter(write => write.kind === kind);
  try {
    for (const [kind, traces] of Object.entries(TRACES)) {
      expect(ofKind(kind), kind).not.toEqual([]);
      for (const trace of traces)
        expect(sortedIds(await query(trace)), trace).toEqual(
          sortedIds(ofKind(kind)),
        );
    }
    expect(await query('select qty::int from products')).toEqual([
      { qty: ofKind('movement').length },
    ]);
    const audited = new Set(
      sortedIds(await query('select id from audit_events')),
    );
    expect(confirmed.filter(({ id }) => !audited.has(id))).toEqual([]);
  } finally {
    await driver.close();
  }
}
