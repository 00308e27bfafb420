import {
  CARE_KINDS,
  type CareConcern,
  type CareKind,
} from '@santun/domain/daily-care';
import { dotted } from '@santun/domain/text';
import { dayOf, type Instant } from '@santun/domain/time';
import { compact } from 'es-toolkit';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconDisc,
  Row,
  Typography,
  type Glyph,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan, useTimezone } from '../../redux/hooks.ts';
import { space, useTheme } from '../../theme/index.ts';
import { TargetsSheet } from './TargetsSheet.tsx';
import type { Care } from './useDailyCare.ts';
import {
  careInBrief,
  concernRemark,
  kg,
  KIND_GLYPHS,
  kindName,
  ml,
  turnRemark,
  type Remark,
} from './wording.ts';

/** Two fit across a small phone, and one once its text is enlarged. */
const TILE_WIDTH = 140;

const CONCERNS: Partial<Record<CareKind, CareConcern>> = {
  drink: 'over_limit',
  bowels: 'bowels',
  weight: 'weight_loss',
};

function useRemarks(care: Care): (kind: CareKind) => Remark {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const now = useNow();
  const { counted, fluids, last, weighings, nextTurn, concerns } = care;
  const dayName = (at: Instant): string => format.nearDay(dayOf(at, timezone));
  const unlessToday = (at: Instant): string | false =>
    dayOf(at, timezone) < dayOf(now, timezone) && dayName(at);
  const meal = counted.find(({ kind }) => kind === 'meal');
  const weighing = weighings.at(-1);
  const nothingToday = t('dailyCare.nothingToday');
  const today = (volume: number): string =>
    volume > 0 ? t('dailyCare.volumeToday', { volume: ml(volume) }) : '';
  const latest: Record<CareKind, string | undefined> = {
    meal: meal
      ? dotted(careInBrief(meal), unlessToday(meal.occurred_at))
      : nothingToday,
    drink: today(fluids.in_ml) || nothingToday,
    output:
      dotted(
        today(fluids.out_ml),
        fluids.unmeasured > 0 &&
          t('dailyCare.fluids.unmeasured', { times: fluids.unmeasured }),
      ) || nothingToday,
    bowels: last.bowels && format.moment(last.bowels.occurred_at),
    turn: last.turn && format.moment(last.turn.occurred_at),
    bath: last.bath && format.moment(last.bath.occurred_at),
    weight:
      weighing && dotted(kg(weighing.weight_kg), dayName(weighing.occurred_at)),
  };
  return kind => {
    const concern = concerns.find(name => name === CONCERNS[kind]);
    if (concern) return concernRemark(concern, care);
    if (kind === 'turn' && nextTurn) return turnRemark(nextTurn, now, format);
    return { label: latest[kind] ?? t('common.notRecorded') };
  };
}

function Tile({
  glyph,
  title,
  remark,
  onPress,
}: {
  glyph: Glyph;
  title: string;
  remark?: Remark;
  onPress?: () => void;
}): ReactElement {
  const { textScale } = useTheme();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { minWidth: TILE_WIDTH * textScale }]}
    >
      <Row gap={space.sm}>
        <IconDisc glyph={glyph} tone={remark?.tone} size={34} />
        <Typography variant="button">{title}</Typography>
      </Row>
      {remark && (
        <Typography variant="small" ink={remark.tone ?? 'muted'}>
          {remark.label}
        </Typography>
      )}
    </Card>
  );
}

function TargetsTile({ care }: { care: Care }): ReactElement {
  const { t } = useTranslation();
  const canSet = useCan('carePlans.write');
  const [isSetting, setIsSetting] = useState(false);
  const { turn_every_hours, fluid_target_ml, fluid_limit_ml } = care.targets;
  const label = compact([
    turn_every_hours !== null &&
      t('dailyCare.targets.turning', { hours: turn_every_hours }),
    fluid_target_ml !== null &&
      t('dailyCare.targets.atLeast', { volume: ml(fluid_target_ml) }),
    fluid_limit_ml !== null &&
      t('dailyCare.targets.atMost', { volume: ml(fluid_limit_ml) }),
  ]).join('\n');
  return (
    <>
      <Tile
        glyph={Target}
        title={t('dailyCare.targets.title')}
        remark={{ label: label || t('dailyCare.targets.none') }}
        onPress={canSet ? () => setIsSetting(true) : undefined}
      />
      {isSetting && (
        <TargetsSheet care={care} onClose={() => setIsSetting(false)} />
      )}
    </>
  );
}

interface Props {
  care: Care;
  /** False until the server's chart has come, when "Nothing today" would be a guess. */
  isKnown: boolean;
  onRecord: (kind: CareKind) => void;
}

/** Each kind of care: how it stands, and the way to record it. */
export function CareTiles({ care, isKnown, onRecord }: Props): ReactElement {
  const canRecord = useCan('care.record');
  const remarkOf = useRemarks(care);
  return (
    <Row wrap align="stretch" gap={space.sm}>
      {CARE_KINDS.map(kind => (
        <Tile
          key={kind}
          glyph={KIND_GLYPHS[kind]}
          title={kindName(kind)}
          remark={isKnown ? remarkOf(kind) : undefined}
          onPress={canRecord ? () => onRecord(kind) : undefined}
        />
      ))}
      {isKnown && <TargetsTile care={care} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '22%', gap: 6, padding: space.gap },
});
