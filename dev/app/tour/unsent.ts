import { dotted, message } from '@santun/domain/text';
import { clock } from '../../../app/src/api/client.ts';
import { queueStorage } from '../../../app/src/device/storage.ts';
import { i18n, say } from '../../../app/src/i18n/i18n.ts';
import { queue } from '../../../app/src/offline/queue.ts';
import type { QueuedWrite } from '../../../app/src/offline/WriteQueue.ts';
import { store } from '../../../app/src/redux/store.ts';
import type { Records } from '../../screenshots/guide.ts';
import type { Undo } from './stop.ts';

const { t } = i18n;
const name = 'Tan Ah Kow 陈亚九';
const COLLEAGUE = 'Siti Aminah binti Yusof';

const oneOfEach = (
  colleague: string,
): Record<string, Partial<QueuedWrite>> => ({
  conflicting: {
    state: 'rejected',
    summary: {
      title: dotted('Clopidogrel', name),
      detail: dotted(
        'Clopidogrel 75 mg (08:00)',
        t('medication.statuses.given'),
      ),
    },
    failure: {
      status: 409,
      code: 'dose_conflict',
      message: say(
        message('medication.alreadyRecorded.given', {
          name: COLLEAGUE,
          time: '07:55',
        }),
      ),
    },
  },
  rejected: {
    state: 'rejected',
    summary: { title: t('vitals.writes.record', { name }), detail: 'SpO2 96%' },
    failure: {
      status: 409,
      code: 'resident_inactive',
      message: say(message('residents.isInactive', { name })),
    },
    fixLink: 'vitals/new',
  },
  colleagues: {
    summary: {
      title: t('dailyCare.writes.record', { name }),
      detail: dotted(t('dailyCare.kinds.drink'), '250 mL'),
    },
    author: { id: colleague, full_name: COLLEAGUE },
    needs_sign_in: true,
  },
  waiting: {
    summary: {
      title: t('notes.writes.record', { name }),
      detail: 'Slept well, and walked to breakfast with his frame.',
    },
  },
});

/** Stores a write in each state in which one can be stuck. */
export async function holdUnsent({
  centre,
  colleague,
}: Records): Promise<Undo> {
  const writes = Object.entries(oneOfEach(colleague)).map(
    ([id, write], sequence) => ({
      id,
      sequence,
      kind: 'tour.record',
      state: 'waiting',
      // Waiting for itself, it is never sent.
      after: id,
      centre_id: centre,
      author: store.getState().session.me,
      acted_at: clock.now(),
      body: {},
      ...write,
    }),
  );
  for (const write of writes)
    await queueStorage.setItem(write.id, JSON.stringify(write));
  await queue.load();
  return async () => {
    await queueStorage.removeMany(writes.map(({ id }) => id));
    await queue.load();
  };
}
