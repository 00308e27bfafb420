import type {
  Channel,
  ChannelEdit,
  NewChannel,
  ReadMark,
} from '@santun/domain/messages';
import { api, follows, refreshes } from './api.ts';

export const {
  useChannelsQuery,
  useAddChannelMutation,
  useRenameChannelMutation,
  useMarkChannelReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    channels: build.query<Channel[], void>({
      query: () => ({ url: '/channels', allPages: true }),
      providesTags: follows('channels'),
    }),
    addChannel: build.mutation<Channel, NewChannel>({
      query: data => ({ method: 'POST', url: '/channels', data }),
      invalidatesTags: refreshes('channels'),
    }),
    renameChannel: build.mutation<Channel, ChannelEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/channels/${id}`,
        data,
      }),
      invalidatesTags: refreshes('channels'),
    }),
    markChannelRead: build.mutation<void, ReadMark & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/channels/${id}/read`,
        data,
      }),
      invalidatesTags: refreshes('channels'),
    }),
  }),
});
