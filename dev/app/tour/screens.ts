import { roundOf } from '@santun/domain/medication';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { clock } from '../../../app/src/api/client.ts';
import type { ResidentTab } from '../../../app/src/screens/residents/ResidentScreen.tsx';
import type { Records } from '../../screenshots/guide.ts';
import { serverThat } from './scenes.ts';
import { at, type Stop } from './stop.ts';

// A record, so that a new tab fails the type check until it is named here.
const RESIDENT_TABS: Record<ResidentTab, true> = {
  profile: true,
  vitals: true,
  mar: true,
  notes: true,
  plan: true,
  care: true,
  incidents: true,
};

/** The screens that need parameters, or look different with them. */
export function screensOf(records: Records): Stop[] {
  const { resident, colleague, enquiry, incident, product } = records;
  const id = resident;
  const beside = (open: string): { id?: string } => (open ? { id: open } : {});
  return [
    at('Tabs', { screen: 'Residents', params: beside(id) }, 'residents'),
    ...(Object.keys(RESIDENT_TABS) as ResidentTab[]).map(tab =>
      at('Resident', { id, tab }, tab),
    ),
    at('EditResident', { id }),
    at('RecordVitals', { resident }, 'form'),
    at('AmendVitals', { id, recordId: records.reading }),
    at('AddNote', { resident }, 'form'),
    at('AmendNote', { id, recordId: records.note }),
    at('RecordCare', { id }),
    at('AmendCare', { id, recordId: records.careEntry }),
    at('WardCare', { tab: 'turns' }, 'turns'),
    at('WardCare', { tab: 'watch' }, 'watch'),
    at('AddGoal', { id }),
    at('EditGoal', { id, planId: records.goal }),
    at('MedicationRound', { id: roundOf(clock.now(), DEFAULT_TIMEZONE).id }),
    at('MarDay', { id }),
    at('MedicationSchedule', { id }),
    at('AddOrder', { resident }, 'form'),
    at('EditOrder', { id, order: records.order }),
    at('ControlledDrugs', { open: beside(records.register).id }),
    at('DrugRegister', { id: records.register }),
    at('Incidents', beside(incident)),
    at('ReportIncident', { resident }, 'form'),
    at('Incident', { id: incident }),
    at('AmendIncident', { id: incident }),
    at('IncidentPhoto', { id: records.photo }),
    at('Printout', { kind: 'transfer_sheet', resident_id: id }),
    at('Enquiry', { id: enquiry }),
    at('EditEnquiry', { id: enquiry }),
    at('Admission', { id: enquiry }),
    at('Inventory', beside(product)),
    at('Product', { id: product }),
    at('EditProduct', { id: product }),
    at('Messages', beside(records.channel)),
    at('Channel', { id: records.channel }),
    at('Roster', { tab: 'mine' }),
    at('Roster', { tab: 'team' }, 'team'),
    at('Attendance', { tab: 'mine' }),
    {
      ...at('Attendance', { tab: 'team' }, 'team'),
      needs: 'attendance.manage',
    },
    at('StaffAttendance', { userId: colleague }),
    at('PersonLeave', { userId: colleague }),
    at('Request', { id: records.ownClaim }, 'claim'),
    {
      ...at('Request', { id: records.leaveRequest }, 'leave'),
      needs: 'requests.decide',
    },
    at('RequestAttachment', { id: records.ownClaim }),
    at('Payslip', { id: records.payslip }),
    at('Staff', beside(colleague)),
    at('StaffMember', { id: colleague }),
    at('EditStaff', { id: colleague }),
    at('EditCentre', { id: records.centre }),
    {
      ...at('Setup', { token: 'unchecked' }, 'form'),
      scene: serverThat('needs_setup'),
    },
    {
      ...at('ResetPassword', undefined, 'form'),
      scene: serverThat('sends_mail'),
    },
  ];
}
