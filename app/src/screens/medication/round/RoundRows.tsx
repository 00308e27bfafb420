import type { RoundSummary } from '@santun/domain/medication';
import { dotted } from '@santun/domain/text';
import { isEqual } from 'es-toolkit';
import Pill from 'lucide-react-native/icons/pill';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconDisc,
  ListRow,
  RowGroup,
  StatusPill,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { rootNavigation } from '../../../navigation/routes.ts';
import { roundEnd, roundName } from '../wording.ts';

interface Props {
  rounds: readonly RoundSummary[];
  /** Opens the round's own screen unless given. */
  onOpen?: (id: string) => void;
}

const openRound = (id: string): void =>
  rootNavigation.navigate('MedicationRound', { id });

/** A card with a row for each round. Draws nothing when there is none. */
export const RoundRows = memo(function RoundRows({
  rounds,
  onOpen = openRound,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (rounds.length === 0) return null;
  return (
    <RowGroup>
      {rounds.map(round => {
        const { id, state, missed, recorded, total } = round;
        const tone = state === 'due' ? 'info' : 'neutral';
        return (
          <ListRow
            key={id}
            leading={
              <IconDisc
                glyph={Pill}
                tone={state === 'overdue' ? 'danger' : tone}
              />
            }
            title={roundName(round)}
            detail={dotted(
              format.moment(round.first_at) + roundEnd(round, format),
              t('medication.round.progress', { recorded, total }),
            )}
            onPress={() => onOpen(id)}
          >
            {(state === 'due' || state === 'next') && (
              <StatusPill tone={tone} label={t(`medication.round.${state}`)} />
            )}
            {missed > 0 && (
              <StatusPill
                tone="danger"
                label={t('medication.round.overdue', { doses: missed })}
              />
            )}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}, isEqual);
