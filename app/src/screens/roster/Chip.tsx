import type { ShiftKind } from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  Tappable,
  Typography,
  type TappableProps,
} from '../../components/index.ts';
import {
  size,
  space,
  themedStyles,
  useInk,
  type Ink,
} from '../../theme/index.ts';
import { CELL_RADIUS } from './GridRow.tsx';
import { PENDING_LEAVE_GLYPH } from './shiftWords.ts';

const INKS: Record<ShiftKind | 'leave' | 'free', Ink> = {
  morning: 'info',
  afternoon: 'success',
  night: 'primary',
  office: 'neutral',
  leave: 'warning',
  free: 'muted',
};

// Seven columns cannot grow with the text. The sheet that a cell opens does.
const LINE = { centred: true, numberOfLines: 1, maxFontSizeMultiplier: 1 };

export interface ChipFace {
  look: keyof typeof INKS;
  title: string;
  detail?: string;
  isDraft?: boolean;
}

/** One cell of the week's grid. */
export function Chip({
  look,
  title,
  detail,
  isDraft,
  hasPendingLeave,
  ...press
}: ChipFace & TappableProps & { hasPendingLeave: boolean }): ReactElement {
  const styles = useStyles();
  const borderColor = useInk(INKS[look]);
  const ink = look === 'night' && !isDraft ? 'onPrimary' : INKS[look];
  const isFree = look === 'free';
  return (
    <Tappable
      {...press}
      // Voice control finds it by the words that it shows.
      aria-label={dotted(press['aria-label'], !isFree && title, detail)}
      style={[
        styles.chip,
        isDraft ? [styles.draft, { borderColor }] : styles[look],
      ]}
    >
      <Typography {...LINE} variant={isFree ? 'button' : 'label'} ink={ink}>
        {title}
      </Typography>
      {detail ? (
        <Typography {...LINE} numberOfLines={2} variant="small" ink={ink}>
          {detail}
        </Typography>
      ) : null}
      {hasPendingLeave && (
        <View style={[styles.corner, styles.leave]}>
          <Icon glyph={PENDING_LEAVE_GLYPH} ink="warning" size={11} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  chip: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: CELL_RADIUS,
  },
  draft: { borderWidth: 1, borderStyle: 'dashed' },
  corner: {
    position: 'absolute',
    top: -3,
    right: 0,
    padding: 2,
    borderRadius: CELL_RADIUS,
  },
  free: { backgroundColor: colours.canvas },
  morning: { backgroundColor: tones.info.fill },
  afternoon: { backgroundColor: tones.success.fill },
  night: { backgroundColor: colours.primary },
  office: { backgroundColor: tones.neutral.fill },
  leave: { backgroundColor: tones.warning.fill },
}));
