import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Column,
  Icon,
  Row,
  SyncMark,
  Tappable,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { size, space, themedStyles } from '../../theme/index.ts';
import type { LocalTask } from './useCarePlans.ts';

interface Props {
  task: LocalTask;
  /** Left out for someone who may only read. */
  onPress?: () => void;
  /** In place of the task's own. */
  title?: string;
  /** When it is due. */
  children?: ReactNode;
}

export function TaskRow({
  task,
  onPress,
  title = task.title,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const row = (
    <Row style={styles.row}>
      <View
        style={[
          styles.box,
          !onPress && styles.fixed,
          task.done && styles.ticked,
        ]}
      >
        {task.done && <Icon glyph={Check} ink="onPrimary" size={16} />}
      </View>
      <Column grow gap={2} align="flex-start">
        <Typography>{title}</Typography>
        {children}
        {task.ticked_at !== null && (
          <Typography variant="small" ink="muted">
            {t(task.done ? 'carePlans.tickedBy' : 'carePlans.untickedBy', {
              name: task.ticked_by_name,
              when: format.moment(task.ticked_at),
            })}
          </Typography>
        )}
        <SyncMark write={task.write} />
      </Column>
    </Row>
  );
  return onPress ? (
    <Tappable role="checkbox" aria-checked={task.done} onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    <View accessible role="checkbox" aria-checked={task.done} aria-disabled>
      {row}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { minHeight: size.touch, paddingVertical: 6 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: colours.primary,
  },
  fixed: { borderColor: colours.outline },
  ticked: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
