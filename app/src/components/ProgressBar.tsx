import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme/index.ts';

export function ProgressBar({
  done,
  total,
  label,
}: {
  done: number;
  total: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      // A phone takes only whole numbers here.
      aria-valuenow={Math.ceil(done)}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          done >= total && styles.complete,
          { width: `${total > 0 ? (100 * done) / total : 0}%` },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colours.tint,
    overflow: 'hidden',
  },
  bar: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  complete: { backgroundColor: tones.success.text },
}));
