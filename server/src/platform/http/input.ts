import {
  Param,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import { isUuid } from '@santun/domain/core';
import type { Schema } from 'yup';
import { notFound, parse } from './problem.ts';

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
