import type { requests as english } from '../en/requests.ts';

export const requests: typeof english = {
  request: 'Permohonan',
  titles: {
    leave: 'Permohonan cuti',
    absence: 'Ketidakhadiran',
    claim: 'Tuntutan',
    stock: 'Permohonan stok',
  },
  kinds: { leave: 'Cuti', claim: 'Tuntutan', stock: 'Stok' },
  statuses: {
    pending: 'Menunggu',
    approved: 'Diluluskan',
    rejected: 'Ditolak',
    cancelled: 'Dibatalkan',
    withdrawn: 'Ditarik balik',
  },
  queues: {
    pending: {
      title: 'Menunggu',
      none: 'Tiada yang menunggu',
      noneHint:
        'Cuti, tuntutan dan permohonan stok muncul di sini apabila dihantar oleh kakitangan.',
    },
    closed: {
      title: 'Selesai',
      none: 'Belum ada keputusan',
      noneHint:
        'Permohonan yang diluluskan, ditolak dan dibatalkan disimpan di sini.',
    },
  },
  noneOfKind: 'Tiada permohonan jenis ini',
  choose: 'Pilih permohonan',
  chooseHint: 'Butiran untuk membuat keputusan akan dipaparkan di sini.',
  review: 'Semak',
  holds: {
    management: 'Menunggu pihak pengurusan',
    managementHint:
      'Tuntutan melebihi {{limit}} diputuskan oleh pihak pengurusan.',
    nobody: 'Belum ada pelulus',
    nobodyHint:
      'Tiada sesiapa boleh memutuskan permohonan sendiri, dan tiada orang lain di pusat ini yang mempunyai peranan itu. Permohonan ini menunggu sehingga ada pelulus.',
  },
  actions: {
    approve: {
      label: 'Luluskan',
      question: 'Luluskan permohonan ini?',
      done: 'Permohonan diluluskan',
    },
    reject: {
      label: 'Tolak',
      question: 'Tolak permohonan ini?',
      done: 'Permohonan ditolak',
    },
    cancel: {
      label: 'Batalkan permohonan',
      question: 'Batalkan permohonan ini?',
      done: 'Permohonan dibatalkan',
    },
    withdraw: {
      label: 'Tarik balik',
      question: 'Tarik balik cuti ini?',
      done: 'Cuti ditarik balik',
    },
  },
  comment: 'Ulasan',
  approveWithComment: 'Luluskan dengan ulasan',
  commentHint: 'Pemohon dan pelulus boleh membacanya.',
  history: 'Sejarah',
  steps: {
    pending: 'Dihantar oleh {{name}}',
    recorded: 'Direkodkan oleh {{name}}',
    approved: 'Diluluskan oleh {{name}}',
    rejected: 'Ditolak oleh {{name}}',
    cancelled: 'Dibatalkan oleh {{name}}',
    withdrawn: 'Ditarik balik oleh {{name}}',
  },
  requesterLeft: 'Pemohon dikeluarkan daripada senarai kakitangan.',
  attachment: 'Lampiran',
  send: 'Hantar untuk kelulusan',
  sent: 'Dihantar untuk kelulusan',
  sentToNobody: 'Disimpan, tetapi belum ada pelulus untuknya di pusat ini.',
  own: {
    claim: {
      title: 'Tuntutan',
      add: 'Tuntutan baharu',
      none: 'Belum ada tuntutan',
      noneHint:
        'Ada berbelanja untuk urusan kerja? Hantar tuntutan bersama gambar resit.',
    },
    stock: {
      title: 'Permohonan stok',
      add: 'Mohon stok',
      none: 'Belum ada permohonan stok',
      noneHint: 'Mohon bekalan dari stor di sini.',
    },
  },
  expense: 'Perbelanjaan anda',
  claimFor: 'Tuntutan: {{category}}',
  amount: 'Jumlah',
  amountInRinggit: 'Jumlah (RM)',
  category: 'Kategori',
  categories: {
    transport: 'Pengangkutan',
    meals: 'Makan',
    medical: 'Perubatan',
    supplies: 'Bekalan',
    training: 'Latihan',
    uniform: 'Pakaian seragam',
    other: 'Lain-lain',
  },
  spentOn: 'Tarikh belanja',
  purpose: 'Tujuan',
  receipt: 'Resit',
  product: 'Produk',
  quantity: 'Kuantiti',
  unit: 'Unit: {{unit}}',
  neededFor: 'Kegunaan',
  inStock: 'Stok semasa',
  leftAfter: 'Baki jika diluluskan',
  notEnough:
    'Stok tidak mencukupi. Permohonan ini boleh diluluskan selepas stok baharu diterima.',
};
