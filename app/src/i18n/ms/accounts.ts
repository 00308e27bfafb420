import { STATE_NAMES, TIMEZONE_NAMES } from '@santun/domain/centres';
import type { accounts as english } from '../en/accounts.ts';

export const accounts: typeof english = {
  welcome: 'Selamat datang ke Santun',
  signInHint: 'Log masuk dengan akaun kakitangan anda',
  email: 'E-mel',
  password: 'Kata laluan',
  signIn: 'Log masuk',
  backToSignIn: 'Kembali ke log masuk',
  continue: 'Teruskan',
  chooseOwn: 'Pilih kata laluan anda sendiri',
  chooseOwnHint:
    'Kata laluan yang diberikan itu hanya sementara. Hanya anda patut tahu yang baharu.',
  currentPassword: 'Kata laluan semasa',
  newPassword: 'Kata laluan baharu',
  newPasswordHint:
    'Sekurang-kurangnya {{min}} aksara. Gabungan beberapa perkataan lebih baik.',
  repeatPassword: 'Ulang kata laluan baharu',
  saveAndSignIn: 'Simpan dan log masuk',
  changePassword: 'Tukar kata laluan',
  passwordChanged: 'Kata laluan ditukar',
  endsOtherSignIns:
    'Peranti anda yang lain akan dilog keluar. Rekod yang menunggu di sana dihantar apabila anda log masuk semula padanya.',
  settings: 'Tetapan',
  language: 'Bahasa',
  languageHint: 'E-mel dan pemberitahuan anda juga menggunakannya.',
  accessEnded: 'Akses anda ke {{centre}} telah ditamatkan.',
  unsent_one: '{{count}} rekod belum dihantar',
  unsent_other: '{{count}} rekod belum dihantar',
  signOut: {
    action: 'Log keluar',
    question: 'Log keluar?',
    hint: 'Senarai yang disimpan pada peranti ini akan dipadamkan.',
    unsentHint:
      'Rekod itu disimpan, dan tetap dihantar atas nama anda apabila Santun dibuka dan bersambung. Selepas tiga hari di luar talian, anda perlu log masuk di sini untuk menghantarnya.',
    offline:
      'Anda di luar talian. Tiada sesiapa boleh log masuk pada peranti ini sehingga ada sambungan.',
    stay: 'Kekal log masuk',
  },
  server: {
    title: 'Sambung ke pusat anda',
    hint: 'Masukkan alamat daripada jemputan atau pentadbir anda.',
    address: 'Alamat pelayan',
    connect: 'Sambung',
    change: 'Tukar pelayan ({{host}})',
    notSantun:
      'Alamat ini dapat dihubungi, tetapi ia bukan Santun. Semak ejaannya.',
    unsentHint:
      'Rekod itu tidak akan dihantar ke pelayan lain. Jika alamat ditukar, ia menunggu di sini sehingga pencatatnya log masuk semula.',
  },
  setup: {
    title: 'Sediakan Santun',
    hint: 'Cipta pusat pertama anda dan akaun yang mengurusnya.',
    centre: 'Pusat anda',
    manager: 'Akaun anda',
    submit: 'Cipta pusat',
    done: 'Pusat anda sudah sedia. Log masuk untuk bermula.',
    needed: 'Pelayan ini belum disediakan',
    neededHint:
      'Buka pautan persediaan yang dipaparkan semasa pelayan dimulakan. Mulakan semula pelayan untuk pautan baharu.',
    already: 'Santun sudah disediakan',
  },
  reset: {
    forgot: 'Lupa kata laluan?',
    title: 'Tetapkan semula kata laluan',
    hint: 'Kami akan menghantar kod enam digit ke e-mel anda.',
    noMail:
      'Pelayan ini tidak menghantar e-mel. Minta pentadbir anda menghubungi pengendali pelayan untuk menetapkan kata laluan baharu. Jika anda belum pernah log masuk, pentadbir boleh memberi kata laluan sementara yang baharu.',
    send: 'Hantar kod',
    check: 'Semak e-mel anda',
    checkHint:
      'Jika {{email}} mempunyai akaun, kod sedang dihantar. Semak juga folder spam.',
    code: 'Kod enam digit',
    expiresIn: 'Kod tamat tempoh dalam {{time}}',
    expired: 'Kod telah tamat tempoh.',
    resend: 'Hantar kod baharu',
    resendIn: 'Belum sampai? Anda boleh meminta semula dalam {{time}}',
    choose: 'Pilih kata laluan baharu',
  },
  invitation: {
    have: 'Saya ada jemputan',
    title: 'Sertai pusat',
    hint: 'Masukkan kod daripada e-mel jemputan anda.',
    code: 'Kod jemputan',
    join: 'Sertai {{centre}}',
    newHint: 'Pilih kata laluan untuk akaun anda.',
    knownHint:
      'Anda sudah ada akaun Santun. Masukkan kata laluannya untuk menambah pusat ini.',
    forgotHint:
      'Terlupa? Tetapkan semula di skrin log masuk, kemudian buka jemputan ini sekali lagi.',
    accept: 'Terima jemputan',
    joined: 'Anda telah menyertai {{centre}}.',
  },
  picker: {
    title: 'Pilih pusat',
    hint: 'Anda boleh menukarnya kemudian di bahagian atas skrin.',
    current: 'Pusat semasa',
    offline: 'Sambungan diperlukan untuk membuka pusat lain.',
    none: 'Anda tiada di mana-mana pusat',
    noneHint:
      'Minta pentadbir anda menambah atau mengaktifkan semula {{email}}. Pusat itu akan muncul di sini.',
  },
  states: STATE_NAMES,
  timezones: TIMEZONE_NAMES,
  centres: {
    title: 'Pusat jagaan',
    hint: 'Yang anda uruskan',
    add: 'Tambah pusat',
    edit: 'Sunting pusat',
    added: 'Pusat ditambah. Tukar kepadanya di bahagian atas skrin.',
    name: 'Nama pusat',
    state: 'Negeri',
    stateHint: 'Menentukan hujung minggu dan cuti umum yang lazim.',
    timezone: 'Zon waktu',
    timezoneHint: 'Dos, syif dan rekod semuanya mengikut waktu ini.',
  },
};
