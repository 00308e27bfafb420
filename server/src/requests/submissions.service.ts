import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { overlapMessage } from '@santun/domain/leave';
import {
  formSchemas,
  type NewAbsence,
  type NewRequest,
  type StaffRequest,
} from '@santun/domain/requests';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { claimWrite } from '../audit/audit.ts';
import { FilesService } from '../files/files.service.ts';
import { BalancesService } from '../leave/balances.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, forbidden, parse } from '../platform/http/problem.ts';
import { RequestNews } from './request-news.ts';
import { RequestsService } from './requests.service.ts';
import { requests } from './requests.tables.ts';

type Row = typeof requests.$inferInsert;
/** The columns that do not depend on the kind of request. */
type Heading = Omit<Row, 'kind' | 'payload'> & { id: string };
type PayloadOf<Kind> = Extract<NewRequest, { kind: Kind }>['payload'];

/** Only for a new request: one that is sent again after midnight is still answered. */
function checkDates(
  { now, timezone }: MemberScope,
  form: NewRequest['kind'] | 'absence',
  body: object,
): void {
  parse<unknown>(formSchemas(dayOf(now, timezone))[form], body);
}

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly balances: BalancesService,
    private readonly files: FilesService,
    private readonly news: RequestNews,
    private readonly requests: RequestsService,
  ) {}

  async submit(
    scope: MemberScope,
    { id = randomUUID(), ...request }: NewRequest,
  ): Promise<StaffRequest> {
    const isNew = await claimWrite(scope, id, {
      action: 'request.submit',
      subjectId: id,
      detail: request,
    });
    if (!isNew) return this.requests.get(scope, id);

    checkDates(scope, request.kind, request);
    const heading = {
      id,
      centre_id: scope.centreId,
      requester: scope.userId,
      created_at: scope.now,
    };
    switch (request.kind) {
      case 'leave':
        await this.addLeave(scope, heading, request.payload);
        break;
      case 'claim':
        await this.addClaim(scope, heading, request.payload);
        break;
      case 'stock':
        await scope.db.insert(requests).values({
          ...heading,
          ...request,
          product_id: request.payload.product_id,
        });
    }
    return this.news.spread(scope, id);
  }

  /** Leave that has already begun, entered by an admin and approved by that act. */
  async recordAbsence(
    scope: MemberScope,
    { id = randomUUID(), ...absence }: NewAbsence,
  ): Promise<StaffRequest> {
    if (absence.user_id === scope.userId)
      throw forbidden(message('requests.ownRequest'));
    const isNew = await claimWrite(scope, id, {
      action: 'absence.record',
      subjectId: id,
      detail: absence,
    });
    if (!isNew) return this.requests.get(scope, id);

    checkDates(scope, 'absence', absence);
    const heading: Heading = {
      id,
      centre_id: scope.centreId,
      requester: absence.user_id,
      created_at: scope.now,
      is_absence: true,
      status: 'approved',
      approver: scope.userId,
      decided_at: scope.now,
    };
    await this.addLeave(scope, heading, absence.payload);
    return this.news.spread(scope, id);
  }

  private async addLeave(
    scope: MemberScope,
    heading: Heading,
    leave: PayloadOf<'leave'>,
  ): Promise<void> {
    const fileId = leave.certificate_path;
    if (fileId)
      await this.files.attach(scope, {
        fileId,
        recordId: heading.id,
        field: 'payload.certificate_path',
      });
    const { counted_days, overlap } = await this.balances.preview(
      scope,
      heading.requester,
      leave,
    );
    const inserted = await scope.db
      .insert(requests)
      .values({
        ...heading,
        kind: 'leave',
        payload: { ...leave, days: counted_days.length },
        leave_from: leave.from,
        leave_to: leave.to,
        counted_days,
        file_id: fileId,
      })
      // Two plain inserts that overlap can deadlock on the exclusion constraint.
      .onConflictDoNothing()
      .returning({ id: requests.id });
    if (inserted.length === 0)
      throw conflict(
        'leave_overlap',
        overlap ? overlapMessage(overlap) : message('core.clash'),
      );
  }

  private async addClaim(
    scope: MemberScope,
    heading: Heading,
    payload: PayloadOf<'claim'>,
  ): Promise<void> {
    const fileId = payload.receipt_path;
    if (fileId)
      await this.files.attach(scope, {
        fileId,
        recordId: heading.id,
        field: 'payload.receipt_path',
      });
    await scope.db
      .insert(requests)
      .values({ ...heading, kind: 'claim', payload, file_id: fileId });
  }
}
