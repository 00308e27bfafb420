import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  IconDisc,
  ListRow,
  RowGroup,
  StatusPill,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { Excerpt } from '../home/Sections.tsx';
import { whereabouts } from '../residents/ResidentIdentity.tsx';
import { useDailyCare } from './useDailyCare.ts';
import { KIND_GLYPHS, turnRemark } from './wording.ts';

const MOST_ROWS = 3;

/** A section of Home. It is worked out on the phone, so it stays true offline. */
export function TurnsDue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { charts, careOf } = useDailyCare();
  const due = (useResidentsQuery().currentData ?? [])
    .filter(({ id }) => charts[id]?.targets.turn_every_hours)
    .map(careOf)
    .flatMap(({ resident, nextTurn }) =>
      nextTurn && nextTurn.state !== 'later' ? [{ resident, ...nextTurn }] : [],
    );
  const open = (ward?: string): void =>
    navigation.navigate('WardCare', { tab: 'turns', ward });
  return (
    <Excerpt
      title={t('dailyCare.turns.title')}
      total={due.length}
      onViewAll={() => open()}
    >
      <RowGroup>
        {sortBy(due, ['due_at'])
          .slice(0, MOST_ROWS)
          .map(({ resident, ...turn }) => {
            const remark = turnRemark(turn, now, format);
            return (
              <ListRow
                key={resident.id}
                leading={
                  <IconDisc glyph={KIND_GLYPHS.turn} tone={remark.tone} />
                }
                title={resident.name}
                detail={whereabouts(resident)}
                onPress={() => open(resident.ward)}
              >
                <StatusPill {...remark} />
              </ListRow>
            );
          })}
      </RowGroup>
    </Excerpt>
  );
}
