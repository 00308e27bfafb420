import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AmendmentInput } from '@santun/domain/amendments';
import { bedsideTimes, type Page } from '@santun/domain/core';
import {
  incidentFacts,
  INCIDENTS,
  isGraver,
  needsResident,
  type Incident,
  type IncidentContent,
  type IncidentCorrection,
  type IncidentQuery,
  type IncidentState,
  type NewIncident,
  type Telling,
} from '@santun/domain/incidents';
import { message } from '@santun/domain/text';
import { and, eq, type SQL } from 'drizzle-orm';
import { AlertsService } from '../alerts/alerts.service.ts';
import { amend } from '../amendments/amendments.ts';
import { olderThan } from '../amendments/older-than.ts';
import { claimWrite } from '../audit/audit.ts';
import { toPage } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid, notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { readResident } from '../residents/resident-rows.ts';
import { awaitsSignOff, incidents } from './incidents.tables.ts';
import { readIncident, readIncidents } from './read-incidents.ts';

const PAGE_SIZE = 30;

const IN_STATE: Record<IncidentState, SQL> = {
  open: awaitsSignOff(incidents),
  signed_off: eq(incidents.signed_version, incidents.version),
  struck: eq(incidents.struck, true),
};

export function toldByNow(scope: CentreScope, told: Telling[]): Telling[] {
  return told.map((telling, index) => ({
    ...telling,
    at: notInFuture(scope, `told[${index}].at`, telling.at),
  }));
}

function contentByNow(
  scope: CentreScope,
  input: IncidentContent,
): IncidentContent {
  return {
    ...INCIDENTS.contentOf(input),
    occurred_at: notInFuture(scope, 'occurred_at', input.occurred_at),
    told: toldByNow(scope, input.told),
  };
}

/** Takes and amends reports, and tells the nurses of them. */
@Injectable()
export class IncidentsService {
  constructor(private readonly alerts: AlertsService) {}

  async list(
    scope: CentreScope,
    { state, resident_id, cursor }: IncidentQuery,
  ): Promise<Page<Incident>> {
    const which = and(
      state && IN_STATE[state],
      resident_id ? eq(incidents.resident_id, resident_id) : undefined,
      olderThan(incidents, incidents.occurred_at, cursor),
    );
    return toPage(await readIncidents(scope, which, PAGE_SIZE + 1), PAGE_SIZE);
  }

  async countOpen({ db }: CentreScope): Promise<number> {
    return db.$count(incidents, IN_STATE.open);
  }

  async report(
    scope: MemberScope,
    { id = randomUUID(), ...input }: NewIncident,
  ): Promise<Incident> {
    if (input.resident_id) await readResident(scope, input.resident_id);
    const isNew = await claimWrite(scope, id, {
      action: 'incidents.record',
      subjectId: id,
      detail: input,
    });
    if (!isNew) return readIncident(scope, id);

    await scope.db.insert(incidents).values({
      ...contentByNow(scope, input),
      ...bedsideTimes(input, scope.now),
      id,
      centre_id: scope.centreId,
      resident_id: input.resident_id,
      author: scope.userId,
    });
    const incident = await readIncident(scope, id);
    await this.alertNurses(scope, incident);
    announce(scope, 'incidents');
    return incident;
  }

  correct(
    scope: MemberScope,
    id: string,
    input: IncidentCorrection,
  ): Promise<Incident> {
    return this.change(scope, id, input, contentByNow(scope, input));
  }

  strike(
    scope: MemberScope,
    id: string,
    input: AmendmentInput,
  ): Promise<Incident> {
    return this.change(scope, id, input);
  }

  private async change(
    scope: MemberScope,
    recordId: string,
    input: AmendmentInput,
    content?: IncidentContent,
  ): Promise<Incident> {
    const read = (): Promise<Incident> => readIncident(scope, recordId);
    const before = await amend(scope, {
      kind: INCIDENTS,
      table: incidents,
      recordId,
      read,
      input,
      content,
    });
    const after = await read();
    if (needsResident(after.kind) && !after.resident_id)
      throw invalid({ kind: message('incidents.aboutNobody') });
    if (before && isGraver(before, after)) await this.alertNurses(scope, after);
    return after;
  }

  private async alertNurses(
    scope: MemberScope,
    incident: Incident,
  ): Promise<void> {
    const { id, resident_id, kind, version } = incident;
    const reported = { by: incident.author_name, at: incident.occurred_at };
    await this.alerts.raise(scope, {
      kind: 'incident_reported',
      to: 'nursesOnShift',
      text: resident_id
        ? message('incidents.alert', {
            ...reported,
            name: (await readResident(scope, resident_id)).name,
            kind: `incidents.kinds.${kind}`,
          })
        : message('incidents.centreAlert', reported),
      facts: [
        ...(version > 1 ? [message('incidents.amended')] : []),
        ...incidentFacts(incident),
      ],
      formats: { at: 'moment', kind: 'key' },
      link: `incidents/${id}`,
      subjectId: id,
    });
  }
}
