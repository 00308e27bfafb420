import type { Resident } from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import {
  CONSCIOUSNESS_LEVELS,
  DECIMAL_MEASURES,
  findingsOf,
  UNITS,
  type Measure,
} from '@santun/domain/vitals';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  Column,
  FormScreen,
  InstantField,
  optionsOf,
  Row,
  StatusPill,
  SwitchRow,
  TextField,
  type Form,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useNow } from '../../offline/useNow.ts';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { AssessmentPills, ConcernPill } from './AssessmentPills.tsx';
import { observationsIn, type Draft } from './draft.ts';

/** In the order in which the cuff, the oximeter and the thermometer give them. */
const ROWS: Measure[][] = [
  ['systolic', 'diastolic'],
  ['pulse', 'spo2'],
  ['temp_c', 'resp_rate'],
  ['glucose_mmol'],
];
const ORDER = ROWS.flat();

/** Leaves the time to the moment of saving, unless the reading was taken before. */
export function TakenEarlier({ form }: { form: Form<Draft> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isEarlier, setIsEarlier] = useState(form.getValues('taken_at') !== '');
  return (
    <Card>
      <SwitchRow
        label={t('vitals.takenEarlier')}
        value={isEarlier}
        onChange={isOn => {
          setIsEarlier(isOn);
          form.setValue('taken_at', isOn ? now : '', { shouldValidate: true });
        }}
      />
      {isEarlier && (
        <InstantField form={form} name="taken_at" label={t('vitals.takenAt')} />
      )}
    </Card>
  );
}

interface Props {
  form: Form<Draft>;
  title: string;
  resident: Resident;
  spo2Scale: number;
  notice?: ReactNode;
  /** The time and, for a correction, the reason. */
  children: ReactNode;
}

/** The fields of a reading, judged as they are typed. */
export function VitalsForm({
  form,
  title,
  resident,
  spo2Scale,
  notice,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const reading = { ...observationsIn(form.watch()), spo2_scale: spo2Scale };

  function measureField(measure: Measure): ReactElement {
    const next = ORDER[ORDER.indexOf(measure) + 1];
    return (
      <Column key={measure} grow gap={6}>
        <TextField
          form={form}
          name={measure}
          label={t(`vitals.measures.${measure}`)}
          unit={UNITS[measure]}
          inputMode={DECIMAL_MEASURES.includes(measure) ? 'decimal' : 'numeric'}
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior={next ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => next && form.setFocus(next)}
        />
        {measure !== 'diastolic' && (
          <ConcernPill reading={reading} sign={measure} />
        )}
      </Column>
    );
  }

  return (
    <FormScreen
      form={form}
      title={title}
      footer={
        findingsOf(reading).length > 0 && (
          <Row wrap gap={6} aria-live="polite">
            <AssessmentPills reading={reading} />
          </Row>
        )
      }
    >
      <Card>
        <ResidentIdentity resident={resident}>
          {spo2Scale === 2 && (
            <StatusPill
              tone="info"
              label={t('vitals.scale', { scale: spo2Scale })}
            />
          )}
        </ResidentIdentity>
        {notice}
      </Card>
      <Card>
        {ROWS.map(measures => (
          <Row key={measures[0]} align="flex-start">
            {measures.map(measureField)}
          </Row>
        ))}
      </Card>
      <Card>
        <ChoiceField
          form={form}
          name="on_oxygen"
          label={t('vitals.findings.on_oxygen')}
          options={optionsOf([false, true], isOn =>
            say(message(isOn ? 'vitals.onOxygen' : 'vitals.onAir')),
          )}
        />
        <ChoiceField
          form={form}
          name="consciousness"
          label={t('vitals.findings.consciousness')}
          options={optionsOf(CONSCIOUSNESS_LEVELS, level =>
            say(message(`vitals.consciousness.${level}`)),
          )}
        />
      </Card>
      {children}
    </FormScreen>
  );
}
