import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { once } from 'es-toolkit';
import type { AnySchema } from 'yup';

export function serveOpenApi(app: NestFastifyApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Santun')
    .setDescription(
      'Lists are `{items, next}`. Errors are `{code, message, fields?}`.',
    )
    .setVersion('1')
    .addBearerAuth()
    .build();
  const describe = once(() =>
    SwaggerModule.createDocument(app, outline, {
      standardSchemaConverter: schema => ({
        schema: convertSchema(schema as AnySchema),
      }),
    }),
  );
  app.getHttpAdapter().getInstance().get('/openapi.json', describe);
}
