import { DAILY_CARE, type CareEntry } from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { minutesBetween, type Instant } from '@santun/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  Button,
  Column,
  Footer,
  Icon,
  Row,
  toast,
  Typography,
  useAction,
} from '../../components/index.ts';
import { useNow } from '../../offline/useNow.ts';
import { space } from '../../theme/index.ts';
import { useAmend } from '../amendments/useAmend.ts';
import type { Care } from './useDailyCare.ts';
import { careInBrief } from './wording.ts';

const FRESH_MINUTES = 10;
const STRAY_TAP_MS = 600;

/** So recent that one tap may take an entry back. Later it takes a reason. */
export function isFresh(at: Instant, now: Instant): boolean {
  return minutesBetween(at, now) < FRESH_MINUTES;
}

/** Strikes an entry through as a slip of the thumb. */
export function UndoButton({
  resident,
  entry,
}: {
  resident: Resident;
  entry: CareEntry;
}): ReactElement {
  const { t } = useTranslation();
  const amend = useAmend({
    kind: DAILY_CARE,
    resident,
    record: entry,
    describe: careInBrief,
  });
  // It can appear where Save was, under the last of several quick taps.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const undo = useAction(async () => {
    await amend({ id: newId(), reason: t('dailyCare.undoReason') });
    toast(t('dailyCare.undone'));
  });
  return (
    <Button
      compact
      variant="plain"
      glyph={Undo2}
      disabled={!isReady}
      label={t('dailyCare.undo')}
      aria-label={t('dailyCare.undoWhat', { what: careInBrief(entry) })}
      onPress={() => undo.run()}
    />
  );
}

/** Says what the last tap saved, and offers to take it back. */
export function JustSaved({
  care: { resident, counted },
  ids,
}: {
  care: Care;
  ids: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const saved = counted.filter(
    entry => ids.includes(entry.id) && isFresh(entry.acted_at, now),
  );
  if (saved.length === 0) return null;
  return (
    <Footer>
      {saved.map(entry => (
        <Row key={`${entry.id} ${entry.version}`} gap={space.sm}>
          <Icon glyph={CircleCheck} ink="success" />
          <Column grow gap={0} role="status" aria-live="polite">
            <Typography variant="small" ink="success">
              {t('common.saved')}
            </Typography>
            <Typography variant="strong">{careInBrief(entry)}</Typography>
          </Column>
          <UndoButton resident={resident} entry={entry} />
        </Row>
      ))}
    </Footer>
  );
}
