import type { alerts as english } from '../en/alerts.ts';

export const alerts: typeof english = {
  kinds: {
    vitals_flagged: 'Tanda vital tidak normal',
    dose_missed: 'Dos terlepas',
    dose_conflict: 'Dos perlu disemak',
    allergy_conflict: 'Amaran alahan',
    incident_reported: 'Insiden dilaporkan',
    drug_discrepancy: 'Baki ubat terkawal tidak sepadan',
    medication_review: 'Ubat perlu disemak',
    write_held: 'Rekod untuk disemak',
    request_submitted: 'Permohonan baharu',
    request_decided: 'Keputusan permohonan',
    low_stock: 'Stok rendah',
    roster_published: 'Jadual tugas dikemas kini',
    payslip_ready: 'Slip gaji tersedia',
  },
  pushBody: '{{centre}}. Buka Santun untuk butirannya.',
  escalated_one: 'Segera: satu makluman klinikal belum dijawab',
  escalated_other: 'Segera: {{count}} makluman klinikal belum dijawab',
  escalationMail:
    'Tiada sesiapa di {{centre}} mengakui terima makluman ini dalam {{minutes}} minit: {{kinds}}.\n\nBuka Santun sekarang, atau telefon pusat.',
  cannotMute:
    'Jururawat yang sedang bertugas tidak boleh mematikan makluman klinikal.',
  notClinical: 'Hanya makluman klinikal perlu diakui terima.',
};
