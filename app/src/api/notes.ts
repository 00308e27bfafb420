import type { Page } from '@santun/domain/core';
import type { Note, NoteType } from '@santun/domain/notes';
import { api, byCursor, follows } from './api.ts';

export const { useNotesInfiniteQuery, useNoteQuery } = api.injectEndpoints({
  endpoints: build => ({
    notes: build.infiniteQuery<
      Page<Note>,
      { residentId: string; type?: NoteType },
      string
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { residentId, type }, pageParam: cursor }) => ({
        url: `/residents/${residentId}/notes`,
        params: { type, cursor },
      }),
      providesTags: (_pages, _error, { residentId }) =>
        follows('notes', residentId),
    }),
    note: build.query<Note, string>({
      query: id => ({ url: `/notes/${id}` }),
      providesTags: note => follows('notes', note?.resident_id),
    }),
  }),
});
