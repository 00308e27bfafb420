import {
  addedRemarksSchema,
  progressOf,
  remarksOf,
  remarksSchema,
  type Handover,
} from '@santun/domain/handover';
import { dotted } from '@santun/domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  Button,
  Footer,
  FormSheet,
  Row,
  TextField,
  toast,
  useAction,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { shiftName, wardName } from './names.ts';
import { useSign } from './useHandovers.ts';

function RemarksSheet({
  handover,
  title,
  onClose,
}: {
  handover: Handover;
  title: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // What arrives behind this sheet has not been seen.
  const [seen] = useState(handover);
  const sign = useSign(seen);
  const isAdding = remarksOf(seen).length > 0;
  const form = useForm({
    worksOffline: true,
    schema: isAdding ? addedRemarksSchema : remarksSchema,
    draft: { body: '' },
    onSubmit: async ({ body }, id) => {
      await sign({ id, kind: 'remarks', body });
      toast(t('handover.given'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={dotted(wardName(seen.ward), shiftName(seen, format))}
      submitLabel={title}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="body"
        multiline
        required={isAdding}
        label={t('handover.remarks')}
        placeholder={t('handover.remarksPrompt')}
        hint={t('handover.remarksHint')}
      />
    </FormSheet>
  );
}

/** A nurse gives the handover. Anyone acknowledges it, once it is given or its shift is over. */
export function HandoverFooter({
  handover,
}: {
  handover: Handover;
}): ReactElement | null {
  const { t } = useTranslation();
  const gives = useCan('handover.give');
  const [isGiving, setIsGiving] = useState(false);
  const { signed_at, unseen } = progressOf(handover, useMember().user.id);
  const isGiven = remarksOf(handover).length > 0;
  const isOver = handover.end <= useNow();
  const reads = signed_at ? unseen.length > 0 : isGiven || isOver;
  const sign = useSign(handover);
  const acknowledge = useAction(async () => {
    await sign({ id: newId(), kind: 'acknowledgement', body: '' });
    toast(t('handover.acknowledged'));
  });
  if (!gives && !reads) return null;

  const giving = t(isGiven ? 'handover.addRemarks' : 'handover.give');
  return (
    <Footer>
      <Row gap={space.sm} align="stretch">
        {gives && (
          <Button
            grow
            compact={reads}
            variant={reads || isGiven ? 'secondary' : 'primary'}
            label={giving}
            onPress={() => setIsGiving(true)}
          />
        )}
        {reads && (
          <Button
            grow
            compact={gives}
            label={t('handover.acknowledge')}
            busy={acknowledge.isBusy}
            onPress={() => acknowledge.run()}
          />
        )}
      </Row>
      {isGiving && (
        <RemarksSheet
          handover={handover}
          title={giving}
          onClose={() => setIsGiving(false)}
        />
      )}
    </Footer>
  );
}
