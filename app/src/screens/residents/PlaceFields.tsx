import type { ResidentStatus } from '@santun/domain/residents';
import { union } from 'es-toolkit';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChoiceField,
  IconButton,
  optionsOf,
  Row,
  SelectField,
  TextField,
  type Form,
} from '../../components/index.ts';
import { space } from '../../theme/index.ts';
import type { ResidentDraft } from './draft.ts';
import { usePlaces } from './usePlaces.ts';

interface NameProps {
  form: Form<ResidentDraft>;
  name: 'ward' | 'floor';
  required?: boolean;
}

/** A select over the names in use, with a button for typing a new one. */
function PlaceNameField(props: NameProps): ReactElement {
  const { form, name, required } = props;
  const { t } = useTranslation();
  const inUse = usePlaces(name);
  const value = useWatch({ control: form.control, name });
  const [isTyping, setIsTyping] = useState(false);
  const field = { ...props, label: t(`residents.${name}`) };
  if (inUse.length === 0)
    return <TextField {...field} autoCapitalize="words" />;

  const names = optionsOf(value ? union(inUse, [value]) : inUse);
  return (
    <Row align="flex-start" gap={space.xs}>
      {isTyping ? (
        <TextField
          {...field}
          grow
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
        />
      ) : (
        <SelectField
          {...field}
          grow
          options={
            required
              ? names
              : [{ value: '', label: t('common.notRecorded') }, ...names]
          }
        />
      )}
      <View style={styles.besideInput}>
        <IconButton
          filled
          glyph={isTyping ? List : Plus}
          label={t(
            isTyping
              ? 'residents.chooseFromList'
              : `residents.newPlace.${name}`,
          )}
          onPress={() => setIsTyping(!isTyping)}
        />
      </View>
    </Row>
  );
}

/** The status, and then a room or a homecare client's address. */
export function PlaceFields({
  form,
  statuses,
}: {
  form: Form<ResidentDraft>;
  statuses: readonly ResidentStatus[];
}): ReactElement {
  const { t } = useTranslation();
  const status = useWatch({ control: form.control, name: 'status' });
  return (
    <>
      <ChoiceField
        form={form}
        name="status"
        label={t('residents.status')}
        required
        options={optionsOf(statuses, option =>
          t(`residents.statuses.${option}`),
        )}
      />
      {status === 'homecare' ? (
        <TextField
          form={form}
          name="address"
          label={t('residents.address')}
          required
          multiline
        />
      ) : (
        <>
          <PlaceNameField
            form={form}
            name="ward"
            required={status === 'active'}
          />
          <PlaceNameField form={form} name="floor" />
          <TextField
            form={form}
            name="room"
            label={t('residents.room')}
            required={status === 'active'}
            autoCapitalize="characters"
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  besideInput: { marginTop: 26, marginRight: -space.xs },
});
