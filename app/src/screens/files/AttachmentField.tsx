import type { FileKind } from '@santun/domain/files';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldFrame,
  IconButton,
  Row,
  Typography,
  useAction,
  useField,
  type FieldProps,
} from '../../components/index.ts';
import { useUpload } from '../../api/files.ts';
import type { PickedFile } from '../../device/pickedFile.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { SourceButtons } from './SourceButtons.tsx';
import { Thumbnail } from './Thumbnail.tsx';

// The small print of a till receipt is still legible at this size.
const DOCUMENT_SIDE = 1600;

/** A photo or a PDF, uploaded as soon as it is chosen. The schema's field is `fileId()`. */
export function AttachmentField<Draft extends FieldValues>(
  props: FieldProps<Draft>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, frame } = useField(props);
  const upload = useUpload();
  const [attached, setAttached] = useState<PickedFile & { kind: FileKind }>();
  const { run, isBusy, failure } = useAction(
    async (file: PickedFile) => {
      // Not an id, so the form cannot be saved without the file meanwhile.
      onChange(file.uri);
      try {
        const { id, kind } = await upload(file);
        setAttached({ ...file, kind });
        onChange(id);
      } catch (error) {
        onChange('');
        throw error;
      }
    },
    { showsOwnFailure: true },
  );

  return (
    <FieldFrame
      {...frame}
      error={failure ? describeFailure(failure) : frame.error}
    >
      {isBusy ? (
        <Button busy compact variant="secondary" label={t('files.uploading')} />
      ) : value && attached ? (
        <Row>
          <Thumbnail kind={attached.kind} uri={attached.uri} />
          <Row grow>
            <Typography variant="strong">
              {t(`files.attached.${attached.kind}`)}
            </Typography>
          </Row>
          <IconButton
            glyph={X}
            label={t('files.remove')}
            onPress={() => onChange('')}
          />
        </Row>
      ) : (
        <SourceButtons takesPdf maxSide={DOCUMENT_SIDE} onPick={run} />
      )}
    </FieldFrame>
  );
}
