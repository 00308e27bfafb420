import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isMadeOn } from '@santun/domain/amendments';
import {
  bedsideTimes,
  type BedsideInput,
  type BedsideTimes,
} from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import {
  MOST_PHOTOS,
  type Incident,
  type NewFollowUp,
  type NewPhoto,
  type SignOff,
} from '@santun/domain/incidents';
import { message } from '@santun/domain/text';
import { eq } from 'drizzle-orm';
import { takeTurnToAmend } from '../amendments/amendments.ts';
import { claimWrite } from '../audit/audit.ts';
import { FilesService } from '../files/files.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { toldByNow } from './incidents.service.ts';
import {
  incidentEntries,
  incidentPhotos,
  incidents,
} from './incidents.tables.ts';
import { fileOfPhoto, readIncident } from './read-incidents.ts';

interface AddedRow extends BedsideTimes {
  id: string;
  centre_id: string;
  incident_id: string;
  author: string;
}

/** What is added to a report after it is made: follow-ups, photos and its sign-off. */
@Injectable()
export class AdditionsService {
  constructor(private readonly files: FilesService) {}

  followUp(
    scope: MemberScope,
    incidentId: string,
    input: NewFollowUp,
  ): Promise<Incident> {
    return this.add(scope, incidentId, 'followUp', input, row =>
      scope.db.insert(incidentEntries).values({
        ...row,
        kind: 'follow_up',
        body: input.body,
        told: toldByNow(scope, input.told),
      }),
    );
  }

  signOff(
    scope: MemberScope,
    incidentId: string,
    input: SignOff,
  ): Promise<Incident> {
    return this.add(
      scope,
      incidentId,
      'signOff',
      input,
      async (row, current) => {
        if (current.struck)
          throw conflict('struck', message('amendments.struck'), { current });
        if (!isMadeOn(current, input))
          throw conflict('stale_version', message('incidents.amendedSince'), {
            current,
          });
        await scope.db
          .insert(incidentEntries)
          .values({ ...row, kind: 'sign_off', body: input.body, told: [] });
        await scope.db
          .update(incidents)
          .set({ signed_version: current.version })
          .where(eq(incidents.id, incidentId));
      },
    );
  }

  addPhoto(
    scope: MemberScope,
    incidentId: string,
    { attachment, ...input }: NewPhoto,
  ): Promise<Incident> {
    const content = Buffer.from(attachment, 'base64');
    const audited = { ...input, size: content.length };
    return this.add(
      scope,
      incidentId,
      'addPhoto',
      audited,
      async (row, { photos }) => {
        if (photos.length >= MOST_PHOTOS)
          throw conflict(
            'too_many_photos',
            message('incidents.tooManyPhotos', { max: MOST_PHOTOS }),
          );
        const file = await this.files.store(scope, content);
        await this.files.attach(scope, {
          fileId: file.id,
          recordId: incidentId,
          field: 'attachment',
          kind: 'photo',
        });
        await scope.db
          .insert(incidentPhotos)
          .values({ ...row, file_id: file.id });
      },
    );
  }

  async photoLink(scope: MemberScope, photoId: string): Promise<FileLink> {
    return this.files.link(scope, await fileOfPhoto(scope, photoId));
  }

  private async add(
    scope: MemberScope,
    incidentId: string,
    verb: 'followUp' | 'signOff' | 'addPhoto',
    { id = randomUUID(), ...detail }: BedsideInput,
    store: (row: AddedRow, current: Incident) => Promise<unknown>,
  ): Promise<Incident> {
    const isNew = await claimWrite(scope, id, {
      action: `incidents.${verb}`,
      subjectId: incidentId,
      detail,
    });
    if (isNew) {
      await takeTurnToAmend(scope, incidentId);
      const row = {
        ...bedsideTimes(detail, scope.now),
        id,
        centre_id: scope.centreId,
        incident_id: incidentId,
        author: scope.userId,
      };
      await store(row, await readIncident(scope, incidentId));
      announce(scope, 'incidents');
    }
    return readIncident(scope, incidentId);
  }
}
