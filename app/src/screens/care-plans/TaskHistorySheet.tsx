import { describeRepeat, type Repeat } from '@santun/domain/care-plans';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Loaded, Sheet, Typography } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { TaskRow } from './TaskRow.tsx';
import { useTaskHistory, type LocalTask } from './useCarePlans.ts';

interface Props {
  task: LocalTask;
  repeat: Repeat;
  /** Left out when it cannot be ticked. */
  onTask?: (task: LocalTask) => void;
  onClose: () => void;
  /** A sheet that opens over this one. */
  children?: ReactNode;
}

/** The days of a repeating task. One that was done but not ticked can be ticked here. */
export function TaskHistorySheet({
  task,
  repeat,
  onTask,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { reading, records } = useTaskHistory(task, repeat);
  return (
    <Sheet
      title={task.title}
      subtitle={describeRepeat(repeat, format)}
      onClose={onClose}
    >
      <Loaded reading={reading}>
        {() => (
          <Column gap={0}>
            <Typography variant="strong">
              {t('carePlans.daysDone', {
                done: records.filter(({ done }) => done).length,
                total: records.length,
              })}
            </Typography>
            {records.map(onDay => (
              <TaskRow
                key={onDay.due_on}
                task={onDay}
                title={format.nearDay(onDay.due_on)}
                onPress={onTask && (() => onTask(onDay))}
              />
            ))}
          </Column>
        )}
      </Loaded>
      {children}
    </Sheet>
  );
}
