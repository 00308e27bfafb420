import { CARE_DETAILS } from '@santun/domain/daily-care';
import { dotted } from '@santun/domain/text';
import { memoize, sortBy } from 'es-toolkit';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardList,
  Column,
  EmptyState,
  StatusPill,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { ResidentIdentity } from '../../residents/ResidentIdentity.tsx';
import { isFresh } from '../Undo.tsx';
import type { Care } from '../useDailyCare.ts';
import { detailName, KIND_GLYPHS, turnRemark } from '../wording.ts';
import { RecordStrip } from './RecordStrip.tsx';
import type { WardListProps } from './wardList.ts';

const TurnCard = memo(function TurnCard({
  care: { resident, counted, last, nextTurn },
}: {
  care: Care;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const lastTry = counted.find(({ kind }) => kind === 'turn');
  const justNow =
    lastTry && isFresh(lastTry.occurred_at, now) ? lastTry : undefined;
  return (
    <Card>
      <Column gap={0}>
        <ResidentIdentity resident={resident} photoSize={44}>
          {nextTurn && <StatusPill {...turnRemark(nextTurn, now, format)} />}
        </ResidentIdentity>
        <RecordStrip
          resident={resident}
          title={
            last.turn?.detail
              ? dotted(
                  detailName(last.turn.detail),
                  last.turn !== justNow && format.moment(last.turn.occurred_at),
                )
              : t('dailyCare.turns.never')
          }
          standing={justNow}
          choices={CARE_DETAILS.turn.map(detail => ({
            face: t(`dailyCare.ward.brief.${detail}`),
            label: detailName(detail),
            care: { kind: 'turn', detail },
          }))}
        />
      </Column>
    </Card>
  );
});

export function TurnList({ reading, cared }: WardListProps): ReactElement {
  const { t } = useTranslation();
  // The most overdue come first, and then keep their places as they are turned.
  const [placeOf] = useState(() =>
    memoize(({ nextTurn }: Care) => nextTurn?.due_at, {
      getCacheKey: ({ id }) => id,
    }),
  );
  return (
    <CardList
      reading={reading}
      items={sortBy(
        cared.filter(({ nextTurn }) => nextTurn),
        [placeOf],
      )}
      renderItem={care => <TurnCard care={care} />}
      empty={
        <EmptyState
          glyph={KIND_GLYPHS.turn}
          title={t('dailyCare.turns.none')}
          hint={t('dailyCare.turns.noneHint')}
        />
      }
    />
  );
}
