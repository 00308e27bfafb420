import { formatDay } from '@santun/domain/text';
import { dayOf, DEFAULT_TIMEZONE } from '@santun/domain/time';
import { clock } from '../../../app/src/api/client.ts';
import { i18n } from '../../../app/src/i18n/i18n.ts';
import { appLanguage } from '../../../app/src/i18n/phrases.ts';
import type { ResidentTab } from '../../../app/src/screens/residents/ResidentScreen.tsx';
import { emailOf } from '../../sample/staff.ts';
import type { Records } from '../../screenshots/guide.ts';
import { acceptAnyResetCode } from './scenes.ts';
import { flowsOf } from './flows.ts';
import { at, beyond, type Stop } from './stop.ts';

const { t } = i18n;
/** The first card that says when it was recorded. */
const ANY_TIME = ':';

function atTheBedside({ resident: id, register, incident }: Records): Stop[] {
  const tab = (name: ResidentTab): Stop =>
    at('Resident', { id, tab: name }, name);
  const [profile, care] = [tab('profile'), tab('care')];
  const report = at('Incident', { id: incident });
  const oral = t('medication.routes.oral');
  return [
    beyond(
      at('Tabs', { screen: 'Round' }, 'round'),
      'dose',
      [t('medication.statuses.due')],
      'care.record',
    ),
    beyond(
      profile,
      'allergies',
      [t('residents.editAllergies')],
      'residents.writeClinical',
    ),
    beyond(
      profile,
      'away',
      [t('residents.away.mark')],
      'residents.writeClinical',
    ),
    beyond(
      profile,
      'leaving',
      [t('residents.leaving.deactivateResident')],
      'residents.write',
    ),
    beyond(profile, 'print', [t('printouts.open')], 'printouts.make'),
    beyond(
      tab('vitals'),
      'scale',
      [t('vitals.changeScale')],
      'vitals.setScale',
    ),
    beyond(tab('mar'), 'dose', [t('common.previous'), oral]),
    beyond(tab('notes'), 'note', [ANY_TIME]),
    beyond(tab('plan'), 'close', [t('carePlans.close')], 'carePlans.write'),
    beyond(care, 'fluids', [t('dailyCare.views.fluids')]),
    beyond(care, 'weight', [t('dailyCare.views.weight')]),
    beyond(care, 'meal', [t('dailyCare.kinds.meal')], 'care.record'),
    beyond(care, 'weigh', [t('dailyCare.kinds.weight')], 'care.record'),
    beyond(care, 'output', [t('dailyCare.kinds.output')], 'care.record'),
    beyond(care, 'bowels', [t('dailyCare.kinds.bowels')], 'care.record'),
    beyond(care, 'targets', [t('dailyCare.targets.title')], 'carePlans.write'),
    beyond(care, 'drink', [t('dailyCare.kinds.drink')], 'care.record'),
    beyond(at('MedicationSchedule', { id }), 'order', [oral]),
    beyond(
      at('DrugRegister', { id: register }),
      'movement',
      [t('controlledDrugs.movement.title')],
      'care.record',
    ),
    beyond(report, 'follow-up', [t('incidents.addFollowUp')]),
    beyond(report, 'sign-off', [t('incidents.signOff')], 'incidents.signOff'),
    beyond(at('RecordVitals', { resident: id }), 'refused', [t('common.save')]),
    beyond(at('HeldWrites'), 'decline', [t('sync.decline')]),
    beyond(at('Printouts'), 'options', [t('printouts.kinds.mar_chart')]),
  ];
}

function inTheOffice(records: Records): Stop[] {
  const team = at('Roster', { tab: 'team' }, 'team');
  const today = formatDay(
    dayOf(clock.now(), DEFAULT_TIMEZONE),
    appLanguage(),
    'weekdayDate',
  );
  return [
    beyond(at('Tabs'), 'quick-actions', [t('common.quickActions')]),
    beyond(at('Settings'), 'sign-out', [t('accounts.signOut.action')]),
    beyond(at('AddResident'), 'refused', [t('common.save')]),
    beyond(at('ApplyForLeave'), 'calendar', [t('common.openCalendar')]),
    beyond(team, 'cover', [t('roster.cover')]),
    beyond(team, 'day', [today]),
    beyond(team, 'shift', [`· ${t('roster.kinds.morning')} ·`], 'roster.write'),
    beyond(team, 'place', [t('roster.noShift')], 'roster.write'),
    beyond(team, 'presets', [t('roster.presets')], 'roster.write'),
    beyond(at('StaffAttendance', { userId: records.colleague }), 'add', [
      t('attendance.add'),
    ]),
    beyond(at('PersonLeave', { userId: records.colleague }), 'adjust', [
      t('leave.adjust'),
    ]),
    beyond(at('LeaveRules'), 'policy', [t('leave.tabs.policy')]),
    beyond(
      at('LeaveRules'),
      'holiday',
      [t('leave.addHoliday')],
      'leave.manage',
    ),
    beyond(
      at('Request', { id: records.leaveRequest }),
      'reject',
      [t('requests.actions.reject.label')],
      'requests.decide',
    ),
    beyond(at('Enquiry', { id: records.enquiry }), 'update', [
      t('enquiries.update'),
    ]),
    beyond(
      at('Product', { id: records.product }),
      'stock',
      [t('inventory.record')],
      'stock.write',
    ),
    beyond(
      at('Messages'),
      'add',
      [t('messages.addChannel')],
      'channels.manage',
    ),
    beyond(at('StaffMember', { id: records.colleague }), 'deactivate', [
      t('staff.deactivate.action'),
    ]),
    beyond(at('StaffPayslips'), 'file', [t('payslips.standings.published')]),
    beyond(at('Audit'), 'entry', [ANY_TIME]),
    beyond(at('Analytics'), 'period', [t('analytics.chooseDates')]),
  ];
}

function resettingAPassword(): Stop[] {
  const reset = { ...at('ResetPassword'), scene: acceptAnyResetCode };
  const asking = [
    { label: t('accounts.email'), text: emailOf('nurse') },
    t('accounts.reset.send'),
  ];
  const code = { label: t('accounts.reset.code'), text: '482913' };
  return [
    beyond(reset, 'code', asking),
    beyond(reset, 'new', [...asking, code]),
  ];
}

/** Sheets, and whatever else only a tap brings into view. */
export function sheetsOf(records: Records): Stop[] {
  return [
    ...atTheBedside(records),
    ...inTheOffice(records),
    ...resettingAPassword(),
    ...flowsOf(records),
  ];
}
