import { describe, expect, test } from 'vitest';
import { addCentre, ok, startServer } from '../../server/test/index.ts';
import {
  addEnquiry,
  addProduct,
  addTenEnquiries,
  COSTS,
} from '../../server/test/office.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

describe('inventory', () => {
  test('using 3 of 12, with a reorder level of 10, shows the badge and sends one alert', async () => {
    const centre = await addCentre(server);
    const admin = await browser.signedInAs(centre.admin, 'inventory');
    await admin.sees('No products yet');
    await admin.tap('Add product');
    await admin.type('Name', 'Nitrile gloves');
    await admin.type('SKU', 'GLV-M');
    await admin.select('Category', 'Consumables');
    await admin.type('Unit', 'boxes');
    await admin.type('Quantity', '12');
    await admin.type('Reorder level', '10');
    await admin.type('Cost (RM)', '16,50');
    await admin.type('Price (RM)', '0');
    await admin.tap('Save');
    await admin.sees('Total value RM 198.00');
    await admin.sees('Margin —');
    await admin.seesNo('Low stock');

    await admin.tap(/^Nitrile gloves/);
    await admin.tap('Record stock');
    await admin.type('Quantity used', '30');
    await admin.tap('Save');
    await admin.sees('Not enough in stock');
    await admin.type('Quantity used', '3');
    await admin.tap('Save');
    await admin.sees('9 left');
    await admin.tap('Back');
    await admin.control('button', /^Nitrile gloves.*Low stock/).waitFor();
    const { items } = await ok(centre.management.get('/alerts'));
    expect(items).toMatchObject([{ kind: 'low_stock' }]);
  });

  test('Record stock starts on a delivery, and keeps the last kind of movement', async () => {
    const centre = await addCentre(server);
    await addProduct(centre);
    await addProduct(centre, { name: 'Rice' });
    const admin = await browser.signedInAs(centre.admin, 'inventory/record');
    await admin.tap(/^Adult diapers/);
    await admin.type('Quantity received', '8');
    await admin.page.keyboard.press('Enter');
    await admin.sees('In stock: 20 packs');
    await admin.tap(/^Rice/);
    await admin.tap('Used', 'radio');
    await admin.type('Quantity used', '1');
    await admin.tap('Save');
    await admin.sees('In stock: 11 packs');
    await admin.tap(/^Adult diapers/);
    await admin.sees('Quantity used');
  });

  test('a caregiver sees live quantities, is sent no cost or margin, and has no Analytics', async () => {
    const centre = await addCentre(server);
    const { id } = await addProduct(centre);
    await addProduct(centre, { name: 'Rice', category: 'food_beverage' });
    const caregiver = await browser.open();
    const [replies, frames] = [[], []];
    caregiver.page.on('response', reply => {
      // A token's random letters can spell anything.
      if (
        reply.request().resourceType() === 'xhr' &&
        !reply.url().includes('/auth/')
      )
        replies.push(reply.text().catch(() => ''));
    });
    caregiver.page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => frames.push(payload)),
    );

    await caregiver.signIn(centre.caregiver.email);
    await caregiver.openTab('More');
    await caregiver.sees('Inventory');
    await caregiver.seesNo('Analytics');
    await caregiver.tap('Inventory');
    await caregiver.sees('Rice');
    await caregiver.select('Category', 'Consumables');
    await caregiver.seesNo('Rice');
    await caregiver.seesNo(/RM|cost|margin|value|Add product/i);
    await caregiver.tap(/^Adult diapers/);
    await caregiver.sees('12 left');
    await expect.poll(() => frames.join()).toContain('ready');
    await ok(
      centre.admin.post(`/products/${id}/movements`, {
        delta: -3,
        reason: 'use',
      }),
    );
    await expect.poll(() => frames.join()).toContain(id);
    await caregiver.sees('Low stock');
    await caregiver.sees('Request stock');
    await caregiver.seesNo(/RM|cost|margin|value|Record stock/i);

    for (const received of [await Promise.all(replies), frames]) {
      expect(received.join()).toContain(id);
      expect(received.join()).not.toMatch(COSTS);
    }
  });
});

