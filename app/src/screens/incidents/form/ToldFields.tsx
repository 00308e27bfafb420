import { PARTIES, type Party, type Telling } from '@santun/domain/incidents';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clock } from '../../../api/client.ts';
import {
  Divider,
  FieldFrame,
  InstantField,
  Pill,
  Row,
  TextField,
  type Form,
} from '../../../components/index.ts';
import { space } from '../../../theme/index.ts';

type Told = { told: Telling[] };

/** A tap says that someone was told just now. Their name and another time can follow. */
export function ToldFields<Draft extends Told>(props: {
  form: Form<Draft>;
}): ReactElement {
  const { t } = useTranslation();
  // The library cannot find a path in a draft that is only known to include it.
  const form = props.form as unknown as Form<Told>;
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'told',
  });
  const label = t('incidents.fields.told');
  const indexOf = (party: Party): number =>
    fields.findIndex(telling => telling.party === party);

  function toggle(party: Party): void {
    if (indexOf(party) >= 0) remove(indexOf(party));
    else append({ party, name: '', at: clock.now() }, { shouldFocus: false });
  }
  return (
    <>
      <FieldFrame label={label}>
        <Row
          wrap
          role="group"
          aria-label={label}
          gap={0}
          style={{ columnGap: space.sm }}
        >
          {PARTIES.map(party => (
            <Pill
              key={party}
              role="checkbox"
              label={t(`incidents.parties.${party}`)}
              selected={indexOf(party) >= 0}
              onPress={() => toggle(party)}
            />
          ))}
        </Row>
      </FieldFrame>
      {fields.map((telling, index) => {
        const party = t(`incidents.parties.${telling.party}`);
        return (
          <Fragment key={telling.id}>
            <Divider />
            <TextField
              form={form}
              name={`told.${index}.name`}
              label={t('incidents.toldName', { party })}
            />
            <InstantField
              form={form}
              name={`told.${index}.at`}
              label={t('incidents.toldAt', { party })}
            />
          </Fragment>
        );
      })}
    </>
  );
}
