import { useNavigation } from '@react-navigation/native';
import type { CareKind } from '@santun/domain/daily-care';
import { memoize } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { size, space, themedStyles } from '../../theme/index.ts';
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
  prompt?: string;
  /** The way to any other value, if that is not the full form. */
  other?: ReactNode;
  /** What to know or choose first. */
  children?: ReactNode;
}

function shapeOf(entry?: NewCare): 'weight' | 'figure' | 'words' {
  if (entry?.weight_kg) return 'weight';
  return entry?.volume_ml ? 'figure' : 'words';
}

/** A sheet of large buttons, any of which saves at once. */
export function UsualValues({
  values,
  prompt,
  other,
  children,
  ...props
}: Props): ReactElement {
  const { care, kind, onSaved, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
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
      <FieldFrame label={prompt ?? t('dailyCare.tapToSave')}>
        <Row wrap align="stretch" gap={space.sm}>
          {values.map(({ label, value }) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              style={styles[shapeOf(value[0])]}
              onPress={() => save.run(value)}
            />
          ))}
        </Row>
      </FieldFrame>
      {other ?? <FullFormButton {...props} />}
    </Sheet>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  words: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 110 * textScale,
    paddingHorizontal: space.sm,
  },
  figure: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 76 * textScale,
    paddingHorizontal: space.sm,
  },
  weight: {
    flexGrow: 1,
    flexBasis: '17%',
    minWidth: size.touch * textScale,
    paddingHorizontal: 0,
  },
}));
