import type { notes as english } from '../en/notes.ts';

export const notes: typeof english = {
  titles: {
    clinical: 'Nota klinikal',
    doctor: 'Nota doktor',
    discharge: 'Nota discaj',
  },
};
