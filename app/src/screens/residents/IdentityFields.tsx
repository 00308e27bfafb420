import { useNavigation } from '@react-navigation/native';
import {
  GENDERS,
  myKadMismatches,
  readMyKad,
  standardNumber,
} from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  Button,
  ChoiceField,
  DayField,
  Notice,
  optionsOf,
  TextField,
  type Form,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import type { ResidentDraft } from './draft.ts';

interface Props {
  form: Form<ResidentDraft>;
  /** Absent for a new resident. */
  residentId?: string;
}

/** Opens over the form, which keeps what was typed. */
export function RecordLink({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      label={t('residents.openRecord')}
      onPress={() => navigation.navigate('Resident', { id })}
    />
  );
}

/** Says so before the rest of the form is filled in for nothing. */
function NumberHolder({ form, residentId }: Props): ReactElement | null {
  const number = standardNumber(
    useWatch({ control: form.control, name: 'ic_no' }),
  );
  const holder = useResidentsQuery().currentData?.find(
    ({ id, ic_no }) => ic_no === number && id !== residentId,
  );
  // While this form saves, the holder may be the resident that it has just made.
  if (!holder || !form.holdsTyping) return null;
  return (
    <>
      {!form.formState.errors.ic_no && (
        <Notice
          tone="warning"
          text={say(message('residents.duplicateIc', { name: holder.name }))}
        />
      )}
      <RecordLink id={holder.id} />
    </>
  );
}

export function IdentityFields({ form, residentId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [number, dob, gender] = useWatch({
    control: form.control,
    name: ['ic_no', 'dob', 'gender'],
  });
  const facts = readMyKad(number, today);
  const lastFacts = useRef(facts);

  /** A corrected number corrects what it filled in, and leaves what a person entered. */
  function fillFromMyKad(typed: string): void {
    const next = readMyKad(typed, today);
    if (!next) return;
    for (const name of ['dob', 'gender'] as const) {
      const entered = form.getValues(name);
      if (!entered || entered === lastFacts.current?.[name])
        form.setValue(name, next[name], {
          shouldValidate: form.formState.isSubmitted,
        });
    }
    lastFacts.current = next;
  }

  return (
    <>
      <TextField
        form={form}
        name="name"
        wraps
        label={t('residents.name')}
        required
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="ic_no"
        label={t('residents.icNo')}
        required
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={fillFromMyKad}
      />
      <NumberHolder form={form} residentId={residentId} />
      <DayField form={form} name="dob" label={t('residents.dob')} required />
      <ChoiceField
        form={form}
        name="gender"
        label={t('residents.gender')}
        required
        options={optionsOf(GENDERS, option => t(`residents.genders.${option}`))}
      />
      {facts &&
        myKadMismatches(facts, { dob, gender }).map(name => (
          <Notice
            key={name}
            tone="warning"
            text={
              name === 'dob'
                ? t('residents.myKadSays.dob', { dob: format.day(facts.dob) })
                : t(`residents.myKadSays.${facts.gender}`)
            }
          />
        ))}
    </>
  );
}
