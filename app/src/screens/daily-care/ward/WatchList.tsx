import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardList,
  EmptyState,
  StatusPill,
} from '../../../components/index.ts';
import { ResidentIdentity } from '../../residents/ResidentIdentity.tsx';
import type { Care } from '../useDailyCare.ts';
import { concernRemark } from '../wording.ts';
import type { WardListProps } from './wardList.ts';

const isBelowTarget = ({ fluids, targets }: Care): boolean =>
  fluids.in_ml < (targets.fluid_target_ml ?? 0);

/** Residents whose fluids, bowels or weight need attention. */
export function WatchList({ reading, cared }: WardListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardList
      reading={reading}
      items={cared.filter(
        care => care.concerns.length > 0 || isBelowTarget(care),
      )}
      renderItem={care => (
        <Card
          onPress={() =>
            navigation.navigate('Resident', { id: care.id, tab: 'care' })
          }
        >
          <ResidentIdentity resident={care.resident} photoSize={44}>
            {care.concerns.map(concern => (
              <StatusPill key={concern} {...concernRemark(concern, care)} />
            ))}
            {isBelowTarget(care) && (
              <StatusPill
                tone="info"
                label={t('dailyCare.fluids.ofTarget', {
                  volume: care.fluids.in_ml,
                  target: care.targets.fluid_target_ml,
                })}
              />
            )}
          </ResidentIdentity>
        </Card>
      )}
      empty={
        <EmptyState
          glyph={CircleCheck}
          tone="success"
          title={t('dailyCare.ward.noConcerns')}
          hint={t('dailyCare.ward.noConcernsHint')}
        />
      }
    />
  );
}
