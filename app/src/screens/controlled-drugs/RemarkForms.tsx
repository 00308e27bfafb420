import {
  disputeSchema,
  explanationSchema,
  isConcerned,
  strikeSchema,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExplainDrugEntryMutation } from '../../api/controlled-drugs.ts';
import {
  FormSheet,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { useMember } from '../../redux/hooks.ts';
import { useDrugWriter } from './drugWrites.ts';
import { QueryNotices, useReconciliation } from './LineRow.tsx';
import { QuantityField } from './QuantityField.tsx';
import type { PlacedLine } from './useRegisters.ts';
import { entryTitle } from './wording.ts';

type Props = PlacedLine & { onClose: () => void };

export function DisputeForm({ register, line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { remark } = useDrugWriter();
  const form = useForm({
    worksOffline: true,
    schema: disputeSchema,
    draft: { note: '' },
    async onSubmit({ note }, id) {
      await remark(id, register, line, { verb: 'dispute', note });
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('controlledDrugs.dispute.title')}
      subtitle={dotted(register.drug, entryTitle(register, line))}
      submitLabel={t('controlledDrugs.dispute.action')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        wraps
        label={t('controlledDrugs.dispute.note')}
        hint={t('controlledDrugs.dispute.hint')}
        required
      />
    </FormSheet>
  );
}

export function StrikeForm({ register, line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { remark } = useDrugWriter();
  const form = useForm({
    worksOffline: true,
    schema: strikeSchema,
    draft: { note: '', quantity: '' },
    async onSubmit({ note, quantity }, id) {
      await remark(id, register, line, { verb: 'strike', note, quantity });
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('controlledDrugs.strike.action')}
      subtitle={dotted(register.drug, entryTitle(register, line))}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        wraps
        label={t('medication.reason')}
        required
      />
      <QuantityField
        form={form}
        name="quantity"
        unit={register.unit}
        label={t('controlledDrugs.strike.quantity')}
        hint={t('controlledDrugs.strike.hint')}
      />
    </FormSheet>
  );
}

export function ExplanationForm({
  register,
  line,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = isConcerned(line, useMember().user.id);
  const [explain] = useExplainDrugEntryMutation();
  const form = useForm({
    schema: explanationSchema,
    draft: { note: useReconciliation({ register, line }) ?? '' },
    async onSubmit({ note }, id) {
      await explain({ id, note, entryId: line.id }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('controlledDrugs.explain.action')}
      subtitle={dotted(register.drug, register.resident_name)}
      onClose={onClose}
    >
      <QueryNotices register={register} line={line} />
      <TextField
        form={form}
        name="note"
        label={t('controlledDrugs.explain.note')}
        hint={isOwn ? t('controlledDrugs.ownDiscrepancy') : undefined}
        required
        multiline
      />
    </FormSheet>
  );
}
