import { residentFrom, type Enquiry } from '@santun/domain/enquiries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnquiryQuery } from '../../api/enquiries.ts';
import { Button, EmptyState, Loaded, Screen } from '../../components/index.ts';
import { rootNavigation, type RouteProps } from '../../navigation/routes.ts';
import { useToday } from '../../offline/useNow.ts';
import { ResidentForm } from '../residents/ResidentFormScreen.tsx';

function Admission({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // As it stood on opening, or the form's own save would take the form away.
  const [residentId] = useState(enquiry.resident_id);
  if (!residentId)
    return (
      <ResidentForm
        fromEnquiry={{ id: enquiry.id, known: residentFrom(enquiry, today) }}
      />
    );
  return (
    <Screen title={t('residents.add')}>
      <EmptyState
        glyph={CircleCheck}
        tone="success"
        title={t('enquiries.hasResident')}
        hint={t('enquiries.hasResidentHint')}
      >
        <Button
          compact
          label={t('enquiries.openResident')}
          onPress={() =>
            rootNavigation.navigate('Resident', { id: residentId })
          }
        />
      </EmptyState>
    </Screen>
  );
}

export function AdmissionScreen({
  route,
}: RouteProps<'Admission'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded
      reading={useEnquiryQuery(route.params.id)}
      screenTitle={t('residents.add')}
    >
      {enquiry => <Admission enquiry={enquiry} />}
    </Loaded>
  );
}
