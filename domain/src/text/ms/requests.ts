import type { requests as english } from '../en/requests.ts';

export const requests: typeof english = {
  ownRequest:
    'Ini permohonan anda sendiri, jadi orang lain perlu memutuskannya.',
  needsManagement: 'Tuntutan melebihi RM {{limit}} menunggu pihak pengurusan.',
  notYours: 'Hanya pemohon boleh membatalkan permohonannya.',
  alreadyClosed: 'Permohonan ini sudah diputuskan atau dibatalkan.',
  notWithdrawable: 'Hanya cuti yang masih berstatus lulus boleh ditarik balik.',
  news: {
    pending: {
      leave: '{{name}} memohon cuti.',
      claim: '{{name}} menghantar tuntutan.',
      stock: '{{name}} memohon stok.',
    },
    approved: {
      leave: '{{name}} meluluskan cuti anda.',
      claim: '{{name}} meluluskan tuntutan anda.',
      stock: '{{name}} meluluskan permohonan stok anda.',
    },
    rejected: {
      leave: '{{name}} menolak permohonan cuti anda.',
      claim: '{{name}} menolak tuntutan anda.',
      stock: '{{name}} menolak permohonan stok anda.',
    },
    absence: '{{name}} merekodkan ketidakhadiran anda.',
    withdrawn: '{{name}} menarik balik cuti anda.',
  },
  facts: {
    day: '{{from}}',
    days: '{{from}} hingga {{to}}',
    amount: '{{amount}}',
    stock: '{{name}}: {{qty}} {{unit}}',
  },
};
