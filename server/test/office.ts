import { ok } from './api.ts';

let serial = 0;

export function productFields(overrides = {}) {
  return {
    sku: `CON-${++serial}`,
    name: 'Adult diapers',
    category: 'consumable',
    unit: 'packs',
    qty: 12,
    reorder_level: 10,
    unit_cost: 24.57,
    unit_price: 32.19,
    ...overrides,
  };
}

/** Any trace of the cost, price, margin or value of the product above. */
export const COSTS = /cost|price|margin|value"|24\.57|32\.19|23\.7|294\.84/i;

export function addProduct(centre, overrides = {}) {
  return ok(centre.admin.post('/products', productFields(overrides)));
}

export function enquiryFields(overrides = {}) {
  return {
    contact_name: 'Tan Li Wen',
    phone: '012-345 6789',
    source: 'phone',
    ...overrides,
  };
}

/** Adds an enquiry, and moves it through each of `stages` in turn. */
export async function addEnquiry(
  { admin },
  { stages = [], ...overrides } = {},
) {
  let enquiry = await ok(admin.post('/enquiries', enquiryFields(overrides)));
  for (const stage of stages) {
    const { id, version } = enquiry;
    enquiry = await ok(admin.patch(`/enquiries/${id}`, { version, stage }));
  }
  return enquiry;
}

/** Ten enquiries: three admitted, two lost and five still open. */
export async function addTenEnquiries(centre) {
  for (const [source, ...stages] of [
    ['referral', 'follow_up', 'visit', 'admitted'],
    ['referral', 'admitted'],
    ['whatsapp', 'visit', 'admitted'],
    ['whatsapp', 'visit', 'lost'],
    ['whatsapp', 'visit', 'follow_up'],
    ['whatsapp', 'follow_up'],
    ['whatsapp', 'admitted', 'follow_up'],
    ['whatsapp'],
    ['phone', 'lost'],
    ['phone'],
  ])
    await addEnquiry(centre, { source, stages });
}
