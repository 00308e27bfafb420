import { careTargetsSchema } from '@santun/domain/daily-care';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetCareTargetsMutation } from '../../api/daily-care.ts';
import {
  ChoiceField,
  FormSheet,
  optionsOf,
  TextField,
  toast,
  useEditForm,
} from '../../components/index.ts';
import type { Care } from './useDailyCare.ts';

const TURNING_HOURS = ['', '1', '2', '3', '4', '6'];

export function TargetsSheet({
  care: { resident, targets },
  onClose,
}: {
  care: Care;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [setTargets] = useSetCareTargetsMutation();
  const form = useEditForm({
    schema: careTargetsSchema,
    record: targets,
    draftOf: (stored = targets) => ({
      turn_every_hours: String(stored.turn_every_hours ?? ''),
      fluid_target_ml: String(stored.fluid_target_ml ?? ''),
      fluid_limit_ml: String(stored.fluid_limit_ml ?? ''),
    }),
    onSubmit: async (fields, _id, base) => {
      const { version } = base ?? targets;
      await setTargets({
        ...fields,
        version,
        residentId: resident.id,
      }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('dailyCare.targets.title')}
      subtitle={resident.name}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="turn_every_hours"
        label={t('dailyCare.targets.turnEvery')}
        options={optionsOf(TURNING_HOURS, hours =>
          hours ? t('common.hours', { hours }) : t('dailyCare.targets.noTurns'),
        )}
      />
      <TextField
        form={form}
        name="fluid_target_ml"
        label={t('dailyCare.targets.fluidTarget')}
        unit="mL"
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="fluid_limit_ml"
        label={t('dailyCare.targets.fluidLimit')}
        hint={t('dailyCare.targets.fluidHint')}
        unit="mL"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
