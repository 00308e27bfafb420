import {
  RouteConfig,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Lets one route take a larger JSON body than the rest. */
export const BodyLimit = (bytes: number): MethodDecorator =>
  RouteConfig({ bodyLimit: bytes });

/** Nest passes Fastify a route's `config`, but not its `bodyLimit`. */
export function applyBodyLimits(app: NestFastifyApplication): void {
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRoute', route => {
      route.bodyLimit ??= route.config?.bodyLimit;
    });
}
