import {
  FALLBACKS,
  FIELD_CHOICES,
  headingOf,
  LIST_FIELDS,
  matchesSchema,
  takesFallback,
  type Fallbacks,
  type FileColumn,
  type ListField,
} from '@santun/domain/imports';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  optionsOf,
  Section,
  SelectField,
  SubmitButton,
  TextField,
  Typography,
  useForm,
  type Form,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { StepScreen } from './StepScreen.tsx';
import type { Importing, Preview } from './useImport.ts';

type Draft = { fields: string[] } & Partial<Record<keyof Fallbacks, string>>;

const titleOf = ({ letter, heading }: FileColumn): string =>
  dotted(letter, heading);

function FallbackField({
  form,
  field,
}: {
  form: Form<Draft>;
  field: keyof Fallbacks;
}): ReactElement {
  const props = { form, name: field, label: say(headingOf(field)) };
  const choices = FIELD_CHOICES[field];
  return choices ? (
    <SelectField
      {...props}
      options={choices.map(({ value, label }) => ({
        value,
        label: say(label),
      }))}
    />
  ) : (
    <TextField {...props} />
  );
}

export function ColumnsStep({
  importing: { list, check, goTo },
  preview: { file, query, report },
}: {
  importing: Importing;
  preview: Preview;
}): ReactElement {
  const { t } = useTranslation();
  const { columns, sheets, sheet } = report;
  const listFields: readonly ListField[] = LIST_FIELDS[list];
  const fillable = listFields.filter(takesFallback);
  const draft: Draft = { fields: columns.map(({ field }) => field ?? '') };
  for (const field of fillable)
    draft[field] = query[field] ?? FALLBACKS[field] ?? '';
  const form = useForm({
    schema: matchesSchema,
    draft,
    onSubmit: ({ fields, ...fallbacks }) =>
      check(file, { ...query, ...fallbacks, columns: fields.join() }),
  });
  const matched = form.watch('fields');
  const unmatched = fillable.filter(field => !matched.includes(field));
  const options = [
    { value: '', label: t('imports.leaveOut') },
    ...optionsOf(listFields, field => say(headingOf(field))),
  ];

  return (
    <StepScreen
      list={list}
      step="columns"
      fileName={file.name}
      footer={<SubmitButton form={form} submitLabel={t('imports.check')} />}
    >
      {sheets.length > 1 && (
        <Notice text={t('imports.readSheet', { name: sheets[sheet - 1] })}>
          <Button
            compact
            variant="secondary"
            label={t('imports.anotherSheet')}
            onPress={() => goTo({ step: 'sheet', file, sheets })}
          />
        </Notice>
      )}
      <Section title={t('imports.match')}>
        <Card>
          {columns.map(
            (column, index) =>
              Boolean(column.heading || column.example) && (
                <SelectField
                  key={column.letter}
                  form={form}
                  name={`fields.${index}`}
                  label={titleOf(column)}
                  hint={
                    column.example
                      ? t('imports.example', { value: column.example })
                      : t('imports.emptyColumn')
                  }
                  options={options}
                />
              ),
          )}
        </Card>
      </Section>
      {unmatched.length > 0 && (
        <Section title={t('imports.notInFile')}>
          <Card>
            <Typography ink="muted">{t('imports.notInFileHint')}</Typography>
            {unmatched.map(field => (
              <FallbackField key={field} form={form} field={field} />
            ))}
          </Card>
        </Section>
      )}
      <Button
        variant="plain"
        label={t('imports.anotherFile')}
        onPress={() => goTo({ step: 'file' })}
      />
    </StepScreen>
  );
}
