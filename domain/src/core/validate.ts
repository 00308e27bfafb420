import { ValidationError, type Schema } from 'yup';
import { message, type Message } from '../text/index.ts';

/** The first fault of each field, by its path. The whole value's path is `''`. */
export type FieldProblems = Record<string, Message>;

type Validated<Value> =
  { ok: true; value: Value } | { ok: false; problems: FieldProblems };

export function validate<Value>(
  schema: Schema<Value>,
  input: unknown,
): Validated<Value> {
  try {
    return {
      ok: true,
      value: schema.validateSync(input, {
        abortEarly: false,
        disableStackTrace: true,
      }),
    };
  } catch (error) {
    // Yup's casts throw on such values as an object whose `toString` is a number.
    if (!ValidationError.isError(error))
      return { ok: false, problems: { '': message('core.malformed') } };
    const problems: FieldProblems = {};
    for (const fault of error.inner) {
      const [reason] = fault.errors as (Message | string)[];
      problems[fault.path ?? ''] ??=
        typeof reason === 'object' ? reason : message('core.wrongType');
    }
    return { ok: false, problems };
  }
}
