import { useNavigation } from '@react-navigation/native';
import type { CareTask } from '@santun/domain/care-plans';
import type { Resident } from '@santun/domain/residents';
import { partition } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import {
  Button,
  Card,
  CardList,
  ConfirmSheet,
  EmptyState,
  FilterPills,
  Footer,
  optionsOf,
  Typography,
  useAction,
} from '../../components/index.ts';
import { useQueueWrite } from '../../offline/queue.ts';
import { useCan } from '../../redux/hooks.ts';
import { GoalActions } from './GoalActions.tsx';
import { GoalCard, TaskProgress } from './GoalCard.tsx';
import { TaskHistorySheet } from './TaskHistorySheet.tsx';
import {
  TICK_KIND,
  tickUrl,
  useCarePlans,
  type LocalTask,
} from './useCarePlans.ts';

/** Queues a tick of a task, or takes its tick back. */
function useToggleTask(resident: Resident): (task: LocalTask) => Promise<void> {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  return task =>
    queueWrite({
      id: newId(),
      kind: TICK_KIND,
      topic: 'carePlans',
      subject: resident.id,
      url: tickUrl(task),
      body: {
        done: !task.done,
        due_on: task.due_on,
        previous_id: task.tick_id,
      },
      summary: {
        title: t(
          task.done ? 'carePlans.writes.untick' : 'carePlans.writes.tick',
          { name: resident.name },
        ),
        detail: task.title,
      },
      fixLink: `residents/${resident.id}?tab=plan`,
      replaces: task.write?.state === 'rejected' ? task.write.id : undefined,
    });
}

export function CarePlanTab({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrent = resident.status !== 'inactive';
  const canTick = useCan('care.record') && isCurrent;
  const canEdit = useCan('carePlans.write');
  const { reading, records } = useCarePlans(resident.id);
  const [open, closed] = partition(records, ({ outcome }) => !outcome);
  const [wantsClosed, setWantsClosed] = useState(false);
  const showsClosed = wantsClosed && closed.length > 0;
  const toggle = useToggleTask(resident);
  const tick = useAction(toggle);
  const [unticking, setUnticking] = useState<CareTask>();
  const onTask = (task: CareTask): void =>
    task.done ? setUnticking(task) : tick.run(task);
  const [historyId, setHistoryId] = useState<string>();
  const historyTask = records
    .flatMap(({ tasks }) => tasks)
    .find(({ id }) => id === historyId);
  const untickQuestion = unticking && (
    <ConfirmSheet
      title={t('carePlans.untickTitle')}
      text={t('carePlans.untickHint', {
        task: unticking.title,
        name: unticking.ticked_by_name,
      })}
      confirmLabel={t('carePlans.untick')}
      onConfirm={() => toggle(unticking)}
      onClose={() => setUnticking(undefined)}
    />
  );

  return (
    <>
      <CardList
        reading={reading}
        items={showsClosed ? closed : open}
        renderItem={plan => (
          <GoalCard
            plan={plan}
            onHistory={setHistoryId}
            onTask={canTick && !plan.outcome ? onTask : undefined}
          >
            {canEdit && <GoalActions key={plan.id} plan={plan} />}
          </GoalCard>
        )}
        header={
          <>
            {closed.length > 0 && (
              <FilterPills
                options={optionsOf([false, true], isClosed =>
                  t(isClosed ? 'carePlans.closed' : 'carePlans.open'),
                )}
                value={showsClosed}
                onChange={setWantsClosed}
              />
            )}
            {!showsClosed && open.length > 1 && (
              <Card>
                <Typography variant="heading">
                  {t('carePlans.overall')}
                </Typography>
                <TaskProgress tasks={open.flatMap(({ tasks }) => tasks)} />
              </Card>
            )}
          </>
        }
        empty={
          <EmptyState
            glyph={ListChecks}
            title={t('carePlans.none')}
            hint={t(
              canEdit && isCurrent
                ? 'carePlans.noneHint'
                : 'carePlans.noneHintReader',
            )}
          />
        }
      />
      {canEdit && isCurrent && (
        <Footer>
          <Button
            label={t('carePlans.add')}
            onPress={() => {
              setWantsClosed(false);
              navigation.navigate('AddGoal', { id: resident.id });
            }}
          />
        </Footer>
      )}
      {historyTask?.repeat ? (
        <TaskHistorySheet
          task={historyTask}
          repeat={historyTask.repeat}
          onTask={canTick && !showsClosed ? onTask : undefined}
          onClose={() => setHistoryId(undefined)}
        >
          {untickQuestion}
        </TaskHistorySheet>
      ) : (
        untickQuestion
      )}
    </>
  );
}
