import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar.tsx';
import { FormScreen } from './FormScreen.tsx';
import { useUnsavedTyping } from './unsavedTyping.ts';
import type { Form } from './useForm.ts';

interface FormStep<Draft> {
  name: string;
  /** These must be right before the next step opens. */
  fields: Path<Draft>[];
  content: ReactNode;
}

interface Props<Draft extends FieldValues> {
  form: Form<Draft>;
  title: string;
  submitLabel?: string;
  steps: FormStep<Draft>[];
  /** Shown above every step. */
  children?: ReactNode;
}

/** A long form, a step at a time. Back goes to the step before. */
export function SteppedFormScreen<Draft extends FieldValues>({
  form,
  title,
  submitLabel,
  steps,
  children,
}: Props<Draft>): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { name, fields, content } = steps[index] as FormStep<Draft>;
  const isLast = index === steps.length - 1;
  const { watch, trigger, formState } = form;
  const isMarked = Object.keys(formState.errors).length > 0;

  useUnsavedTyping(form.holdsTyping);
  usePreventRemove(index > 0 && !form.isSaving, () => {
    form.clearErrors();
    setIndex(index - 1);
  });
  // The form clears a corrected field's mark by itself only once it has been submitted.
  useEffect(
    () =>
      isMarked ? watch(() => void trigger(fields)).unsubscribe : undefined,
    [isMarked, watch, trigger, fields],
  );

  async function advance(): Promise<void> {
    if (await trigger(fields, { shouldFocus: true })) setIndex(index + 1);
  }
  const place = t('common.step', {
    number: index + 1,
    total: steps.length,
    name,
  });
  return (
    <FormScreen
      // Each step starts at its top.
      key={index}
      form={{
        ...form,
        holdsTyping: form.holdsTyping && index === 0,
        submit: isLast ? form.submit : () => void advance(),
      }}
      title={title}
      subtitle={place}
      toolbar={
        <ProgressBar done={index + 0.5} total={steps.length} label={place} />
      }
      submitLabel={isLast ? submitLabel : t('common.nextStep')}
    >
      {children}
      {content}
    </FormScreen>
  );
}
