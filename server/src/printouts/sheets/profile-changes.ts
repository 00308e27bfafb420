import type { Resident } from '@santun/domain/residents';
import type { MessageKey } from '@santun/domain/text';
import { and, eq } from 'drizzle-orm';
import { nameOf } from '../../accounts/names.ts';
import { auditEvents, isOfProfile } from '../../audit/audit.tables.ts';
import type { Table } from '../pdf/document.ts';
import { orNotRecorded } from './identity.ts';
import type { Printing } from './printing.ts';
import { cell, listTable, small } from './tables.ts';

type Edit = Record<'before' | 'after', Partial<Resident>>;

/** A profile's fields, each with its label and its value in words. */
function fieldsOf(
  p: Printing,
  profile: Resident,
): [MessageKey, string | null][] {
  const { admitted_on, resuscitation, left_reason, left_at } = profile;
  return [
    ['residents.name', profile.name],
    ['residents.icNo', profile.ic_no],
    ['residents.dob', p.day(profile.dob)],
    ['residents.gender', p.say(`residents.genders.${profile.gender}`)],
    ['residents.status', p.say(`residents.statuses.${profile.status}`)],
    [
      'residents.leaving.reason',
      left_reason && p.say(`residents.reasons.${left_reason}`),
    ],
    ['residents.leaving.at', left_at && p.moment(left_at)],
    [
      'residents.careStatus',
      p.say(`residents.careStatuses.${profile.care_status}`),
    ],
    ['residents.admittedOn', admitted_on && p.day(admitted_on)],
    ['residents.ward', profile.ward],
    ['residents.floor', profile.floor],
    ['residents.room', profile.room],
    ['residents.address', profile.address],
    ['residents.allergies', profile.allergies],
    ['residents.medical.diagnoses', profile.diagnoses],
    [
      'residents.medical.resuscitation',
      resuscitation && p.say(`residents.medical.wishes.${resuscitation}`),
    ],
    ['residents.medical.note', profile.resuscitation_note],
    ['residents.emergencyContact', profile.emergency_contact],
    [
      'residents.tabs.vitals',
      p.say('vitals.scale', { scale: profile.spo2_scale }),
    ],
  ];
}

/** A profile is overwritten when it is edited, so its earlier states come from the audit trail. */
export async function profileChanges(
  p: Printing,
  resident: Resident,
): Promise<Table[]> {
  const { at, actor, action, subject_id, detail } = auditEvents;
  const edits = await p.read(({ db }) =>
    db
      .select({ at, detail, by: nameOf<string | null>(actor) })
      .from(auditEvents)
      .where(
        and(
          isOfProfile(auditEvents),
          eq(subject_id, resident.id),
          eq(action, 'resident.edit'),
        ),
      )
      .orderBy(at),
  );
  const rows = edits.flatMap(edit => {
    const { before, after } = edit.detail as Edit;
    const former = new Map(fieldsOf(p, { ...resident, ...before }));
    const lines = fieldsOf(p, { ...resident, ...after })
      .filter(([label, value]) => value !== former.get(label))
      .flatMap(([label, value]) => [
        p.labelled(p.say(label), orNotRecorded(p, value)),
        small(
          p.labelled(
            p.say('amendments.before'),
            orNotRecorded(p, former.get(label)),
          ),
        ),
      ]);
    return lines.length > 0
      ? [[cell(p.moment(edit.at)), cell(...lines), cell(edit.by)]]
      : [];
  });
  return listTable({
    title: p.say('printouts.profileChanges'),
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('printouts.change'), 0],
      [p.say('printouts.by'), 120],
    ],
    rows,
  });
}
