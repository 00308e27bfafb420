import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { ErrorBody } from '@santun/domain/core';
import {
  languageOf,
  message,
  translate,
  type Language,
} from '@santun/domain/text';
import { mapValues } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../database/driver.ts';
import { sqlStateOf } from '../database/queries.ts';
import { Log } from '../log.ts';
import {
  conflict,
  notFound,
  Problem,
  TryLater,
  unavailable,
} from './problem.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';
const DEADLOCK = '40P01';

export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof DatabaseUnavailable) return unavailable();
  // The database holds the invariants, so a lost race surfaces as one of its refusals.
  const sqlState = sqlStateOf(error);
  if (sqlState === DEADLOCK) return unavailable();
  if (sqlState === FOREIGN_KEY_VIOLATION) return notFound();
  if (sqlState === UNIQUE_VIOLATION || sqlState === EXCLUSION_VIOLATION)
    return conflict('conflict', message('core.clash'));
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : ((error as { statusCode?: number }).statusCode ?? 500);
  if (status === 404) return notFound();
  if (status === 413)
    return new Problem(413, 'too_large', message('core.tooLarge'));
  if (status < 500)
    return new Problem(400, 'invalid', message('core.malformed'));
  return new Problem(500, 'server_fault', message('core.serverFault'));
}

export function errorBodyOf(
  { code, reason, extras }: Problem,
  language: Language,
): ErrorBody {
  return {
    code,
    message: translate(reason, language),
    ...extras,
    fields:
      extras.fields &&
      mapValues(extras.fields, problem => translate(problem, language)),
  };
}

/** Gives every failure the one error shape. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    this.reply(error, http.getRequest(), http.getResponse());
  }

  readonly reply = (
    error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void => {
    const problem = asProblem(error);
    if (problem.status >= 500 && problem !== error)
      this.log.error('request failed', error, {
        method: request.method,
        route: request.routeOptions.url,
      });
    if (problem instanceof TryLater)
      reply.header('retry-after', problem.seconds);
    const language = languageOf(request.headers['accept-language']);
    reply
      .status(problem.status)
      .type('application/json')
      .send(errorBodyOf(problem, language));
  };
}
