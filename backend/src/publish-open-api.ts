import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

/** Serves `/openapi.json`: each route, its input, and who may call it. */
export function publishOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Homebell')
    .setVersion('1')
    .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
    .addGlobalResponse({ status: '4XX', description: '`{error: {code, message}}`' })
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
