import {
  readersOf,
  remarksOf,
  type Reader,
  type Signature,
} from '@santun/domain/handover';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Column,
  Divider,
  ListRow,
  Row,
  Sheet,
  StatusPill,
  SyncMark,
  Typography,
} from '../../components/index.ts';
import { labelled, list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { space } from '../../theme/index.ts';
import type { Local } from '../amendments/withQueued.ts';
import type { LocalHandover } from './useHandovers.ts';

const TONES = {
  read: 'success',
  behind: 'warning',
  unread: 'neutral',
} as const;

function standingOf({ signed_at, unseen }: Reader): keyof typeof TONES {
  if (!signed_at) return 'unread';
  return unseen.length > 0 ? 'behind' : 'read';
}

function Remarks({ remarks }: { remarks: Local<Signature> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={space.xs}>
      <Typography variant="strong">
        {t('handover.givenBy', { name: remarks.author_name })}
      </Typography>
      {remarks.body ? <Typography selectable>{remarks.body}</Typography> : null}
      <Row wrap gap={6}>
        <Typography variant="caption" ink="muted">
          {format.moment(remarks.acted_at)}
        </Typography>
        <SyncMark write={remarks.write} />
      </Row>
    </Column>
  );
}

function Readers({ handover }: { handover: LocalHandover }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const readers = readersOf(handover);
  if (readers.length === 0)
    return (
      <Typography variant="caption" ink="muted">
        {t('handover.nobodyRostered')}
      </Typography>
    );

  const awaited = readers
    .filter(reader => standingOf(reader) !== 'read')
    .map(({ full_name }) => full_name);
  const count = t('handover.readCount', {
    done: readers.length - awaited.length,
    total: readers.length,
  });
  const writeOf = ({ id }: Reader): Local<Signature>['write'] =>
    handover.signatures.filter(({ author }) => author === id).at(-1)?.write;
  return (
    <>
      <ListRow
        title={count}
        detail={
          awaited.length > 0
            ? labelled(t('handover.readers.unread'), list(awaited))
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('handover.incoming')}
          subtitle={count}
          onClose={() => setIsOpen(false)}
        >
          {readers.map(reader => (
            <ListRow
              key={reader.id}
              leading={<Avatar name={reader.full_name} size={40} />}
              title={reader.full_name}
              detail={reader.signed_at && format.moment(reader.signed_at)}
            >
              <StatusPill
                tone={TONES[standingOf(reader)]}
                label={t(`handover.readers.${standingOf(reader)}`)}
              />
              <SyncMark write={writeOf(reader)} />
            </ListRow>
          ))}
        </Sheet>
      )}
    </>
  );
}

/** The outgoing nurse's remarks, and who has read the handover. */
export function SignaturesCard({
  handover,
}: {
  handover: LocalHandover;
}): ReactElement {
  const { t } = useTranslation();
  const isOver = handover.end <= useNow();
  const remarks = remarksOf(handover);
  return (
    <Card>
      {remarks.map(given => (
        <Remarks key={given.id} remarks={given} />
      ))}
      {remarks.length === 0 && (
        <Typography ink="muted">
          {t(isOver ? 'handover.notGiven' : 'handover.underWay')}
        </Typography>
      )}
      <Divider />
      <Readers handover={handover} />
    </Card>
  );
}
