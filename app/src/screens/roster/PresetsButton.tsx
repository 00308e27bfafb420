import {
  presetsSchema,
  SHIFT_KINDS,
  type ShiftPresets,
} from '@santun/domain/roster';
import { pick } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPresetsMutation } from '../../api/roster.ts';
import {
  Button,
  FormSheet,
  Row,
  TimeField,
  toast,
  useEditForm,
} from '../../components/index.ts';

function PresetsSheet({
  presets,
  onClose,
}: {
  presets: ShiftPresets;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [setPresets] = useSetPresetsMutation();
  const form = useEditForm({
    schema: presetsSchema,
    record: presets,
    draftOf: (stored = presets) => pick(stored, SHIFT_KINDS),
    onSubmit: async (value, _formId, base) => {
      const { version } = base ?? presets;
      await setPresets({ ...value, version }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('roster.presets')}
      subtitle={t('roster.presetsHint')}
      onClose={onClose}
    >
      {SHIFT_KINDS.map(kind => {
        const shift = t(`roster.kinds.${kind}`);
        return (
          <Row key={kind} align="flex-start">
            <TimeField
              grow
              form={form}
              name={`${kind}.start_time`}
              label={t('roster.presetStarts', { shift })}
            />
            <TimeField
              grow
              form={form}
              name={`${kind}.end_time`}
              label={t('roster.presetEnds', { shift })}
            />
          </Row>
        );
      })}
    </FormSheet>
  );
}

/** `presets` is absent while the week loads. */
export function PresetsButton({
  presets,
}: {
  presets?: ShiftPresets;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="plain"
        glyph={Clock}
        label={t('roster.presets')}
        disabled={!presets}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && presets && (
        <PresetsSheet presets={presets} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
