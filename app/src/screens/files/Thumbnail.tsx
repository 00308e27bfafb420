import type { FileKind } from '@santun/domain/files';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/index.ts';
import { radius, themedStyles } from '../../theme/index.ts';

export function Thumbnail({
  kind,
  uri,
}: {
  kind: FileKind;
  uri: string;
}): ReactElement {
  return (
    <View aria-hidden style={useStyles().frame}>
      {kind === 'photo' ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={FileText} size={28} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: {
    width: 72,
    height: 72,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.tint,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
