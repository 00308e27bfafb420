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
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { asJson, asJsonPage } from '../platform/database/as-json.ts';
import { afterCursor, found, prepared } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import { checkVersion, demand, parse } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { AbsencesService } from './absences.service.ts';
import { insertResidents, withCheckedDates } from './newcomers.ts';
import { PhotosService } from './photos.service.ts';
import { fitToRegister } from './register.ts';
import { lockResident, readResident, updateResident } from './resident-rows.ts';
import { residents } from './residents.tables.ts';

const PAGE_SIZE = 500;

// An empty filter matches everyone.
const matchesFilters = (['ward', 'floor', 'status'] as const).map(
  name => sql`${sql.placeholder(name)}::text in ('', ${residents[name]}::text)`,
);

function pagesWhere(
  ...conditions: (SQL | undefined)[]
): (
  scope: CentreScope,
  values: Record<string, unknown>,
) => Promise<JsonText<Page<Resident>>> {
  const select = prepared(db => {
    const items = db
      .select({ item: asJson(getTableColumns(residents)) })
      .from(residents)
      .where(and(...conditions))
      .orderBy(residents.name, residents.id)
      .limit(PAGE_SIZE + 1);
    return db
      .select({ page: asJsonPage(items, PAGE_SIZE) })
      .from(sql`(select) once`);
  });
  return async (scope, values) =>
    found(await select(scope).execute(values)).page;
}

// What phones ask for. A query with filters is planned afresh each time.
const readUnfiltered = pagesWhere();
const readFirstPage = pagesWhere(...matchesFilters);
const readLaterPage = pagesWhere(
  ...matchesFilters,
  afterCursor(residents, residents.name, 'asc', sql.placeholder('cursor')),
);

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

  list(
    scope: CentreScope,
    { cursor, ward, floor, status }: ResidentQuery,
  ): Promise<JsonText<Page<Resident>>> {
    if (!(cursor || ward || floor || status)) return readUnfiltered(scope, {});
    const read = cursor ? readLaterPage : readFirstPage;
    return read(scope, {
      cursor,
      ward: ward ?? '',
      floor: floor ?? '',
      status: status ?? '',
    });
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
