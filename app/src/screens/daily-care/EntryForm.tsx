import {
  CARE_DETAILS,
  MEALS,
  type CareDetail,
  type CareFields,
  type CareKind,
} from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  FormScreen,
  optionsOf,
  RecentInstantField,
  TextField,
  type Form,
} from '../../components/index.ts';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { detailName, kindName, mealName } from './wording.ts';

export type Start = Partial<CareFields> & { kind: CareKind; reason?: string };
type Draft = Record<keyof Start, string> & { kind: CareKind };

export function draftOf(start: Start): Draft {
  return {
    kind: start.kind,
    occurred_at: start.occurred_at ?? '',
    meal: start.meal ?? '',
    detail: start.detail ?? '',
    volume_ml: String(start.volume_ml ?? ''),
    weight_kg: String(start.weight_kg ?? ''),
    remark: start.remark ?? '',
    reason: start.reason ?? '',
  };
}

function WhatFields({ form }: { form: Form<Draft> }): ReactElement {
  const { t } = useTranslation();
  const kind = form.getValues('kind');
  const isDrink = kind === 'drink';
  const meals = optionsOf(MEALS, mealName);
  if (kind === 'weight')
    return (
      <TextField
        form={form}
        name="weight_kg"
        label={t('dailyCare.weight.onScale')}
        unit="kg"
        inputMode="decimal"
        required
      />
    );
  return (
    <>
      {(isDrink || kind === 'output') && (
        <TextField
          form={form}
          name="volume_ml"
          label={t('dailyCare.fields.volume')}
          unit="mL"
          inputMode="numeric"
          required={isDrink}
        />
      )}
      <ChoiceField
        form={form}
        name="detail"
        label={kindName(kind)}
        options={optionsOf<CareDetail>(CARE_DETAILS[kind], detailName)}
        required={!isDrink}
      />
      {(isDrink || kind === 'meal') && (
        <ChoiceField
          form={form}
          name="meal"
          label={t('dailyCare.fields.meal')}
          hint={t('dailyCare.fields.mealHint')}
          options={
            isDrink
              ? [{ value: '', label: t('dailyCare.fields.noMeal') }, ...meals]
              : meals
          }
          required={!isDrink}
        />
      )}
    </>
  );
}

interface Props {
  form: Form<Draft>;
  title: string;
  resident: Resident;
  notice?: ReactNode;
  /** A correction's reason. */
  children?: ReactNode;
}

/** Every field of an entry, for what the usual values do not cover. */
export function EntryForm({
  form,
  title,
  resident,
  notice,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen form={form} title={title}>
      <Card>
        <ResidentIdentity resident={resident} />
        {notice}
      </Card>
      <Card>
        <WhatFields form={form} />
      </Card>
      <Card>
        <RecentInstantField
          form={form}
          name="occurred_at"
          label={t('dailyCare.fields.when')}
        />
        <TextField
          form={form}
          name="remark"
          label={t('dailyCare.fields.remark')}
          multiline
        />
      </Card>
      {children}
    </FormScreen>
  );
}
