export const alerts = {
  kinds: {
    vitals_flagged: 'Abnormal vitals',
    dose_missed: 'Missed doses',
    dose_conflict: 'Dose needs checking',
    allergy_conflict: 'Allergy warning',
    incident_reported: 'Incident reported',
    drug_discrepancy: 'Controlled drug discrepancy',
    medication_review: 'Medication review due',
    write_held: 'Record to review',
    request_submitted: 'Request to decide',
    request_decided: 'Request decided',
    low_stock: 'Low stock',
    roster_published: 'Roster updated',
    payslip_ready: 'Payslip ready',
  },
  pushBody: '{{centre}}. Open Santun for the details.',
  escalated_one: 'Urgent: a clinical alert is unanswered',
  escalated_other: 'Urgent: {{count}} clinical alerts are unanswered',
  escalationMail:
    'Nobody at {{centre}} has acknowledged this within {{minutes}} minutes: {{kinds}}.\n\nOpen Santun now, or phone the centre.',
  cannotMute: 'A nurse on shift cannot turn off clinical alerts.',
  notClinical: 'Only clinical alerts are acknowledged.',
};
