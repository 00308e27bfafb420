import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { message } from '@santun/domain/text';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { say } from '../../i18n/i18n.ts';
import { Button, type ButtonProps } from '../Button.tsx';
import { ConfirmSheet } from '../ConfirmSheet.tsx';
import { Notice } from '../Notice.tsx';
import { Screen, ScrollBody, type ScreenProps } from '../Screen.tsx';
import { Sheet, type SheetProps } from '../Sheet.tsx';
import { ConnectionNotice } from './ConnectionNotice.tsx';
import { PinnedFormContext } from './Field.tsx';
import { useUnsavedTyping } from './unsavedTyping.ts';
import type { Form } from './useForm.ts';

interface SubmitProps<Draft extends FieldValues> {
  form: Form<Draft>;
  /** "Save" unless given. */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
}

/** The form's main button, under whatever stopped the last try or may stop the next. */
export function SubmitButton<Draft extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
}: SubmitProps<Draft>): ReactElement {
  const { t } = useTranslation();
  const hasMarkedFields = Object.keys(form.formState.errors).length > 0;
  const problem =
    form.problem ??
    (hasMarkedFields ? say(message('core.invalid')) : undefined);
  return (
    <>
      {problem ? (
        <Notice tone="danger" text={problem} />
      ) : (
        !form.worksOffline && <ConnectionNotice />
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={submitVariant}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}

function DiscardQuestion({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('common.discardTitle')}
      text={t('common.discardHint')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** A whole-screen form with Save pinned. It asks before losing what was typed. */
export function FormScreen<Draft extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
  footer,
  children,
  ...screen
}: ScreenProps & SubmitProps<Draft>): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useUnsavedTyping(form.holdsTyping);
  usePreventRemove(form.holdsTyping, ({ data }) => setLeaving(data.action));
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <SubmitButton
            form={form}
            submitLabel={submitLabel}
            submitVariant={submitVariant}
          />
        </>
      }
    >
      <ScrollBody>
        <PinnedFormContext value={form}>{children}</PinnedFormContext>
      </ScrollBody>
      {leaving && (
        <DiscardQuestion
          onDiscard={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}

/** A short form in a sheet. It asks before losing what was typed. */
export function FormSheet<Draft extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
  onClose,
  children,
  ...sheet
}: SheetProps & SubmitProps<Draft>): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  useUnsavedTyping(form.holdsTyping);
  return (
    <Sheet
      {...sheet}
      holdsTyping={form.holdsTyping}
      onClose={form.holdsTyping ? () => setIsAsking(true) : onClose}
      footer={
        <SubmitButton
          form={
            form.worksOffline ? { ...form, submit: form.submitQuietly } : form
          }
          submitLabel={submitLabel}
          submitVariant={submitVariant}
        />
      }
    >
      <PinnedFormContext value={form}>{children}</PinnedFormContext>
      {isAsking && (
        <DiscardQuestion
          onDiscard={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Sheet>
  );
}
