import type { NoteType } from '@santun/domain/notes';
import type { Resident } from '@santun/domain/residents';
import { addMinutes, startOfDay, type Instant } from '@santun/domain/time';
import { NotesService } from '@santun/server/notes/notes.service';
import { notes } from '@santun/server/notes/notes.tables';
import { range } from 'es-toolkit';
import { HISTORY_DAYS, type SampleHome } from './home.ts';

const CLINICAL = [
  'Slept well. Finished all of breakfast and joined the chair exercises.',
  'Makan tengah hari separuh sahaja. Minum 600 mL setakat ini. Akan galakkan minum lagi petang ini.',
  'Showered with one person helping. Skin intact, with no redness at the heels or sacrum.',
  'Family visited for an hour and brought porridge. In good spirits afterwards.',
  'Mengadu lutut kanan sengal selepas berjalan. Tiada bengkak. Jururawat sudah dimaklumkan.',
  'Bowels opened this morning after two days. Abdomen soft, and no discomfort.',
  'Quieter than usual after lunch, and rested in bed. Says there is no pain. Will check again at tea.',
  'Kuku dipotong dan losyen disapu pada kedua-dua kaki. Kulit kering sedikit di bahagian betis.',
  'Coughed twice while drinking tea. Sat upright and managed small sips well. Nurse told.',
];

const DOCTOR = [
  'Monthly review by Dr Anand. Chest clear, no ankle swelling, weight steady. Continue current medicines. Renal profile in three months.',
  'Seen by Dr Sharifah. Blood pressure acceptable on current treatment. Encourage fluids and a daily walk. Review in four weeks.',
  'Dr Anand reviewed the blood results by phone. No change to treatment. Repeat the full blood count before the next clinic visit.',
];

const DISCHARGE =
  'Discharged from hospital after four days for a urinary tract infection. Antibiotics completed on the ward. No fever, and eating well. Clinic follow-up in six weeks; the family has the appointment card.';

type Entry = [type: NoteType, at: Instant, body: string];

function historyOf(
  home: SampleHome,
  resident: Resident,
  place: number,
): Entry[] {
  const { chance, scope } = home;
  const entries = range(1 + (place % 2), HISTORY_DAYS, 5).map(
    (daysAgo, index): Entry => [
      'clinical',
      addMinutes(home.at(daysAgo, '13:30'), chance.between(0, 80)),
      CLINICAL[(place + index) % CLINICAL.length] as string,
    ],
  );
  entries.push(['doctor', home.at(8, `11:${10 + place}`), chance.pick(DOCTOR)]);
  if (place % 6 === 0)
    entries.push(['discharge', home.at(HISTORY_DAYS, '15:20'), DISCHARGE]);
  const from = startOfDay(resident.admitted_on ?? home.today, scope.timezone);
  const until = resident.left_at ?? resident.away_since ?? scope.now;
  return entries.filter(([, at]) => from < at && at < until);
}

async function addAmendedNote(
  home: SampleHome,
  resident: Resident,
): Promise<void> {
  const service = home.app.get(NotesService);
  const writtenAt = addMinutes(home.scope.now, -50);
  const carer = await home.as(home.first('caregiver'), writtenAt);
  const about = (side: string): string =>
    `Small bruise, about 2 cm, on the ${side} forearm. No pain, and moves the arm freely. Nurse told.`;
  const { id, type, version } = await service.record(carer, resident.id, {
    type: 'clinical',
    body: about('left'),
  });
  await service.correct({ ...carer, now: addMinutes(writtenAt, 12) }, id, {
    type,
    version,
    body: about('right'),
    reason: 'Wrote the wrong side',
  });
}

export async function addNotes(home: SampleHome): Promise<void> {
  await home.scope.db.insert(notes).values(
    home.residents.flatMap((resident, place) =>
      historyOf(home, resident, place).map(([type, at, body]) => ({
        centre_id: home.centre.id,
        resident_id: resident.id,
        type,
        body,
        acted_at: at,
        synced_at: at,
        author: home.chance.pick(
          home.everyone(type === 'clinical' ? 'caregiver' : 'nurse'),
        ).id,
      })),
    ),
  );
  const [first] = home.residents;
  if (first) await addAmendedNote(home, first);
}
