import {
  ENQUIRY_STAGES,
  isOpenStage,
  type EnquiryCounts,
  type EnquirySource,
  type EnquiryStage,
} from '@santun/domain/enquiries';
import Inbox from 'lucide-react-native/icons/inbox';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useEnquiriesInfiniteQuery } from '../../api/enquiries.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  EmptyState,
  Row,
  TightText,
  Typography,
} from '../../components/index.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';
import { EnquiryList } from './EnquiryList.tsx';
import { StageTabs } from './StageTabs.tsx';

interface Props {
  source?: EnquirySource;
  counts?: EnquiryCounts;
}

function StageList({
  stage,
  source,
}: Pick<Props, 'source'> & { stage: EnquiryStage }): ReactElement {
  const { t } = useTranslation();
  const reading = useEnquiriesInfiniteQuery({ stage, source });
  return (
    <EnquiryList
      reading={reading}
      items={loadedItems(reading)}
      empty={
        <EmptyState
          glyph={Inbox}
          title={t('enquiries.none')}
          hint={t(
            source
              ? 'enquiries.noneFromSource'
              : `enquiries.noneHints.${stage}`,
          )}
        />
      }
    />
  );
}

/** The five stages side by side. */
export function WideBoard({ source, counts }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.lanes}
    >
      {ENQUIRY_STAGES.map(stage => (
        <View
          key={stage}
          role="group"
          aria-label={t(`enquiries.stages.${stage}`)}
          style={[styles.lane, isOpenStage(stage) && styles.openLane]}
        >
          <Row spread style={styles.laneHeading}>
            <Typography variant="heading" role="heading" aria-level={2}>
              {t(`enquiries.stages.${stage}`)}
            </Typography>
            {isOpenStage(stage) && (
              <Typography variant="strong" ink="muted">
                {counts?.[stage]}
              </Typography>
            )}
          </Row>
          <View style={styles.laneList}>
            <StageList stage={stage} source={source} />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

/** One stage at a time, changed by a swipe or by its tab. */
export function PagedBoard({ source, counts }: Props): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState<EnquiryStage>('new');
  return (
    <>
      <TightText>
        <StageTabs
          counts={counts}
          shown={shown}
          onShow={stage =>
            pager.current?.scrollTo({
              x: ENQUIRY_STAGES.indexOf(stage) * page.width,
              animated: false,
            })
          }
        />
      </TightText>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setPage({ width: layout.width, height: layout.height })
        }
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setShown(
            ENQUIRY_STAGES[Math.round(contentOffset.x / page.width)] ?? shown,
          )
        }
      >
        {page.width > 0 &&
          ENQUIRY_STAGES.map(stage => (
            <View key={stage} aria-hidden={stage !== shown} style={page}>
              <StageList stage={stage} source={source} />
            </View>
          ))}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  lanes: { flexGrow: 1, gap: space.sm, padding: space.gap },
  lane: {
    flexGrow: 1,
    width: 190,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colours.fill,
  },
  openLane: { width: 240 },
  laneHeading: { paddingHorizontal: space.card, paddingTop: space.card },
  // A list brings a screen's gutters, which a lane has no room for.
  laneList: { flex: 1, marginHorizontal: space.sm - space.gutter },
}));
