import { isEqual } from 'es-toolkit';
import type { InferType, Schema } from 'yup';
import { bedsideFields, record, text, uuid, version } from '../core/index.ts';
import { message } from '../text/index.ts';

export const reasonSchema = record({ reason: text(500).required() });

/** The whole of a strike. A correction adds the record's new content. */
export const amendmentSchema = reasonSchema.shape({
  ...bedsideFields,
  version: version(),
  /** The last amendment that its author saw. */
  previous_id: uuid(),
});
export type AmendmentInput = InferType<typeof amendmentSchema>;

/** Makes a correction's schema refuse what the record already says. */
export function differingFrom<Value extends object>(
  content: object,
  schema: Schema<Value>,
): Schema<Value> {
  return schema.test(
    'changed',
    message('amendments.unchanged'),
    value => !isEqual(value, { ...value, ...content }),
  );
}
