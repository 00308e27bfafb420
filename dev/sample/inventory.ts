import type { ProductCategory } from '@santun/domain/inventory';
import { ProductsService } from '@santun/server/inventory/products.service';
import { StockService } from '@santun/server/inventory/stock.service';
import { HISTORY_DAYS, type SampleHome } from './home.ts';

type Line = [
  name: string,
  unit: string,
  qtyToday: number,
  reorderLevel: number,
  cost: number,
  price: number,
];

const SHELVES: [category: ProductCategory, skuPrefix: string, Line[]][] = [
  [
    'consumable',
    'CON',
    [
      ['Adult diapers, L', 'packs', 14, 20, 24.5, 32],
      ['Adult diapers, M', 'packs', 58, 20, 22.9, 30],
      ['Underpads, 60 × 90 cm', 'packs', 41, 15, 11.8, 16],
      ['Nitrile gloves, M', 'boxes', 12, 10, 16.5, 0],
      ['Wet wipes', 'packs', 66, 24, 4.2, 6.5],
      ['Sterile dressing set', 'sets', 85, 30, 2.35, 4],
      ['Glucose test strips', 'boxes', 3, 4, 62, 80],
    ],
  ],
  [
    'drug',
    'DRG',
    [
      ['Paracetamol 500 mg', 'strips', 120, 40, 1.1, 2],
      ['Lactulose syrup, 200 mL', 'bottles', 17, 6, 13.4, 18],
      ['Normal saline, 500 mL', 'bottles', 32, 12, 4.8, 7],
      ['Zinc oxide cream', 'tubes', 21, 8, 8.9, 13],
    ],
  ],
  [
    'equipment',
    'EQP',
    [
      ['Ripple mattress', 'units', 4, 1, 185, 260],
      ['Pulse oximeter', 'units', 5, 2, 68, 0],
      ['Walking frame', 'units', 3, 1, 79, 110],
    ],
  ],
  [
    'food_beverage',
    'FNB',
    [
      ['Nutrition formula, 850 g', 'tins', 19, 8, 96, 118],
      ['Food thickener, 225 g', 'tins', 2, 5, 38, 48],
      ['Rice', 'kg', 72.5, 30, 3.6, 0],
    ],
  ],
];

const USED_DAYS_AGO = [22, 15, 8, 1];
const DELIVERY_DAYS_AGO = 15;

/** A month of weekly issues to the wards and one delivery, ending at each line's quantity. */
export async function addInventory(home: SampleHome): Promise<void> {
  const { app, chance } = home;
  const admin = home.first('admin');
  const stock = app.get(StockService);

  for (const [category, skuPrefix, lines] of SHELVES) {
    for (const [index, line] of lines.entries()) {
      const [name, unit, qtyToday, reorder_level, unit_cost, unit_price] = line;
      const weekly =
        category === 'equipment' ? 0 : Math.ceil(reorder_level * 0.7);
      const { id } = await app
        .get(ProductsService)
        .create(await home.as(admin, home.at(HISTORY_DAYS, '09:30')), {
          sku: `${skuPrefix}-${101 + index}`,
          name,
          category,
          unit,
          qty: qtyToday + 2 * weekly,
          reorder_level,
          unit_cost,
          unit_price,
        });
      if (weekly === 0) continue;

      for (const daysAgo of USED_DAYS_AGO) {
        if (daysAgo === DELIVERY_DAYS_AGO)
          await stock.move(
            await home.as(admin, home.at(daysAgo, '10:15')),
            id,
            {
              reason: 'receive',
              delta: 2 * weekly,
              note: `Invoice ${chance.between(20_400, 20_900)}`,
            },
          );
        const at = home.at(daysAgo, `15:${chance.between(10, 55)}`);
        await stock.move(await home.as(admin, at), id, {
          reason: 'use',
          delta: -weekly,
        });
      }
    }
  }
}
