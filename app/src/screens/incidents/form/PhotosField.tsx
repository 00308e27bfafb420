import X from 'lucide-react-native/icons/x';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FieldFrame,
  IconButton,
  Row,
} from '../../../components/index.ts';
import { Thumbnail } from '../../files/Thumbnail.tsx';
import { PhotoButtons, photoUri, type TakenPhoto } from '../PhotoButtons.tsx';

export function PhotosField({
  photos,
  onChange,
}: {
  photos: TakenPhoto[];
  onChange: Dispatch<SetStateAction<TakenPhoto[]>>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FieldFrame
        label={t('incidents.fields.photos')}
        hint={t('incidents.photosHint')}
      >
        <Row wrap>
          {photos.map((photo, index) => (
            <Row key={photo.id} gap={0}>
              <Thumbnail kind="photo" uri={photoUri(photo.attachment)} />
              <IconButton
                glyph={X}
                label={t('incidents.removePhoto', { number: index + 1 })}
                onPress={() =>
                  onChange(photos.filter(other => other !== photo))
                }
              />
            </Row>
          ))}
        </Row>
        <PhotoButtons
          count={photos.length}
          onTake={photo => onChange(taken => [...taken, photo])}
        />
      </FieldFrame>
    </Card>
  );
}
