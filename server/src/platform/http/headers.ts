import { SERVER_TIME_HEADER } from '@santun/domain/core';
import type {
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
} from 'fastify';
import helmet from 'helmet';
import type { Clock } from '../clock.ts';
import type { Settings } from '../settings.ts';

type Step = (
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
) => void;

/** Set first, so that a route can replace any of them. */
export function securityHeaders({ sentryDsn }: Settings): Step {
  // Fastify's plugin for Helmet would build this again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        'connect-src': [
          "'self'",
          'blob:',
          ...(sentryDsn ? [new URL(sentryDsn).origin] : []),
        ],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        // An office computer may serve its own network over plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
  });
  return (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    secure(request.raw, reply.raw, error => done(error as Error | undefined));
  };
}

/** Set last, since a phone corrects its clock by it. */
export function stampTime(reply: FastifyReply, clock: Clock): FastifyReply {
  return reply.header(SERVER_TIME_HEADER, clock.now());
}
