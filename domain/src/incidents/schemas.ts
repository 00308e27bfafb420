import { uniq } from 'es-toolkit';
import {
  array,
  string,
  type AnyObject,
  type InferType,
  type Schema,
} from 'yup';
import { amendmentSchema, reasonSchema } from '../amendments/index.ts';
import {
  bedsideFields,
  choice,
  instant,
  pageQuerySchema,
  record,
  text,
  uuid,
} from '../core/index.ts';
import { message, type MessageKey } from '../text/index.ts';
import { minutesBetween, type Instant } from '../time/index.ts';
import { INCIDENT_STATES, type Telling } from './incident.ts';
import {
  ACTIONS,
  CIRCUMSTANCES,
  HARMS,
  INCIDENT_KINDS,
  INCIDENT_PLACES,
  PARTIES,
  type IncidentKind,
} from './vocabulary.ts';

export const MOST_PHOTOS = 12;
const MAX_PHOTO_MEGABYTES = 2;
/** In base64, which takes four characters for three bytes. */
export const MAX_PHOTO_LENGTH =
  Math.ceil((MAX_PHOTO_MEGABYTES * 2 ** 20) / 3) * 4;

type Defaulted<Value> = Schema<Value | undefined, AnyObject, Value, 'd'>;

/** Any of the options that the report's kind offers. */
function ticked<Option extends string>(
  options: Record<IncidentKind, readonly Option[]>,
): Defaulted<Option[]> {
  return array(string<Option>().required())
    .max(Object.values(options).flat().length)
    .transform((value: unknown) =>
      Array.isArray(value) ? uniq<unknown>(value) : value,
    )
    .default([])
    .test('offered', message('core.choose'), (names, { parent }) => {
      const kind = INCIDENT_KINDS.find(
        known => known === (parent as { kind: unknown }).kind,
      );
      return !kind || names.every(name => options[kind].includes(name));
    });
}

/** Words, which are needed only when a list of taps beside them is empty. */
function wordsOr(list: string, problem: MessageKey): Defaulted<string> {
  return text(5000)
    .default('')
    .when(list, ([taps], words) =>
      Array.isArray(taps) && taps.length > 0
        ? words
        : words.required(message(problem)),
    );
}

const told = array(
  record({
    party: choice(PARTIES).required(),
    name: text(200).default(''),
    at: instant().required(),
  }),
)
  .max(20)
  .default([]);

/** As `pastOnly`, for the times at which people were told. */
export function toldInPast<Value extends { told: Telling[] }>(
  now: () => Instant,
  schema: Schema<Value>,
): Schema<Value> {
  return schema.test('told', (value, { createError }) => {
    const index = value.told.findIndex(
      ({ at }) => minutesBetween(now(), at) >= 1,
    );
    return (
      index < 0 ||
      createError({
        path: `told[${index}].at`,
        message: message('core.inFuture'),
      })
    );
  });
}

export const incidentSchema = record({
  kind: choice(INCIDENT_KINDS).required(),
  occurred_at: instant().required(),
  place: choice(INCIDENT_PLACES).required(),
  harm: choice(HARMS).required(),
  circumstances: ticked(CIRCUMSTANCES),
  description: wordsOr('circumstances', 'incidents.sayWhatHappened'),
  actions: ticked(ACTIONS),
  action_note: wordsOr('actions', 'incidents.sayWhatWasDone'),
  told,
});

export function needsResident(kind: IncidentKind): boolean {
  return kind !== 'other';
}

const reportSchema = incidentSchema.shape({
  resident_id: uuid().when('kind', ([kind], id) =>
    kind && needsResident(kind as IncidentKind)
      ? id.required(message('incidents.chooseResident'))
      : id,
  ),
});
export type Report = InferType<typeof reportSchema>;

export const newIncidentSchema = reportSchema.shape(bedsideFields);
export type NewIncident = InferType<typeof newIncidentSchema>;

export const correctedIncidentSchema = incidentSchema.concat(reasonSchema);

export const incidentCorrectionSchema = incidentSchema.concat(amendmentSchema);
export type IncidentCorrection = InferType<typeof incidentCorrectionSchema>;

export const followUpSchema = record({
  body: wordsOr('told', 'incidents.sayWhatFollowed'),
  told,
});

export const newFollowUpSchema = followUpSchema.shape(bedsideFields);
export type NewFollowUp = InferType<typeof newFollowUpSchema>;

/** `body` is what the review found, and what will be done to prevent another. */
export const findingsSchema = record({ body: text(5000).default('') });

/** It names the version that its author read, as an amendment does. */
export const signOffSchema = findingsSchema.concat(
  amendmentSchema.omit(['reason']),
);
export type SignOff = InferType<typeof signOffSchema>;

export const newPhotoSchema = record({
  ...bedsideFields,
  attachment: string()
    .required()
    .max(
      MAX_PHOTO_LENGTH,
      message('files.tooLarge', { max: MAX_PHOTO_MEGABYTES }),
    ),
});
export type NewPhoto = InferType<typeof newPhotoSchema>;

export const incidentQuerySchema = pageQuerySchema.shape({
  state: choice(INCIDENT_STATES),
  resident_id: uuid(),
});
export type IncidentQuery = InferType<typeof incidentQuerySchema>;
