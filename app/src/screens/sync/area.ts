import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useEffect } from 'react';
import { useDeclinedWritesQuery } from '../../api/sync.ts';
import { toast } from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { rootNavigation, type Area } from '../../navigation/routes.ts';
import { queue, useQueuedWrites } from '../../offline/queue.ts';
import { useMember } from '../../redux/hooks.ts';
import { HeldWritesScreen } from './HeldWritesScreen.tsx';
import { UnsentScreen } from './UnsentScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface StackParams {
    Unsent: undefined;
    HeldWrites: undefined;
  }
}

const openUnsent = (): void => rootNavigation.navigate('Unsent');

/** The screen said "saved" long ago, so a rejection has to interrupt. */
function useTellOfRejections(): void {
  const centreId = useMember().centre.centre_id;
  useEffect(
    () =>
      queue.outcomes.listen(({ failure, centre_id }) => {
        if (failure && centre_id === centreId)
          toast(describeFailure(failure), 'danger', openUnsent);
      }),
    [centreId],
  );
}

/** A write that was left for review counts as sent, and would go on showing as recorded. */
function useForgetDeclined(): void {
  const ids = useDeclinedWritesQuery().currentData ?? [];
  // The queue is followed too, as it keeps a write until its reply has come.
  const declined = useQueuedWrites(undefined, ({ id }) => ids.includes(id));
  useEffect(() => {
    for (const { id } of declined) void queue.remove(write => write.id === id);
  }, [declined]);
}

function FollowWrites(): null {
  useTellOfRejections();
  useForgetDeclined();
  return null;
}

export const sync: Area = {
  routes: {
    Unsent: { component: UnsentScreen, path: 'unsent', access: 'own.work' },
    HeldWrites: {
      component: HeldWritesScreen,
      path: 'records-to-review',
      access: 'records.correct',
    },
  },
  menu: [
    {
      group: 'account',
      label: 'sync.unsent',
      glyph: CloudUpload,
      permission: 'own.work',
      open: openUnsent,
    },
    {
      group: 'care',
      label: 'sync.toReview',
      glyph: FileSearch,
      permission: 'records.correct',
      open: () => rootNavigation.navigate('HeldWrites'),
    },
  ],
  Background: FollowWrites,
};
