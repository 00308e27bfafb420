import { useNavigation } from '@react-navigation/native';
import type { CareKind } from '@santun/domain/daily-care';
import { memoize } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as newId } from 'uuid';
import {
  Button,
  FieldFrame,
  Notice,
  Row,
  Sheet,
  useAction,
  type Option,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { space } from '../../theme/index.ts';
import type { Care } from './useDailyCare.ts';
import { useRecordCare, type NewCare } from './useRecordCare.ts';
import { kindName } from './wording.ts';

export interface QuickEntryProps {
  care: Care;
  kind: CareKind;
  onSaved: (entryIds: string[]) => void;
  onClose: () => void;
}

export function FullFormButton({
  care,
  kind,
  onClose,
}: QuickEntryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAmount = kind === 'drink' || kind === 'output';
  return (
    <Button
      compact
      variant="plain"
      label={t(hasAmount ? 'dailyCare.otherAmount' : 'dailyCare.otherTime')}
      onPress={() => {
        onClose();
        navigation.navigate('RecordCare', { id: care.id, kind });
      }}
    />
  );
}

interface Props extends QuickEntryProps {
  /** Each makes at most one entry of each kind. */
  values: Option<NewCare[]>[];
  /** What to know or choose first. */
  children?: ReactNode;
}

/** A sheet of large buttons, any of which saves at once. */
export function UsualValues({
  values,
  children,
  ...props
}: Props): ReactElement {
  const { care, kind, onSaved, onClose } = props;
  const { t } = useTranslation();
  const record = useRecordCare(care.resident);
  // The ids last as long as the sheet, so that quick taps make one record.
  const [idOf] = useState(() =>
    memoize<(of: CareKind) => string>(() => newId()),
  );
  const save = useAction(
    async (entries: NewCare[]) => {
      for (const entry of entries) await record(idOf(entry.kind), entry);
      onSaved(entries.map(entry => idOf(entry.kind)));
      onClose();
    },
    { showsOwnFailure: true },
  );
  return (
    <Sheet
      title={kindName(kind)}
      subtitle={care.resident.name}
      onClose={onClose}
    >
      {children}
      {save.failure && (
        <Notice tone="danger" text={describeFailure(save.failure)} />
      )}
      <FieldFrame label={t('dailyCare.tapToSave')}>
        <Row wrap align="stretch" gap={space.sm}>
          {values.map(({ label, value }) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              style={value[0]?.volume_ml ? styles.figure : styles.words}
              onPress={() => save.run(value)}
            />
          ))}
        </Row>
      </FieldFrame>
      <FullFormButton {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
  figure: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: space.sm },
});
