import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { IncidentList } from './IncidentList.tsx';

export function IncidentsTab({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IncidentList
      residentId={resident.id}
      onOpen={id => navigation.navigate('Incident', { id })}
    />
  );
}
