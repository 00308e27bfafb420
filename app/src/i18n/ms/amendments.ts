import type { amendments as english } from '../en/amendments.ts';

export const amendments: typeof english = {
  history: 'Sejarah',
  recorded: 'Direkodkan',
  amend: 'Pinda',
  reason: 'Sebab pindaan',
  reasonHint: 'Versi terdahulu kekal dalam sejarah.',
  strike: 'Batalkan rekod',
  strikeTitle: 'Tersilap rekod?',
  strikeHint:
    'Rekod ini kekal dengan garis potong, bersama nama anda dan sebabnya. Tindakan ini tidak boleh diundur.',
  strikeReason: 'Apa yang silap',
  askNurse:
    'Anda boleh meminda rekod sendiri dalam tempoh dua jam. Minta jururawat membetulkan rekod ini.',
  standing: 'Jika disimpan, kandungan semasa ini akan diganti',
  refused: 'Pindaan yang dibuat pada peranti ini tidak diterima',
  partialList:
    'Sejarah penuh tidak dapat dimuatkan. Ini hanya rekod yang ada pada peranti ini.',
};
