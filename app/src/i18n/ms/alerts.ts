import type { alerts as english } from '../en/alerts.ts';

export const alerts: typeof english = {
  title: 'Makluman',
  markAllRead: 'Tanda dibaca',
  none: 'Tiada makluman',
  noneHint: 'Perkara yang memerlukan perhatian anda akan dipaparkan di sini.',
  unread: 'Baharu',
  urgent: 'Segera',
  urgentCount: '{{count}} makluman klinikal sedang menunggu',
  acknowledge: 'Akui terima',
  acknowledgedBy: 'Diakui terima oleh {{name}}, {{time}}',
  escalated: 'Dipanjangkan kepada semua jururawat dan pengurusan',
  atOtherCentre: '{{title}} di {{centre}}. Ketik untuk tukar pusat.',
  response: {
    callNow: 'Panggil jururawat sekarang',
    acknowledged: 'Makluman ini telah dijawab',
    sending: 'Sedang dihantar kepada jururawat',
    sendingHint: 'Jika mesej ini tidak hilang, panggil jururawat.',
    waiting: 'Jururawat telah dimaklumkan',
    waitingHint: 'Belum ada yang mengakui terima. Jika risau, panggil mereka.',
    offline:
      'Peranti ini di luar talian atau pelayan tidak menjawab, jadi ia tidak dapat menghubungi jururawat.',
    noNurse: 'Tiada jururawat bertugas yang sedang membuka aplikasi.',
    unanswered: 'Belum ada yang mengakui terima amaran ini.',
  },
  settings: {
    title: 'Pemberitahuan',
    hint: 'Tetapan ini untuk pusat ini. Yang dimatikan tetap disenaraikan dalam Makluman.',
    locked: 'Makluman klinikal kekal hidup semasa anda bertugas.',
  },
  groups: {
    clinical: 'Makluman klinikal',
    reviews: 'Semakan',
    requests: 'Permohonan',
    stock: 'Stok rendah',
    roster: 'Jadual tugas',
    payslips: 'Slip gaji',
  },
  groupHints: {
    clinical:
      'Tanda vital, dos dan alahan. Makluman yang dipanjangkan tetap sampai kepada anda.',
    reviews: 'Ubat dan rekod yang perlu disemak oleh jururawat.',
    requests: 'Cuti, tuntutan dan permohonan stok.',
    stock: 'Apabila produk turun ke paras pesanan semula.',
    roster: 'Apabila syif anda diterbitkan atau diubah.',
    payslips: 'Apabila slip gaji tersedia.',
  },
  refused: 'Pemberitahuan dimatikan',
  refusedHint:
    'Anda akan terlepas makluman semasa Santun ditutup. Benarkan pemberitahuan dalam tetapan peranti ini.',
  openSettings: 'Buka tetapan',
};
