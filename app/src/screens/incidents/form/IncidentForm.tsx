import {
  ACTIONS,
  CIRCUMSTANCES,
  HARMS,
  INCIDENT_KINDS,
  INCIDENT_PLACES,
  needsResident,
} from '@santun/domain/incidents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  optionsOf,
  RecentInstantField,
  SteppedFormScreen,
  TextField,
  type Form,
} from '../../../components/index.ts';
import { SubjectIdentity } from '../SubjectIdentity.tsx';
import { useSubject } from '../useSubject.ts';
import type { Draft } from './draft.ts';
import { KindField } from './KindField.tsx';
import { ToldFields } from './ToldFields.tsx';

interface Props {
  form: Form<Draft>;
  title: string;
  submitLabel?: string;
  residentId: string | null | undefined;
  /** Above the first step. */
  opening?: ReactNode;
  photos?: ReactNode;
  /** Under the last step. */
  ending: ReactNode;
}

export function IncidentForm({
  form,
  residentId,
  opening,
  photos,
  ending,
  ...screen
}: Props): ReactElement {
  const { t } = useTranslation();
  const subject = useSubject(residentId);
  const kind = form.watch('kind') || 'other';
  const kinds = INCIDENT_KINDS.filter(
    name => residentId || !needsResident(name),
  );
  const places = INCIDENT_PLACES.filter(
    place => place !== 'own_home' || subject.resident?.status !== 'active',
  );

  const what = (
    <>
      {opening}
      <KindField form={form} kinds={kinds} />
    </>
  );
  const where = (
    <Card>
      <ChoiceField
        form={form}
        name="place"
        required
        label={t('incidents.fields.place')}
        options={optionsOf(places, name => t(`incidents.places.${name}`))}
      />
      <RecentInstantField
        form={form}
        name="occurred_at"
        label={t('incidents.fields.occurred_at')}
        required
      />
    </Card>
  );
  const details = (
    <>
      <Card>
        <ChoiceField
          form={form}
          name="harm"
          required
          label={t('incidents.fields.harm')}
          options={optionsOf(HARMS, name => t(`incidents.harms.${name}`))}
        />
        <ChoiceField
          form={form}
          name="circumstances"
          label={t('incidents.fields.circumstances')}
          options={optionsOf(CIRCUMSTANCES[kind], name =>
            t(`incidents.circumstances.${name}`),
          )}
        />
        <TextField
          form={form}
          name="description"
          multiline
          label={t('incidents.fields.description')}
          placeholder={t('incidents.descriptionPrompt')}
        />
      </Card>
      {photos}
    </>
  );
  const response = (
    <>
      <Card>
        <ChoiceField
          form={form}
          name="actions"
          label={t('incidents.fields.actions')}
          options={optionsOf(ACTIONS[kind], name =>
            t(`incidents.actions.${name}`),
          )}
        />
        <TextField
          form={form}
          name="action_note"
          multiline
          label={t('incidents.actionNote')}
        />
      </Card>
      <Card>
        <ToldFields form={form} />
      </Card>
      {ending}
    </>
  );

  return (
    <SteppedFormScreen
      {...screen}
      form={form}
      steps={[
        { name: t('incidents.steps.kind'), fields: ['kind'], content: what },
        {
          name: t('incidents.steps.where'),
          fields: ['place', 'occurred_at'],
          content: where,
        },
        {
          name: t('incidents.steps.details'),
          fields: ['harm', 'description'],
          content: details,
        },
        {
          name: t('incidents.steps.response'),
          fields: ['action_note', 'told'],
          content: response,
        },
      ]}
    >
      <Card>
        <SubjectIdentity subject={subject} />
      </Card>
    </SteppedFormScreen>
  );
}
