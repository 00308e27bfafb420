import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import {
  flagOf,
  hasSign,
  recentSince,
  SIGNS,
  stillAbnormal,
  type Sign,
} from '@santun/domain/vitals';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  EmptyState,
  Footer,
  Section,
} from '../../components/index.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan } from '../../redux/hooks.ts';
import { NurseResponse } from '../alerts/NurseResponse.tsx';
import { PartialListNotice } from '../amendments/PartialListNotice.tsx';
import { LatestValues } from './LatestValues.tsx';
import { OxygenScale } from './OxygenScale.tsx';
import { ReadingCard } from './ReadingCard.tsx';
import { ReadingSheet } from './ReadingSheet.tsx';
import { TrendCard } from './TrendCard.tsx';
import { counts, isUnsent, useVitals, type LocalReading } from './useVitals.ts';

/** How the resident is now. The chart opens on whatever is flagged. */
function Overview({
  residentId,
  known,
}: {
  residentId: string;
  known: LocalReading[];
}): ReactElement {
  const [chosen, setChosen] = useState<Sign>();
  const since = recentSince(useNow());
  const readings = known.filter(counts);
  const [abnormal] = stillAbnormal(
    readings.filter(({ taken_at }) => taken_at >= since),
  );
  const sign =
    chosen ??
    SIGNS.find(name => abnormal && flagOf(name, abnormal[name])) ??
    SIGNS.find(name => readings.some(reading => hasSign(reading, name))) ??
    'systolic';
  return (
    <>
      {abnormal && (
        <NurseResponse recordId={abnormal.id} queued={isUnsent(abnormal)} />
      )}
      <LatestValues readings={readings} chosen={sign} onChoose={setChosen} />
      <TrendCard residentId={residentId} sign={sign} known={known} />
    </>
  );
}

export function VitalsTab({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecord = useCan('care.record') && resident.status !== 'inactive';
  const { reading, records, known } = useVitals(resident);
  const [openId, setOpenId] = useState<string>();
  const open = records.find(({ id }) => id === openId);
  return (
    <>
      <CardList
        reading={reading}
        items={records}
        renderItem={item => (
          <ReadingCard reading={item} onPress={() => setOpenId(item.id)} />
        )}
        header={
          <>
            {records.length > 0 && (
              <Overview residentId={resident.id} known={known} />
            )}
            <OxygenScale resident={resident} />
            {records.length > 0 && <Section title={t('vitals.readings')} />}
            <PartialListNotice reading={reading} records={records} />
          </>
        }
        empty={
          <EmptyState
            glyph={HeartPulse}
            title={t('vitals.none')}
            hint={t(canRecord ? 'vitals.noneHint' : 'vitals.noneHintReader')}
          />
        }
      />
      {canRecord && (
        <Footer>
          <Button
            label={t('vitals.record')}
            onPress={() =>
              navigation.navigate('RecordVitals', { resident: resident.id })
            }
          />
        </Footer>
      )}
      {open && (
        <ReadingSheet
          resident={resident}
          reading={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
