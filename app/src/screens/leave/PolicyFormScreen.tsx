import { useNavigation } from '@react-navigation/native';
import { validate } from '@santun/domain/core';
import {
  FIXED_TYPES,
  isBelowTheAct,
  policySchema,
  SERVICE_BANDS,
  SERVICE_TYPES,
  WEEKDAYS,
  type LeavePolicy,
} from '@santun/domain/leave';
import { mapValues, pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEditLeavePolicyMutation,
  useLeavePolicyQuery,
} from '../../api/leave.ts';
import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  Notice,
  optionsOf,
  Row,
  Section,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import { leaveTypeName, useWeekdayName } from './wording.ts';

function PolicyForm({ policy }: { policy: LeavePolicy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weekdayName = useWeekdayName();
  const [edit] = useEditLeavePolicyMutation();
  const form = useEditForm({
    schema: policySchema,
    record: policy,
    draftOf: ({ working_week, entitlements }: LeavePolicy = policy) => ({
      working_week,
      entitlements: {
        ...mapValues(pick(entitlements, SERVICE_TYPES), bands =>
          mapValues(bands, days => String(days)),
        ),
        ...mapValues(pick(entitlements, FIXED_TYPES), days => String(days)),
      },
    }),
    async onSubmit(fields, _id, { version }: LeavePolicy = policy) {
      await edit({ ...fields, version }).unwrap();
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const typed = validate(policySchema, form.watch());
  return (
    <FormScreen
      form={form}
      title={t('leave.editRules')}
      footer={
        typed.ok &&
        isBelowTheAct(typed.value.entitlements) && (
          <Notice tone="warning" text={t('leave.belowTheAct')} />
        )
      }
    >
      <Section title={t('leave.workingWeek')}>
        <Card>
          <ChoiceField
            required
            form={form}
            name="working_week"
            label={t('leave.workingDays')}
            hint={t('leave.countsStay')}
            options={optionsOf(WEEKDAYS, weekdayName)}
          />
        </Card>
      </Section>
      {SERVICE_TYPES.map(type => (
        <Section
          key={type}
          title={t('leave.byService', { type: leaveTypeName(type) })}
        >
          <Card>
            <Row align="flex-start">
              {SERVICE_BANDS.map(band => (
                <TextField
                  grow
                  key={band}
                  form={form}
                  name={`entitlements.${type}.${band}`}
                  label={t(`leave.bands.${band}`)}
                  aria-label={`${leaveTypeName(type)}: ${t(`leave.bands.${band}`)}`}
                  inputMode="numeric"
                />
              ))}
            </Row>
          </Card>
        </Section>
      ))}
      <Section title={t('leave.otherLeave')}>
        <Card>
          {FIXED_TYPES.map(type => (
            <TextField
              key={type}
              form={form}
              name={`entitlements.${type}`}
              label={leaveTypeName(type)}
              inputMode="numeric"
            />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}

export function PolicyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const reading = useLeavePolicyQuery();
  return (
    <Loaded reading={reading} screenTitle={t('leave.editRules')}>
      {policy => <PolicyForm policy={policy} />}
    </Loaded>
  );
}
