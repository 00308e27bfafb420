import type { Enquiry } from '@santun/domain/enquiries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Fact,
  ListRow,
  Row,
  Section,
} from '../../components/index.ts';
import { appWords } from '../../i18n/phrases.ts';
import { contactLinks } from './contact.ts';
import { FollowUpPill, StagePill } from './EnquiryPills.tsx';
import { PhoneNotice } from './PhoneNotice.tsx';

interface Props {
  enquiry: Enquiry;
}

function ContactCard({ enquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const { contact_name, lost_reason } = enquiry;
  const links = contactLinks(enquiry);
  return (
    <Card>
      <ListRow
        leading={<Avatar name={contact_name} />}
        title={contact_name}
        detail={enquiry.relationship}
      >
        <StagePill stage={enquiry.stage} />
        <FollowUpPill enquiry={enquiry} />
      </ListRow>
      <Divider />
      <Row align="flex-start">
        <Fact grow label={t('enquiries.phone')} value={enquiry.phone} />
        <Fact
          grow
          label={t('enquiries.source')}
          value={t(`enquiries.sources.${enquiry.source}`)}
        />
      </Row>
      {lost_reason && (
        <Fact
          label={t('enquiries.lostReason')}
          value={t(`enquiries.lostReasons.${lost_reason}`)}
        />
      )}
      {links.length > 0 && (
        <Row>
          {links.map(link => (
            <Button
              key={link.label}
              compact
              grow
              variant="secondary"
              {...link}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

function ProspectCard({ enquiry }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    prospect_gender: gender,
    prospect_status: status,
    prospect_care_status: care,
  } = enquiry;
  return (
    <Card>
      <Fact label={t('residents.name')} value={enquiry.prospect_name} />
      {enquiry.prospect_ic_no ? (
        <Fact label={t('residents.icNo')} value={enquiry.prospect_ic_no} />
      ) : null}
      <Row align="flex-start">
        <Fact
          grow
          label={t('enquiries.age')}
          value={
            enquiry.prospect_age === null
              ? null
              : appWords().say('residents.age', { count: enquiry.prospect_age })
          }
        />
        <Fact
          grow
          label={t('residents.gender')}
          value={gender && t(`residents.genders.${gender}`)}
        />
      </Row>
      <Row align="flex-start">
        <Fact
          grow
          label={t('enquiries.lookingFor')}
          value={status && t(`enquiries.services.${status}`)}
        />
        <Fact
          grow
          label={t('residents.careStatus')}
          value={care && t(`residents.careStatuses.${care}`)}
        />
      </Row>
      {enquiry.notes ? (
        <Fact label={t('enquiries.notes')} value={enquiry.notes} />
      ) : null}
    </Card>
  );
}

export function EnquiryDetails({ enquiry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ContactCard enquiry={enquiry} />
      <PhoneNotice phone={enquiry.phone} exceptId={enquiry.id} />
      <Section title={t('enquiries.prospect')}>
        <ProspectCard enquiry={enquiry} />
      </Section>
    </>
  );
}
