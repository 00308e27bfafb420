import { Injectable } from '@nestjs/common';
import {
  alertGroupsFor,
  canMute,
  type AlertPreference,
  type PreferenceChange,
} from '@santun/domain/alerts';
import { message } from '@santun/domain/text';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, forbidden } from '../platform/http/problem.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { alertPreferences } from './alerts.tables.ts';

const selectStored = prepared(db =>
  db
    .select()
    .from(alertPreferences)
    .where(eq(alertPreferences.user_id, sql.placeholder('userId'))),
);

@Injectable()
export class PreferencesService {
  async list(scope: MemberScope): Promise<AlertPreference[]> {
    const { role, userId } = scope;
    const [stored, onShift] = await Promise.all([
      selectStored(scope).execute({ userId }),
      onShiftUserIds(scope),
    ]);
    const member = { role, isOnShift: onShift.includes(userId) };
    return alertGroupsFor(role).map(group => {
      const can_mute = canMute(group, member);
      const wishesQuiet = stored.some(row => row.group === group && row.muted);
      return { group, can_mute, muted: can_mute && wishesQuiet };
    });
  }

  async change(
    scope: MemberScope,
    change: PreferenceChange,
  ): Promise<AlertPreference> {
    const current = (await this.list(scope)).find(
      ({ group }) => group === change.group,
    );
    if (!current) throw forbidden();
    if (change.muted && !current.can_mute)
      throw conflict('on_shift', message('alerts.cannotMute'));
    const { centre_id, user_id, group } = alertPreferences;
    await scope.db
      .insert(alertPreferences)
      .values({ centre_id: scope.centreId, user_id: scope.userId, ...change })
      .onConflictDoUpdate({ target: [centre_id, user_id, group], set: change });
    return { ...current, ...change };
  }
}
