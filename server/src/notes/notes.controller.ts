import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  amendmentSchema,
  type AmendmentInput,
} from '@santun/domain/amendments';
import type { Page } from '@santun/domain/core';
import {
  newNoteSchema,
  noteCorrectionSchema,
  noteQuerySchema,
  type NewNote,
  type Note,
  type NoteCorrection,
  type NoteQuery,
} from '@santun/domain/notes';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { NotesService } from './notes.service.ts';

@Controller()
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get('residents/:id/notes')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: noteQuerySchema }) query: NoteQuery,
  ): Promise<Page<Note>> {
    return this.notes.list(scope, residentId, query);
  }

  @Post('residents/:id/notes')
  @Allow('care.record', { queued: true })
  record(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: newNoteSchema }) body: NewNote,
  ): Promise<Note> {
    return this.notes.record(scope, residentId, body);
  }

  @Get('notes/:id')
  @Allow('residents.read')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Note> {
    return this.notes.get(scope, id);
  }

  @Post('notes/:id/amend')
  @Allow('care.record', { queued: true })
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: noteCorrectionSchema }) body: NoteCorrection,
  ): Promise<Note> {
    return this.notes.correct(scope, id, body);
  }

  @Post('notes/:id/strike')
  @Allow('care.record', { queued: true })
  strike(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: amendmentSchema }) body: AmendmentInput,
  ): Promise<Note> {
    return this.notes.strike(scope, id, body);
  }
}
