import { marksOf, wardOf, type CareShift } from '@santun/domain/handover';
import { placesOf } from '@santun/domain/residents';
import { addMinutes } from '@santun/domain/time';
import { carersOn } from '@santun/server/handover/people';
import { HandoverService } from '@santun/server/handover/handover.service';
import { NotesService } from '@santun/server/notes/notes.service';
import type { SampleHome } from './home.ts';

const MARKED_NOTES = [
  'Clinic appointment at ten tomorrow. The family will drive, so have the medicine list ready.',
  'Batuk berkahak sejak petang. Tiada demam. Sila periksa suhu sekali lagi.',
];

const REMARKS = [
  'Otherwise settled. Please ring the families about anything listed here, and keep offering drinks.',
  'Semua tenang. Bekalan lampin di stor wad hampir habis.',
];

async function handOver(
  home: SampleHome,
  { day, shift, end }: CareShift,
  ward: string,
  place: number,
): Promise<void> {
  const service = home.app.get(HandoverService);
  const outgoing = (await carersOn(home.scope, { day, shift })).map(
    ({ id }) => id,
  );
  const nurse = await home.as(
    home.everyone('nurse').find(({ id }) => outgoing.includes(id)) ??
      home.first('nurse'),
    addMinutes(end, -10),
  );
  const resident = home.residents.findLast(
    one => wardOf(one) === ward && one.status === 'active' && !one.away_reason,
  );
  if (resident)
    await home.app
      .get(NotesService)
      .record({ ...nurse, now: addMinutes(end, -45) }, resident.id, {
        type: 'clinical',
        body: MARKED_NOTES[place % MARKED_NOTES.length] as string,
        for_handover: true,
      });

  const handover = await service.read(nurse, { day, shift, ward });
  const signing = { day, shift, ward, seen: marksOf(handover) };
  const { id } = await service.sign(nurse, 'remarks', {
    ...signing,
    body: REMARKS[place % REMARKS.length],
  });
  // Those whose logins are printed still have it to read.
  const readers = home.staff.filter(
    person =>
      person !== home.first(person.role) &&
      handover.incoming.some(one => one.id === person.id),
  );
  for (const reader of readers)
    await service.sign(await home.as(reader, end), 'acknowledgement', {
      ...signing,
      seen: [id, ...signing.seen],
    });
}

export async function addHandover(home: SampleHome): Promise<void> {
  const clock = await home.app.get(HandoverService).clockOf(home.scope);
  const last = clock.before(clock.at(home.scope.now));
  for (const [place, ward] of placesOf(home.residents, 'ward').entries())
    await handOver(home, last, ward, place);
}
