import type { amendments as english } from '../en/amendments.ts';

export const amendments: typeof english = {
  unchanged: 'Tiada apa-apa yang diubah.',
  nurseOnly:
    'Kini hanya jururawat boleh memindanya. Pencatatnya boleh berbuat demikian dalam tempoh dua jam selepas merekod.',
  struck: 'Rekod ini telah dibatalkan kerana tersilap dan tidak boleh dipinda.',
  kinds: { correction: 'Dipinda', strike: 'Tersilap rekod' },
  because: 'Sebab: {{reason}}',
  before: 'Sebelum pindaan ini',
  syncedLater: 'Disegerakkan kemudian: {{when}}',
  clockSlow: 'Jam telefon lewat {{by}}. Masa yang dipaparkan telah dibetulkan.',
  clockFast: 'Jam telefon cepat {{by}}. Masa yang dipaparkan telah dibetulkan.',
};
