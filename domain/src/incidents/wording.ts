import {
  dotted,
  message,
  type Message,
  type Voice,
  type Words,
} from '../text/index.ts';
import type { IncidentContent, Telling } from './incident.ts';

/** What a nurse needs first, after the kind. */
export function incidentFacts({
  harm,
  place,
  circumstances,
}: IncidentContent): Message[] {
  return [
    message(`incidents.harms.${harm}`),
    message(`incidents.places.${place}`),
    ...circumstances.map(name => message(`incidents.circumstances.${name}`)),
  ];
}

export function circumstancesOf(
  { circumstances }: IncidentContent,
  { list, say }: Words,
): string {
  return list(
    circumstances.map(name => say(`incidents.circumstances.${name}`)),
  );
}

export function actionsTaken(
  { actions, action_note }: IncidentContent,
  { list, say }: Words,
): string {
  return dotted(
    list(actions.map(action => say(`incidents.actions.${action}`))),
    action_note,
  );
}

export function whoWasTold({ party, name }: Telling, { say }: Words): string {
  return dotted(say(`incidents.parties.${party}`), name);
}

export function describeTelling(telling: Telling, voice: Voice): string {
  return dotted(whoWasTold(telling, voice), voice.moment(telling.at));
}

export function toldLines(told: Telling[], voice: Voice): string[] {
  return told.map(telling =>
    voice.say('incidents.toldLine', { who: describeTelling(telling, voice) }),
  );
}

/** A report in a few lines, less its kind and time. */
export function accountOf(content: IncidentContent, voice: Voice): string[] {
  return [
    dotted(...incidentFacts(content).map(voice.tell)),
    content.description,
    actionsTaken(content, voice),
    ...toldLines(content.told, voice),
  ].filter(Boolean);
}

export function describeIncident(
  content: IncidentContent,
  voice: Voice,
): string {
  const heading = dotted(
    voice.say(`incidents.kinds.${content.kind}`),
    voice.moment(content.occurred_at),
  );
  return [heading, ...accountOf(content, voice)].join('\n');
}
