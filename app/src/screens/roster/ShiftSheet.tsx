import {
  leaveOn,
  SHIFT_KINDS,
  shiftSchema,
  timesOf,
  type RosterWeek,
  type Shift,
  type ShiftKind,
} from '@santun/domain/roster';
import { pick } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEditShiftMutation,
  useRemoveShiftMutation,
} from '../../api/roster.ts';
import {
  Button,
  Column,
  ConfirmSheet,
  FilterPills,
  FormSheet,
  Notice,
  optionsOf,
  Row,
  SelectField,
  TextField,
  TimeField,
  useEditForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { useShiftWords } from './shiftWords.ts';
import { useStaffNames } from './useStaffNames.ts';
import { WardPills } from './WardPills.tsx';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  week: RosterWeek;
  shift: Shift;
  onAddAnother: () => void;
  onClose: () => void;
}

export function ShiftSheet({
  week,
  shift,
  onAddAnother,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const timezone = useTimezone();
  const { options } = useStaffNames();
  const [editShift] = useEditShiftMutation();
  const [removeShift] = useRemoveShiftMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useEditForm({
    schema: shiftSchema,
    record: shift,
    draftOf: (stored = shift) => ({
      ...pick(stored, ['user_id', 'kind', 'ward']),
      ...timesOf(stored, timezone),
    }),
    onSubmit: async (value, _formId, base) => {
      const { id, version } = base ?? shift;
      await editShift({ ...value, id, version }).unwrap();
      onClose();
    },
  });
  const { user_id, kind, ward } = form.watch();
  const leave = leaveOn(week.leave, { user_id, day: shift.day });
  const standing = t(
    shift.published ? 'roster.publishedHint' : 'roster.draftHint',
  );

  function takePreset(chosen: ShiftKind): void {
    form.setValue('kind', chosen, AS_TYPED);
    form.setValue('start_time', week.presets[chosen].start_time, AS_TYPED);
    form.setValue('end_time', week.presets[chosen].end_time, AS_TYPED);
  }

  return (
    <FormSheet
      form={form}
      title={format.day(shift.day, 'longWeekdayDate')}
      subtitle={standing}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="user_id"
        label={t('roster.person')}
        options={options}
      />
      {leave && <Notice tone="warning" text={words.leave(leave)} />}
      <FilterPills
        options={optionsOf(SHIFT_KINDS, name => t(`roster.kinds.${name}`))}
        value={kind}
        onChange={takePreset}
      />
      <Row align="flex-start">
        <TimeField
          grow
          form={form}
          name="start_time"
          label={t('roster.starts')}
        />
        <TimeField grow form={form} name="end_time" label={t('roster.ends')} />
      </Row>
      <Column gap={space.xs}>
        <TextField
          form={form}
          name="ward"
          label={t('roster.ward')}
          placeholder={t('residents.allWards')}
        />
        <WardPills
          week={week}
          value={ward}
          onChange={chosen => form.setValue('ward', chosen, AS_TYPED)}
        />
      </Column>
      <Row gap={space.sm} align="stretch">
        <Button
          grow
          compact
          variant="danger"
          glyph={Trash}
          label={t('roster.remove')}
          onPress={() => setIsRemoving(true)}
        />
        <Button
          grow
          compact
          variant="secondary"
          glyph={Plus}
          label={t('roster.addAnother')}
          disabled={form.holdsTyping}
          onPress={onAddAnother}
        />
      </Row>
      {isRemoving && (
        <ConfirmSheet
          destructive
          title={t('roster.removeTitle')}
          text={standing}
          confirmLabel={t('roster.remove')}
          onConfirm={() => removeShift(shift.id).unwrap().then(onClose)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
