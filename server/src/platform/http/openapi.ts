import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type * as Swagger from '@nestjs/swagger';
import { once } from 'es-toolkit';
import type { AnySchema } from 'yup';

const undescribed: ((swagger: typeof Swagger) => void)[] = [];

/** Applies Swagger's decorators when the document is first asked for, since Swagger is slow to load. */
export function Described(
  decorators: (swagger: typeof Swagger) => MethodDecorator[],
): MethodDecorator {
  return (...method) =>
    void undescribed.push(swagger => {
      for (const decorate of decorators(swagger)) decorate(...method);
    });
}

async function describe(
  app: NestFastifyApplication,
): Promise<Swagger.OpenAPIObject> {
  const swagger = await import('@nestjs/swagger');
  const { convertSchema } = await import('@sodaru/yup-to-json-schema');
  for (const apply of undescribed.splice(0)) apply(swagger);
  const outline = new swagger.DocumentBuilder()
    .setTitle('Santun')
    .setDescription(
      'Lists are `{items, next}`. Errors are `{code, message, fields?}`.',
    )
    .setVersion('1')
    .addBearerAuth()
    .build();
  return swagger.SwaggerModule.createDocument(app, outline, {
    standardSchemaConverter: schema => ({
      schema: convertSchema(schema as AnySchema),
    }),
  });
}

export function serveOpenApi(app: NestFastifyApplication): void {
  const document = once(() => describe(app));
  app.getHttpAdapter().getInstance().get('/openapi.json', document);
}
