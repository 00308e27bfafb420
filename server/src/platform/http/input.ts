import {
  Param,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { isUuid } from '@santun/domain/core';
import type { FastifyRequest } from 'fastify';
import type { Schema } from 'yup';
import { notFound, parse } from './problem.ts';

/** Scripts often name the JSON type on every call, also on one with no body. */
export function acceptEmptyJson(app: NestFastifyApplication): void {
  const parseJson = app
    .getHttpAdapter()
    .getInstance()
    .getDefaultJsonParser('error', 'error');
  app.useBodyParser('application/json', {}, (request, body, done) =>
    body.length > 0
      ? parseJson(request as FastifyRequest, body.toString(), done)
      : done(null),
  );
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
