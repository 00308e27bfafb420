import type { staff as english } from '../en/staff.ts';

export const staff: typeof english = {
  title: 'Kakitangan',
  member: 'Butiran kakitangan',
  add: 'Tambah kakitangan',
  edit: 'Sunting kakitangan',
  search: 'Cari nama, nombor atau e-mel',
  groups: {
    current: 'Semasa',
    former: 'Bekas',
  },
  noMatch: 'Tiada yang sepadan',
  noMatchHint: 'Semak ejaan, atau ubah penapis.',
  noFormer: 'Tiada bekas kakitangan',
  noFormerHint: 'Kakitangan yang dinyahaktifkan disenaraikan di sini.',
  choose: 'Pilih kakitangan',
  chooseHint: 'Butiran mereka dibuka di sini.',
  leave: 'Cuti dan baki',
  name: 'Nama penuh',
  nameHint: 'Pembetulan turut dipaparkan pada rekod mereka yang terdahulu.',
  post: 'Di pusat ini',
  role: 'Peranan',
  number: 'Nombor kakitangan',
  joinedOn: 'Tarikh mula kerja',
  joinedOnHint: 'Kelayakan cuti dikira dari tarikh ini.',
  roleHints: {
    caregiver: 'Merekod tanda vital, dos, nota dan tugas jagaan.',
    nurse: 'Merekod penjagaan, serta menulis arahan ubat dan pelan jagaan.',
    admin: 'Mengurus penghuni, kakitangan, jadual tugas, stok dan kelulusan.',
    management:
      'Mentadbir, melihat analitik, serta melantik pentadbir dan pengurus.',
  },
  seniorOnly:
    'Hanya pengurusan boleh memberi, mengubah atau menamatkan peranan ini.',
  worksElsewhere: 'Daripada pusat saya yang lain',
  person: 'Kakitangan',
  personHint:
    'Sahkan dengan mereka bahawa mereka log masuk dengan e-mel ini. Kata laluan mereka tidak berubah.',
  shared: 'Ditambah. Kata laluan mereka tidak berubah.',
  standings: {
    invited: 'Dijemput',
    invitationExpired: 'Jemputan tamat tempoh',
    awaited: 'Belum log masuk',
    passwordLapsed: 'Kata laluan luput',
    former: 'Dinyahaktifkan',
  },
  invitation: {
    hint: 'Jemputan dihantar ke sini. Mereka memilih kata laluan sendiri.',
    language: 'Bahasa jemputan',
    send: 'Hantar jemputan',
    sent: 'Jemputan dihantar',
    sentAt: 'Dihantar',
    until: 'Sah hingga',
    resend: 'Hantar semula',
    withdraw: 'Tarik balik jemputan',
    withdrawn: 'Jemputan ditarik balik',
  },
  temporary: {
    hint: 'Mereka log masuk dengan alamat ini. Selepas disimpan, kata laluan sementara akan dipaparkan.',
    password: 'Kata laluan sementara',
    handOver: 'Berikan butiran ini',
    handOverHint:
      'Kata laluan ini dipaparkan sekali sahaja. Ia sah selama {{hours}} jam, dan hanya untuk memilih kata laluan sendiri.',
    live: 'Mereka belum memilih kata laluan. Kata laluan sementara akan luput: {{when}}.',
    lapsed: 'Kata laluan sementara mereka luput tanpa digunakan: {{when}}.',
    useReset:
      'Mereka boleh mendapatkan kod melalui e-mel dengan “Lupa kata laluan?” di skrin log masuk.',
    renew: 'Kata laluan sementara baharu',
  },
  deactivate: {
    action: 'Nyahaktifkan',
    question: 'Nyahaktifkan {{name}}?',
    hint: 'Akses mereka ke pusat ini tamat serta-merta pada semua peranti. Nama mereka kekal pada rekod, dan mereka boleh diaktifkan semula. Syif dan cuti akan datang serta permohonan stok mereka di sini dibatalkan. Tuntutan mereka masih boleh diputuskan.',
  },
  reactivate: {
    action: 'Aktifkan semula',
    question: 'Aktifkan semula {{name}}?',
    hint: 'Mereka mendapat semula akses ke pusat ini, dengan peranan dan kata laluan yang sama.',
  },
};
