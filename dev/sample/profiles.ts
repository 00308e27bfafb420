import type { Resident, ResidentEdit } from '@santun/domain/residents';
import { addMinutes } from '@santun/domain/time';
import { FilesService } from '@santun/server/files/files.service';
import { AbsencesService } from '@santun/server/residents/absences.service';
import { ResidentsService } from '@santun/server/residents/residents.service';
import { HISTORY_DAYS, type SampleHome } from './home.ts';
import { portraitOf } from './portraits.ts';

/** In step with the orders in prescriptions.ts. */
const DIAGNOSES = [
  'Type 2 diabetes, hypertension, high cholesterol',
  'Type 2 diabetes on insulin, hypertension',
  "Parkinson's disease, ischaemic heart disease, type 2 diabetes",
  'Breast cancer with bone metastases',
  'Enlarged prostate, asthma',
  'Osteoporosis',
  'Atrial fibrillation, heart failure',
  "Stroke with left-sided weakness, Alzheimer's disease",
  'Hypertension, glaucoma',
  'Rheumatoid arthritis',
];
const HOMECARE_DIAGNOSES = 'Hypertension, high cholesterol';

function wishesOf({ care_status }: Resident): Partial<ResidentEdit> {
  if (care_status === 'independent') return {};
  if (care_status !== 'palliative') return { resuscitation: 'attempt' };
  return {
    resuscitation: 'do_not_attempt',
    resuscitation_note:
      'Agreed with Dr Anand and the family. The signed form is in the ward file.',
  };
}

export async function completeProfile(
  home: SampleHome,
  resident: Resident,
  index: number,
): Promise<Resident> {
  const nurse = await home.as(
    home.first('nurse'),
    home.at(HISTORY_DAYS + 1, '11:00'),
  );
  const photo =
    resident.status === 'active'
      ? await home.app
          .get(FilesService)
          .store(nurse, portraitOf(resident, index))
      : undefined;
  return home.app.get(ResidentsService).edit(nurse, resident.id, {
    ...wishesOf(resident),
    version: resident.version,
    diagnoses:
      resident.status === 'active' ? DIAGNOSES[index] : HOMECARE_DIAGNOSES,
    photo_id: photo?.id,
  });
}

/** Both are recent and short, so that they cut across few of the month's bedside records. */
export async function addTimeAway(home: SampleHome): Promise<void> {
  const absences = home.app.get(AbsencesService);
  const nurse = await home.as(home.first('nurse'), home.scope.now);
  const minutesAgo = (minutes: number): string =>
    addMinutes(nurse.now, -minutes);
  for (const resident of home.residents) {
    const { id, name } = resident;
    if (/Gurdial|Letchumi/.test(name))
      Object.assign(
        resident,
        await absences.markAway(nurse, id, {
          reason: 'home_leave',
          at: minutesAgo(25),
          note: 'With the family for a wedding, for two nights',
        }),
      );
    if (/Wong|Teoh/.test(name)) {
      await absences.markAway(nurse, id, {
        reason: 'hospital',
        at: minutesAgo(200),
        note: 'Emergency department, short of breath',
      });
      Object.assign(
        resident,
        await absences.markBack(nurse, id, { at: minutesAgo(40) }),
      );
    }
  }
}
