import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { addCentre, ok, startServer } from '../../test/index.ts';
import { addProduct, COSTS, productFields } from '../../test/office.ts';
import { products, stockMovements } from './inventory.tables.ts';
import { LowStockService } from './low-stock.service.ts';

const server = await startServer();
const centre = await addCentre(server);
const other = await addCentre(server, 'Pusat Jagaan Damai');
const { admin, management, caregiver, nurse } = centre;

const read = ({ id }) => ok(admin.get(`/products/${id}`));
const move = ({ id }, delta, more = {}) =>
  admin.post(`/products/${id}/movements`, {
    delta,
    reason: delta < 0 ? 'use' : 'receive',
    ...more,
  });
const edit = ({ id, version }, changes) =>
  admin.patch(`/products/${id}`, { version, ...changes });
const history = async ({ id }) =>
  (await ok(admin.get(`/products/${id}/movements`))).items;

async function alertsAbout({ id }, person = admin) {
  const { items } = await ok(person.get('/alerts'));
  return items.filter(
    alert => alert.kind === 'low_stock' && alert.subject_id === id,
  );
}

describe('a product', () => {
  test('gets its opening quantity from one movement, however often it is sent', async () => {
    const body = productFields({ id: randomUUID() });
    const [product] = await Promise.all(
      [1, 2, 3].map(() => ok(admin.post('/products', body))),
    );
    expect(product).toMatchObject({
      qty: 12,
      low_stock: false,
      margin: 23.7,
      value: 294.84,
    });
    expect(await history(product)).toMatchObject([
      { delta: 12, reason: 'receive', by_name: admin.full_name },
    ]);
  });

  test('cannot have its quantity edited', async () => {
    const { status, body } = await edit(await addProduct(centre), { qty: 99 });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['qty']]);
  });

  test('can be edited after a movement, but not after another edit', async () => {
    const product = await addProduct(centre);
    await ok(move(product, -1));
    expect(await ok(edit(product, { unit_price: 0 }))).toMatchObject({
      qty: 11,
      margin: null,
    });
    expect(await edit(product, { name: 'Gloves' })).toMatchObject({
      status: 409,
      body: { current: { unit_price: 0 } },
    });
  });

  test('has an SKU of its own in its centre, whatever the case', async () => {
    const holder = await addProduct(centre, { sku: 'GLV-M', name: 'Gloves' });
    const taken = {
      status: 409,
      body: { fields: { sku: 'Gloves already has this SKU.' } },
    };
    expect(
      await admin.post('/products', productFields({ sku: 'glv-m' })),
    ).toMatchObject(taken);
    expect(
      await edit(await addProduct(centre), { sku: 'GLV-M' }),
    ).toMatchObject(taken);
    await ok(edit(holder, { sku: 'Glv-M' }));
    await addProduct(other, { sku: 'GLV-M' });
  });

  test('is absent at another centre', async () => {
    const product = await addProduct(other);
    const replies = [
      await move(product, -1),
      await edit(product, { name: 'Mine' }),
      await admin.get(`/products/${product.id}/movements`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});

describe('movements', () => {
  test('with 5 in stock, two simultaneous uses of 3 leave 2 and refuse one', async () => {
    const product = await addProduct(centre, { qty: 5 });
    const replies = await Promise.all([move(product, -3), move(product, -3)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(replies.find(({ status }) => status === 409).body).toMatchObject({
      code: 'insufficient_stock',
      message: 'Not enough in stock. Adult diapers: 2 packs left.',
    });
    expect((await read(product)).qty).toBe(2);
  });

  test('twenty simultaneous uses empty the shelf, in order, with one alert', async () => {
    const product = await addProduct(centre);
    await Promise.all(Array.from({ length: 20 }, () => move(product, -1)));
    expect((await history(product)).map(({ qty_after }) => qty_after)).toEqual([
      ...Array(13).keys(),
    ]);
    expect(await alertsAbout(product)).toHaveLength(1);
  });

  test('one that is sent again is applied once, even if it took the last of the stock', async () => {
    const product = await addProduct(centre);
    const id = randomUUID();
    const [first, again] = await Promise.all(
      [1, 2].map(() => ok(move(product, -12, { id }))),
    );
    expect(again).toEqual(first);
    expect((await move(product, 5, { id })).body.code).toBe('id_reused');
    expect((await read(product)).qty).toBe(0);
  });

  test('fractions add up exactly', async () => {
    const product = await addProduct(centre, { qty: 0.3 });
    for (const left of [0.2, 0.1, 0])
      expect((await ok(move(product, -0.1))).qty_after).toBe(left);
  });

  test('a count adjusts by the difference', async () => {
    const product = await addProduct(centre);
    const count = qty =>
      ok(admin.post(`/products/${product.id}/counts`, { qty }));
    expect(await count(7.5)).toMatchObject({
      reason: 'adjust',
      delta: -4.5,
      qty_after: 7.5,
    });
    expect(await count(7.5)).toMatchObject({ delta: 0 });
  });

  test.each([
    [3, 'use'],
    [-3, 'receive'],
    [0, 'adjust'],
    [0.0001, 'receive'],
    [1_000_000, 'receive'],
    ['many', 'receive'],
    [1, 'gift'],
  ])('a delta of %s for %s is refused', async (delta, reason) => {
    expect(
      (await move(await addProduct(centre), delta, { reason })).status,
    ).toBe(400);
  });

  test('a long history comes in pages that add up to the quantity', async () => {
    const product = await addProduct(centre);
    await Promise.all(Array.from({ length: 52 }, () => ok(move(product, 1))));
    const path = `/products/${product.id}/movements`;
    const first = await ok(admin.get(path));
    const rest = await ok(admin.get(`${path}?cursor=${first.next}`));
    expect([first.items.length, rest.items.length, rest.next]).toEqual([
      50,
      3,
      null,
    ]);
    expect(sumBy([...first.items, ...rest.items], ({ delta }) => delta)).toBe(
      64,
    );
  });

  test('the database refuses negative stock and a rewritten history', async () => {
    await addProduct(centre);
    for (const [write, code] of [
      [({ db }) => db.update(products).set({ qty: -1 }), '23514'],
      [({ db }) => db.update(stockMovements).set({ delta: 1 }), '42501'],
      [({ db }) => db.delete(stockMovements), '42501'],
    ])
      await expect(server.asSystem(centre.id, write)).rejects.toMatchObject({
        cause: { code },
      });
  });
});

describe('the low-stock alert', () => {
  test('goes to the office once per crossing, and arms again only above the level', async () => {
    const product = await addProduct(centre);
    const alertCounts = [];
    for (const delta of [-3, -1, 2, -1, 2, -1]) {
      await ok(move(product, delta));
      alertCounts.push((await alertsAbout(product)).length);
    }
    expect(alertCounts).toEqual([1, 1, 1, 1, 1, 2]);
    expect(await alertsAbout(product, management)).toHaveLength(2);
    expect(await alertsAbout(product, nurse)).toEqual([]);
  });

  test('follows an edited reorder level', async () => {
    let product = await addProduct(centre);
    const alertCounts = [];
    for (const reorder_level of [12, 15, 11, 12]) {
      product = await ok(edit(product, { reorder_level }));
      alertCounts.push((await alertsAbout(product)).length);
    }
    expect(alertCounts).toEqual([1, 1, 1, 2]);
  });

  test('is not sent for a product that starts low or is discontinued', async () => {
    const scarce = await addProduct(centre, { qty: 2 });
    const dropped = await addProduct(centre, { discontinued: true });
    await ok(move(dropped, -12));
    expect([scarce.low_stock, (await read(dropped)).low_stock]).toEqual([
      true,
      false,
    ]);
    expect([
      ...(await alertsAbout(scarce)),
      ...(await alertsAbout(dropped)),
    ]).toEqual([]);
  });
});

test('the low-stock summary counts them all and names the nearest to running out', async () => {
  const home = await addCentre(server);
  for (const [qty, reorder_level] of [
    [10, 10],
    [20, 100],
    [11, 10],
    [0, 0],
    [1, 2],
  ])
    await addProduct(home, { qty, reorder_level });
  const summary = await server.asSystem(home.id, scope =>
    server.get(LowStockService).summary({ ...scope, role: 'nurse' }),
  );
  expect(summary).toMatchObject({
    count: 4,
    products: [{ qty: 0 }, { qty: 20 }, { qty: 1 }],
  });
  expect(JSON.stringify(summary)).not.toMatch(COSTS);
});

test.each(Object.entries({ caregiver, nurse }))(
  'a %s reads stock, changes none and never receives a cost',
  async (_role, person) => {
    const socket = await person.socket();
    const { id } = await addProduct(centre);
    const replies = [
      await person.get('/products'),
      await person.get(`/products/${id}`),
      await person.get(`/products/${id}/movements`),
      await person.post('/products', productFields()),
      await person.patch(`/products/${id}`, { version: 0 }),
      await person.post(`/products/${id}/movements`, {
        delta: -1,
        reason: 'use',
      }),
      await person.post(`/products/${id}/counts`, { qty: 1 }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      200, 200, 200, 403, 403, 403, 403,
    ]);
    await expect
      .poll(() => socket.received('changed'))
      .toContainEqual({ centre_id: centre.id, topic: 'products', id });
    expect(JSON.stringify([replies, socket.received('changed')])).not.toMatch(
      COSTS,
    );
    socket.close();
  },
);
