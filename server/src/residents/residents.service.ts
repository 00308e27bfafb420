import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  permissionToEdit,
  residentSchema,
  type NewResident,
  type Resident,
  type ResidentEdit,
  type ResidentQuery,
} from '@santun/domain/residents';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { asJson } from '../platform/database/as-json.ts';
import { afterCursor, toPage } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import { checkVersion, demand, parse } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { AbsencesService } from './absences.service.ts';
import { insertResidents, withCheckedDates } from './newcomers.ts';
import { PhotosService } from './photos.service.ts';
import { fitToRegister } from './register.ts';
import { lockResident, readResident, updateResident } from './resident-rows.ts';
import { residents } from './residents.tables.ts';

const PAGE_SIZE = 500;

@Injectable()
export class ResidentsService {
  private readonly added = new Hook<Resident>();
  private readonly allergiesChanged = new Hook<Resident>();
  readonly onAdded = this.added.listen;
  readonly onAllergiesChanged = this.allergiesChanged.listen;

  constructor(
    private readonly absences: AbsencesService,
    private readonly photos: PhotosService,
  ) {}

  async list(
    { db }: CentreScope,
    { cursor, ward, floor, status }: ResidentQuery,
  ): Promise<Page<Resident>> {
    const rows = await db
      .select({ resident: asJson(getTableColumns(residents)) })
      .from(residents)
      .where(
        and(
          ward ? eq(residents.ward, ward) : undefined,
          floor ? eq(residents.floor, floor) : undefined,
          status ? eq(residents.status, status) : undefined,
          afterCursor(residents, residents.name, 'asc', cursor),
        ),
      )
      .orderBy(residents.name, residents.id)
      .limit(PAGE_SIZE + 1);
    return toPage(
      rows.map(({ resident }) => resident),
      PAGE_SIZE,
    );
  }

  get(scope: CentreScope, id: string): Promise<Resident> {
    return readResident(scope, id);
  }

  async create(
    scope: MemberScope,
    { id = randomUUID(), ...body }: NewResident,
  ): Promise<Resident> {
    const isNew = await claimWrite(scope, id, {
      action: 'resident.create',
      subjectId: id,
      detail: body,
    });
    if (!isNew) return readResident(scope, id);

    const fields = withCheckedDates(
      scope,
      await fitToRegister(scope, id, body),
    );
    await insertResidents(scope, [{ ...fields, id }]);
    const resident = await readResident(scope, id);
    await this.added.run(scope, resident);
    announce(scope, 'residents', id);
    return resident;
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, left_reason, left_at, ...edit }: ResidentEdit,
  ): Promise<Resident> {
    const current = await lockResident(scope, id);
    checkVersion(current, version);
    const asked: Partial<Resident> = changesTo(current, edit);
    for (const field of Object.keys(asked))
      demand(scope, permissionToEdit(field as keyof ResidentEdit));
    const proposed = { ...current, ...asked };
    parse(residentSchema, proposed);

    const changes = await fitToRegister(scope, id, asked);
    if (changes.status === 'inactive')
      Object.assign(
        changes,
        await this.absences.deactivate(scope, proposed, {
          left_reason,
          left_at,
        }),
      );
    else if (changes.status && current.status === 'inactive')
      Object.assign(changes, await this.absences.readmit(scope, proposed));
    if (changes.photo_id) await this.photos.adopt(scope, id, changes.photo_id);

    await auditEdit(scope, 'resident.edit', current, changes);
    const edited = await updateResident(scope, current, changes);
    if ('photo_id' in changes) await this.photos.discard(scope, current);
    if ('allergies' in changes) await this.allergiesChanged.run(scope, edited);
    return edited;
  }
}
