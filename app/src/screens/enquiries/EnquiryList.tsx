import { isOpenStage, type Enquiry } from '@santun/domain/enquiries';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  CardList,
  IconButton,
  Row,
  StatusPill,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { space } from '../../theme/index.ts';
import { contactLinks } from './contact.ts';
import { FollowUpPill, StagePill } from './EnquiryPills.tsx';
import { UpdateSheet } from './UpdateSheet.tsx';

interface CardProps {
  enquiry: Enquiry;
  /** For a list that mixes stages. */
  showsStage?: boolean;
  onUpdate: () => void;
}

function EnquiryCard({
  enquiry,
  showsStage,
  onUpdate,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, stage, source, lost_reason, prospect_name, prospect_age } =
    enquiry;
  return (
    <Card>
      <Tappable
        style={styles.summary}
        onPress={() => rootNavigation.navigate('Enquiry', { id })}
      >
        <Typography variant="heading">{enquiry.contact_name}</Typography>
        <Typography variant="caption" ink="muted">
          {prospect_name
            ? t(
                prospect_age
                  ? 'enquiries.forProspectAged'
                  : 'enquiries.forProspect',
                { name: prospect_name, age: prospect_age },
              )
            : enquiry.phone}
        </Typography>
        <Row wrap gap={6} style={styles.spaced}>
          {showsStage && <StagePill stage={stage} />}
          <StatusPill label={t(`enquiries.sources.${source}`)} />
          <FollowUpPill enquiry={enquiry} />
          {enquiry.resident_id !== null && (
            <StatusPill tone="success" label={t('residents.resident')} />
          )}
          {lost_reason && (
            <StatusPill
              tone="warning"
              label={t(`enquiries.lostReasons.${lost_reason}`)}
            />
          )}
        </Row>
        {!isOpenStage(stage) && (
          <Typography variant="small" ink="muted" style={styles.spaced}>
            {format.moment(enquiry.stage_changed_at)}
          </Typography>
        )}
      </Tappable>
      {isOpenStage(stage) && (
        <Row gap={space.xs}>
          {contactLinks(enquiry).map(link => (
            <IconButton key={link.label} filled {...link} />
          ))}
          <Button
            compact
            grow
            variant="secondary"
            label={t('enquiries.update')}
            onPress={onUpdate}
            style={styles.update}
          />
        </Row>
      )}
    </Card>
  );
}

type Props = Omit<ComponentProps<typeof CardList<Enquiry>>, 'renderItem'> &
  Pick<CardProps, 'showsStage'>;

export function EnquiryList({ showsStage, ...list }: Props): ReactElement {
  const [updating, setUpdating] = useState<Enquiry>();
  return (
    <>
      <CardList
        {...list}
        rowHeight={180}
        renderItem={enquiry => (
          <EnquiryCard
            enquiry={enquiry}
            showsStage={showsStage}
            onUpdate={() => setUpdating(enquiry)}
          />
        )}
      />
      {updating && (
        <UpdateSheet
          enquiry={updating}
          onClose={() => setUpdating(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that a thumb cannot fall between them.
  summary: { gap: 2, margin: -space.card, padding: space.card },
  spaced: { marginTop: 6 },
  update: { maxWidth: 200, marginLeft: 'auto', paddingHorizontal: space.xs },
});
