import { departureSchema, returnSchema } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkAwayMutation,
  useMarkBackMutation,
} from '../../api/residents.ts';
import {
  FormSheet,
  InstantField,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { useNow } from '../../offline/useNow.ts';
import { AbsenceReasonField } from './AbsenceReasonField.tsx';
import type { ResidentSheetProps } from './useResidentEdit.ts';

export function DepartureSheet({
  resident,
  onClose,
}: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const [markAway] = useMarkAwayMutation();
  const form = useForm({
    schema: departureSchema,
    draft: { reason: '', at: useNow(), note: '' },
    async onSubmit(departure, id) {
      await markAway({ ...departure, id, residentId: resident.id }).unwrap();
      toast(t('residents.away.marked'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('residents.away.mark')}
      subtitle={resident.name}
      onClose={onClose}
    >
      <AbsenceReasonField form={form} name="reason" kind="away" />
      <InstantField
        form={form}
        name="at"
        label={t('residents.away.from')}
        hint={t('residents.away.dosesHeld')}
      />
      <TextField
        form={form}
        name="note"
        wraps
        label={t('residents.away.note')}
        hint={t('residents.away.noteHint')}
      />
    </FormSheet>
  );
}

export function ReturnSheet({
  resident,
  onClose,
}: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const [markBack] = useMarkBackMutation();
  const form = useForm({
    schema: returnSchema,
    draft: { at: useNow() },
    async onSubmit({ at }, id) {
      await markBack({ at, id, residentId: resident.id }).unwrap();
      toast(t('residents.away.markedBack'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('residents.away.markBack')}
      subtitle={resident.name}
      onClose={onClose}
    >
      <InstantField
        form={form}
        name="at"
        label={t('residents.away.backAt')}
        hint={t('residents.review.follows')}
      />
    </FormSheet>
  );
}
