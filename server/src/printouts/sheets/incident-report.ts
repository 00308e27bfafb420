import {
  actionsTaken,
  circumstancesOf,
  describeIncident,
  everyoneTold,
  stateOf,
  whoWasTold,
  type Incident,
} from '@santun/domain/incidents';
import { dotted } from '@santun/domain/text';
import { fileOfPhoto, readIncident } from '../../incidents/read-incidents.ts';
import { readResident } from '../../residents/resident-rows.ts';
import type { Cell, Part, Table } from '../pdf/document.ts';
import { amendmentLines, signed, timingOf } from './history.ts';
import { identityStrip } from './identity.ts';
import type { Printing, Sheet } from './printing.ts';
import {
  cell,
  fact,
  factTable,
  listTable,
  small,
  strong,
  tableOf,
} from './tables.ts';

const PHOTO_HEIGHT = 200;

function summary(p: Printing, incident: Incident): Table[] {
  const { kind, harm, place, description, struck } = incident;
  const state = fact(
    p.say('residents.status'),
    strong(p.say(`incidents.states.${stateOf(incident)}`), 12),
  );
  const headline: Cell[] = [
    fact(
      p.say('incidents.fields.kind'),
      strong(p.say(`incidents.kinds.${kind}`), 12),
    ),
    fact(
      p.say('incidents.fields.harm'),
      strong(p.say(`incidents.harms.${harm}`), 12),
    ),
    struck ? { ...state, fill: 'dark' } : state,
  ];
  const account = (title: string, ...texts: string[]): Table =>
    factTable(title, 1, [
      cell(...texts.map(text => text && { text, struck, size: 9.5 })),
    ]);
  return [
    tableOf('boxed', [0, 0, 0], [headline]),
    factTable(undefined, 3, [
      fact(
        p.say('incidents.fields.occurred_at'),
        p.moment(incident.occurred_at),
      ),
      fact(p.say('incidents.fields.place'), p.say(`incidents.places.${place}`)),
      fact(
        p.say('incidents.fields.author'),
        signed(p, incident.author_name, incident),
      ),
    ]),
    account(
      p.say('incidents.fields.description'),
      circumstancesOf(incident, p),
      description,
    ),
    account(p.say('incidents.fields.actions'), actionsTaken(incident, p)),
  ];
}

function aftermath(p: Printing, incident: Incident): Table[] {
  const when: [string, number] = [p.say('printouts.when'), 104];
  return [
    ...listTable({
      title: p.say('incidents.fields.told'),
      columns: [when, [p.say('printouts.who'), 0]],
      rows: everyoneTold(incident).map(told => [
        cell(p.moment(told.at)),
        cell(whoWasTold(told, p)),
      ]),
      empty: p.say('common.notRecorded'),
    }),
    ...listTable({
      title: p.say('printouts.followUp'),
      columns: [
        when,
        [p.say('printouts.record'), 0],
        [p.say('printouts.by'), 120],
      ],
      rows: incident.entries.map(entry => [
        cell(p.moment(entry.acted_at)),
        cell(
          strong(p.say(`incidents.entries.${entry.kind}`)),
          entry.body,
          small(timingOf(p, entry)),
        ),
        cell(entry.author_name),
      ]),
      empty: p.say('printouts.nothingRecorded'),
    }),
    ...listTable({
      title: p.say('printouts.amendments'),
      columns: [[p.say('printouts.change'), 0]],
      rows: incident.amendments.map(amendment => [
        cell(
          ...amendmentLines(p, amendment, said => describeIncident(said, p)),
        ),
      ]),
    }),
  ];
}

async function photoTables(
  p: Printing,
  { photos }: Incident,
): Promise<Table[]> {
  const cells: Cell[] = [];
  for (const [index, { id, acted_at }] of photos.entries()) {
    const { content } = await p.read(async scope =>
      p.sources.files.read(scope, await fileOfPhoto(scope, id)),
    );
    const caption = dotted(`${index + 1}/${photos.length}`, p.moment(acted_at));
    cells.push(fact(caption, { photo: content, height: PHOTO_HEIGHT }));
  }
  return cells.length > 0
    ? [factTable(p.say('incidents.fields.photos'), 2, cells)]
    : [];
}

export async function incidentPart(
  p: Printing,
  incident: Incident,
  header: Table[],
): Promise<Part> {
  return {
    title: dotted(
      p.say('printouts.kinds.incident'),
      p.moment(incident.occurred_at),
    ),
    header,
    tables: [
      ...summary(p, incident),
      ...aftermath(p, incident),
      ...(await photoTables(p, incident)),
    ],
  };
}

export const incidentReport: Sheet = async (p, { incident_id = '' }) => {
  const incident = await p.read(scope => readIncident(scope, incident_id));
  const resident_id = incident.resident_id ?? undefined;
  const resident =
    resident_id && (await p.read(scope => readResident(scope, resident_id)));
  const header = resident ? [identityStrip(p, resident)] : [];
  return {
    about: { incident_id, resident_id },
    parts: [await incidentPart(p, incident, header)],
  };
};
