import { Resvg } from '@resvg/resvg-js';
import type { IncidentContent, Party } from '@santun/domain/incidents';
import { addHours, addMinutes } from '@santun/domain/time';
import { AcknowledgementsService } from '@santun/server/alerts/acknowledgements.service';
import { AdditionsService } from '@santun/server/incidents/additions.service';
import { IncidentsService } from '@santun/server/incidents/incidents.service';
import type { SampleHome } from './home.ts';

interface Story extends Omit<
  IncidentContent,
  'occurred_at' | 'told' | 'action_note'
> {
  hoursAgo: number;
  told: Party[];
  followUp?: string;
  findings?: string;
  /** A drawing, as SVG. */
  photo?: string;
}

const LOOSE_HANDRAIL = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 160 120">
  <rect width="160" height="120" fill="#E9E1D3"/>
  <rect y="98" width="160" height="22" fill="#B4B7BB"/>
  <circle cx="24" cy="48" r="6" fill="#8E9298"/>
  <circle cx="136" cy="48" r="3" fill="#43332A"/>
  <path d="M10 45l138 30" stroke="#A8744F" stroke-width="7" stroke-linecap="round"/>
</svg>`;

const STORIES: Story[] = [
  {
    hoursAgo: 4,
    kind: 'fall',
    place: 'bedroom',
    harm: 'minor',
    circumstances: ['unwitnessed', 'from_bed'],
    description:
      'Found sitting on the floor beside the bed, on the way to the toilet. Graze on the left elbow. Moves all limbs, and says the head was not hit.',
    actions: ['checked', 'helped_up', 'first_aid'],
    told: ['nurse'],
    followUp: 'Checked again. Alert, with no headache or hip pain.',
  },
  {
    hoursAgo: 46,
    kind: 'wound',
    place: 'bathroom',
    harm: 'minor',
    circumstances: ['skin_tear'],
    description:
      'Kulit betis kanan terkoyak kira-kira 2 cm, terkena tempat letak kaki kerusi roda.',
    actions: ['dressed'],
    told: ['nurse', 'family'],
    followUp: 'Dressing dry and in place. Change it in three days.',
  },
  {
    hoursAgo: 9 * 24,
    kind: 'medication_error',
    place: 'dining_room',
    harm: 'none',
    circumstances: ['wrong_time'],
    description: 'The evening tablet was given with breakfast.',
    actions: ['vitals_taken', 'watching'],
    told: ['nurse', 'doctor', 'family'],
    findings:
      'The two blister packs looked alike. Evening packs now carry a blue label.',
  },
  {
    hoursAgo: 17 * 24 - 7,
    kind: 'other',
    place: 'corridor',
    harm: 'none',
    circumstances: ['equipment'],
    description: 'The handrail outside the lounge came loose at one end.',
    actions: ['made_safe'],
    told: ['management'],
    findings: 'Repaired the same day. All the other rails were checked.',
    photo: LOOSE_HANDRAIL,
  },
];

export async function addIncidents(home: SampleHome): Promise<void> {
  const { app, scope } = home;
  const present = home.residents.filter(
    resident => resident.status === 'active' && !resident.away_reason,
  );
  for (const [index, story] of STORIES.entries()) {
    const { hoursAgo, told, followUp, findings, photo, ...content } = story;
    const occurred_at = addHours(scope.now, -hoursAgo);
    const at = addMinutes(occurred_at, 10);
    const { id, version } = await app
      .get(IncidentsService)
      .report(await home.as(home.chance.pick(home.everyone('caregiver')), at), {
        ...content,
        occurred_at,
        action_note: '',
        told: told.map(party => ({
          party,
          at,
          name: party === 'doctor' ? 'Dr Anand' : '',
        })),
        resident_id: content.kind === 'other' ? undefined : present[index]?.id,
      });

    const nurse = await home.as(
      home.chance.pick(home.everyone('nurse')),
      addMinutes(at, 2),
    );
    const acknowledgements = app.get(AcknowledgementsService);
    const { alert } = await acknowledgements.responseTo(nurse, id);
    if (alert) await acknowledgements.acknowledge(nurse, alert.id);
    const later = { ...nurse, now: addHours(at, 1) };
    const additions = app.get(AdditionsService);
    if (photo) {
      const drawing = new Resvg(photo, { font: { loadSystemFonts: false } });
      await additions.addPhoto(nurse, id, {
        attachment: drawing.render().asPng().toString('base64'),
      });
    }
    if (followUp)
      await additions.followUp(later, id, { body: followUp, told: [] });
    if (findings)
      await additions.signOff(later, id, { version, body: findings });
  }
}
