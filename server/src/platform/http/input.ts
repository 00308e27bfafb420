import {
  Param,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { isUuid } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import type { FastifyRequest } from 'fastify';
import type { Schema } from 'yup';
import { nestsTooDeeply } from '../limits.ts';
import { notFound, parse, Problem } from './problem.ts';

const tooDeep = (): Problem =>
  new Problem(400, 'too_deep', message('core.tooDeep'));

export function readJsonBodies(app: NestFastifyApplication): void {
  const parseJson = app
    .getHttpAdapter()
    .getInstance()
    .getDefaultJsonParser('error', 'error');
  app.useBodyParser('application/json', {}, (request, body, done) => {
    // Scripts often name the JSON type on every call, also on one with no body.
    if (body.length === 0) return done(null);
    return parseJson(
      request as FastifyRequest,
      body.toString(),
      (error, value: unknown) =>
        done(nestsTooDeeply(value) ? tooDeep() : error, value),
    );
  });
}

/** Applies the Yup schema named in `@Body({ schema })` or `@Query({ schema })`. */
export const schemaPipe: PipeTransform = {
  transform: (input: unknown, { schema }: ArgumentMetadata): unknown =>
    schema ? parse(schema as Schema<unknown>, input ?? {}) : input,
};

const idPipe: PipeTransform = {
  transform(id: unknown): string {
    if (!isUuid(id)) throw notFound();
    return id.toLowerCase();
  },
};

/** A record's id from the path. */
export const PathId = (name: string = 'id'): ParameterDecorator =>
  Param(name, idPipe);
