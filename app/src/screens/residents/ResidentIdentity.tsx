import type { Resident, ResidentStatus } from '@santun/domain/residents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Notice, StatusPill } from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { Tone } from '../../theme/index.ts';

const STATUS_TONES: Record<ResidentStatus, Tone> = {
  active: 'success',
  homecare: 'info',
  inactive: 'neutral',
};

/** Where to find someone: their room, or a homecare client's address. */
export function whereabouts({ status, ward, room, address }: Resident): string {
  if (status === 'homecare')
    return address || i18n.t('residents.statuses.homecare');
  return [ward, room && i18n.t('residents.roomNamed', { room })]
    .filter(Boolean)
    .join(' · ');
}

export function ResidentStatusPills({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusPill
        tone={STATUS_TONES[resident.status]}
        label={t(`residents.statuses.${resident.status}`)}
      />
      <StatusPill label={t(`residents.careStatuses.${resident.care_status}`)} />
    </>
  );
}

/** Face, name and room: what a carer checks before recording anything. */
export function ResidentIdentity({
  resident,
  trailing,
  children,
}: {
  resident: Resident;
  trailing?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={resident.name} />}
      title={resident.name}
      detail={whereabouts(resident)}
      trailing={trailing}
    >
      {children}
    </ListRow>
  );
}

export function AllergyNotice({
  resident: { allergies },
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  return allergies ? (
    <Notice tone="danger" title={t('residents.allergies')} text={allergies} />
  ) : (
    <Notice tone="warning" title={t('residents.allergiesNotRecorded')} />
  );
}
