import type { carePlans as english } from '../en/care-plans.ts';

export const carePlans: typeof english = {
  closed: 'Jururawat telah pun menutup matlamat ini.',
  taskRemoved: 'Jururawat telah mengeluarkan tugas ini daripada pelan jagaan.',
  unknownTask: 'Ada tugas yang disenaraikan dua kali atau milik matlamat lain.',
  review: 'Semakan {{day}}',
  repeats: {
    daily: 'Setiap hari',
    weekdays: 'Setiap {{days}}',
    interval: 'Setiap {{every}} hari',
  },
  outcomes: { achieved: 'Tercapai', discontinued: 'Dihentikan' },
  untickedBy: 'Tanda dibuang oleh {{name}} · {{when}}',
};
