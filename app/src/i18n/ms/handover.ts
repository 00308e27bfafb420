import type { handover as english } from '../en/handover.ts';

export const handover: typeof english = {
  title: 'Serah tugas',
  shifts: {
    morning: 'Syif pagi',
    afternoon: 'Syif petang',
    night: 'Syif malam',
  },
  waits: 'Serah tugas untuk dibaca: {{ward}}',
  give: 'Serahkan tugas',
  given: 'Tugas diserahkan',
  givenBy: 'Diserahkan oleh {{name}}',
  addRemarks: 'Tambah catatan',
  remarks: 'Catatan untuk syif seterusnya',
  remarksPrompt: 'Apa yang perlu dipantau, dan apa yang belum selesai',
  remarksHint:
    'Semua yang tersenarai turut diserahkan, jadi tidak perlu diulang.',
  underWay:
    'Syif ini sedang berjalan. Apa yang direkodkan akan muncul di sini.',
  notGiven:
    'Tiada jururawat membuat serah tugas ini. Ia menunjukkan apa yang direkodkan.',
  unsent_one:
    '{{count}} rekod pada peranti ini belum dihantar, dan tiada dalam serah tugas ini.',
  unsent_other:
    '{{count}} rekod pada peranti ini belum dihantar, dan tiada dalam serah tugas ini.',
  offline:
    'Ini salinan tersimpan ({{when}}). Anda akan dimaklumkan tentang perkara baharu apabila kembali dalam talian.',
  acknowledge: 'Saya sudah baca',
  acknowledged: 'Ditanda sudah dibaca',
  unseen_one: '{{count}} baharu sejak anda membacanya',
  unseen_other: '{{count}} baharu sejak anda membacanya',
  marks: {
    unseen: 'Baharu',
    afterGiving: 'Selepas serah tugas',
    earlier: 'Dari syif terdahulu',
  },
  incoming: 'Syif seterusnya',
  readCount: '{{done}} daripada {{total}} sudah membaca',
  nobodyRostered:
    'Tiada sesiapa dijadualkan di sini, dan belum ada yang membacanya.',
  readers: {
    read: 'Sudah baca',
    behind: 'Ada yang belum dibaca',
    unread: 'Belum',
  },
  quiet: 'Tiada apa untuk diserahkan',
  quietHint:
    'Bacaan tidak normal, dos terlepas, insiden dan nota untuk serah tugas akan muncul di sini.',
  flagged: 'Tanda vital tidak normal',
  corrected: 'Tanda vital, sudah dibetulkan',
  heldAway: 'Ditangguh semasa tiada',
  asNeeded: 'Diberi bila perlu',
  orders: {
    started: 'Arahan ubat baharu',
    changed: 'Arahan ubat diubah',
    stopped: 'Arahan ubat dihentikan',
  },
  was: 'Sebelumnya: {{before}}',
  movedTo: 'Dipindahkan ke {{ward}}',
  presence: {
    admitted: 'Kemasukan baharu',
    away: 'Keluar sementara',
    still_away: 'Masih belum kembali',
    back: 'Sudah kembali',
    left: 'Tidak lagi dalam jagaan',
  },
  care: {
    turn_one: 'Posisi diubah sekali',
    turn_other: 'Posisi diubah {{count}} kali',
    bowels_one: 'Buang air besar sekali',
    bowels_other: 'Buang air besar {{count}} kali',
    bath_one: 'Jagaan kebersihan sekali',
    bath_other: 'Jagaan kebersihan {{count}} kali',
  },
  writes: {
    remarks: 'Serah tugas {{ward}}',
    acknowledgement: 'Akuan serah tugas {{ward}}',
  },
};
