import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  MAX_UNCONFIRMED_PAYSLIPS,
  obstacleTo,
  type NewPayslip,
  type Payslip,
  type PayslipAssignment,
  type Publication,
} from '@santun/domain/payslips';
import { message } from '@santun/domain/text';
import { dayOf, monthStart } from '@santun/domain/time';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { compact, groupBy, partition, pick } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import { audit, auditEdit, claimWrite } from '../audit/audit.ts';
import { FilesService } from '../files/files.service.ts';
import { found, takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { checkVersion, conflict, invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ownerOf } from './owner.ts';
import { payslips } from './payslips.tables.ts';

const nextVersion = sql`${payslips.version} + 1`;

const summaryOf = (payslip: Payslip): object =>
  pick(payslip, ['id', 'user_id', 'month', 'file_name']);
const slotOf = ({ user_id, month }: Payslip): string => `${user_id} ${month}`;

/** A centre's payslips change one request at a time, so no row needs a lock of its own. */
async function beginChange(scope: MemberScope): Promise<void> {
  await takeTurn(scope, `payslips ${scope.centreId}`);
  announce(scope, 'payslips');
}

function read({ db }: MemberScope, ids: string[]): Promise<Payslip[]> {
  return db.select().from(payslips).where(inArray(payslips.id, ids));
}

@Injectable()
export class PublishingService {
  constructor(
    private readonly files: FilesService,
    private readonly alerts: AlertsService,
  ) {}

  async add(
    scope: MemberScope,
    { id = randomUUID(), ...detail }: NewPayslip,
  ): Promise<Payslip> {
    await beginChange(scope);
    if (
      !(await claimWrite(scope, id, {
        action: 'payslip.upload',
        subjectId: id,
        detail,
      }))
    )
      return found(await read(scope, [id]));

    const { file_path, file_name = '', user_id: chosen = null } = detail;
    const month = monthStart(detail.month);
    if (month > dayOf(scope.now, scope.timezone))
      throw invalid({ month: message('core.inFuture') });
    const waiting = await scope.db.$count(
      payslips,
      and(eq(payslips.month, month), isNull(payslips.published_at)),
    );
    if (waiting >= MAX_UNCONFIRMED_PAYSLIPS)
      throw conflict('too_many_waiting', message('payslips.tooManyWaiting'));

    await this.files.attach(scope, {
      fileId: file_path,
      recordId: id,
      field: 'file_path',
      kind: 'pdf',
    });
    const user_id = await ownerOf(scope, { user_id: chosen, file_name, month });
    return found(
      await scope.db
        .insert(payslips)
        .values({
          id,
          centre_id: scope.centreId,
          user_id,
          month,
          file_path,
          file_name,
        })
        .returning(),
    );
  }

  async assign(
    scope: MemberScope,
    id: string,
    { version, user_id }: PayslipAssignment,
  ): Promise<Payslip> {
    await beginChange(scope);
    const current = found(await read(scope, [id]));
    checkVersion(current, version);
    if (current.published_at)
      throw conflict('already_published', message('payslips.alreadyPublished'));
    const changes = { user_id: await ownerOf(scope, { ...current, user_id }) };
    await auditEdit(scope, 'payslip.assign', current, changes);
    return found(
      await scope.db
        .update(payslips)
        .set({ ...changes, version: nextVersion })
        .where(eq(payslips.id, id))
        .returning(),
    );
  }

  /** All or none. A person's earlier payslip for the month gives way to the new one. */
  async publish(
    scope: MemberScope,
    { payslips: checked }: Publication,
  ): Promise<void> {
    await beginChange(scope);
    const versions = new Map(checked.map(({ id, version }) => [id, version]));
    const ids = [...versions.keys()];
    const batch = await read(scope, ids);
    const isWhole = batch.length === ids.length;
    // A retry, after a reply that was lost.
    if (
      isWhole &&
      batch.every(
        ({ id, version, published_at }) =>
          published_at && versions.get(id) === version - 1,
      )
    )
      return;
    if (
      !isWhole ||
      batch.some(
        ({ id, version, published_at }) =>
          published_at || versions.get(id) !== version,
      )
    )
      throw conflict('payslips_changed', message('payslips.changed'));
    for (const payslip of batch) {
      const obstacle = obstacleTo(payslip, batch);
      if (obstacle)
        throw conflict(
          `payslip_${obstacle}`,
          message(`payslips.obstacles.${obstacle}`),
          { current: payslip },
        );
    }

    const replaced = await this.removeReplacedBy(scope, ids);
    await scope.db
      .update(payslips)
      .set({ published_at: scope.now, version: nextVersion })
      .where(inArray(payslips.id, ids));
    await audit(scope, {
      action: 'payslip.publish',
      subjectId: scope.centreId,
      detail: {
        published: batch.map(summaryOf),
        replaced: replaced.map(summaryOf),
      },
    });
    await this.tellOwners(scope, batch, new Set(replaced.map(slotOf)));
  }

  /** The file goes too, since it may be somebody else's pay. The audit trail keeps its name. */
  async withdraw(scope: MemberScope, id: string): Promise<void> {
    await beginChange(scope);
    const payslip = found(
      await scope.db.delete(payslips).where(eq(payslips.id, id)).returning(),
    );
    await this.files.discard(scope, [payslip.file_path]);
    await audit(scope, {
      action: 'payslip.withdraw',
      subjectId: id,
      detail: summaryOf(payslip),
    });
  }

  private async removeReplacedBy(
    scope: MemberScope,
    ids: string[],
  ): Promise<Payslip[]> {
    const { user_id, month } = payslips;
    const slots = scope.db
      .select({ user_id, month })
      .from(payslips)
      .where(inArray(payslips.id, ids));
    const replaced = await scope.db
      .delete(payslips)
      .where(
        and(
          isNotNull(payslips.published_at),
          inArray(sql`(${user_id}, ${month})`, slots),
        ),
      )
      .returning();
    await this.files.discard(
      scope,
      replaced.map(({ file_path }) => file_path),
    );
    return replaced;
  }

  private async tellOwners(
    scope: MemberScope,
    batch: Payslip[],
    replacedSlots: Set<string>,
  ): Promise<void> {
    for (const [month, ofMonth] of Object.entries(
      groupBy(batch, payslip => payslip.month),
    )) {
      const [corrected, ready] = partition(ofMonth, payslip =>
        replacedSlots.has(slotOf(payslip)),
      );
      for (const [news, group] of [
        ['ready', ready],
        ['corrected', corrected],
      ] as const) {
        if (group.length === 0) continue;
        await this.alerts.raise(scope, {
          kind: 'payslip_ready',
          to: { users: compact(group.map(({ user_id }) => user_id)) },
          text: message(`payslips.${news}`, { month }),
          formats: { month: 'month' },
          link: 'payslips',
        });
      }
    }
  }
}
