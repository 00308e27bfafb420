import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { dosePostings, entryPostings } from '@santun/domain/controlled-drugs';
import { sharedIngredients } from '@santun/domain/drugs';
import { currentVersion, type OrderVersion } from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { eq } from 'drizzle-orm';
import {
  DosesService,
  type RecordedDose,
} from '../medication/doses.service.ts';
import {
  OrdersService,
  type AddedVersion,
} from '../medication/orders.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { drugEntries, drugRegisters } from './controlled-drugs.tables.ts';
import { LedgerService } from './ledger.service.ts';
import { readRegister } from './read-registers.ts';
import { signatureOf } from './signature.ts';

/** An edit must not hide a register's entries, or change what they were counting. */
async function checkSameStock(
  { db }: MemberScope,
  id: string,
  previous: OrderVersion,
  next: OrderVersion,
): Promise<void> {
  if (!(await db.$count(drugEntries, eq(drugEntries.register_id, id)))) return;
  if (next.stock_unit !== previous.stock_unit)
    throw conflict('on_register', message('controlledDrugs.staysOnRegister'));
  if (
    next.drug !== previous.drug &&
    sharedIngredients(previous, next).length === 0
  )
    throw conflict('on_register', message('controlledDrugs.otherDrug'));
}

/** Keeps the register in step with orders and the MAR, inside their own writes. */
@Injectable()
export class MedicationWatch {
  constructor(
    orders: OrdersService,
    doses: DosesService,
    private readonly ledger: LedgerService,
  ) {
    orders.onVersionAdded((scope, added) => this.followOrder(scope, added));
    doses.onRecorded((scope, recorded) => this.followDose(scope, recorded));
  }

  private async followOrder(
    scope: MemberScope,
    added: AddedVersion,
  ): Promise<void> {
    const { order, previous, next } = added;
    if (previous?.stock_unit)
      await checkSameStock(scope, order.id, previous, next);
    else if (next.stock_unit) await this.open(scope, added);
  }

  private async open(
    scope: MemberScope,
    { order, fields: { opening_quantity: quantity } }: AddedVersion,
  ): Promise<void> {
    const opening = { opened_at: scope.now };
    await scope.db
      .insert(drugRegisters)
      .values({ ...opening, id: order.id, centre_id: scope.centreId })
      .onConflictDoUpdate({ target: drugRegisters.id, set: opening });
    announce(scope, 'controlledDrugs', order.id);
    if (!quantity) return;
    await this.ledger.post(
      scope,
      await readRegister(scope, order.id),
      entryPostings(
        opening,
        { kind: 'opening', quantity },
        signatureOf(scope, order, { id: randomUUID() }),
      ),
    );
  }

  private async followDose(
    scope: MemberScope,
    { order, doseId }: RecordedDose,
  ): Promise<void> {
    if (!currentVersion(order).stock_unit) return;
    const register = await readRegister(scope, order.id);
    await this.ledger.post(
      scope,
      register,
      dosePostings(register, order, doseId),
    );
  }
}
