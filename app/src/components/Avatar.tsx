import { initialsOf } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { radius, squareOf, themedStyles } from '../theme/index.ts';
import { Typography } from './Typography.tsx';

export function Avatar({
  name,
  photoUri,
  size = 48,
}: {
  name: string;
  /** Covers the initials, which still show if it cannot be drawn. */
  photoUri?: string;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, squareOf(size)]}>
      <Typography
        variant={size > 56 ? 'title' : size < 44 ? 'label' : 'heading'}
        ink="primary"
        maxFontSizeMultiplier={1}
      >
        {initialsOf(name)}
      </Typography>
      {photoUri ? (
        // The key stops one person's face from lingering under the next one's name.
        <Image
          key={name}
          source={{ uri: photoUri }}
          fadeDuration={0}
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  circle: {
    borderRadius: radius.round,
    backgroundColor: colours.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { position: 'absolute', inset: 0, borderRadius: radius.round },
}));
