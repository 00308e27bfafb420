import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const BROWSER_BUILD = fileURLToPath(
  new URL('../../../../app/dist', import.meta.url),
);

export async function serveBrowserApp(
  fastify: FastifyInstance,
  folder: string,
): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
  });
  for (const path of ['/', '/app'])
    fastify.get(path, (_request, reply) => reply.redirect('/app/'));

  fastify.get<{ Params: { '*': string } }>(
    '/app/*',
    ({ params: { '*': path } }, reply) => {
      // Built assets carry a hash in their name. A path with no file name is a screen.
      if (path.startsWith('assets/'))
        return reply.sendFile(path, { immutable: true, maxAge: '1y' });
      return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html');
    },
  );
}
