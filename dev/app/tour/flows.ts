import { i18n } from '../../../app/src/i18n/i18n.ts';
import { pickers } from '../../../app/src/device/pickers.web.ts';
import { rootNavigation } from '../../../app/src/navigation/routes.ts';
import type { Records } from '../../screenshots/guide.ts';
import { settle, tap } from './page.ts';
import { at, beyond, type Stop } from './stop.ts';
import { holdUnsent } from './unsent.ts';

const { t } = i18n;

/** A form that holds answers lets no other screen take its place. */
async function discardReport(): Promise<void> {
  // Steps are not counted: Back goes unheeded until the last one has been drawn.
  while (rootNavigation.getCurrentRoute()?.name === 'ReportIncident') {
    if (document.querySelector('[role=dialog]')) await tap(t('common.discard'));
    else rootNavigation.goBack();
    await settle();
  }
}

function incidentSteps({ resident }: Records): Stop[] {
  const answers = [
    [t('incidents.kinds.fall')],
    [t('incidents.places.bedroom')],
    [t('incidents.harms.minor'), t('incidents.circumstances.from_bed')],
  ];
  return [2, 3, 4].map(step => ({
    ...beyond(
      at('ReportIncident', { resident }),
      `step-${step}`,
      answers
        .slice(0, step - 1)
        .flatMap(taps => [...taps, t('common.nextStep')]),
    ),
    scene: () => discardReport,
  }));
}

const HEADINGS = 'Nama,No. KP,Wad,Bilik,Alahan,Agama';
const NEWCOMER = 'Zainab binti Osman,390612-10-5238,Ward B,210,Aspirin,Islam';
const FAULTY = 'Yap Kok Leong,4.10403E+11,Ward B,,,Buddha';

/** An import whose file chooser answers with these rows. */
function importOf(...rows: string[]): Stop {
  const part = new Blob([[HEADINGS, ...rows].join('\n')]);
  const file = { name: 'Senarai penghuni.csv', size: part.size, uri: '', part };
  return {
    ...at('ImportResidents'),
    scene() {
      const real = { ...pickers };
      pickers.documents = () => Promise.resolve([file]);
      return () => Object.assign(pickers, real);
    },
  };
}

// They stop short of saving, which would add a resident to every later picture.
function importSteps(): Stop[] {
  const toCheck = [t('imports.chooseFile'), t('imports.check')];
  return [
    beyond(importOf(NEWCOMER), 'columns', [t('imports.chooseFile')]),
    beyond(importOf(NEWCOMER), 'check', toCheck),
    beyond(importOf(NEWCOMER, FAULTY), 'errors', toCheck),
  ];
}

/** The later steps of what takes several. */
export function flowsOf(records: Records): Stop[] {
  return [
    ...incidentSteps(records),
    ...importSteps(),
    { ...at('Unsent', undefined, 'records'), scene: () => holdUnsent(records) },
  ];
}
