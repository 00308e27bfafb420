import type { RoundSummary } from '@santun/domain/medication';
import { placesOf, type Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Pill,
  PillStrip,
  ProgressBar,
  Row,
  SelectPill,
  Typography,
  type Option,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useToday } from '../../../offline/useNow.ts';
import { space } from '../../../theme/index.ts';
import { wardOptions } from '../../residents/wardOptions.ts';
import { roundEnd, roundName } from '../wording.ts';
import { FOLLOW_UPS, HOMECARE, useShownRound } from './useRound.ts';

interface Props {
  ward: string;
  onWard: (ward: string) => void;
  onChoose: (id: string) => void;
}

interface FilterProps extends Props {
  residents: Resident[];
  rounds: Option[];
  shownId: string | undefined;
  followUps: number;
}

const RoundFilters = memo(function RoundFilters({
  residents,
  rounds,
  shownId,
  followUps,
  ward,
  onWard,
  onChoose,
}: FilterProps): ReactElement {
  const { t } = useTranslation();
  const wards = [
    ...wardOptions(placesOf(residents, 'ward')),
    ...(residents.some(({ status }) => status === 'homecare')
      ? [{ value: HOMECARE, label: t('residents.statuses.homecare') }]
      : []),
  ];
  const followUpOption = {
    value: FOLLOW_UPS,
    label: t('medication.round.followUps', { doses: followUps }),
  };
  return (
    <PillStrip>
      {shownId ? (
        <SelectPill
          label={t('medication.round.choose')}
          options={followUps > 0 ? [...rounds, followUpOption] : rounds}
          value={shownId}
          onChange={onChoose}
        />
      ) : null}
      {(wards.length > 2 || ward !== '') && (
        <SelectPill
          label={t('residents.ward')}
          options={wards}
          value={ward}
          onChange={onWard}
        />
      )}
      {followUps > 0 && shownId !== FOLLOW_UPS && (
        <Pill
          role="button"
          label={followUpOption.label}
          onPress={() => onChoose(FOLLOW_UPS)}
        />
      )}
    </PillStrip>
  );
}, isEqual);

function RoundProgress({ round }: { round: RoundSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { recorded, total, missed } = round;
  const label = t('medication.round.progress', { recorded, total });
  return (
    <Column gap={6} style={{ paddingBottom: space.xs }}>
      <Row spread wrap gap={space.xs}>
        <Typography variant="caption" ink="muted">
          {format.time(round.first_at) + roundEnd(round, format)}
        </Typography>
        <Typography
          variant="label"
          ink={recorded === total ? 'success' : 'ink'}
        >
          {label}
          {missed > 0 && (
            <Typography
              variant="label"
              ink="danger"
            >{` · ${t('medication.round.overdue', { doses: missed })}`}</Typography>
          )}
        </Typography>
      </Row>
      <ProgressBar done={recorded} total={total} label={label} />
    </Column>
  );
}

/** The choice of round and ward, and how far the round has come. */
export function RoundToolbar(props: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { residents, rounds, shownId, followUps } = useShownRound();
  const shown = rounds.find(({ id }) => id === shownId);
  return (
    <>
      <RoundFilters
        {...props}
        residents={residents}
        shownId={shownId}
        followUps={followUps}
        rounds={rounds.map(round => ({
          value: round.id,
          label: dotted(
            roundName(round),
            round.day !== today && format.nearDay(round.day),
          ),
        }))}
      />
      {shown && <RoundProgress round={shown} />}
    </>
  );
}
