import Building from 'lucide-react-native/icons/building';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../components/index.ts';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import type { Subject } from './useSubject.ts';

const PHOTO_SIZE = 48;

export function SubjectIdentity({
  subject: { resident, name, isCentre },
  children,
}: {
  subject: Subject;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return resident ? (
    <ResidentIdentity resident={resident} photoSize={PHOTO_SIZE}>
      {children}
    </ResidentIdentity>
  ) : (
    <ListRow
      leading={isCentre && <IconDisc glyph={Building} size={PHOTO_SIZE} />}
      title={name}
      detail={isCentre ? t('incidents.noResident') : undefined}
    />
  );
}
