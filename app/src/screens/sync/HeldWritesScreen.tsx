import { declineSchema, type HeldWrite } from '@santun/domain/sync';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAcceptHeldWriteMutation,
  useDeclineHeldWriteMutation,
  useHeldWritesQuery,
} from '../../api/sync.ts';
import {
  Button,
  CardList,
  EmptyState,
  FormSheet,
  Notice,
  Row,
  Screen,
  TextField,
  toast,
  useAction,
  useForm,
} from '../../components/index.ts';
import { space } from '../../theme/index.ts';
import { WriteCard } from './WriteCard.tsx';

function DeclineSheet({
  write,
  onClose,
}: {
  write: HeldWrite;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [decline] = useDeclineHeldWriteMutation();
  const form = useForm({
    schema: declineSchema,
    draft: { reason: '' },
    onSubmit: value =>
      decline({ ...value, id: write.id })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('sync.declineTitle')}
      subtitle={write.title}
      submitLabel={t('sync.decline')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('sync.reason')}
        required
        multiline
      />
    </FormSheet>
  );
}

export function HeldWritesScreen(): ReactElement {
  const { t } = useTranslation();
  const reading = useHeldWritesQuery();
  const writes = reading.currentData ?? [];
  const [acceptWrite] = useAcceptHeldWriteMutation();
  const [declining, setDeclining] = useState<HeldWrite>();
  const accept = useAction(async (id: string) => {
    if ((await acceptWrite(id).unwrap()).state === 'accepted')
      toast(t('sync.accepted'));
  });
  return (
    <Screen title={t('sync.toReview')}>
      <CardList
        reading={reading}
        items={writes}
        header={writes.length > 0 && <Notice text={t('sync.toReviewHint')} />}
        renderItem={write => (
          <WriteCard
            {...write}
            author={write.author_name}
            actedAt={write.acted_at}
            refusal={write.reason}
          >
            <Row gap={space.sm} align="stretch">
              <Button
                grow
                compact
                variant="secondary"
                label={t('sync.decline')}
                onPress={() => setDeclining(write)}
              />
              <Button
                grow
                compact
                label={t('sync.accept')}
                disabled={accept.isBusy}
                onPress={() => accept.run(write.id)}
              />
            </Row>
          </WriteCard>
        )}
        empty={
          <EmptyState
            glyph={FileCheck}
            title={t('sync.noneToReview')}
            hint={t('sync.noneToReviewHint')}
          />
        }
      />
      {declining && (
        <DeclineSheet
          write={declining}
          onClose={() => setDeclining(undefined)}
        />
      )}
    </Screen>
  );
}
