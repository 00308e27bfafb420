import type { Progress } from '@santun/domain/core';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { useMember } from '../redux/hooks.ts';
import { client } from './client.ts';
import { longCall } from './longCall.ts';

const NOT_BEGUN: Progress = { done: 0, total: 1 };

export interface LongCall {
  call: <Reply extends object>(config: AxiosRequestConfig) => Promise<Reply>;
  /** Of the latest call, for a `ProgressBar`. */
  progress: Progress;
}

export function useLongCall(): LongCall {
  const { user, centre } = useMember();
  const [progress, setProgress] = useState(NOT_BEGUN);
  const caller = { userId: user.id, centreId: centre.centre_id };
  return {
    progress,
    call: config => {
      setProgress(NOT_BEGUN);
      return longCall(client, { ...config, caller }, setProgress);
    },
  };
}
