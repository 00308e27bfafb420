import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  Column,
  ConfirmSheet,
  Row,
  Tappable,
  Typography,
  useAction,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useCan, useMember } from '../../../redux/hooks.ts';
import { radius, size, space, themedStyles } from '../../../theme/index.ts';
import type { LocalEntry } from '../localCare.ts';
import { isFresh, UndoButton } from '../Undo.tsx';
import { useRecordCare, type NewCare } from '../useRecordCare.ts';
import { alreadyRecorded } from '../wording.ts';

interface StripChoice {
  /** As short as the button. */
  face: string;
  /** Read out by screen readers. */
  label: string;
  care: NewCare;
}

interface Props {
  resident: Resident;
  title: string;
  choices: StripChoice[];
  /** The entry that already answers it. */
  standing?: LocalEntry;
  /** A new entry would count instead of the standing one, and not beside it. */
  replaces?: boolean;
}

const says = (entry: LocalEntry, { detail, volume_ml }: NewCare): boolean =>
  detail ? entry.detail === detail : entry.volume_ml === volume_ml;

/** A row of values, any of which saves at once. It keeps its height, so the next resident never slides under the thumb. */
export function RecordStrip({
  resident,
  title,
  choices,
  standing,
  replaces,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const now = useNow();
  const canRecord = useCan('care.record');
  const isOwn = standing?.author === useMember().user.id;
  const record = useRecordCare(resident);
  const [savedId, setSavedId] = useState<string>();
  const [asking, setAsking] = useState<NewCare>();

  async function save(care: NewCare): Promise<void> {
    const id = newId();
    await record(id, care);
    setSavedId(id);
  }
  const saving = useAction(save);

  function choose(care: NewCare): void {
    if (standing && says(standing, care)) return;
    if (standing && replaces && !isOwn) setAsking(care);
    else saving.run(care);
  }

  return (
    <Column gap={0}>
      <Row gap={space.sm} style={styles.heading}>
        <Column grow gap={0}>
          <Typography variant="label">{title}</Typography>
          {standing && (
            <Typography variant="small" ink="muted" numberOfLines={1}>
              {standing.write?.state === 'waiting' && (
                <Typography variant="small" ink="warning">
                  {`${t('common.pendingSync')} · `}
                </Typography>
              )}
              {dotted(format.time(standing.acted_at), standing.author_name)}
            </Typography>
          )}
        </Column>
        {standing &&
          standing.id === savedId &&
          isFresh(standing.acted_at, now) && (
            <UndoButton key={savedId} resident={resident} entry={standing} />
          )}
      </Row>
      {canRecord && (
        <Row
          wrap
          gap={space.xs}
          align="stretch"
          role="radiogroup"
          aria-label={resident.name}
        >
          {choices.map(({ face, label, care }) => {
            const isChosen = standing !== undefined && says(standing, care);
            return (
              <Tappable
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isChosen}
                onPress={() => choose(care)}
                style={[styles.choice, isChosen && styles.chosen]}
              >
                <Typography
                  variant="label"
                  ink={isChosen ? 'onPrimary' : 'primary'}
                >
                  {face}
                </Typography>
              </Tappable>
            );
          })}
        </Row>
      )}
      {asking && standing && (
        <ConfirmSheet
          title={resident.name}
          text={alreadyRecorded(standing, format)}
          confirmLabel={t('dailyCare.ward.replace')}
          onConfirm={() => save(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: { minHeight: size.touch },
  choice: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colours.tint,
  },
  chosen: { backgroundColor: colours.primary },
}));
