import type { Resident } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  DrawnLast,
  Fact,
  ReadingAge,
  Row,
  ScrollBody,
  Section,
  type ButtonProps,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import { AllergyClashes } from '../medication/AllergyClashes.tsx';
import { AbsenceHistory } from './AbsenceHistory.tsx';
import { DepartureSheet } from './AwaySheets.tsx';
import { AllergiesSheet, MedicalDetailsSheet } from './ClinicalSheets.tsx';
import { IdentityCard } from './IdentityCard.tsx';
import { DeactivationSheet, ReadmissionSheet } from './LeavingSheets.tsx';
import { PresenceNotice } from './PresenceNotice.tsx';
import { AllergyNotice } from './ResidentIdentity.tsx';
import { useResidentSheet } from './useResidentSheet.tsx';

interface Props {
  resident: Resident;
}

function ClinicalAction(props: ButtonProps): ReactElement | false {
  return (
    useCan('residents.writeClinical') && (
      <Button compact variant="plain" {...props} />
    )
  );
}

function MedicalDetails({
  resident: { diagnoses, resuscitation, resuscitation_note },
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Fact label={t('residents.medical.diagnoses')} value={diagnoses} />
      <Fact
        label={t('residents.medical.resuscitation')}
        value={resuscitation && t(`residents.medical.wishes.${resuscitation}`)}
        ink={resuscitation === 'do_not_attempt' ? 'danger' : 'ink'}
      />
      {resuscitation_note ? (
        <Fact label={t('residents.medical.note')} value={resuscitation_note} />
      ) : null}
    </Card>
  );
}

function PersonalDetails({ resident }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ic_no, dob, admitted_on, status, address, room } = resident;
  return (
    <Card>
      <Fact label={t('residents.icNo')} value={ic_no} />
      <Row align="flex-start">
        <Fact grow label={t('residents.dob')} value={format.day(dob)} />
        <Fact
          grow
          label={t('residents.admittedOn')}
          value={admitted_on && format.day(admitted_on)}
        />
      </Row>
      {status === 'homecare' || (address && !room) ? (
        <Fact label={t('residents.address')} value={address} />
      ) : (
        <Row align="flex-start">
          <Fact grow label={t('residents.ward')} value={resident.ward} />
          <Row grow align="flex-start">
            {resident.floor ? (
              <Fact grow label={t('residents.floor')} value={resident.floor} />
            ) : null}
            <Fact grow label={t('residents.room')} value={room} />
          </Row>
        </Row>
      )}
    </Card>
  );
}

export function ProfileTab({ resident }: Props): ReactElement {
  const { t } = useTranslation();
  const canManage = useCan('residents.write');
  const [sheet, open] = useResidentSheet(resident);
  const hasLeft = resident.status === 'inactive';
  return (
    <ScrollBody>
      <ReadingAge reading={useResidentsQuery()} />
      <PresenceNotice resident={resident} />
      <IdentityCard resident={resident} />
      <Section
        title={t('residents.allergies')}
        action={
          <ClinicalAction
            label={t('common.edit')}
            aria-label={t('residents.editAllergies')}
            onPress={() => open(AllergiesSheet)}
          />
        }
      >
        <AllergyNotice untitled resident={resident} />
        <AllergyClashes resident={resident} />
      </Section>
      <Section
        title={t('residents.medical.title')}
        action={
          <ClinicalAction
            label={t('common.edit')}
            aria-label={t('residents.medical.edit')}
            onPress={() => open(MedicalDetailsSheet)}
          />
        }
      >
        <MedicalDetails resident={resident} />
      </Section>
      <DrawnLast>
        <Section title={t('residents.personal')}>
          <PersonalDetails resident={resident} />
        </Section>
        <Section
          title={t('residents.away.title')}
          action={
            !hasLeft &&
            !resident.away_reason && (
              <ClinicalAction
                label={t('residents.away.mark')}
                onPress={() => open(DepartureSheet)}
              />
            )
          }
        >
          <AbsenceHistory resident={resident} />
        </Section>
        {canManage &&
          (hasLeft ? (
            <Button
              variant="secondary"
              label={t('residents.leaving.readmitResident')}
              onPress={() => open(ReadmissionSheet)}
            />
          ) : (
            <Button
              variant="danger"
              label={t('residents.leaving.deactivateResident')}
              onPress={() => open(DeactivationSheet)}
            />
          ))}
      </DrawnLast>
      {sheet}
    </ScrollBody>
  );
}
