import {
  number,
  object,
  setLocale,
  string,
  type AnyObject,
  type NumberSchema,
  type ObjectShape,
  type StringSchema,
} from 'yup';
import { message } from '../text/index.ts';
import { isDay, isTimeOfDay, toInstant } from '../time/index.ts';

// The builders below accept both what a form holds (text, '' for nothing) and
// what a program sends, so one schema serves the screen and the server.

setLocale({
  mixed: {
    default: message('core.wrongType'),
    required: ({ spec }: { spec: { meta?: { isChoice?: boolean } } }) =>
      message(spec.meta?.isChoice ? 'core.choose' : 'core.required'),
    defined: message('core.required'),
    notNull: message('core.required'),
    notType: message('core.wrongType'),
    oneOf: message('core.choose'),
  },
  string: {
    min: ({ min }) => message('core.tooShort', { min }),
    max: ({ max }) => message('core.tooLong', { max }),
  },
  array: {
    min: ({ min }) => message('core.tooFew', { min }),
    max: ({ max }) => message('core.tooMany', { max }),
  },
});

type OptionalText = StringSchema<string | undefined>;
type NullableText = StringSchema<string | null | undefined>;
type NullableNumber = NumberSchema<number | null | undefined>;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_INSTANT = /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const TYPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,250" is a thousand and more to some people and one and a quarter to others.
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
// Control characters, and halves of a surrogate pair, which PostgreSQL refuses.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\0-\x08\x0e-\x1f\ud800-\udfff]/u;

const blankToNull = (value: unknown): unknown => (value === '' ? null : value);

export const isUuid = (value: unknown): value is string =>
  typeof value === 'string' && UUID.test(value);

/** An object that keeps only the keys that it declares. */
export function record<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<typeof object<AnyObject, Shape>> {
  return object(shape).transform((value: unknown, _typed: unknown, schema) =>
    value && schema.isType(value)
      ? Object.fromEntries(
          Object.entries(value).filter(([key]) =>
            Object.hasOwn(schema.fields, key),
          ),
        )
      : value,
  );
}

/** Trimmed text. Nothing is `''`, never null. */
export function text(maxLength: number): OptionalText {
  return string()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? value.replace(/\r\n|[\r\v\f]/g, '\n').trim()
        : (value ?? ''),
    )
    .max(maxLength)
    .test(
      'storable',
      message('core.unreadable'),
      value => !UNSTORABLE.test(value ?? ''),
    );
}

export function email(): OptionalText {
  return text(254)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.toLowerCase() : value,
    )
    .email(message('core.notEmail'));
}

export function uuid(): OptionalText {
  return string()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? value.toLowerCase() || undefined
        : (value ?? undefined),
    )
    .matches(UUID, { message: message('core.notId') });
}

export function choice<Option extends string>(
  options: readonly Option[],
): StringSchema<Option | undefined> {
  return string()
    .transform((value: unknown) => (value === '' ? undefined : value))
    .oneOf(options)
    .meta({ isChoice: true });
}

function readNumber(_cast: unknown, typed: unknown): unknown {
  if (typeof typed !== 'string') return typed;
  const digits = typed.trim();
  if (digits === '') return null;
  return TYPED_NUMBER.test(digits) && !AMBIGUOUS_COMMA.test(digits)
    ? Number(digits.replace(',', '.'))
    : NaN;
}

function numberIn(min: number, max: number): NullableNumber {
  const outOfRange = message('core.outOfRange', { min, max });
  return number()
    .transform(readNumber)
    .typeError(message('core.notNumber'))
    .nullable()
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export function integer(min: number, max: number): NullableNumber {
  return numberIn(min, max).integer(message('core.notWhole'));
}

/** Takes a decimal comma too, which is all that some keypads offer. */
export function decimal(
  min: number,
  max: number,
  places: number,
): NullableNumber {
  return numberIn(min, max).test(
    'places',
    message('core.tooPrecise', { count: places }),
    value => value == null || Number(value.toFixed(places)) === value,
  );
}

export function day(): NullableText {
  return string()
    .transform(blankToNull)
    .nullable()
    .test('day', message('core.notDay'), value => value == null || isDay(value))
    .meta({ jsonSchema: { format: 'date' } });
}

export function timeOfDay(): NullableText {
  return string()
    .transform(blankToNull)
    .nullable()
    .test(
      'time',
      message('core.notTime'),
      value => value == null || isTimeOfDay(value),
    );
}

const isInstant = (value: unknown): value is string =>
  typeof value === 'string' &&
  ISO_INSTANT.test(value) &&
  isDay(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

/** ISO 8601 with any offset, rewritten in UTC. */
export function instant(): NullableText {
  return string()
    .transform((value: unknown) =>
      isInstant(value) ? toInstant(value) : blankToNull(value),
    )
    .nullable()
    .test(
      'instant',
      message('core.notInstant'),
      value => value == null || isInstant(value),
    )
    .meta({ jsonSchema: { format: 'date-time' } });
}

/** The version of the record that an edit was made on. */
export function version(): NumberSchema<number> {
  return integer(0, 2_000_000_000).required();
}
