import { boolean, type InferType, type Schema } from 'yup';
import {
  bedsideFields,
  choice,
  instant,
  pageQuerySchema,
  record,
  text,
  uuid,
} from '../core/index.ts';
import { stockLevel, stockQuantity } from '../medication/index.ts';
import { message } from '../text/index.ts';
import { MOVEMENTS } from './register.ts';

const note = text(500);

/** Stock that leaves without being given has to say why, or to whom. */
export const needsNote = (kind: string): boolean =>
  kind === 'waste' || kind === 'return';

export const newDrugEntrySchema = record({
  ...bedsideFields,
  kind: choice([...MOVEMENTS, 'count']).required(),
  quantity: stockLevel()
    .required()
    .when('kind', ([kind], level) =>
      kind === 'count' ? level : stockQuantity().required(),
    ),
  at: instant(),
  note: note.when('kind', { is: needsNote, then: own => own.required() }),
});
export type NewDrugEntry = InferType<typeof newDrugEntrySchema>;

/** What was found of each drug, by its register's id. An empty box skips that drug. */
export function cupboardCountSchema(
  registers: readonly { id: string }[],
): Schema<Record<string, number | null | undefined>> {
  return record(
    Object.fromEntries(registers.map(({ id }) => [id, stockLevel()])),
  ).test('any', message('controlledDrugs.nothingCounted'), counts =>
    Object.values(counts).some(count => count != null),
  );
}

export const witnessSchema = record({ ...bedsideFields, note });
export type Witnessing = InferType<typeof witnessSchema>;

export const disputeSchema = witnessSchema.shape({ note: note.required() });

export const strikeSchema = disputeSchema.shape({
  /** The right quantity, where only that was wrong. */
  quantity: stockLevel(),
});
export type Strike = InferType<typeof strikeSchema>;

export const explanationSchema = record({ id: uuid(), note: note.required() });
export type Explanation = InferType<typeof explanationSchema>;

export const registersQuerySchema = pageQuerySchema.shape({
  closed: boolean(),
});
export type RegistersQuery = InferType<typeof registersQuerySchema>;
