import { recordOfSitting, type Sitting } from '@santun/domain/daily-care';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardList,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  SelectPill,
  StatusPill,
  Typography,
} from '../../../components/index.ts';
import { useTimezone } from '../../../redux/hooks.ts';
import { ResidentIdentity } from '../../residents/ResidentIdentity.tsx';
import type { Care } from '../useDailyCare.ts';
import { useSitting } from '../useSitting.ts';
import {
  careInBrief,
  CUP_VOLUMES,
  detailName,
  limitRemark,
  mealName,
  ml,
} from '../wording.ts';
import { RecordStrip } from './RecordStrip.tsx';
import type { WardListProps } from './wardList.ts';

const PORTIONS = ['all', 'most', 'half', 'little', 'nothing'] as const;

const MealCard = memo(function MealCard({
  care,
  ...sitting
}: Sitting & { care: Care }): ReactElement {
  const { resident, counted } = care;
  const { t } = useTranslation();
  const timezone = useTimezone();
  const eaten = recordOfSitting(counted, 'meal', sitting, timezone);
  const drunk = recordOfSitting(counted, 'drink', sitting, timezone);
  const limit = limitRemark(care);
  return (
    <Card>
      <Column gap={0}>
        <ResidentIdentity resident={resident} photoSize={44}>
          {limit && <StatusPill {...limit} />}
        </ResidentIdentity>
        <RecordStrip
          replaces
          resident={resident}
          title={eaten ? careInBrief(eaten) : mealName(sitting.meal)}
          standing={eaten}
          choices={PORTIONS.map(detail => ({
            face: t(`dailyCare.ward.brief.${detail}`),
            label: detailName(detail),
            care: { kind: 'meal', sitting, detail },
          }))}
        />
        <RecordStrip
          replaces
          resident={resident}
          title={
            drunk
              ? careInBrief({ ...drunk, meal: null })
              : t('dailyCare.drinkWithIt')
          }
          standing={drunk}
          choices={CUP_VOLUMES.map(volume_ml => ({
            face: String(volume_ml),
            label: ml(volume_ml),
            care: { kind: 'drink', sitting, volume_ml },
          }))}
        />
      </Column>
    </Card>
  );
});

/** One meal, and the drink with it, for a whole ward. */
export function MealList({ reading, cared }: WardListProps): ReactElement {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const { sitting, choice } = useSitting();
  const total = cared.length;
  const recorded = cared.filter(({ counted }) =>
    recordOfSitting(counted, 'meal', sitting, timezone),
  ).length;
  const progress = t('dailyCare.ward.progress', { recorded, total });
  return (
    <CardList
      reading={reading}
      items={cared}
      rowHeight={280}
      renderItem={care => <MealCard care={care} {...sitting} />}
      header={
        total > 0 && (
          <Column gap={6}>
            <Row spread wrap gap={0}>
              <SelectPill {...choice} />
              <Typography
                variant="label"
                ink={recorded === total ? 'success' : 'ink'}
              >
                {progress}
              </Typography>
            </Row>
            <ProgressBar done={recorded} total={total} label={progress} />
          </Column>
        )
      }
      empty={
        <EmptyState
          glyph={Users}
          title={t('dailyCare.ward.nobody')}
          hint={t('dailyCare.ward.nobodyHint')}
        />
      }
    />
  );
}
