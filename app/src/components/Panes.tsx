import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/index.ts';
import { StatusStripContext } from './Screen.tsx';

/** A list beside its detail, for a wide window. */
export function Panes({
  list,
  children,
}: {
  list: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const strips = use(StatusStripContext)?.ofDetail ?? null;
  return (
    <View style={styles.panes}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>
        <StatusStripContext value={strips}>{children}</StatusStripContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours, textScale }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: 400 * Math.max(textScale, 1),
    borderRightWidth: 1,
    borderColor: colours.hairline,
  },
  detail: { flex: 1, justifyContent: 'center' },
}));
