import { useNavigation } from '@react-navigation/native';
import { ageOf, numbersToCall, type Resident } from '@santun/domain/residents';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Fact,
  IconButton,
  IconDisc,
  ListRow,
  Row,
  StatusPill,
  Tappable,
  toast,
} from '../../components/index.ts';
import { useToday } from '../../offline/useNow.ts';
import { useCan, useTimezone } from '../../redux/hooks.ts';
import { radius, themedStyles } from '../../theme/index.ts';
import { PhotoSheet } from './PhotoSheet.tsx';
import { ResidentAvatar, ResidentStatusPills } from './ResidentIdentity.tsx';
import { useResidentSheet } from './useResidentSheet.tsx';

function Portrait({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canChange = useCan('residents.writeClinical');
  const [sheet, open] = useResidentSheet(resident);
  const avatar = <ResidentAvatar resident={resident} size={72} />;
  if (!canChange && !resident.photo_id) return avatar;
  return (
    <>
      <Tappable
        aria-label={t(
          canChange ? 'residents.photo.change' : 'residents.photo.view',
        )}
        onPress={() => open(PhotoSheet)}
      >
        {avatar}
        {canChange && (
          <View style={styles.camera}>
            <IconDisc glyph={Camera} size={28} />
          </View>
        )}
      </Tappable>
      {sheet}
    </>
  );
}

export function IdentityCard({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = ageOf(resident, useToday(), useTimezone());
  const edit = useCan('residents.write') && (
    <IconButton
      filled
      glyph={Pencil}
      label={t('residents.edit')}
      onPress={() => navigation.navigate('EditResident', { id: resident.id })}
    />
  );
  return (
    <Card>
      <ListRow
        leading={<Portrait resident={resident} />}
        title={resident.name}
        detail={`${t('residents.age', { count: age })} · ${t(`residents.genders.${resident.gender}`)}`}
        trailing={edit}
      />
      <Row wrap gap={6}>
        <ResidentStatusPills resident={resident} />
        {resident.resuscitation === 'do_not_attempt' && (
          <StatusPill
            tone="danger"
            label={t('residents.medical.wishes.do_not_attempt')}
          />
        )}
      </Row>
      <Divider />
      <Fact
        label={t('residents.emergencyContact')}
        value={resident.emergency_contact}
      />
      {numbersToCall(resident.emergency_contact).map(({ written, uri }) => (
        <Button
          key={uri}
          compact
          variant="secondary"
          glyph={Phone}
          label={t('residents.call', { number: written })}
          onPress={() =>
            void Linking.openURL(uri).catch(() =>
              toast(t('residents.cannotCall'), 'warning'),
            )
          }
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  camera: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
  },
}));
