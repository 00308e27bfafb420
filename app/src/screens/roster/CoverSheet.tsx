import { CARE_SHIFT_KINDS, daysOfWeek } from '@santun/domain/roster';
import type { Day } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Sheet,
  Tappable,
  TightText,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { size, space, themedStyles } from '../../theme/index.ts';
import { DayCover } from './Cover.tsx';
import { CELL_RADIUS, type WeekProps } from './GridRow.tsx';

interface Props extends WeekProps {
  onOpenDay: (day: Day) => void;
  onClose: () => void;
}

/** The week's counts with the days running down, which leaves a phone room for words. */
export function CoverSheet({
  onOpenDay,
  onClose,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Sheet title={t('roster.cover')} onClose={onClose}>
      <TightText>
        <View>
          <View style={styles.headings}>
            {CARE_SHIFT_KINDS.map(kind => (
              <View key={kind} style={styles.cell}>
                <Typography variant="small" ink="muted">
                  {t(`roster.kinds.${kind}`)}
                </Typography>
              </View>
            ))}
          </View>
          {daysOfWeek(props.week.monday).map(day => (
            <Tappable
              key={day}
              onPress={() => onOpenDay(day)}
              style={styles.row}
            >
              <View style={styles.day}>
                <Typography variant="small" ink="muted">
                  {format.day(day, 'weekday')}
                </Typography>
                <Typography variant="strong">
                  {format.day(day, 'dayOfMonth')}
                </Typography>
              </View>
              <DayCover {...props} day={day} style={styles.cell} />
            </Tappable>
          ))}
        </View>
      </TightText>
    </Sheet>
  );
}

const DAY_WIDTH = 44;

const useStyles = themedStyles(({ colours }) => ({
  headings: { flexDirection: 'row', paddingLeft: DAY_WIDTH },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  day: { width: DAY_WIDTH, justifyContent: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: CELL_RADIUS,
  },
}));
