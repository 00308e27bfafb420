import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  settleProgress,
  type Enquiry,
  type EnquiryEdit,
  type EnquiryEvent,
  type NewEnquiry,
} from '@santun/domain/enquiries';
import type { Resident } from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { checkVersion, conflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { diallable } from './diallable.ts';
import { enquiries, enquiryEvents } from './enquiries.tables.ts';
import { EnquiryBoardService } from './enquiry-board.service.ts';

function kindOf(
  changes: Partial<Enquiry>,
  comment: string | undefined,
): EnquiryEvent['kind'] {
  if (changes.stage) return 'moved';
  return comment || changes.next_follow_up ? 'followed_up' : 'edited';
}

@Injectable()
export class EnquiriesService {
  constructor(
    private readonly board: EnquiryBoardService,
    residents: ResidentsService,
  ) {
    residents.onAdded((scope, resident) => this.admit(scope, resident));
  }

  async create(
    scope: MemberScope,
    { id = randomUUID(), comment, ...fields }: NewEnquiry,
  ): Promise<Enquiry> {
    const isNew = await claimWrite(scope, id, {
      action: 'enquiry.create',
      subjectId: id,
      detail: { ...fields, comment },
    });
    if (!isNew) return this.board.get(scope, id);

    await scope.db.insert(enquiries).values({
      ...fields,
      ...settleProgress(fields),
      id,
      centre_id: scope.centreId,
      phone_e164: await diallable(fields.phone),
      created_at: scope.now,
      stage_changed_at: scope.now,
    });
    const enquiry = await this.board.get(scope, id);
    await this.addToHistory(scope, enquiry, 'created', comment);
    return enquiry;
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, ...edit }: EnquiryEdit,
  ): Promise<Enquiry> {
    const current = await this.lock(scope, id);
    checkVersion(current, version);
    return this.change(scope, current, edit);
  }

  /** An enquiry that has become a resident is admitted, wherever it stood. */
  private async admit(
    scope: MemberScope,
    { enquiry_id }: Resident,
  ): Promise<void> {
    if (!enquiry_id) return;
    const enquiry = await this.lock(scope, enquiry_id);
    await this.change(scope, enquiry, { stage: 'admitted' });
  }

  private async lock(scope: MemberScope, id: string): Promise<Enquiry> {
    await takeTurn(scope, `enquiry ${id}`);
    return this.board.get(scope, id);
  }

  private async change(
    scope: MemberScope,
    current: Enquiry,
    { comment, ...edit }: Omit<EnquiryEdit, 'version'>,
  ): Promise<Enquiry> {
    const { id, version, resident_id } = current;
    const wanted = { ...current, ...changesTo(current, edit) };
    const changes = changesTo(current, {
      ...wanted,
      ...settleProgress(wanted),
      phone_e164: await diallable(wanted.phone),
    });
    if (!comment && Object.keys(changes).length === 0) return current;
    if (changes.stage) {
      if (resident_id && changes.stage !== 'admitted')
        throw conflict('has_resident', message('enquiries.hasResident'));
      changes.stage_changed_at = scope.now;
    }

    await auditEdit(scope, 'enquiry.edit', current, changes);
    const stored = { ...changes, version: version + 1 };
    await scope.db.update(enquiries).set(stored).where(eq(enquiries.id, id));
    const edited = { ...current, ...stored };
    await this.addToHistory(scope, edited, kindOf(changes, comment), comment);
    return edited;
  }

  private async addToHistory(
    scope: MemberScope,
    enquiry: Enquiry,
    kind: EnquiryEvent['kind'],
    comment: string | undefined,
  ): Promise<void> {
    await scope.db.insert(enquiryEvents).values({
      ...pick(enquiry, ['version', 'stage', 'lost_reason', 'next_follow_up']),
      centre_id: scope.centreId,
      enquiry_id: enquiry.id,
      kind,
      comment,
      by: scope.userId,
      at: scope.now,
    });
    announce(scope, 'enquiries', enquiry.id);
  }
}
