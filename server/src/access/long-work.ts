import { finished, PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Injectable, StreamableFile } from '@nestjs/common';
import {
  PROGRESS_TYPE,
  writeWorkEvent,
  type Progress,
  type WorkEvent,
} from '@santun/domain/core';
import { languageOf, type Language } from '@santun/domain/text';
import type { FastifyReply } from 'fastify';
import type { MemberScope } from '../platform/database/scope.ts';
import { asProblem, errorBodyOf } from '../platform/http/problem.filter.ts';
import { Log } from '../platform/log.ts';

// An app takes 15 seconds of silence for a lost connection.
const HEARTBEAT_MS = 5000;

/** The `@Scope()` of a route that is marked `{ long: true }`. */
export interface LongWork {
  language: Language;
  /** Opens one transaction as the caller. Slow steps go between transactions. */
  inTransaction: <Result>(
    work: (scope: MemberScope) => Promise<Result>,
  ) => Promise<Result>;
  /** Tells the caller how far the work has got. Read an upload to its end first. */
  report: (done: number, total: number) => Promise<void>;
  /** Aborts once the caller has gone, for work that is of no use without them. */
  abandoned: AbortSignal;
}

/**
 * Progress travels in the request's own reply, so it needs no socket, no second
 * connection to the database and no state that another replica would have to share.
 */
@Injectable()
export class LongRequests {
  constructor(private readonly log: Log) {}

  /** Resolves to the handler's reply or, from its first report, to a stream that ends with it. */
  run(
    response: FastifyReply,
    inTransaction: LongWork['inTransaction'],
    handle: (work: LongWork) => Promise<unknown>,
  ): Promise<unknown> {
    const { headers, routeOptions } = response.request;
    const language = languageOf(headers['accept-language']);
    let events: PassThrough | undefined;
    let progress: Progress | undefined;
    const sendProgress = (): void => {
      if (events?.writable) events.write(writeWorkEvent({ progress }));
    };
    const heartbeat = setInterval(sendProgress, HEARTBEAT_MS);
    const leaving = new AbortController();
    const abandoned = leaving.signal;
    finished(response.raw, () => leaving.abort());

    const failed = (error: unknown): WorkEvent => {
      const problem = asProblem(error);
      if (problem.status >= 500)
        this.log.error('request failed', error, { route: routeOptions.url });
      return {
        failure: { ...errorBodyOf(problem, language), status: problem.status },
      };
    };

    return new Promise((resolve, reject) => {
      const report: LongWork['report'] = (done, total) => {
        if (!events && headers.accept?.includes(PROGRESS_TYPE)) {
          events = new PassThrough();
          // Asks nginx to pass each event on at once.
          response.header('x-accel-buffering', 'no');
          resolve(new StreamableFile(events, { type: PROGRESS_TYPE }));
        }
        progress = { done, total };
        sendProgress();
        // The embedded database never yields by itself, so nothing would be sent.
        return setImmediate();
      };
      void handle({ language, inTransaction, report, abandoned })
        .catch((error: Error) => {
          if (!abandoned.aborted || error.name !== 'AbortError') throw error;
        })
        .then(
          (reply = null) =>
            events ? events.end(writeWorkEvent({ reply })) : resolve(reply),
          (error: Error) =>
            events ? events.end(writeWorkEvent(failed(error))) : reject(error),
        )
        .finally(() => clearInterval(heartbeat));
    });
  }
}
