import type { notes as english } from '../en/notes.ts';

export const notes: typeof english = {
  titles: {
    clinical: '临床记录',
    doctor: '医生记录',
    discharge: '出院记录',
  },
};
