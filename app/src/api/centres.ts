import type { Centre, CentreEdit, NewCentre } from '@santun/domain/centres';
import { api, follows, refreshes } from './api.ts';

export const { useCentreQuery, useAddCentreMutation, useEditCentreMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      centre: build.query<Centre, string>({
        query: id => ({ url: `/centres/${id}` }),
        providesTags: follows('centres'),
        extraOptions: { isFleeting: true },
      }),
      addCentre: build.mutation<Centre, NewCentre>({
        query: data => ({ method: 'POST', url: '/centres', data }),
      }),
      editCentre: build.mutation<Centre, CentreEdit & { id: string }>({
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/centres/${id}`,
          data,
        }),
        invalidatesTags: refreshes('centres'),
      }),
    }),
  });