describe('enquiries', () => {
  async function moveTo(person, stage) {
    await person.tap('Update');
    await person.tap(stage, 'radio');
    await person.tap('Save');
  }

  test('a new lead is followed up, visits and becomes a resident', async () => {
    const centre = await addCentre(server);
    await addEnquiry(centre, { contact_name: 'Mrs Tan', stages: ['lost'] });
    const admin = await browser.signedInAs(centre.admin, 'enquiries');
    await admin.tap('New enquiry');
    await admin.type('Contact name', 'Tan Li Wen');
    await admin.type('Phone number', '+6012 3456789');
    await admin.sees('This number has enquired before');
    await admin.tap('WhatsApp', 'radio');
    await admin.type('Full name', 'Tan Ah Kow');
    await admin.select('Care status', 'Assisted');
    await admin.type('IC or passport number', '410403105123');
    await admin.tap('Tomorrow', 'radio');
    await admin.tap('Save');

    for (const stage of ['Follow-up', 'Visit']) {
      await moveTo(admin, stage);
      await admin.tap(`1 ${stage}`, 'tab');
    }
    await admin.tap(/^Tan Li Wen/);
    await moveTo(admin, 'Admitted');
    await admin.sees('Create the resident now?');
    await admin.tap('Create resident');
    expect(await admin.field('Full name').inputValue()).toBe('Tan Ah Kow');
    await admin.type('Ward', 'Ward A');
    await admin.type('Room', '101');
    await admin.tap('Save');

    await admin.tap('Open resident');
    await admin.sees('Ward A · Room 101');
    expect((await ok(centre.admin.get('/residents'))).items).toMatchObject([
      {
        dob: '1941-04-03',
        care_status: 'assisted',
        emergency_contact: 'Tan Li Wen, +6012 3456789',
      },
    ]);
  });

  test('an overdue one is chased on WhatsApp, and is lost only with a reason', async () => {
    const centre = await addCentre(server);
    await addEnquiry(centre, {
      next_follow_up: '2027-02-28',
      source: 'referral',
    });
    await addEnquiry(centre, { contact_name: 'Vijay Rajan' });
    const admin = await browser.signedInAs(centre.admin, 'enquiries', {
      viewport: DESKTOP,
    });
    await admin.sees('Vijay Rajan');
    await admin.select('Source', 'Referral');
    await admin.seesNo('Vijay Rajan');
    await admin.sees('Overdue: 28 Feb');

    await admin.page.evaluate(
      'void (window.open = url => (window.opened = url))',
    );
    await admin.tap('WhatsApp');
    await expect
      .poll(() => admin.page.evaluate('window.opened'))
      .toBe('https://wa.me/60123456789');

    await moveTo(admin, 'Lost');
    await admin.sees('Choose one of the options.');
    await admin.select('Why it was lost', 'Fees too high');
    await admin.tap('Save');
    await admin.control('group', 'Lost').getByText('Fees too high').waitFor();
    await admin.sees('Overdue (0)');
  });
});

test('with 10 enquiries in the month and 3 admitted, Analytics shows 30.0%', async () => {
  const centre = await addCentre(server);
  await addTenEnquiries(centre);
  const manager = await browser.signedInAs(centre.management);
  const conversion = () =>
    manager.control('group', 'Conversion rate').innerText();
  await manager.openTab('More');
  await manager.tap('Analytics');
  await expect.poll(conversion).toContain('30.0%');
  await manager.tap('Last month', 'radio');
  await expect.poll(conversion).toContain('—');

  await manager.tap('Choose dates');
  await manager.type('To', '01032027');
  await manager.tap('Show');
  await manager.sees('1 Feb 2027 to 1 Mar 2027');
  await expect.poll(conversion).toContain('30.0%');
});
