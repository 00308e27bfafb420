import { Injectable } from '@nestjs/common';
import { checkAllergies, type AllergyCheck } from '@santun/domain/drugs';
import type { AllergyOverride, OrderVersion } from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { fieldConflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { lastsUntil } from './read-chart.ts';
import {
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import type { LockedOrder } from './order-rows.ts';
import { isCurrentVersion } from './read-orders.ts';

const allergensIn = ({ matches }: AllergyCheck): string =>
  uniq(matches.map(({ allergen }) => allergen)).join(', ');

/** Holds off edits of the resident, so that a new order and a new allergy cannot miss each other. */
export async function holdResident(
  { db }: CentreScope,
  id: string | SQL,
): Promise<Pick<Resident, 'allergies' | 'status'>> {
  const { allergies, status } = residents;
  return found(
    await db
      .select({ allergies, status })
      .from(residents)
      .where(eq(residents.id, id))
      .for('share'),
  );
}

/** Null when nothing matches. A match with no reason is refused. */
export async function overrideFor(
  scope: CentreScope,
  order: LockedOrder,
  { drug, ingredients, version }: OrderVersion,
  reason: string | undefined,
): Promise<AllergyOverride | null> {
  const { allergies } = await holdResident(scope, order.resident_id);
  const check = checkAllergies({ allergies, drug, ingredients });
  if (check.outcome !== 'warning') return null;
  if (reason)
    return {
      reason,
      allergies,
      order_version: version,
      by_name: order.caller_name,
      at: scope.now,
    };
  const warning = message('medication.allergyWarning', {
    drug,
    allergens: allergensIn(check),
  });
  throw fieldConflict('allergy_warning', 'override_reason', warning, {
    matches: check.matches,
  });
}

@Injectable()
export class AllergyWatch {
  constructor(
    residentsService: ResidentsService,
    private readonly alerts: AlertsService,
  ) {
    residentsService.onAllergiesChanged((scope, resident) =>
      this.recheck(scope, resident),
    );
  }

  /** Ends the overrides that answered the old allergies, and alerts on whatever matches the new. */
  private async recheck(
    scope: CentreScope,
    { id, name, allergies, status }: Resident,
  ): Promise<void> {
    const isActiveOrder = and(
      eq(medications.resident_id, id),
      isNull(medications.stopped_at),
      lastsUntil(dayOf(scope.now, scope.timezone)),
    );
    await scope.db
      .update(medications)
      .set({ override: null })
      .where(and(isActiveOrder, isNotNull(medications.override)));
    announce(scope, 'medications', id);
    announce(scope, 'mar', id);
    const orders = await scope.db
      .select({ drug: versions.drug, ingredients: versions.ingredients })
      .from(medications)
      .innerJoin(versions, isCurrentVersion)
      .where(isActiveOrder);
    const facts = orders
      .map(order => ({
        drug: order.drug,
        allergens: allergensIn(checkAllergies({ ...order, allergies })),
      }))
      .filter(({ allergens }) => allergens)
      .map(match => message('medication.alerts.allergyMatch', match));
    if (facts.length === 0 || status === 'inactive') return;
    await this.alerts.raise(scope, {
      kind: 'allergy_conflict',
      to: 'nursesOnShift',
      text: message('medication.alerts.allergy', { resident: name }),
      facts,
      link: `residents/${id}/medications`,
      subjectId: id,
    });
  }
}
