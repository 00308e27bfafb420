import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Notice } from '../components/index.ts';
import { space, themedStyles } from '../theme/index.ts';

export interface ServerPageProps {
  url: string;
  title: string;
}

/** One of our own server's pages, filling its parent. */
export function ServerPage({ url, title }: ServerPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      style={styles.page}
      renderError={() => (
        <View style={[StyleSheet.absoluteFill, styles.page, styles.failure]}>
          <Notice tone="danger" text={t('common.unreachable')} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  page: { backgroundColor: colours.canvas },
  failure: { padding: space.gutter },
}));
