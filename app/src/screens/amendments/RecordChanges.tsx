import { mayAmend, type KeptRecord } from '@santun/domain/amendments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Section } from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useNow } from '../../offline/useNow.ts';
import { useActor, useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { RecordHistory } from './RecordHistory.tsx';
import type { Amending } from './useAmend.ts';
import type { Local } from './withQueued.ts';

/** Says why the server would not take a record, or a change to it. */
export function RecordFailure({
  record: { write, refused },
}: {
  record: Local<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const failure = write?.failure ?? refused?.failure;
  return failure ? (
    <Notice
      tone="danger"
      title={t(write?.failure ? 'common.rejected' : 'amendments.refused')}
      text={describeFailure(failure)}
    />
  ) : null;
}

/** A record's history, and the ways in which this person may change it. */
export function RecordChanges<Content, Stored extends KeptRecord<Content>>({
  kind,
  record,
  describe,
  onAmend,
  onStrike,
}: Amending<Content, Stored> & {
  onAmend: () => void;
  onStrike: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const { permission = 'care.record' } = kind;
  const isChangeable =
    useCan(permission) && !record.struck && record.write?.state !== 'rejected';
  const author = kind.authorOf(record);
  const isAllowed = mayAmend(
    { author: author.id, acted_at: record.acted_at },
    actor,
    useNow(),
    permission,
  );
  const steps = [
    { ...record, title: t('amendments.recorded'), by: author.full_name },
    ...record.amendments.map(amendment => ({
      ...amendment,
      title: t(`amendments.kinds.${amendment.kind}`),
      by: amendment.author_name,
      before:
        amendment.kind === 'strike' ? undefined : describe(amendment.before),
    })),
  ];
  return (
    <>
      <Section title={t('amendments.history')}>
        <RecordHistory steps={steps} />
      </Section>
      {isChangeable && isAllowed && (
        <Column gap={space.sm}>
          <Button
            variant="secondary"
            label={t('amendments.amend')}
            onPress={onAmend}
          />
          <Button
            variant="danger"
            label={t('amendments.kinds.strike')}
            onPress={onStrike}
          />
        </Column>
      )}
      {isChangeable && !isAllowed && (
        <Notice tone="neutral" text={t('amendments.askNurse')} />
      )}
    </>
  );
}
