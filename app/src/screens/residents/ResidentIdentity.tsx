import {
  allergyState,
  whereabouts as whereaboutsIn,
  type Resident,
  type ResidentStatus,
} from '@santun/domain/residents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoOf } from '../../api/residentPhotos.ts';
import { Avatar, ListRow, Notice, StatusPill } from '../../components/index.ts';
import { appWords } from '../../i18n/phrases.ts';
import type { Tone } from '../../theme/index.ts';

const STATUS_TONES: Record<ResidentStatus, Tone> = {
  active: 'success',
  homecare: 'info',
  inactive: 'neutral',
};

export const whereabouts = (resident: Resident): string =>
  whereaboutsIn(resident, appWords());

export function ResidentStatusPills({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {resident.away_reason ? (
        <StatusPill
          tone="warning"
          label={t(`residents.away.states.${resident.away_reason}`)}
        />
      ) : (
        <StatusPill
          tone={STATUS_TONES[resident.status]}
          label={t(`residents.statuses.${resident.status}`)}
        />
      )}
      <StatusPill label={t(`residents.careStatuses.${resident.care_status}`)} />
      {resident.review_due_since && (
        <StatusPill tone="warning" label={t('residents.review.due')} />
      )}
    </>
  );
}

export function ResidentAvatar({
  resident,
  size,
}: {
  resident: Resident;
  size: number;
}): ReactElement {
  return (
    <Avatar name={resident.name} photoUri={usePhotoOf(resident)} size={size} />
  );
}

/** Face, name and room: what a carer checks before recording anything. */
export function ResidentIdentity({
  resident,
  photoSize = 52,
  trailing,
  children,
}: {
  resident: Resident;
  photoSize?: number;
  trailing?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <ListRow
      leading={<ResidentAvatar resident={resident} size={photoSize} />}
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
  untitled,
}: {
  resident: Resident;
  /** For where a heading already says "Allergies". */
  untitled?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const state = allergyState(allergies);
  if (state === 'not_recorded')
    return (
      <Notice tone="warning" title={t('residents.allergiesNotRecorded')} />
    );
  const tone = state === 'allergic' ? 'danger' : 'neutral';
  if (untitled) return <Notice tone={tone} title={allergies} />;
  return (
    <Notice tone={tone} title={t('residents.allergies')} text={allergies} />
  );
}
