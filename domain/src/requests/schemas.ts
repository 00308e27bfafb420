import { mixed, type InferType, type Schema, type StringSchema } from 'yup';
import {
  choice,
  day,
  decimal,
  pageQuerySchema,
  record,
  text,
  uuid,
} from '../core/index.ts';
import { fileId } from '../files/index.ts';
import { someQuantity } from '../inventory/index.ts';
import { leaveSpanSchema } from '../leave/index.ts';
import { message, type MessageKey } from '../text/index.ts';
import { isDay, type Day } from '../time/index.ts';
import {
  CLAIM_CATEGORIES,
  REQUEST_KINDS,
  REQUEST_STATUSES,
} from './request.ts';

const remark = text(500).default('');

const PAYLOAD_SCHEMAS = {
  leave: leaveSpanSchema.shape({ reason: remark, certificate_path: fileId() }),
  claim: record({
    amount_myr: decimal(0.01, 100_000, 2).required(),
    category: choice(CLAIM_CATEGORIES).required(),
    date: day().required(),
    note: remark,
    receipt_path: fileId(),
  }),
  stock: record({
    product_id: uuid().required(),
    qty: someQuantity,
    note: remark,
  }),
};
type Payloads = typeof PAYLOAD_SCHEMAS;

export const newRequestSchema = record({
  id: uuid(),
  kind: choice(REQUEST_KINDS).required(),
  payload: mixed()
    .when('kind', ([given], unknownPayload) => {
      const kind = REQUEST_KINDS.find(known => known === given);
      return kind ? PAYLOAD_SCHEMAS[kind] : unknownPayload;
    })
    .meta({
      jsonSchema: {
        type: 'object',
        description: REQUEST_KINDS.map(
          kind =>
            `${kind}: ${Object.keys(PAYLOAD_SCHEMAS[kind].fields).join(', ')}`,
        ).join('; '),
      },
    }),
});
export type NewRequest = {
  [Kind in keyof Payloads]: {
    id?: string;
    kind: Kind;
    payload: InferType<Payloads[Kind]>;
  };
}[keyof Payloads];

export const newAbsenceSchema = record({
  id: uuid(),
  user_id: uuid().required(),
  payload: PAYLOAD_SCHEMAS.leave,
});
export type NewAbsence = InferType<typeof newAbsenceSchema>;

type FormSchemas = {
  [Kind in keyof Payloads]: Schema<{ payload: InferType<Payloads[Kind]> }>;
} & { absence: Schema<NewAbsence> };

function dayUnless(
  isRefused: (day: Day) => boolean,
  refusal: MessageKey,
): StringSchema<string> {
  return day()
    .required()
    .test(
      'timely',
      message(refusal),
      value => !(isDay(value) && isRefused(value)),
    );
}

/** Each form's rules, with those that depend on the centre's date. */
export function formSchemas(today: Day): FormSchemas {
  const isToCome = (value: Day): boolean => value > today;
  const { leave, claim, stock } = PAYLOAD_SCHEMAS;
  return {
    leave: record({
      payload: leave.shape({
        from: dayUnless(from => from < today, 'leave.inPast'),
      }),
    }),
    claim: record({
      payload: claim.shape({ date: dayUnless(isToCome, 'core.inFuture') }),
    }),
    stock: record({ payload: stock }),
    absence: newAbsenceSchema.shape({
      payload: leave.shape({
        from: dayUnless(isToCome, 'leave.absenceNotBegun'),
      }),
    }),
  };
}

export const decisionSchema = record({ comment: remark });
export type Decision = InferType<typeof decisionSchema>;

export const withdrawalSchema = record({ reason: remark.required() });
export type Withdrawal = InferType<typeof withdrawalSchema>;

export const requestQuerySchema = pageQuerySchema.shape({
  kind: choice(REQUEST_KINDS),
  /** `closed` is every status but pending. */
  status: choice([...REQUEST_STATUSES, 'closed']),
  requester: uuid(),
});
export type RequestQuery = InferType<typeof requestQuerySchema>;
