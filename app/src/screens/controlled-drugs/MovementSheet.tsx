import {
  MOVEMENTS,
  needsNote,
  newDrugEntrySchema,
  type Movement,
  type Register,
} from '@santun/domain/controlled-drugs';
import { pastOnly } from '@santun/domain/core';
import { dotted } from '@santun/domain/text';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import {
  Button,
  ChoiceField,
  FormSheet,
  InstantField,
  optionsOf,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { useDrugWriter } from './drugWrites.ts';
import { QuantityField } from './QuantityField.tsx';
import { entryTitle } from './wording.ts';

type Draft = Record<'quantity' | 'note' | 'at', string> & { kind: Movement };

export function MovementSheet({
  register,
  onClose,
}: {
  register: Register;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { enter } = useDrugWriter();
  const [isTimeShown, setIsTimeShown] = useState(false);
  const draft: Draft = {
    kind: register.is_in_use ? 'receipt' : 'return',
    quantity: '',
    note: '',
    at: '',
  };
  const form = useForm({
    worksOffline: true,
    schema: pastOnly('at', () => clock.now(), newDrugEntrySchema),
    draft,
    async onSubmit(stated, id) {
      await enter(id, register, stated);
      toast(entryTitle(register, stated));
      onClose();
    },
  });
  const kind = form.watch('kind');

  function showTime(): void {
    form.setValue('at', clock.now());
    setIsTimeShown(true);
  }
  return (
    <FormSheet
      form={form}
      title={t('controlledDrugs.movement.title')}
      subtitle={dotted(register.drug, register.resident_name)}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t('controlledDrugs.movement.kind')}
        hint={t('controlledDrugs.movement.hint')}
        options={optionsOf(MOVEMENTS, movement =>
          t(`controlledDrugs.kinds.${movement}`),
        )}
      />
      <QuantityField
        form={form}
        name="quantity"
        unit={register.unit}
        label={t('controlledDrugs.quantity')}
        required
      />
      <TextField
        form={form}
        name="note"
        wraps
        label={t(`controlledDrugs.movement.notes.${kind}`)}
        required={needsNote(kind)}
      />
      {isTimeShown ? (
        <InstantField form={form} name="at" label={t('controlledDrugs.time')} />
      ) : (
        <Button
          compact
          variant="plain"
          glyph={Clock}
          label={t('controlledDrugs.movement.earlier')}
          onPress={showTime}
        />
      )}
    </FormSheet>
  );
}
