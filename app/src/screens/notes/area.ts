import type { NoteType } from '@santun/domain/notes';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { AddNoteScreen, AmendNoteScreen } from './NoteFormScreens.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    AddNote: { resident?: string; type?: NoteType; fix?: string } | undefined;
    /** `type` is the filter of the list that holds the note. */
    AmendNote: { id: string; recordId: string; type?: NoteType; fix?: string };
  }
}

export const notes: Area = {
  routes: {
    AddNote: {
      component: AddNoteScreen,
      path: 'notes/new',
      access: 'care.record',
    },
    AmendNote: {
      component: AmendNoteScreen,
      path: 'residents/:id/notes/:recordId/amend',
      access: 'care.record',
    },
  },
  quickActions: [
    {
      label: 'notes.add',
      glyph: NotebookPen,
      permission: 'care.record',
      open: () => rootNavigation.navigate('AddNote'),
    },
  ],
};
