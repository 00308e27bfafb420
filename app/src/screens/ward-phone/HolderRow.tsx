import type { Me } from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../components/index.ts';
import { useUnsentCount } from '../accounts/useUnsentCount.ts';

export function HolderRow({
  person,
  onPress,
}: {
  person: Me;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount(person.id);
  return (
    <ListRow
      leading={<Avatar name={person.full_name} size={40} />}
      title={person.full_name}
      detail={count > 0 ? t('sync.waiting', { count }) : undefined}
      onPress={onPress}
    />
  );
}
