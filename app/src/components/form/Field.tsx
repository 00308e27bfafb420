import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  use,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { submitsOnEnter } from '../../device/focus';
import { TextIcon } from '../Icon.tsx';
import { Column, Row } from '../Layout.tsx';
import { Typography } from '../Typography.tsx';
import type { Form } from './useForm.ts';

interface FrameProps {
  label: string;
  hint?: string;
  required?: boolean;
  /** Shares a `<Row align="flex-start">` equally with its neighbours. */
  grow?: boolean;
}

export interface FieldProps<Draft extends FieldValues> extends FrameProps {
  form: Form<Draft>;
  name: Path<Draft>;
}

/** The form as its main button has it, which may lead to a next step instead of saving. */
export const PinnedFormContext = createContext<{
  control: unknown;
  submit: () => void;
} | null>(null);

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Lets the form put the cursor in the first faulty field. */
  focusRef: RefCallback<unknown>;
  /** For a text input. */
  enterKey: TextInputProps;
  frame: FrameProps & { error?: string };
}

export function useField<Draft extends FieldValues, Value = string>({
  form,
  name,
  label,
  hint,
  required,
  grow,
  wraps = false,
}: FieldProps<Draft> & { wraps?: boolean }): BoundField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const pinned = use(PinnedFormContext);
  const { submit } = pinned?.control === form.control ? pinned : form;
  return {
    value: field.value,
    onChange: field.onChange,
    focusRef: field.ref,
    enterKey: submitsOnEnter(submit, wraps),
    frame: { label, hint, required, grow, error: fieldState.error?.message },
  };
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  required,
  grow,
  children,
}: BoundField<unknown>['frame'] & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6} grow={grow}>
      <Typography variant="label">
        {label}
        {required && (
          <Typography variant="label" ink="danger">
            {'\u00A0*'}
          </Typography>
        )}
      </Typography>
      {children}
      {error ? (
        <Row
          wrap={false}
          role="alert"
          aria-live="polite"
          gap={6}
          align="flex-start"
        >
          <TextIcon glyph={CircleAlert} ink="danger" size={16} />
          <Typography variant="small" ink="danger">
            {error}
          </Typography>
        </Row>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" ink="muted">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}
