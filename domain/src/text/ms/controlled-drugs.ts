import type { controlledDrugs as english } from '../en/controlled-drugs.ts';

export const controlledDrugs: typeof english = {
  title: 'Ubat terkawal',
  balance: 'Baki',
  quantity: 'Kuantiti',
  kinds: {
    opening: 'Stok awal',
    receipt: 'Diterima',
    dose: 'Dos diberi',
    waste: 'Dibuang atau dilupuskan',
    return: 'Dipulangkan',
    count: 'Dikira',
  },
  marks: {
    witness: 'Disaksikan',
    dispute: 'Dipertikaikan',
    strike: 'Tersilap rekod',
    correction: 'Diganti dengan pembetulan',
    discrepancy: 'Percanggahan',
    reconciliation: 'Sudah sepadan',
    statement: 'Kenyataan',
    explanation: 'Dijelaskan',
  },
  amounts: {
    tablet_one: '{{count}} tablet',
    tablet_other: '{{count}} tablet',
    capsule_one: '{{count}} kapsul',
    capsule_other: '{{count}} kapsul',
    ml_one: '{{count}} mL',
    ml_other: '{{count}} mL',
    patch_one: '{{count}} tampalan',
    patch_other: '{{count}} tampalan',
    ampoule_one: '{{count}} ampul',
    ampoule_other: '{{count}} ampul',
    suppository_one: '{{count}} supositori',
    suppository_other: '{{count}} supositori',
  },
  awaitingWitness: 'Menunggu saksi',
  witnessedBy: 'Disaksikan oleh {{name}}',
  disputedBy: 'Dipertikaikan oleh {{name}}',
  assumed: 'Kuantiti biasa, tidak disahkan oleh pemberi',
  miscounted: 'Dikira {{counted}}, sepatutnya {{expected}}',
  overdrawn: 'Diambil {{short}} lebih daripada baki daftar',
  alert: 'Semak daftar {{drug}} untuk {{resident}}.',
  ownEntry: 'Orang lain perlu menyaksikan apa yang anda rekodkan.',
  ownDiscrepancy:
    'Anda yang merekodkan ini, jadi ia kekal terbuka sehingga jururawat lain atau pengurus turut menjelaskannya.',
  entryAbsent:
    'Catatan ini belum ada pada pelayan. Cuba lagi setelah ia masuk ke dalam daftar.',
  strikeOnMar: 'Pinda dos ini pada MAR. Daftar akan mengikutnya.',
  alreadyStruck: 'Catatan ini sudah dibatalkan.',
  nothingCounted: 'Masukkan sekurang-kurangnya satu kiraan.',
  nothingToExplain: 'Tiada apa lagi yang perlu dijelaskan bagi catatan ini.',
  staysOnRegister:
    'Arahan ini sudah ada catatan daftar, jadi ia kekal dalam daftar dengan unit yang sama. Hentikannya dan tulis arahan baharu.',
  otherDrug:
    'Daftar arahan ini adalah untuk ubat lain. Hentikannya dan tulis arahan baharu.',
};
