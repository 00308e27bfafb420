import { validate } from '@santun/domain/core';
import { cloneDeep, isEqual, noop } from 'es-toolkit';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm as useHookForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as newId } from 'uuid';
import type { Schema } from 'yup';
import { failureOf, type Failure } from '../../api/failure.ts';
import { describeFailure, say } from '../../i18n/i18n.ts';
import { useAction } from '../useAction.ts';

/** `Draft` is what the fields hold, mostly text. The schema turns it into what is sent. */
export interface Form<Draft extends FieldValues> extends UseFormReturn<
  Draft,
  unknown,
  unknown
> {
  /** Of the record that it makes. */
  id: string;
  submit: () => void;
  /** `isSaving` and `holdsTyping` follow only if the save drags on. */
  submitQuietly: () => void;
  isSaving: boolean;
  worksOffline: boolean;
  /** True while leaving would lose something that was typed. */
  holdsTyping: boolean;
  failure?: Failure;
  /** What went wrong that no field shows. */
  problem?: string;
  /** Readies the form for another record, with a new id. */
  restart: () => void;
}

function resolverFor<Draft extends FieldValues>(
  schema: Schema<unknown>,
): Resolver<Draft, unknown, unknown> {
  return draft => {
    const result = validate(schema, draft);
    if (result.ok) return { values: result.value, errors: {} };
    const errors: FieldErrors<Draft> = {};
    for (const [path, problem] of Object.entries(result.problems)) {
      set(errors, get(draft, path) === undefined ? WHOLE_FORM : path, {
        type: 'schema',
        message: say(problem),
      });
    }
    return { values: {}, errors };
  };
}

const WHOLE_FORM = 'wholeForm';

interface FormOptions<Draft, Value> {
  schema: Schema<Value>;
  /** Every field's first value: `''` for an empty one. */
  draft: Draft;
  /** `id` stays the same through retries, so that one form makes one record. */
  onSubmit: (value: Value, id: string) => Promise<unknown>;
  /** For a form that saves to the device's queue. Any other says when it lacks a connection. */
  worksOffline?: boolean;
}

export function useForm<Draft extends FieldValues, Value>({
  schema,
  draft,
  onSubmit,
  worksOffline = false,
}: FormOptions<Draft, Value>): Form<Draft> {
  const fields = useHookForm<Draft, unknown, unknown>({
    defaultValues: draft as DefaultValues<Draft>,
    resolver: resolverFor(schema as Schema<unknown>),
  });
  const [id, setId] = useState(() => newId());
  // Stays set while the screen slides away, when one more tap could still land.
  const savedId = useRef<string>(undefined);

  const { errors, isDirty } = fields.formState;

  function markFields(error: unknown): void {
    for (const [path, message] of Object.entries(
      failureOf(error).fields ?? {},
    )) {
      const hasField = get(fields.getValues(), path) !== undefined;
      fields.setError(
        (hasField ? path : WHOLE_FORM) as Path<Draft>,
        { message },
        { shouldFocus: true },
      );
    }
  }

  // `handleSubmit` draws the whole form again, so it is kept for when there is something to mark.
  async function save(): Promise<void> {
    const result = validate(schema, cloneDeep(fields.getValues()));
    if (!result.ok) return fields.handleSubmit(noop)();
    if (Object.keys(errors).length > 0) fields.clearErrors();
    try {
      await onSubmit(result.value, id);
      savedId.current = id;
    } catch (error) {
      await fields.handleSubmit(() => markFields(error))();
      throw error;
    }
  }

  const { run, runQuietly, isBusy, failure } = useAction(save, {
    showsOwnFailure: true,
  });
  const isShownByFields = Object.keys(failure?.fields ?? {}).length > 0;
  return {
    ...fields,
    id,
    submit: () => savedId.current === id || run(),
    submitQuietly: () => savedId.current === id || runQuietly(),
    isSaving: isBusy,
    worksOffline,
    holdsTyping: isDirty && !isBusy && savedId.current !== id,
    failure,
    problem:
      (errors[WHOLE_FORM]?.message as string | undefined) ??
      (failure && !isShownByFields ? describeFailure(failure) : undefined),
    restart: () => {
      fields.reset(draft);
      setId(newId());
    },
  };
}

interface EditOptions<Stored, Draft, Value> {
  schema: Schema<Value>;
  /** Absent when the same form is adding a record. */
  record: Stored | undefined;
  draftOf: (record: Stored | undefined) => Draft;
  /** `base` is the record as the person last saw it, whose version the edit sends. */
  onSubmit: (
    value: Value,
    id: string,
    base: Stored | undefined,
  ) => Promise<unknown>;
}

/**
 * A form over a versioned record. When someone else got there first, the fields
 * that they changed take their values, and the rest keep what was typed.
 */
export function useEditForm<
  Stored extends { version: number },
  Draft extends FieldValues,
  Value,
>({
  schema,
  record,
  draftOf,
  onSubmit,
}: EditOptions<Stored, Draft, Value>): Form<Draft> {
  const [base, setBase] = useState(record);

  function yieldTo(current: Stored): void {
    const [before, theirs] = [draftOf(base), draftOf(current)];
    for (const name of Object.keys(theirs) as Path<Draft>[]) {
      if (!isEqual(before[name], theirs[name]))
        form.setValue(name, theirs[name]);
    }
    setBase(current);
  }

  const form: Form<Draft> = useForm({
    schema,
    draft: draftOf(base),
    onSubmit: (value, id) =>
      onSubmit(value, id, base).catch((error: unknown) => {
        const { code, current } = failureOf(error);
        if (code === 'stale_version') yieldTo(current as Stored);
        throw error;
      }),
  });
  return form;
}
