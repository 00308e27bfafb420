import { subscribe } from 'node:diagnostics_channel';
import { ok } from '../../server/test/index.ts';

/** Call before the server starts. The result lists what its router was given, with what OpenAPI says of each. */
export function watchRouter() {
  const routes = [];
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method: methods, url }) => {
      const path = url.replace(/:(\w+)(\(.*\))?/g, '{$1}');
      for (const method of [methods].flat())
        if (method !== 'HEAD') routes.push({ method, path });
    }),
  );

  return async server => {
    const { paths } = await ok(server.anonymous.get('/openapi.json'));
    return routes.map(({ method, path }) => {
      const operation = paths[path]?.[method.toLowerCase()] ?? {};
      const content = operation.requestBody?.content ?? {};
      return {
        name: `${method} ${path}`,
        method,
        path,
        access: operation['x-access'],
        roles: operation['x-roles'],
        query: (operation.parameters ?? []).filter(
          field => field.in === 'query',
        ),
        body: content['application/json']?.schema,
        takesFile: 'multipart/form-data' in content,
      };
    });
  };
}
