import type { FileLink } from '@santun/domain/files';
import { api } from './api.ts';

export const { usePrintoutLinkMutation } = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, so that each use gets a link that has not expired.
    printoutLink: build.mutation<FileLink, string>({
      query: id => ({ url: `/printouts/${id}/file` }),
    }),
  }),
});
