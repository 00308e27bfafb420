import type { ListEntries, ListName } from '@santun/domain/imports';
import type { ListRecord } from '@santun/domain/spreadsheets';
import type { AuditEvent } from '../audit/audit.ts';
import { products } from '../inventory/inventory.tables.ts';
import { insertProducts, lockCatalogue } from '../inventory/new-products.ts';
import { shownTo } from '../inventory/product-rows.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { insertResidents, withCheckedDates } from '../residents/newcomers.ts';
import { lockRegister, placeFitter } from '../residents/register.ts';
import { residents } from '../residents/residents.tables.ts';

/** Where a list is kept. Each step is the one that the list's own form takes. */
interface Store<Entry> {
  createAction: AuditEvent['action'];
  /** Makes other additions wait until the transaction ends. */
  lock: (scope: MemberScope) => Promise<void>;
  /** Every record, as the caller's role may see it. */
  all: (scope: MemberScope) => Promise<ListRecord[]>;
  /** The fitter returns an entry as it is to be stored, or throws a `Problem`. */
  fitter?: (scope: MemberScope) => Promise<(entry: Entry) => Entry>;
  insert: (
    scope: MemberScope,
    entries: (Entry & { id: string })[],
  ) => Promise<void>;
}

export const STORES: { [List in ListName]: Store<ListEntries[List]> } = {
  residents: {
    createAction: 'resident.create',
    lock: lockRegister,
    all: ({ db }) =>
      db.select().from(residents).orderBy(residents.name, residents.ic_no),
    async fitter(scope) {
      const fitPlace = await placeFitter(scope);
      return entry => fitPlace(withCheckedDates(scope, entry));
    },
    insert: insertResidents,
  },
  products: {
    createAction: 'product.create',
    lock: lockCatalogue,
    async all(scope) {
      const rows = await scope.db
        .select()
        .from(products)
        .orderBy(products.name, products.sku);
      return rows.map(row => shownTo(scope, row));
    },
    insert: insertProducts,
  },
};
