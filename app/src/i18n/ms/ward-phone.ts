import type { wardPhone as english } from '../en/ward-phone.ts';

export const wardPhone: typeof english = {
  title: 'PIN dan peranti kongsi',
  signedInAs: 'Log masuk sebagai {{name}}',
  lockAs: 'Log masuk sebagai {{name}}. Kunci, atau tukar pengguna',
  lock: 'Kunci',
  offer: 'Adakah rakan sekerja turut menggunakan peranti ini?',
  offerHint:
    'Dengan PIN, Santun dikunci apabila ditinggalkan. Setiap orang masuk semula dengan mengetik nama dan menaip PIN sendiri, walaupun di luar talian. Pada peranti anda sendiri, PIN tidak diperlukan.',
  isOn: 'PIN anda telah ditetapkan pada peranti ini',
  isOnHint:
    'Untuk menyerahkannya, ketik nama anda di bahagian atas mana-mana skrin. Log keluar akan membuang PIN anda daripada peranti ini.',
  noPinYet:
    'Peranti ini dikunci apabila ditinggalkan. Selagi tiada PIN, anda memerlukan kata laluan dan sambungan untuk membukanya.',
  holders: 'Pemilik PIN di sini',
  idle: 'Kunci jika tidak digunakan selama',
  idleHint:
    'Ia juga dikunci selepas seminit di latar belakang, dan apabila Santun dimulakan semula.',
  setPin: 'Tetapkan PIN',
  changePin: 'Tukar PIN',
  yourPin: 'PIN anda',
  newPin: 'PIN baharu',
  newPinHint: 'Enam digit. Bukan tarikh lahir atau permulaan nombor KP anda.',
  repeatPin: 'PIN baharu sekali lagi',
  passwordHint: 'Kata laluan log masuk anda, untuk mengesahkan diri anda.',
  pinSaved: 'PIN disimpan',
  signOutRemovesPin:
    'PIN anda turut dibuang. Untuk menyerahkan peranti ini, ketik nama anda di bahagian atas.',
  isLocked: 'Santun dikunci',
  unlock: 'Buka kunci',
  wrongPin_one: 'PIN salah. Tinggal satu cubaan.',
  wrongPin_other: 'PIN salah. Tinggal {{count}} cubaan.',
  noTries:
    'Cubaan PIN telah habis. Masukkan kata laluan anda, yang memerlukan sambungan.',
  noPin:
    'Anda tiada PIN pada peranti ini. Masukkan kata laluan anda, yang memerlukan sambungan.',
  usePassword: 'Guna kata laluan saya',
  usePin: 'Guna PIN saya',
  tapName: 'Ketik nama anda',
  notYou: 'Bukan anda? Ketik nama anda',
  someoneElse: 'Log masuk sebagai orang lain',
  offline:
    'Peranti ini di luar talian. PIN boleh digunakan, tetapi kata laluan memerlukan sambungan.',
  unsavedForm:
    '{{name}} mempunyai borang yang belum disimpan. Borang itu kekal kecuali orang lain mengambil alih.',
  urgent_one: 'Satu amaran klinikal sedang menunggu',
  urgent_other: '{{count}} amaran klinikal sedang menunggu',
  urgentHint: 'Buka kunci untuk membaca, atau panggil jururawat.',
};
