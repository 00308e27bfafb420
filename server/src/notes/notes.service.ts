import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AmendmentInput } from '@santun/domain/amendments';
import { bedsideTimes, type Page } from '@santun/domain/core';
import {
  NOTES,
  permissionToWrite,
  type NewNote,
  type Note,
  type NoteContent,
  type NoteCorrection,
  type NoteQuery,
} from '@santun/domain/notes';
import { and, eq } from 'drizzle-orm';
import { amend } from '../amendments/amendments.ts';
import { olderThan } from '../amendments/older-than.ts';
import { claimWrite } from '../audit/audit.ts';
import { preparedInsert } from '../platform/database/prepared-insert.ts';
import { found, toPage } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { demand } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { notes } from './notes.tables.ts';
import { readNotes, wholeNote } from './read-notes.ts';

const PAGE_SIZE = 30;

const insertNote = preparedInsert(notes, wholeNote);

@Injectable()
export class NotesService {
  constructor(private readonly residents: ResidentsService) {}

  async list(
    scope: CentreScope,
    residentId: string,
    { type, cursor }: NoteQuery,
  ): Promise<Page<Note>> {
    await this.residents.get(scope, residentId);
    const rows = await readNotes(
      scope,
      and(
        eq(notes.resident_id, residentId),
        type && eq(notes.type, type),
        olderThan(notes, notes.acted_at, cursor),
      ),
      PAGE_SIZE + 1,
    );
    return toPage(rows, PAGE_SIZE);
  }

  async record(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), ...input }: NewNote,
  ): Promise<Note> {
    demand(scope, permissionToWrite(input.type));
    await this.residents.get(scope, residentId);
    const detail = { ...input, resident_id: residentId };
    const isNew = await claimWrite(scope, id, {
      action: 'notes.record',
      subjectId: id,
      detail,
    });
    if (!isNew) return this.get(scope, id);

    announce(scope, 'notes', residentId);
    return insertNote(scope, {
      ...detail,
      ...bedsideTimes(input, scope.now),
      id,
      centre_id: scope.centreId,
      author: scope.userId,
    });
  }

  correct(
    scope: MemberScope,
    id: string,
    input: NoteCorrection,
  ): Promise<Note> {
    demand(scope, permissionToWrite(input.type));
    return this.change(scope, id, input, NOTES.contentOf(input));
  }

  strike(scope: MemberScope, id: string, input: AmendmentInput): Promise<Note> {
    return this.change(scope, id, input);
  }

  private async change(
    scope: MemberScope,
    recordId: string,
    input: AmendmentInput,
    content?: NoteContent,
  ): Promise<Note> {
    const read = (): Promise<Note> => this.get(scope, recordId);
    await amend(scope, {
      kind: NOTES,
      table: notes,
      recordId,
      read,
      input,
      content,
    });
    return read();
  }

  async get(scope: CentreScope, id: string): Promise<Note> {
    return found(await readNotes(scope, eq(notes.id, id)));
  }
}
