import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import {
  dosePrefixOf,
  nextDoses,
  nextVersion,
  prescriptionOf,
  type Medication,
  type NewOrder,
  type OrderChange,
  type OrderDecision,
  type OrderFields,
  type OrderVersion,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { dayOf, type Day } from '@santun/domain/time';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { audit, auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { afterCursor, found, toPage } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import { checkVersion, conflict, invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { holdResident, overrideFor } from './allergy-watch.ts';
import {
  doseRecords,
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import { lockOrder, versionColumns, type LockedOrder } from './order-rows.ts';
import { ORDERS_PER_PAGE, readOrders } from './read-orders.ts';

const VERSIONS_SHOWN = 100;

export interface AddedVersion {
  order: LockedOrder;
  previous: OrderVersion | undefined;
  next: OrderVersion;
  fields: OrderFields;
}

/** Never before today, nor before a dose that was recorded ahead of its day. */
function lastDay(
  { now, timezone }: CentreScope,
  id: string,
  end: Day | null,
): SQL {
  const recorded = sql`select max(day) from ${doseRecords} where medication_id = ${id}`;
  return sql`greatest(${end}::date, ${dayOf(now, timezone)}::date, (${recorded}))`;
}

@Injectable()
export class OrdersService {
  private readonly versionAdded = new Hook<AddedVersion>();
  readonly onVersionAdded = this.versionAdded.listen;

  constructor(private readonly residents: ResidentsService) {}

  async list(
    scope: CentreScope,
    residentId: string,
    { cursor }: PageQuery,
  ): Promise<Page<Medication>> {
    await this.residents.get(scope, residentId);
    const which = and(
      eq(medications.resident_id, residentId),
      afterCursor(medications, medications.created_at, 'desc', cursor),
    );
    return toPage(await readOrders(scope, which), ORDERS_PER_PAGE);
  }

  async get(scope: CentreScope, id: string): Promise<Medication> {
    return found(await readOrders(scope, eq(medications.id, id)));
  }

  async versions({ db }: CentreScope, id: string): Promise<Page<OrderVersion>> {
    const items = await db
      .select(versionColumns)
      .from(versions)
      .where(eq(versions.medication_id, id))
      .orderBy(desc(versions.version))
      .limit(VERSIONS_SHOWN);
    found(items);
    return { items, next: null };
  }

  async create(
    scope: MemberScope,
    resident_id: string,
    { id = randomUUID(), ...fields }: NewOrder,
  ): Promise<Medication> {
    if (
      await claimWrite(scope, id, {
        action: 'medication.create',
        subjectId: id,
        detail: { ...fields, resident_id },
      })
    ) {
      const { status } = await holdResident(scope, resident_id);
      if (status === 'inactive')
        throw conflict(
          'resident_inactive',
          message('medication.residentInactive'),
        );
      await scope.db.insert(medications).values({
        id,
        centre_id: scope.centreId,
        resident_id,
        version: 1,
        dose_prefix: dosePrefixOf(id),
        created_at: scope.now,
      });
      await this.addVersion(
        scope,
        await lockOrder(scope, id),
        undefined,
        fields,
      );
    }
    return this.get(scope, id);
  }

  async change(
    scope: MemberScope,
    id: string,
    { version, ...fields }: OrderChange,
  ): Promise<Medication> {
    const { order, current } = await this.open(scope, id, version);
    await auditEdit(scope, 'medication.edit', current, {
      ...changesTo(current, prescriptionOf(fields)),
      override_reason: fields.override_reason || undefined,
    });
    await scope.db
      .update(versions)
      .set({ replaced_at: scope.now })
      .where(
        and(eq(versions.medication_id, id), eq(versions.version, version)),
      );
    await this.addVersion(scope, order, current, fields);
    return this.get(scope, id);
  }

  async stop(
    scope: MemberScope,
    id: string,
    { version, reason }: OrderDecision,
  ): Promise<Medication> {
    const { order } = await this.open(scope, id, version);
    await audit(scope, {
      action: 'medication.stop',
      subjectId: id,
      detail: { reason },
    });
    await this.update(scope, order, {
      stopped_at: scope.now,
      stopped_by: scope.userId,
      stop_reason: reason,
      last_day: lastDay(scope, id, null),
    });
    return this.get(scope, id);
  }

  /** For a match that appeared after the order was written. */
  async override(
    scope: MemberScope,
    id: string,
    { version, reason }: OrderDecision,
  ): Promise<Medication> {
    const { order, current } = await this.open(scope, id, version);
    const override = await overrideFor(scope, order, current, reason);
    await audit(scope, {
      action: 'medication.override',
      subjectId: id,
      detail: { reason, allergies: override?.allergies },
    });
    await this.update(scope, order, { override });
    return this.get(scope, id);
  }

  private async open(
    scope: MemberScope,
    id: string,
    version: number,
  ): Promise<{ order: LockedOrder; current: Medication }> {
    // The resident comes first, as in an edit of their allergies, or the two could deadlock.
    await holdResident(
      scope,
      sql`(select resident_id from ${medications} where id = ${id})`,
    );
    const order = await lockOrder(scope, id);
    const current = await this.get(scope, id);
    checkVersion(current, version);
    if (current.stopped_at)
      throw conflict('order_stopped', message('medication.orderStopped'), {
        current,
      });
    return { order, current };
  }

  private async addVersion(
    scope: MemberScope,
    order: LockedOrder,
    previous: OrderVersion | undefined,
    fields: OrderFields,
  ): Promise<void> {
    const next = nextVersion(
      previous,
      prescriptionOf(fields),
      scope.now,
      order.caller_name,
    );
    if (
      next.pattern === 'once' &&
      nextDoses([next], 1, scope.timezone).length === 0
    )
      throw invalid({ times: message('medication.timeHasPassed') });
    const override = await overrideFor(
      scope,
      order,
      next,
      fields.override_reason,
    );
    await scope.db.insert(versions).values({
      ...next,
      centre_id: scope.centreId,
      medication_id: order.id,
      entered_by: scope.userId,
    });
    const last_day = next.end && lastDay(scope, order.id, next.end);
    await this.update(scope, order, {
      version: next.version,
      last_day,
      override,
    });
    await this.versionAdded.run(scope, { order, previous, next, fields });
  }

  private async update(
    scope: MemberScope,
    order: LockedOrder,
    changes: PgUpdateSetSource<typeof medications>,
  ): Promise<void> {
    await scope.db
      .update(medications)
      .set(changes)
      .where(eq(medications.id, order.id));
    announce(scope, 'medications', order.resident_id);
    announce(scope, 'mar', order.resident_id);
  }
}
