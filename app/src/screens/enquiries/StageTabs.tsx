import {
  ENQUIRY_STAGES,
  isOpenStage,
  type EnquiryCounts,
  type EnquiryStage,
} from '@santun/domain/enquiries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Typography } from '../../components/index.ts';
import { size, space, textStyles, themedStyles } from '../../theme/index.ts';

const CLOSED_GLYPHS = { admitted: CircleCheck, lost: CircleX };

interface Props {
  counts?: EnquiryCounts;
  shown: EnquiryStage;
  onShow: (stage: EnquiryStage) => void;
}

/** Each count sits above its name, so that all five stages fit the narrowest phone. */
export function StageTabs({ counts, shown, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {ENQUIRY_STAGES.map(stage => {
        const ink = stage === shown ? 'ink' : 'muted';
        return (
          <Tappable
            key={stage}
            role="tab"
            aria-selected={stage === shown}
            onPress={() => onShow(stage)}
            style={[styles.tab, stage === shown && styles.shown]}
          >
            <View style={styles.mark}>
              {isOpenStage(stage) ? (
                <Typography variant="heading" ink={ink}>
                  {counts?.[stage]}
                </Typography>
              ) : (
                <Icon glyph={CLOSED_GLYPHS[stage]} ink={ink} size={18} />
              )}
            </View>
            <Typography variant="small" ink={ink} centred>
              {t(`enquiries.stages.${stage}`)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, textScale }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  shown: { borderBottomColor: colours.primary },
  mark: {
    minHeight: textStyles.heading.lineHeight * textScale,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
