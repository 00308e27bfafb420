import { useNavigation } from '@react-navigation/native';
import { DAILY_CARE } from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { dayOf } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconDisc,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { RecordMarks, struckStyle } from '../amendments/RecordMarks.tsx';
import { RecordSheet } from '../amendments/RecordSheet.tsx';
import type { LocalEntry } from './localCare.ts';
import { careInBrief, careInFull, KIND_GLYPHS } from './wording.ts';

function EntryWords({ entry }: { entry: LocalEntry }): ReactElement {
  const look = entry.struck && ({ ink: 'muted', style: struckStyle } as const);
  return (
    <Column gap={2}>
      <Typography variant="strong" {...look}>
        {careInBrief(entry)}
      </Typography>
      {entry.remark ? <Typography {...look}>{entry.remark}</Typography> : null}
    </Column>
  );
}

export function EntryCard({
  entry,
  isReplaced,
  onPress,
}: {
  entry: LocalEntry;
  /** A later record of the same meal counts instead. */
  isReplaced: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <IconDisc glyph={KIND_GLYPHS[entry.kind]} size={34} />
        <Column grow gap={2}>
          <EntryWords entry={entry} />
          <Row wrap gap={6}>
            <Typography variant="caption" ink="muted">
              {entry.author_name}
            </Typography>
            {isReplaced && !entry.struck && (
              <StatusPill label={t('dailyCare.replaced')} />
            )}
            <RecordMarks record={entry} />
          </Row>
        </Column>
        <Typography variant="label" ink="muted" style={styles.time}>
          {format.time(entry.occurred_at)}
        </Typography>
      </Row>
    </Card>
  );
}

export function EntrySheet({
  resident,
  entry,
  onClose,
}: {
  resident: Resident;
  entry: LocalEntry;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const format = useFormat();
  return (
    <RecordSheet
      kind={DAILY_CARE}
      resident={resident}
      record={entry}
      describe={content => careInFull(content, format)}
      title={format.moment(entry.occurred_at)}
      onClose={onClose}
      onAmend={() =>
        navigation.navigate('AmendCare', {
          id: resident.id,
          recordId: entry.id,
          day: dayOf(entry.occurred_at, timezone),
        })
      }
    >
      <EntryWords entry={entry} />
    </RecordSheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  time: { flexShrink: 0 },
});
