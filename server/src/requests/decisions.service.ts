import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import {
  ADMIN_CLAIM_LIMIT,
  mayCancel,
  mayDecide,
  mayWithdraw,
  permissionToDecide,
  type Decision,
  type StaffRequest,
  type Verdict,
  type Withdrawal,
} from '@santun/domain/requests';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { and, eq, gt, or } from 'drizzle-orm';
import { settleAlerts } from '../alerts/settle.ts';
import { auditEdit, type AuditEvent } from '../audit/audit.ts';
import { StockService } from '../inventory/stock.service.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, forbidden, type Problem } from '../platform/http/problem.ts';
import { StaffService } from '../staff/staff.service.ts';
import { RequestNews } from './request-news.ts';
import { RequestsService } from './requests.service.ts';
import { requests } from './requests.tables.ts';

const alreadyClosed = (current: StaffRequest): Problem =>
  conflict('already_closed', message('requests.alreadyClosed'), { current });

function whyUndecidable(
  request: StaffRequest,
  { userId, role }: MemberScope,
): Problem {
  if (request.requester === userId)
    return forbidden(message('requests.ownRequest'));
  if (!can(role, permissionToDecide(request)))
    return forbidden(
      message('requests.needsManagement', { limit: ADMIN_CLAIM_LIMIT }),
    );
  return alreadyClosed(request);
}

/** Every change of a request's status. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly news: RequestNews,
    private readonly requests: RequestsService,
    private readonly stock: StockService,
    staff: StaffService,
  ) {
    staff.onDeactivated((scope, userId) => this.cancelComing(scope, userId));
  }

  async decide(
    scope: MemberScope,
    id: string,
    status: Verdict,
    { comment }: Decision,
  ): Promise<StaffRequest> {
    const request = await this.hold(scope, id);
    if (!mayDecide(request, scope)) throw whyUndecidable(request, scope);
    if (request.kind === 'stock' && status === 'approved')
      await this.stock.move(scope, request.payload.product_id, {
        reason: 'use',
        delta: -request.payload.qty,
        note: request.requester_name,
      });
    return this.change(scope, 'request.decide', request, {
      status,
      approver: scope.userId,
      comment: comment || null,
      decided_at: scope.now,
    });
  }

  async cancel(
    scope: MemberScope,
    id: string,
    { comment }: Decision,
  ): Promise<StaffRequest> {
    const request = await this.hold(scope, id);
    if (request.requester !== scope.userId)
      throw forbidden(message('requests.notYours'));
    if (!mayCancel(request, scope)) throw alreadyClosed(request);
    return this.change(scope, 'request.cancel', request, {
      status: 'cancelled',
      comment: comment || null,
      decided_at: scope.now,
    });
  }

  /** Gives the days back. Who approved the leave, and when, stays on the record. */
  async withdraw(
    scope: MemberScope,
    id: string,
    { reason }: Withdrawal,
  ): Promise<StaffRequest> {
    const request = await this.hold(scope, id);
    if (request.requester === scope.userId)
      throw forbidden(message('requests.ownRequest'));
    if (!mayWithdraw(request, scope))
      throw conflict('not_withdrawable', message('requests.notWithdrawable'), {
        current: request,
      });
    return this.change(scope, 'request.withdraw', request, {
      status: 'cancelled',
      withdrawn_by: scope.userId,
      withdrawn_at: scope.now,
      withdrawal_reason: reason,
    });
  }

  /** Cancels a leaver's coming leave and stock requests. Claims and leave already begun bear on their pay, and stay. */
  private async cancelComing(
    scope: MemberScope,
    userId: string,
  ): Promise<void> {
    const coming = await scope.db
      .select({ id: requests.id })
      .from(requests)
      .where(
        and(
          eq(requests.requester, userId),
          or(
            gt(requests.leave_from, dayOf(scope.now, scope.timezone)),
            and(eq(requests.kind, 'stock'), eq(requests.status, 'pending')),
          ),
        ),
      );
    for (const { id } of coming) {
      const request = await this.hold(scope, id);
      const { kind, status, decided_at } = request;
      if (status === 'pending' || (kind === 'leave' && status === 'approved'))
        await this.change(scope, 'request.withdraw', request, {
          status: 'cancelled',
          decided_at: decided_at ?? scope.now,
          withdrawn_by: scope.userId,
          withdrawn_at: scope.now,
        });
    }
  }

  /** Of two people who act at once, the second waits here and then sees what the first did. */
  private async hold(scope: MemberScope, id: string): Promise<StaffRequest> {
    await takeTurn(scope, `request ${id}`);
    return this.requests.get(scope, id);
  }

  private async change(
    scope: MemberScope,
    action: AuditEvent['action'],
    request: StaffRequest,
    changes: Partial<typeof requests.$inferInsert>,
  ): Promise<StaffRequest> {
    await scope.db
      .update(requests)
      .set(changes)
      .where(eq(requests.id, request.id));
    // With what was asked for, so that the entry can be read by itself.
    const { kind, payload } = request;
    await auditEdit(scope, action, request, { ...changes, kind, payload });
    await settleAlerts(scope, 'request_submitted', request.id);
    return this.news.spread(scope, request.id);
  }
}
