import { useLinkTo } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../api/failure.ts';
import {
  Button,
  CardList,
  Column,
  ConfirmSheet,
  EmptyState,
  Notice,
  Row,
  Screen,
  SyncMark,
  Typography,
  useAction,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { queue, useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useCan, useIsOnline, useMember } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { WriteCard } from './WriteCard.tsx';

/** "Check the marked fields" means nothing away from the form, so the fields speak instead. */
function reasonOf(failure: Failure): string {
  return (
    (failure.code === 'invalid' &&
      Object.values(failure.fields ?? {}).join(' ')) ||
    describeFailure(failure)
  );
}

function Remedies({
  write,
  onDiscard,
}: {
  write: QueuedWrite;
  onDiscard: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const isOwn = useMember().user.id === write.author.id && !write.needs_sign_in;
  const mayCorrect = useCan('records.correct');
  if (!isOwn && !mayCorrect) return null;
  // The server has kept a dose report that lost, so there is nothing to fix or to lose.
  if (write.failure?.code === 'dose_conflict') {
    return (
      <>
        <Typography ink="muted">{t('sync.keptBeside')}</Typography>
        <Button
          compact
          variant="secondary"
          label={t('sync.understood')}
          onPress={() => void queue.remove(({ id }) => id === write.id)}
        />
      </>
    );
  }
  return (
    <Row gap={space.sm} align="stretch">
      <Button
        grow
        compact
        variant="danger"
        label={t('common.discard')}
        onPress={onDiscard}
      />
      {/* A fix is a new record, so anyone else's would carry the wrong name. */}
      {isOwn && write.fixLink ? (
        <Button
          grow
          compact
          label={t('sync.fix')}
          onPress={() => linkTo(`/app/${write.fixLink}`)}
        />
      ) : (
        isOwn && (
          <Button
            grow
            compact
            label={t('common.retry')}
            onPress={() => void queue.retry(write)}
          />
        )
      )}
    </Row>
  );
}

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writes = useQueuedWrites();
  const [discarding, setDiscarding] = useState<string>();
  const sendNow = useAction(queue.flush);
  const waiting = writes.filter(({ state }) => state === 'waiting');
  const unsent = [
    ...writes.filter(({ state }) => state === 'rejected'),
    ...waiting,
  ];
  const canSend = waiting.some(({ needs_sign_in }) => !needs_sign_in);
  const elsewhere =
    queue.writes.filter(({ state }) => state !== 'sent').length - unsent.length;

  return (
    <Screen
      title={t('sync.unsent')}
      footer={
        canSend && (
          <Button
            label={t('sync.sendNow')}
            busy={sendNow.isBusy}
            onPress={() => sendNow.run()}
          />
        )
      }
    >
      <CardList
        reading={{
          currentData: unsent,
          isFetching: false,
          refetch: queue.flush,
        }}
        items={unsent}
        header={
          <>
            {!isOnline && (
              <Notice title={t('sync.offline')} text={t('sync.offlineHint')} />
            )}
            {elsewhere > 0 && (
              <Notice
                tone="warning"
                text={t('sync.elsewhere', { count: elsewhere })}
              />
            )}
          </>
        }
        renderItem={write => (
          <Column>
            {/* Below the rejected ones, which are never tried again unasked. */}
            {isOnline && canSend && write === waiting[0] && (
              <Notice text={t('sync.waitingHint')} />
            )}
            <WriteCard
              {...write.summary}
              author={write.author.full_name}
              actedAt={write.acted_at}
              mark={<SyncMark write={write} />}
              refusal={write.failure && reasonOf(write.failure)}
            >
              {write.needs_sign_in && (
                <Notice
                  tone="warning"
                  text={t('sync.needsSignIn', { name: write.author.full_name })}
                />
              )}
              {(write.state === 'rejected' || write.needs_sign_in) && (
                <Remedies
                  write={write}
                  onDiscard={() => setDiscarding(write.id)}
                />
              )}
            </WriteCard>
          </Column>
        )}
        empty={
          <EmptyState
            glyph={CloudCheck}
            tone="success"
            title={t('sync.allSent')}
            hint={t('sync.allSentHint')}
          />
        }
      />
      {discarding && (
        <ConfirmSheet
          destructive
          title={t('sync.discardTitle')}
          text={t('sync.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={() => queue.remove(({ id }) => id === discarding)}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </Screen>
  );
}
