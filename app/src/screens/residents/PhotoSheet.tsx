import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpload } from '../../api/files.ts';
import { useEditResidentMutation } from '../../api/residents.ts';
import {
  Button,
  Column,
  Notice,
  Sheet,
  toast,
  Typography,
  useAction,
} from '../../components/index.ts';
import type { PickedFile } from '../../device/pickedFile.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useCan } from '../../redux/hooks.ts';
import { SourceButtons } from '../files/SourceButtons.tsx';
import { ResidentAvatar } from './ResidentIdentity.tsx';
import type { ResidentSheetProps } from './useResidentEdit.ts';

const PORTRAIT_SIDE = 480;

export function PhotoSheet({
  resident,
  onClose,
}: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const canChange = useCan('residents.writeClinical');
  const upload = useUpload();
  const [edit] = useEditResidentMutation();
  const { run, isBusy, failure } = useAction(
    async (photo: PickedFile | null) => {
      const photo_id = photo && (await upload(photo)).id;
      await edit({
        id: resident.id,
        version: resident.version,
        photo_id,
      }).unwrap();
      toast(t('common.saved'));
    },
    { showsOwnFailure: true },
  );
  const choices = (
    <>
      <Typography ink="muted" centred>
        {t('residents.photo.hint')}
      </Typography>
      {failure && (
        <Notice
          tone="danger"
          text={failure.fields?.photo_id ?? describeFailure(failure)}
        />
      )}
      <SourceButtons maxSide={PORTRAIT_SIDE} onPick={run} />
      {resident.photo_id && (
        <Button
          compact
          variant="plain"
          label={t('residents.photo.remove')}
          onPress={() => run(null)}
        />
      )}
    </>
  );
  return (
    <Sheet title={resident.name} onClose={onClose}>
      <Column align="center">
        <ResidentAvatar
          resident={resident}
          size={resident.photo_id ? 240 : 96}
        />
      </Column>
      {isBusy ? (
        <Button busy variant="secondary" label={t('residents.photo.saving')} />
      ) : (
        canChange && choices
      )}
    </Sheet>
  );
}
