import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, useAction } from '../../components/index.ts';
import type { PhotoSource, PickedFile } from '../../device/pickedFile.ts';
import { pickers } from '../../device/pickers';
import { space } from '../../theme/index.ts';

type Source = PhotoSource | 'file';

const GLYPHS = { camera: Camera, library: Images, file: Paperclip };

interface Props {
  /** Photos are scaled down to this many pixels on their longer side. */
  maxSide: number;
  takesPdf?: boolean;
  onPick: (file: PickedFile) => void;
}

/** Camera, photos or files. When the phone refuses one, the next opens. */
export function SourceButtons({
  maxSide,
  takesPdf,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [wasRefused, setWasRefused] = useState(false);

  async function pickFrom(source: Source): Promise<PickedFile[]> {
    if (source === 'file')
      return pickers.documents(takesPdf ? ['photo', 'pdf'] : ['photo']);
    const photos = await pickers.photo(source, maxSide);
    if (photos !== 'refused') return photos;
    setWasRefused(true);
    // The library scales a photo down, which the file picker cannot.
    return pickFrom(source === 'camera' && !takesPdf ? 'library' : 'file');
  }

  const { run } = useAction(async (source: Source) => {
    const [file] = await pickFrom(source);
    if (file) onPick(file);
  });
  const button = (source: Source): ReactElement => (
    <Button
      compact
      variant="secondary"
      glyph={GLYPHS[source]}
      label={t(`files.sources.${source}`)}
      onPress={() => run(source)}
      style={styles.source}
    />
  );
  return (
    <>
      <Row wrap gap={space.sm}>
        {pickers.hasCamera && button('camera')}
        {button('library')}
        {takesPdf && button('file')}
      </Row>
      {wasRefused && <Notice text={t('files.refused')} />}
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
