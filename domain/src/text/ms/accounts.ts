import type { accounts as english } from '../en/accounts.ts';

export const accounts: typeof english = {
  wrongCredentials: 'E-mel atau kata laluan salah.',
  wrongPassword: 'Ini bukan kata laluan semasa anda.',
  samePassword: 'Pilih kata laluan yang lain daripada yang semasa.',
  setupLinkInvalid:
    'Pautan persediaan ini telah tamat tempoh atau sudah digunakan. Mulakan semula pelayan untuk pautan baharu.',
  passwordsDiffer: 'Kedua-dua kata laluan tidak sama.',
  obviousPin:
    'PIN ini mudah diteka. Elakkan nombor berturutan, berulang atau bercorak.',
  pinsDiffer: 'Kedua-dua PIN tidak sama.',
  notResetCode: 'Masukkan keenam-enam digit.',
  wrongResetCode:
    'Kod ini salah atau telah tamat tempoh. Semak semula, atau minta kod baharu.',
  resetExpired:
    'Tetapan semula ini telah tamat tempoh atau sudah digunakan. Kembali dan minta kod baharu.',
  notServerAddress: 'Masukkan alamat, seperti santun.example.com.',
  clockFixed:
    'Pusat ini sudah ada penghuni, dan waktu lain akan mengalihkan masa dos mereka.',
  resetMail: {
    subject: 'Kod tetapan semula Santun anda',
    text: 'Masukkan kod ini dalam Santun untuk memilih kata laluan baharu:\n\n{{code}}\n\nKod ini sah sekali sahaja, selama {{minutes}} minit. Jangan berikannya kepada sesiapa, termasuk pentadbir anda.\n\nJika anda tidak memintanya, abaikan e-mel ini. Kata laluan anda tidak berubah.',
  },
};
