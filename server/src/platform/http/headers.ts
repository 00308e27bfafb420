import helmet from '@fastify/helmet';
import { SERVER_TIME_HEADER } from '@santun/domain/core';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock.ts';
import type { Settings } from '../settings.ts';

export async function addHeaders(
  fastify: FastifyInstance,
  { sentryDsn }: Settings,
  clock: Clock,
): Promise<void> {
  await fastify.register(helmet, {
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
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done();
  });
}
