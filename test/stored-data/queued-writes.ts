import { randomUUID } from 'node:crypto';
import { kebabCase } from 'es-toolkit';
import { MORPHINE } from '../../server/test/controlled-drugs.ts';
import { fallFields } from '../../server/test/incidents.ts';
import { at, ok, PNG } from '../../server/test/index.ts';
import { addOrder, AS_NEEDED, marOf } from '../../server/test/medication.ts';

const EARLIER = at('2027-03-01 08:05');
const NIGHT = { ward: 'Ward A', day: '2027-02-28', shift: 'night' };

const writesOn = (topic: string) => (kind: string, url: string, body) => ({
  id: randomUUID(),
  topic,
  kind,
  url,
  body,
});

function clocking() {
  const write = writesOn('attendance');
  return ['in', 'out'].map(direction =>
    write('attendance.clock', `/attendance/clock-${direction}`, {
      direction,
      offline: true,
    }),
  );
}

function amendedAndStruck({ id, topic, body: content }, corrected) {
  const change = (verb: string, body) =>
    writesOn(topic)(`${topic}.${verb}`, `/${kebabCase(topic)}/${id}/${verb}`, {
      ...body,
      record_id: id,
    });
  const amendment = change('amend', {
    ...content,
    ...corrected,
    version: 1,
    reason: 'Mistyped',
  });
  return [
    amendment,
    change('strike', {
      version: 2,
      previous_id: amendment.id,
      reason: 'Wrong resident',
    }),
  ];
}

const recordedAmendedAndStruck =
  (topic: string, content, corrected) =>
  ({ resident }) => {
    const url = `/residents/${resident.id}/${kebabCase(topic)}`;
    const record = writesOn(topic)(`${topic}.record`, url, content);
    return [record, ...amendedAndStruck(record, corrected)];
  };

async function doses({ nurse, resident }) {
  await addOrder(nurse, resident, { times: ['08:30'] });
  const [entry] = await marOf(nurse, resident);
  const asNeeded = await addOrder(nurse, resident, AS_NEEDED);
  const write = (url: string, medication_id: string, said) =>
    writesOn('mar')('dose.record', url, {
      ...said,
      medication_id,
      order_version: 1,
      scheduled_at: entry.scheduled_at,
    });
  const given = write(`/medications/${asNeeded.id}/doses`, asNeeded.id, {
    status: 'given',
    reason: 'Knee pain',
  });
  given.body.dose_id = given.id;
  return [
    write(`/mar/${entry.id}/records`, entry.medication_id, {
      dose_id: entry.id,
      status: 'refused',
      reason: 'Feels sick',
    }),
    given,
    write(`/mar/${given.id}/effects`, asNeeded.id, {
      dose_id: given.id,
      status: 'helped',
    }),
  ];
}

async function careTasks({ nurse, resident }) {
  const { tasks } = await ok(
    nurse.post(`/residents/${resident.id}/care-plans`, {
      goal: 'Walk to the dining room',
      review_date: '2027-04-01',
      tasks: [{ title: 'Stand with the frame' }],
    }),
  );
  const url = `/care-tasks/${tasks[0].id}/ticks`;
  const body = { done: true, previous_id: null };
  return [writesOn('carePlans')('careTask.tick', url, body)];
}

function incidents({ nurse, author, resident }) {
  const write = writesOn('incidents');
  const report = write(
    'incidents.record',
    '/incidents',
    fallFields(resident, EARLIER),
  );
  const add = (verb: string, path: string, body) => ({
    ...write(`incidents.${verb}`, `/incidents/${report.id}/${path}`, {
      ...body,
      incident_id: report.id,
    }),
    after: report.id,
  });
  return [
    report,
    { ...add('photo', 'photos', {}), attachment: PNG.toString('base64') },
    add('follow_up', 'follow-ups', { body: 'No bruising.' }),
    ...(author === nurse
      ? [add('sign_off', 'sign-off', { version: 1, body: 'Mat ordered.' })]
      : amendedAndStruck(report, { description: 'Slid from the chair.' })),
  ];
}

function handover({ nurse, author }) {
  const sign = (path: string, body) =>
    writesOn('handovers')('handover.sign', `/handover/${path}`, {
      ...NIGHT,
      ...body,
    });
  return [
    author === nurse
      ? sign('remarks', { body: 'Quiet night.' })
      : sign('acknowledgements', { seen: [] }),
  ];
}

async function controlledDrugs({ nurse, colleague, resident }) {
  const write = writesOn('controlledDrugs');
  const { id } = await addOrder(nurse, resident, MORPHINE);
  const entries = `/drug-registers/${id}/entries`;
  const count = write('drugEntry.record', entries, {
    kind: 'count',
    quantity: 10,
  });
  const mark = (verb: string, entry) =>
    write(`drugEntry.${verb}`, `/drug-entries/${entry.id}/${verb}`, {
      verb,
      entry_id: entry.id,
      note: 'Counted again',
    });
  const othersCount = () => ok(colleague.post(entries, count.body));
  return [
    count,
    mark('strike', count),
    mark('witness', await othersCount()),
    mark('dispute', await othersCount()),
  ];
}

/**
 * Each sets the scene for a new resident, and returns the writes that its area's
 * screens queue. A fixture is not written while a queued route has none here.
 */
export const QUEUED_WRITES = [
  clocking,
  recordedAmendedAndStruck(
    'vitals',
    { pulse: 72, temp_c: 36.8 },
    { pulse: 78, taken_at: EARLIER },
  ),
  recordedAmendedAndStruck(
    'notes',
    { type: 'clinical', body: 'Slept well.' },
    { body: 'Tidur lena. 睡得很好。' },
  ),
  doses,
  careTasks,
  recordedAmendedAndStruck(
    'dailyCare',
    { kind: 'drink', detail: 'water', volume_ml: 200 },
    { volume_ml: 20, occurred_at: EARLIER },
  ),
  incidents,
  handover,
  controlledDrugs,
];
