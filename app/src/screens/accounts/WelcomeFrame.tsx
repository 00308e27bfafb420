import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../assets/mark.png';
import { Column, IconButton, Row, Typography } from '../../components/index.ts';
import { useScreenFocus } from '../../device/focus';
import { space } from '../../theme/index.ts';

/** The mark and a heading, over the screens that come before a centre. */
export function WelcomeFrame({
  title,
  hint,
  onBack,
  children,
}: {
  title: string;
  hint: string;
  onBack?: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView ref={useScreenFocus()} role="main" style={styles.fill}>
        {onBack && (
          <Row style={styles.back}>
            <IconButton
              filled
              glyph={ArrowLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          </Row>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column align="center" gap={space.sm}>
            <Image source={mark} aria-label="Santun" style={styles.mark} />
            <Typography variant="figure" ink="primary" role="heading" centred>
              {title}
            </Typography>
            <Typography ink="muted" centred>
              {hint}
            </Typography>
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { paddingHorizontal: space.card, paddingTop: space.sm },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.section,
    padding: space.gutter,
  },
  mark: { width: 72, height: 72, marginBottom: space.gap },
});
