import { Injectable } from '@nestjs/common';
import { can, rolesWith } from '@santun/domain/access';
import type { Page } from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import {
  ADMIN_CLAIM_LIMIT,
  mayDecide,
  type LeaveOutlook,
  type PendingApprovals,
  type RequestContent,
  type RequestDetail,
  type RequestQuery,
  type StaffRequest,
} from '@santun/domain/requests';
import { dayOf } from '@santun/domain/time';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import { FilesService } from '../files/files.service.ts';
import { products } from '../inventory/inventory.tables.ts';
import { BalancesService } from '../leave/balances.service.ts';
import { awayBetween } from '../leave/leave-between.ts';
import { afterCursor, found, toPage } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { notFound } from '../platform/http/problem.ts';
import { publishedShiftDays } from '../roster/published-days.ts';
import { requests } from './requests.tables.ts';

const PAGE_SIZE = 50;
const OLDEST_SHOWN = 3;

const requestColumns = {
  ...omit(getTableColumns(requests), [
    'withdrawn_by',
    'product_id',
    'file_id',
    'leave_from',
    'leave_to',
    'counted_days',
  ]),
  requester_name: nameOf<string>(requests.requester),
  approver_name: nameOf<string | null>(requests.approver),
  withdrawn_by_name: nameOf<string | null>(requests.withdrawn_by),
  product: pick(getTableColumns(products), ['name', 'unit', 'qty']),
};

const withinAdminLimit = sql`coalesce((${requests.payload} ->> 'amount_myr')::numeric, 0) <= ${ADMIN_CLAIM_LIMIT}`;

/** To anyone but its requester and those who decide, a request does not exist. */
function visibleTo({ userId, role }: MemberScope): SQL | undefined {
  return can(role, 'requests.decide')
    ? undefined
    : eq(requests.requester, userId);
}

/** Reading requests. Every read goes through `visibleTo`. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly balances: BalancesService,
    private readonly files: FilesService,
  ) {}

  /** The queue is oldest first; any other list is newest first. */
  async list(
    scope: MemberScope,
    { kind, status, requester, cursor }: RequestQuery,
  ): Promise<Page<StaffRequest>> {
    const column =
      status === 'closed' ? requests.decided_at : requests.created_at;
    const order = status === 'pending' ? 'asc' : 'desc';
    const filter = and(
      kind && eq(requests.kind, kind),
      status === 'closed'
        ? ne(requests.status, 'pending')
        : status && eq(requests.status, status),
      requester ? eq(requests.requester, requester) : undefined,
      afterCursor(requests, column, order, cursor),
    );
    const sorting = [column, requests.id].map({ asc, desc }[order]);
    return toPage(
      await this.select(scope, filter, PAGE_SIZE + 1, sorting),
      PAGE_SIZE,
    );
  }

  async get(scope: MemberScope, id: string): Promise<StaffRequest> {
    return found(await this.select(scope, eq(requests.id, id), 1));
  }

  async detail(scope: MemberScope, id: string): Promise<RequestDetail> {
    const request = await this.get(scope, id);
    return { ...request, outlook: await this.outlook(scope, request) };
  }

  /** The receipt or the medical certificate. */
  async attachment(scope: MemberScope, id: string): Promise<FileLink> {
    const [request] = await scope.db
      .select({ fileId: requests.file_id })
      .from(requests)
      .where(and(eq(requests.id, id), visibleTo(scope)));
    if (!request?.fileId) throw notFound();
    return this.files.link(scope, request.fileId);
  }

  async pendingApprovals(scope: MemberScope): Promise<PendingApprovals> {
    const filter = and(
      eq(requests.status, 'pending'),
      ne(requests.requester, scope.userId),
      can(scope.role, 'requests.decideLarge') ? undefined : withinAdminLimit,
    );
    const [count, oldest] = await Promise.all([
      scope.db.$count(requests, and(filter, visibleTo(scope))),
      this.select(
        scope,
        filter,
        OLDEST_SHOWN,
        [requests.created_at, requests.id].map(asc),
      ),
    ]);
    return { count, oldest };
  }

  private async select(
    scope: MemberScope,
    filter: SQL | undefined,
    limit: number,
    sorting: SQL[] = [],
  ): Promise<StaffRequest[]> {
    const [rows, approvers] = await Promise.all([
      scope.db
        .select(requestColumns)
        .from(requests)
        .leftJoin(products, eq(products.id, requests.product_id))
        .where(and(filter, visibleTo(scope)))
        .orderBy(...sorting)
        .limit(limit),
      scope.db
        .select({ userId: memberships.user_id, role: memberships.role })
        .from(memberships)
        .where(
          and(
            eq(memberships.active, true),
            inArray(memberships.role, rolesWith('requests.decide')),
          ),
        ),
    ]);
    return rows.map(row => {
      // The table cannot say that a row's payload goes with its kind.
      const request = row as typeof row & RequestContent;
      return {
        ...request,
        lacks_approver:
          request.status === 'pending' &&
          !approvers.some(member => mayDecide(request, member)),
      };
    });
  }

  private async outlook(
    scope: MemberScope,
    { kind, payload, status, requester }: StaffRequest,
  ): Promise<LeaveOutlook | null> {
    if (kind !== 'leave' || status === 'rejected' || status === 'cancelled')
      return null;
    const today = dayOf(scope.now, scope.timezone);
    const [rostered, away] = await Promise.all([
      publishedShiftDays(scope, requester, payload.from, payload.to),
      can(scope.role, 'requests.decide')
        ? awayBetween(scope, payload.from, payload.to)
        : undefined,
    ]);
    return {
      balances: await this.balances.drawnOn(scope, requester, payload),
      rostered_days: rostered.filter(day => day >= today),
      also_away: away?.filter(({ user_id }) => user_id !== requester),
    };
  }
}
