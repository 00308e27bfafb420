import { stateOf, type IncidentEntry } from '@santun/domain/incidents';
import { dotted } from '@santun/domain/text';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  Notice,
  Row,
  Section,
  StatusPill,
  SyncMark,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import type { Local } from '../amendments/withQueued.ts';
import { FollowUpSheet, SignOffSheet } from './EntrySheets.tsx';
import type { LocalIncident } from './useIncidents.ts';
import { describeEntry } from './wording.ts';

function Entry({ entry }: { entry: Local<IncidentEntry> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = describeEntry(entry, format);
  return (
    <Column gap={space.xs}>
      <Row wrap gap={6}>
        {entry.kind === 'sign_off' && (
          <StatusPill tone="success" label={t('incidents.entries.sign_off')} />
        )}
        <Typography variant="caption" ink="muted">
          {dotted(entry.author_name, format.moment(entry.acted_at))}
        </Typography>
        <SyncMark write={entry.write} />
      </Row>
      {words ? <Typography selectable>{words}</Typography> : null}
    </Column>
  );
}

/** What has been added to a report, and the ways of adding more. */
export function FollowUps({
  incident,
}: {
  incident: LocalIncident;
}): ReactElement | null {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<IncidentEntry['kind']>();
  const { entries, struck, signed_version } = incident;
  const isOpen = stateOf(incident) === 'open';
  const signs = useCan('incidents.signOff') && isOpen;
  if (struck && entries.length === 0) return null;
  const sheet = { incident, onClose: () => setAdding(undefined) };
  return (
    <Section title={t('incidents.entries.follow_up')}>
      <Card>
        {entries.length === 0 && (
          <Typography ink="muted">{t('incidents.noFollowUps')}</Typography>
        )}
        {entries.map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <Entry entry={entry} />
          </Fragment>
        ))}
        {isOpen && signed_version !== null && (
          <Notice tone="warning" text={t('incidents.reopened')} />
        )}
        {!struck && (
          <Button
            compact
            variant="secondary"
            label={t('incidents.addFollowUp')}
            onPress={() => setAdding('follow_up')}
          />
        )}
        {signs && (
          <Button
            compact
            label={t('incidents.signOff')}
            onPress={() => setAdding('sign_off')}
          />
        )}
      </Card>
      {adding === 'follow_up' && <FollowUpSheet {...sheet} />}
      {adding === 'sign_off' && <SignOffSheet {...sheet} />}
    </Section>
  );
}
