import type { staff as english } from '../en/staff.ts';

export const staff: typeof english = {
  alreadyMember: '{{name}} sudah bekerja di sini dengan alamat ini.',
  formerMember:
    '{{name}} pernah bekerja di sini dengan alamat ini. Aktifkan semula daripada senarai bekas kakitangan.',
  alreadyInvited:
    '{{name}} sudah dijemput di alamat ini. Hantar semula atau tarik balik jemputan itu.',
  numberTaken: 'Nombor kakitangan ini sudah digunakan oleh {{name}}.',
  full: 'Sebuah pusat boleh menyenaraikan paling banyak {{max}} orang.',
  lastManager:
    'Setiap pusat mesti ada seorang pengurus. Berikan peranan pengurusan kepada orang lain dahulu.',
  mailIsSet:
    'Pelayan ini menghantar e-mel, jadi setiap orang memilih kata laluan sendiri.',
  noMail:
    'Pelayan ini tidak menghantar e-mel. Tarik balik jemputan dan tambah orang ini semula.',
  justSent:
    'Jemputan ini baru sahaja dihantar. Tunggu seminit untuk ia sampai.',
  passwordNeeded: 'Berikan kata laluan sementara.',
  addressRefused:
    'Alamat ini tidak boleh diberi kata laluan sementara. Kakitangan pusat lain perlu ditambah oleh pengurus kedua-dua pusat.',
  passwordIsOwn:
    'Orang ini telah memilih kata laluan sendiri, dan orang lain tidak boleh menetapkannya di sini.',
  passwordNotChosen:
    'Orang lain tahu kata laluan sementara orang ini. Tunggu sehingga dia memilih kata laluan sendiri, atau berikan yang baharu dahulu.',
  worksElsewhere:
    'Hanya pengurus bagi semua pusat orang ini boleh melakukannya.',
  notCode: 'Masukkan {{length}} huruf dan digit daripada e-mel.',
  wrongCode:
    'Kod ini salah, telah tamat tempoh atau sudah digunakan. Jika anda sudah menyertai, log masuk. Jika belum, minta jemputan baharu.',
  invitationMail: {
    subject: 'Sertai {{centre}} di Santun',
    withLink:
      '{{inviter}} menjemput anda menyertai kakitangan {{centre}} di Santun.\n\nBuka pautan ini untuk menerimanya:\n{{address}}/app/invitation?code={{code}}\n\nAtau, dalam aplikasi telefon Santun, sambung ke {{address}}, ketik "Saya ada jemputan" dan masukkan kod ini:\n\n{{code}}\n\nKod ini sah sekali sahaja, selama {{days}} hari. Jika anda tidak menjangkakannya, abaikan e-mel ini.',
    codeOnly:
      '{{inviter}} menjemput anda menyertai kakitangan {{centre}} di Santun.\n\nBuka Santun di alamat yang diberikan oleh pusat anda, ketik "Saya ada jemputan" dan masukkan kod ini:\n\n{{code}}\n\nKod ini sah sekali sahaja, selama {{days}} hari. Jika anda tidak menjangkakannya, abaikan e-mel ini.',
  },
};
