import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import {
  permissionToEdit,
  residentSchema,
  type NewResident,
  type Resident,
  type ResidentEdit,
} from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { eq, sql } from 'drizzle-orm';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import {
  afterCursor,
  found,
  prepared,
  takeTurn,
  toPage,
} from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  conflict,
  demand,
  invalid,
  notInFuture,
  parse,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { AbsencesService } from './absences.service.ts';
import { residents } from './residents.tables.ts';

const PAGE_SIZE = 500;

const selectResident = prepared(db =>
  db
    .select()
    .from(residents)
    .where(eq(residents.id, sql.placeholder('id'))),
);

type AllergyListener = (
  scope: MemberScope,
  resident: Resident,
) => Promise<unknown>;

@Injectable()
export class ResidentsService {
  private readonly allergyListeners: AllergyListener[] = [];

  constructor(private readonly absences: AbsencesService) {}

  /** The listener gets the edited resident, inside the edit's transaction. */
  onAllergiesChanged(listener: AllergyListener): void {
    this.allergyListeners.push(listener);
  }

  async list(
    { db }: CentreScope,
    { cursor }: PageQuery,
  ): Promise<Page<Resident>> {
    const rows = await db
      .select()
      .from(residents)
      .where(afterCursor(residents, residents.name, 'asc', cursor))
      .orderBy(residents.name, residents.id)
      .limit(PAGE_SIZE + 1);
    return toPage(rows, PAGE_SIZE);
  }

  async get(scope: CentreScope, id: string): Promise<Resident> {
    return found(await selectResident(scope).execute({ id }));
  }

  async create(
    scope: MemberScope,
    { id = randomUUID(), ...fields }: NewResident,
  ): Promise<Resident> {
    if (
      await claimWrite(scope, id, {
        action: 'resident.create',
        subjectId: id,
        detail: fields,
      })
    ) {
      await this.checkIdentity(scope, fields);
      const left_at = fields.status === 'inactive' ? scope.now : null;
      await scope.db
        .insert(residents)
        .values({ ...fields, id, centre_id: scope.centreId, left_at });
      if (left_at) await this.deactivate(scope, id, {});
      announce(scope, 'residents', id);
    }
    return this.get(scope, id);
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, left_reason, left_at, ...edit }: ResidentEdit,
  ): Promise<Resident> {
    const current = found(
      await scope.db
        .select()
        .from(residents)
        .where(eq(residents.id, id))
        .for('no key update'),
    );
    const changes: Partial<Resident> = changesTo(current, edit);
    checkVersion(current, version);
    for (const field of Object.keys(changes))
      demand(scope, permissionToEdit(field as keyof ResidentEdit));
    parse(residentSchema, { ...current, ...changes });
    await this.checkIdentity(scope, changes);

    if (changes.status === 'inactive')
      Object.assign(
        changes,
        await this.deactivate(scope, id, { left_reason, left_at }),
      );
    else if (changes.status && current.status === 'inactive')
      Object.assign(changes, await this.readmit(scope, id));

    await auditEdit(scope, 'resident.edit', current, changes);
    announce(scope, 'residents', id);
    const edited = found(
      await scope.db
        .update(residents)
        .set({ ...changes, version: version + 1 })
        .where(eq(residents.id, id))
        .returning(),
    );
    if (changes.allergies !== undefined)
      for (const listener of this.allergyListeners)
        await listener(scope, edited);
    return edited;
  }

  private async deactivate(
    scope: MemberScope,
    id: string,
    leaving: Pick<ResidentEdit, 'left_reason' | 'left_at'>,
  ): Promise<Partial<Resident>> {
    const reason = leaving.left_reason ?? null;
    const starts_at = notInFuture(scope, 'left_at', leaving.left_at);
    const left_at = await this.absences.begin(scope, {
      resident_id: id,
      kind: 'inactive',
      reason,
      starts_at,
    });
    await this.absences.end(scope, id, 'away', left_at);
    return {
      left_reason: reason,
      left_at,
      away_reason: null,
      away_since: null,
    };
  }

  private async readmit(
    scope: MemberScope,
    id: string,
  ): Promise<Partial<Resident>> {
    await this.absences.end(scope, id, 'inactive', scope.now);
    return { left_reason: null, left_at: null };
  }

  private async checkIdentity(
    scope: MemberScope,
    { dob, ic_no }: Partial<Pick<Resident, 'dob' | 'ic_no'>>,
  ): Promise<void> {
    if (dob && dob > dayOf(scope.now, scope.timezone))
      throw invalid({ dob: message('core.inFuture') });
    if (!ic_no) return;
    await takeTurn(scope, `resident ${scope.centreId} ${ic_no}`);
    const [holder] = await scope.db
      .select()
      .from(residents)
      .where(eq(residents.ic_no, ic_no));
    if (!holder) return;
    const reason = message('residents.duplicateIc', { name: holder.name });
    throw conflict('duplicate_ic', reason, {
      fields: { ic_no: reason },
      detail: { resident_id: holder.id },
    });
  }
}
