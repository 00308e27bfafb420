import { useNavigation } from '@react-navigation/native';
import type { Resident } from '@santun/domain/residents';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Fact,
  IconButton,
  Row,
  ScrollBody,
  Section,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import {
  AllergyNotice,
  ResidentIdentity,
  ResidentStatusPills,
} from './ResidentIdentity.tsx';

export function ProfileTab({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const edit = useCan('residents.write') && (
    <IconButton
      filled
      glyph={Pencil}
      label={t('residents.edit')}
      onPress={() => navigation.navigate('EditResident', { id: resident.id })}
    />
  );
  return (
    <ScrollBody>
      <Card>
        <ResidentIdentity resident={resident} trailing={edit}>
          <ResidentStatusPills resident={resident} />
        </ResidentIdentity>
        <AllergyNotice resident={resident} />
      </Card>
      <Section title={t('residents.personal')}>
        <Card>
          <Fact label={t('residents.icNo')} value={resident.ic_no} />
          <Row align="flex-start">
            <Fact
              grow
              label={t('residents.dob')}
              value={format.day(resident.dob)}
            />
            <Fact
              grow
              label={t('residents.gender')}
              value={t(`residents.genders.${resident.gender}`)}
            />
          </Row>
          <Fact
            label={t('residents.emergencyContact')}
            value={resident.emergency_contact}
          />
        </Card>
      </Section>
    </ScrollBody>
  );
}
