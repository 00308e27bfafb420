import type { home as english } from '../en/home.ts';

export const home: typeof english = {
  morning: 'Selamat pagi,',
  afternoon: 'Selamat petang,',
  evening: 'Selamat malam,',
  inCare: 'Penghuni dijaga',
  unread: 'Mesej baharu',
  toDecide: 'Menunggu keputusan',
  clockedIn: 'Kakitangan bertugas',
  openEnquiries: 'Pertanyaan terbuka',
  rounds: 'Pusingan ubat',
  abnormalVitals: 'Tanda vital tidak normal',
  needsAction: 'Perlu tindakan',
  reviewDue: 'Ubat perlu disemak',
  heldWrites_one: '1 rekod untuk disemak',
  heldWrites_other: '{{count}} rekod untuk disemak',
  awaited_one: '1 orang belum daftar masuk',
  awaited_other: '{{count}} orang belum daftar masuk',
  toFix_one: '1 rekod kehadiran perlu dibetulkan',
  toFix_other: '{{count}} rekod kehadiran perlu dibetulkan',
  overdue_one: '1 susulan tertunggak',
  overdue_other: '{{count}} susulan tertunggak',
};
