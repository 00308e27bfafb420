import {
  CARE_DETAILS,
  recordOfSitting,
  type CareDetail,
  type CareKind,
} from '@santun/domain/daily-care';
import { compact } from 'es-toolkit';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoicePills,
  Notice,
  optionsOf,
  type Option,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { FluidLimit } from './FluidCards.tsx';
import type { NewCare } from './useRecordCare.ts';
import { useSitting } from './useSitting.ts';
import { UsualValues, type QuickEntryProps } from './UsualValues.tsx';
import { WeightSheet } from './WeightSheet.tsx';
import {
  alreadyRecorded,
  careInFull,
  CUP_VOLUMES,
  detailName,
  ml,
} from './wording.ts';

const DRINK_VOLUMES = [...CUP_VOLUMES, 300];
const OUTPUT_VOLUMES = [50, 100, 150, 200, 300, 400, 500, 600, 800];

const volumesOf = (volumes: number[], care: NewCare): Option<NewCare[]>[] =>
  volumes.map(volume_ml => ({
    label: ml(volume_ml),
    value: [{ ...care, volume_ml }],
  }));

function MealSheet(props: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const { sitting, choice } = useSitting();
  const [volume_ml, setVolume] = useState<number>();
  const standing = recordOfSitting(
    props.care.counted,
    'meal',
    sitting,
    timezone,
  );
  return (
    <UsualValues
      {...props}
      values={CARE_DETAILS.meal.map(detail => ({
        label: detailName(detail),
        value: compact<NewCare | false>([
          { kind: 'meal', sitting, detail },
          volume_ml !== undefined && { kind: 'drink', sitting, volume_ml },
        ]),
      }))}
    >
      <ChoicePills {...choice} />
      <ChoicePills
        label={t('dailyCare.drinkWithIt')}
        options={optionsOf(CUP_VOLUMES)}
        value={volume_ml}
        onChange={volume =>
          setVolume(volume === volume_ml ? undefined : volume)
        }
      />
      <FluidLimit care={props.care} />
      {standing && <Notice text={alreadyRecorded(standing, format)} />}
    </UsualValues>
  );
}

function DrinkSheet(props: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  // Someone who is fed by tube stays so; anyone else starts from water.
  const [detail, setDetail] = useState<CareDetail>(
    props.care.counted.find(({ kind }) => kind === 'drink')?.detail ===
      'tube_feed'
      ? 'tube_feed'
      : 'water',
  );
  return (
    <UsualValues
      {...props}
      values={volumesOf(DRINK_VOLUMES, { kind: 'drink', detail })}
    >
      <ChoicePills
        label={t('dailyCare.fields.what')}
        options={optionsOf<CareDetail>(CARE_DETAILS.drink, detailName)}
        value={detail}
        onChange={setDetail}
      />
      <FluidLimit care={props.care} />
    </UsualValues>
  );
}

function OutputSheet(props: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  const [detail, setDetail] = useState<CareDetail>('urine');
  const measurable = CARE_DETAILS.output.filter(name => name !== 'wet_pad');
  return (
    <UsualValues
      {...props}
      values={[
        ...volumesOf(OUTPUT_VOLUMES, { kind: 'output', detail }),
        {
          label: t('dailyCare.notMeasured'),
          value: [{ kind: 'output', detail }],
        },
        {
          label: detailName('wet_pad'),
          value: [{ kind: 'output', detail: 'wet_pad' }],
        },
      ]}
    >
      <ChoicePills
        label={t('dailyCare.fields.what')}
        options={optionsOf<CareDetail>(measurable, detailName)}
        value={detail}
        onChange={setDetail}
      />
    </UsualValues>
  );
}

function DetailSheet(props: QuickEntryProps): ReactElement {
  const { care, kind } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const last = care.counted.find(entry => entry.kind === kind);
  return (
    <UsualValues
      {...props}
      values={CARE_DETAILS[kind].map(detail => ({
        label: detailName(detail),
        value: [{ kind, detail }],
      }))}
    >
      {last && (
        <Notice
          tone="neutral"
          title={t('dailyCare.lastRecorded')}
          text={careInFull(last, format)}
        />
      )}
    </UsualValues>
  );
}

const SHEETS: Record<CareKind, ComponentType<QuickEntryProps>> = {
  meal: MealSheet,
  drink: DrinkSheet,
  output: OutputSheet,
  bowels: DetailSheet,
  turn: DetailSheet,
  bath: DetailSheet,
  weight: WeightSheet,
};

export function QuickEntrySheet(props: QuickEntryProps): ReactElement {
  const KindSheet = SHEETS[props.kind];
  return <KindSheet {...props} />;
}
