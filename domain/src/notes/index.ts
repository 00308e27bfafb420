import { boolean, type InferType } from 'yup';
import type { Permission } from '../access/index.ts';
import {
  amendmentSchema,
  reasonSchema,
  type Amendable,
  type RecordKind,
} from '../amendments/index.ts';
import {
  bedsideFields,
  choice,
  pageQuerySchema,
  record,
  text,
} from '../core/index.ts';
import type { Instant } from '../time/index.ts';

export const NOTE_TYPES = ['clinical', 'doctor', 'discharge'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export interface NoteContent {
  type: NoteType;
  body: string;
  /** Puts it into its shift's handover. */
  for_handover?: boolean;
}

export interface Note extends Amendable<NoteContent> {
  author: string;
  author_name: string;
  /** When it was written, however much later it reached the server. */
  created_at: Instant;
}

export const NOTES: RecordKind<NoteContent, Note> = {
  topic: 'notes',
  authorOf: note => ({ id: note.author, full_name: note.author_name }),
  timeOf: note => note.created_at,
  contentOf: ({ type, body, for_handover = false }) => ({
    type,
    body,
    for_handover,
  }),
  corrected: (_note, content) => content,
};

export function permissionToWrite(type: NoteType): Permission {
  return type === 'clinical' ? 'care.record' : 'notes.writeMedical';
}

export const noteSchema = record({
  type: choice(NOTE_TYPES).required(),
  body: text(10_000).required(),
  // No default: a repeat of a write that an older version audited must still match it.
  for_handover: boolean(),
});

export const newNoteSchema = noteSchema.shape(bedsideFields);
export type NewNote = InferType<typeof newNoteSchema>;

export const correctedNoteSchema = noteSchema.concat(reasonSchema);

export const noteCorrectionSchema = noteSchema.concat(amendmentSchema);
export type NoteCorrection = InferType<typeof noteCorrectionSchema>;

export const noteQuerySchema = pageQuerySchema.shape({
  type: choice(NOTE_TYPES),
});
export type NoteQuery = InferType<typeof noteQuerySchema>;
