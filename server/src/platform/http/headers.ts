import { SERVER_TIME_HEADER } from '@santun/domain/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../clock.ts';
import type { Settings } from '../settings.ts';

export function addHeaders(
  fastify: FastifyInstance,
  { sentryDsn }: Settings,
  clock: Clock,
): void {
  // Fastify's plugin for Helmet would build this again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        'connect-src': [
          "'self'",
          'blob:',
          ...(sentryDsn ? [new URL(sentryDsn).origin] : []),
        ],
        'img-src': ["'self'", 'data:', 'blob:'],
        // An office computer may serve its own network over plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, error => done(error as Error | undefined));
  });
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done();
  });
}
