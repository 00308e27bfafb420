import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, ScrollBody } from '../../components/index.ts';
import { NurseResponse } from '../alerts/NurseResponse.tsx';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { ReadingValues } from './ReadingCard.tsx';
import { isUnsent, useVitals } from './useVitals.ts';

/** Takes the form's place when a reading needs a nurse, so that nobody walks away unaware. */
export function SavedReading({
  resident,
  id,
}: {
  resident: Resident;
  id: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = useVitals(resident).known.find(known => known.id === id);
  return (
    <Screen title={t('vitals.saved')}>
      <ScrollBody>
        <NurseResponse recordId={id} queued={isUnsent(reading)} />
        <Card>
          <ResidentIdentity resident={resident} />
          {reading && <ReadingValues reading={reading} />}
        </Card>
        {/* Not pinned, or a second tap on Save would dismiss this unread. */}
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScrollBody>
    </Screen>
  );
}
