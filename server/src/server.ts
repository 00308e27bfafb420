import 'reflect-metadata';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { noop } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Rates } from './access/rates.ts';
import { AppModule } from './app.module.ts';
import { applyBodyLimits } from './platform/http/body-limits.ts';
import { BROWSER_BUILD, serveBrowserApp } from './platform/http/browser-app.ts';
import { securityHeaders, stampTime } from './platform/http/headers.ts';
import { readJsonBodies, schemaPipe } from './platform/http/input.ts';
import { serialiseReply } from './platform/http/json-text.ts';
import { serveOpenApi } from './platform/http/openapi.ts';
import { ProblemFilter } from './platform/http/problem.filter.ts';
import { SocketAdapter } from './platform/http/socket-adapter.ts';
import { LIMITS } from './platform/limits.ts';
import type { Log } from './platform/log.ts';
import {
  PlatformModule,
  type Surroundings,
} from './platform/platform.module.ts';

// The quickest level already shrinks a list several times over, which weak Wi-Fi needs.
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  threshold: 8 * 1024,
  // Up to this size, a stream costs more than compressing in one call does.
  syncThreshold: 128 * 1024,
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

/** Yup checks all input. With no compilers given, Fastify would load Ajv's 200 files at start. */
function refuseJsonSchema(): never {
  throw new Error('A route takes a Yup schema, not a JSON schema.');
}

/** Nest's own messages may quote what a user sent, so they pass through our log. */
function nestLogger(log: Log): LoggerService {
  return {
    log: noop,
    warn: noop,
    error(error: unknown) {
      const { code } = Object(error) as NodeJS.ErrnoException;
      if (String(code).startsWith('WS_ERR_'))
        log.info('frame refused', { code });
      else log.error('framework fault', error);
    },
  };
}

/** The route's pattern is logged, because a real path or query can hold a token. */
function logRequests(fastify: FastifyInstance, log: Log): void {
  fastify.addHook(
    'onResponse',
    ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      log[status < 400 ? 'debug' : 'info']('request', {
        method,
        route: routeOptions.url,
        status,
        ms: Math.round(elapsedTime),
      });
      done();
    },
  );
}

/** The whole server, not yet listening and with its timed jobs not yet started. */
export async function createServer(
  surroundings: Surroundings,
  browserBuild: string = BROWSER_BUILD,
): Promise<NestFastifyApplication> {
  const { settings, clock, log } = surroundings;
  const problems = new ProblemFilter(log);
  const secure = securityHeaders(settings);
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [await PlatformModule.open(surroundings)] },
    new FastifyAdapter({
      bodyLimit: LIMITS.bodyBytes,
      requestTimeout: LIMITS.requestSeconds * 1000,
      connectionTimeout: LIMITS.silenceSeconds * 1000,
      http: {
        maxHeaderSize: LIMITS.headerBytes,
        headersTimeout: LIMITS.headerSeconds * 1000,
      },
      // The database closes last, so whatever still arrives can be served.
      return503OnClosing: false,
      schemaController: {
        compilersFactory: {
          buildValidator: refuseJsonSchema,
          buildSerializer: refuseJsonSchema,
        },
      },
      // Nothing here is Express-style middleware.
      skipMiddie: true,
      trustProxy: settings.trustedProxies,
      // A path that cannot be decoded is answered before any hook runs.
      frameworkErrors: (
        error: Error,
        request: FastifyRequest,
        reply: FastifyReply,
      ) =>
        secure(request, reply, () =>
          problems.reply(error, request, stampTime(reply, clock)),
        ),
    }),
    { logger: nestLogger(log), abortOnError: false },
  );
  app.useGlobalFilters(problems);
  app.useGlobalPipes(schemaPipe);
  app.useWebSocketAdapter(new SocketAdapter(app));

  const fastify = app.getHttpAdapter().getInstance();
  fastify.setReplySerializer(serialiseReply);
  logRequests(fastify, log);
  await fastify.register(compress, COMPRESSION);
  fastify.addHook('onRequest', secure);
  fastify.addHook('onRequest', app.get(Rates).countRequest);
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    stampTime(reply, clock);
    done();
  });
  readJsonBodies(app);
  applyBodyLimits(app);
  await serveBrowserApp(fastify, browserBuild);
  serveOpenApi(app);
  return app.init();
}
