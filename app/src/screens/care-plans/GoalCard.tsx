import {
  describeRepeat,
  isReviewOverdue,
  progressOf,
  type CareTask,
} from '@santun/domain/care-plans';
import { dotted } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconButton,
  ProgressBar,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { TaskRow } from './TaskRow.tsx';
import type { LocalPlan } from './useCarePlans.ts';

export function TaskProgress({ tasks }: { tasks: CareTask[] }): ReactElement {
  const { t } = useTranslation();
  const { done, total, percent } = progressOf(tasks);
  const label =
    total > 0
      ? t('carePlans.tasksDone', { done, count: total })
      : t('carePlans.noTasks');
  return (
    <Column gap={6}>
      <Row spread>
        <Typography variant="caption" ink="muted">
          {label}
        </Typography>
        <Typography variant="strong">{`${percent}%`}</Typography>
      </Row>
      {total > 0 && <ProgressBar done={done} total={total} label={label} />}
    </Column>
  );
}

function GoalStatus({ plan }: { plan: LocalPlan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const isOverdue = isReviewOverdue(plan, useToday());
  if (plan.outcome && plan.closed_at)
    return (
      <StatusPill
        tone={plan.outcome === 'achieved' ? 'success' : 'neutral'}
        label={`${t(`carePlans.outcomes.${plan.outcome}`)} · ${format.day(dayOf(plan.closed_at, timezone))}`}
      />
    );
  return (
    <StatusPill
      tone={isOverdue ? 'danger' : 'neutral'}
      glyph={CalendarClock}
      label={t(isOverdue ? 'carePlans.overdue' : 'carePlans.review', {
        day: format.day(plan.review_date),
      })}
    />
  );
}

function TaskDue({
  task: { repeat, due_on, done, is_upcoming },
}: {
  task: CareTask;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!repeat || !due_on) return null;
  const state = is_upcoming ? 'upcoming' : due_on < today ? 'late' : 'today';
  return (
    <Typography
      variant="small"
      ink={!done && state === 'late' ? 'warning' : 'muted'}
    >
      {dotted(
        describeRepeat(repeat, format),
        !done &&
          t(`carePlans.due.${state}`, {
            day: format.day(due_on, 'weekdayDate'),
          }),
      )}
    </Typography>
  );
}

interface Props {
  plan: LocalPlan;
  /** Left out when its tasks cannot be ticked. */
  onTask?: (task: CareTask) => void;
  onHistory: (taskId: string) => void;
  /** A nurse's buttons. */
  children?: ReactNode;
}

export function GoalCard({
  plan,
  onTask,
  onHistory,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap={6} align="flex-start">
        <Typography variant="heading" role="heading" aria-level={3}>
          {plan.goal}
        </Typography>
        <GoalStatus plan={plan} />
      </Column>
      <TaskProgress tasks={plan.tasks} />
      <Column gap={0}>
        {plan.tasks.map(task => (
          <Row key={task.id} gap={0}>
            <Column grow>
              <TaskRow
                task={task}
                onPress={
                  onTask && !task.is_upcoming ? () => onTask(task) : undefined
                }
              >
                <TaskDue task={task} />
              </TaskRow>
            </Column>
            {task.repeat && (
              <IconButton
                filled
                glyph={History}
                label={t('carePlans.historyOf', { task: task.title })}
                onPress={() => onHistory(task.id)}
              />
            )}
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}
