import type { Enquiry, EnquiryEvent } from '@santun/domain/enquiries';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEnquiryHistoryInfiniteQuery,
  useEnquiryQuery,
} from '../../api/enquiries.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  Card,
  CardList,
  Column,
  IconButton,
  Loaded,
  Row,
  Screen,
  Section,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation, type RouteProps } from '../../navigation/routes.ts';
import { EnquiryDetails } from './EnquiryDetails.tsx';
import { UpdateSheet } from './UpdateSheet.tsx';

function EventCard({ event }: { event: EnquiryEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, stage, comment, lost_reason, next_follow_up } = event;
  return (
    <Card>
      <Column gap={2}>
        <Typography variant="strong">
          {t(`enquiries.events.${kind}`, {
            stage: t(`enquiries.stages.${stage}`),
          })}
        </Typography>
        {lost_reason && (
          <Typography>{t(`enquiries.lostReasons.${lost_reason}`)}</Typography>
        )}
        {comment ? <Typography>{comment}</Typography> : null}
        {next_follow_up && kind !== 'edited' ? (
          <Typography variant="caption" ink="muted">
            {t('enquiries.nextFollowUp')}: {format.day(next_follow_up)}
          </Typography>
        ) : null}
        <Typography variant="caption" ink="muted">
          {format.moment(event.at)} · {event.by_name}
        </Typography>
      </Column>
    </Card>
  );
}

function Actions({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const [isUpdating, setIsUpdating] = useState(false);
  const { id, resident_id } = enquiry;
  const isAdmitted = enquiry.stage === 'admitted';
  return (
    <Row>
      <Button
        grow={!isAdmitted}
        variant={isAdmitted ? 'secondary' : 'primary'}
        label={t('enquiries.update')}
        onPress={() => setIsUpdating(true)}
      />
      {isAdmitted && (
        <Button
          grow
          label={t(
            resident_id ? 'enquiries.openResident' : 'enquiries.createResident',
          )}
          onPress={() =>
            resident_id
              ? rootNavigation.navigate('Resident', { id: resident_id })
              : rootNavigation.navigate('Admission', { id })
          }
        />
      )}
      {isUpdating && (
        <UpdateSheet enquiry={enquiry} onClose={() => setIsUpdating(false)} />
      )}
    </Row>
  );
}

export function EnquiryScreen({
  route,
  navigation,
}: RouteProps<'Enquiry'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const history = useEnquiryHistoryInfiniteQuery(id);
  return (
    <Loaded reading={useEnquiryQuery(id)} screenTitle={t('enquiries.enquiry')}>
      {enquiry => (
        <Screen
          title={t('enquiries.enquiry')}
          actions={
            <IconButton
              filled
              glyph={Pencil}
              label={t('enquiries.edit')}
              onPress={() => navigation.navigate('EditEnquiry', { id })}
            />
          }
          footer={<Actions enquiry={enquiry} />}
        >
          <CardList
            reading={history}
            items={loadedItems(history)}
            header={
              <>
                <EnquiryDetails enquiry={enquiry} />
                <Section title={t('enquiries.history')} />
              </>
            }
            renderItem={event => <EventCard event={event} />}
            empty={null}
          />
        </Screen>
      )}
    </Loaded>
  );
}
