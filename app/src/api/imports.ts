import type {
  ImportQuery,
  ImportReport,
  ListName,
} from '@santun/domain/imports';
import { useDispatch } from 'react-redux';
import type { PickedFile } from '../device/pickedFile.ts';
import { api, refreshes } from './api.ts';
import type { Call } from './baseQuery.ts';
import { uploadOf } from './files.ts';
import { useLongCall, type LongCall } from './useLongCall.ts';

/** Enough to see what kind of thing is wrong, and few enough for a cheap phone. */
const SHOWN = 50;

export const { useCsvMutation } = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, so that nobody gets a cached copy and every export is audited.
    csv: build.mutation<string, Call>({
      query: call => call,
      // Reading a reply as text drops the byte order mark that Excel needs.
      transformResponse: (csv: string) => csv.replace(/^\ufeff?/, '\ufeff'),
    }),
  }),
});

export function useSendList(list: ListName): Pick<LongCall, 'progress'> & {
  send: (file: PickedFile, query: ImportQuery) => Promise<ImportReport>;
} {
  const { call, progress } = useLongCall();
  const dispatch = useDispatch();
  return {
    progress,
    async send(file, query) {
      const report = await call<ImportReport>({
        ...uploadOf(file),
        url: `/imports/${list}`,
        params: { ...query, limit: SHOWN },
      });
      if (!query.dry_run) dispatch(api.util.invalidateTags(refreshes(list)));
      return report;
    },
  };
}
