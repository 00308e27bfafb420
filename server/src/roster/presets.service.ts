import { Injectable } from '@nestjs/common';
import { DEFAULT_PRESETS, type ShiftPresets } from '@santun/domain/roster';
import { auditEdit, changesTo } from '../audit/audit.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { checkVersion } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { shiftPresets } from './roster.tables.ts';
import { lockRoster } from './shift-queries.ts';

const selectPresets = prepared(db => db.select().from(shiftPresets));

@Injectable()
export class PresetsService {
  async get(scope: CentreScope): Promise<ShiftPresets> {
    const [stored] = await selectPresets(scope).execute();
    return stored?.presets ?? DEFAULT_PRESETS;
  }

  /** Shifts that are already placed keep their times. */
  async set(scope: MemberScope, edit: ShiftPresets): Promise<ShiftPresets> {
    await lockRoster(scope);
    const current = await this.get(scope);
    checkVersion(current, edit.version);
    const presets = { ...edit, version: edit.version + 1 };
    await scope.db
      .insert(shiftPresets)
      .values({ centre_id: scope.centreId, presets })
      .onConflictDoUpdate({ target: shiftPresets.centre_id, set: { presets } });
    await auditEdit(
      scope,
      'presets.edit',
      { ...current, id: scope.centreId },
      changesTo(current, edit),
    );
    announce(scope, 'shifts');
    return presets;
  }
}
