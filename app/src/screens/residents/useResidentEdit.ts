import type { Resident, ResidentEdit } from '@santun/domain/residents';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { useEditResidentMutation } from '../../api/residents.ts';
import { toast, useEditForm, type Form } from '../../components/index.ts';
import { draftOf, withOnePlace, type ResidentDraft } from './draft.ts';

export interface ResidentSheetProps {
  resident: Resident;
  onClose: () => void;
}

/** The form of a sheet that edits the schema's fields and no others. */
export function useResidentEdit<Changes extends Omit<ResidentEdit, 'version'>>(
  schema: Schema<Changes>,
  { resident, onClose }: ResidentSheetProps,
  start?: Partial<Resident>,
): Form<ResidentDraft> {
  const { t } = useTranslation();
  const [edit] = useEditResidentMutation();
  return useEditForm({
    schema,
    record: resident,
    draftOf: record => draftOf({ ...record, ...start }),
    async onSubmit(changes, _id, base) {
      const { id, version } = base ?? resident;
      await edit({ ...withOnePlace(changes), id, version }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
}
