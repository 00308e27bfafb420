import type { DoseFigures, Period } from '@santun/domain/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoseFiguresQuery } from '../../api/analytics.ts';
import { Loaded, Typography } from '../../components/index.ts';
import { formatPercent } from '../../i18n/numbers.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTheme } from '../../theme/index.ts';
import { ChartCard } from './ChartCard.tsx';
import { Ring } from './Ring.tsx';

function Outcomes({
  width,
  doses,
}: {
  width: number;
  doses: DoseFigures;
}): ReactElement {
  const { t } = useTranslation();
  const { colours, tones } = useTheme();
  const { on_time, off_time, missed, refused, held } = doses;
  const slices = [
    {
      label: t('analytics.onTime'),
      value: on_time,
      colour: tones.success.text,
    },
    {
      label: t('analytics.offTime'),
      value: off_time,
      colour: colours.chartGrey,
    },
    { label: t('analytics.missed'), value: missed, colour: tones.danger.text },
  ];
  return (
    <>
      <Ring width={width} slices={slices} />
      <Typography variant="caption" ink="muted">
        {t('analytics.notCounted', { refused, held })}
      </Typography>
    </>
  );
}

export function DoseChart({ from, to }: Period): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reading = useDoseFiguresQuery({ from, to });
  const { on_time_rate, from: countedFrom = from } = reading.currentData ?? {};
  const isEmpty = on_time_rate === null;
  const caption =
    countedFrom > from
      ? t('analytics.dosesSince', { day: format.day(countedFrom) })
      : t('analytics.dosesCaption');
  return (
    <ChartCard
      title={t('analytics.doses')}
      figure={formatPercent(on_time_rate ?? null)}
      caption={isEmpty ? t('analytics.noDoses') : caption}
      isEmpty={isEmpty}
    >
      {width => (
        <Loaded compact reading={reading}>
          {doses => <Outcomes width={width} doses={doses} />}
        </Loaded>
      )}
    </ChartCard>
  );
}
