import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { HttpServer } from '../http/http-server';
import { prepareJsonBody, sendPreparedBody, type PreparedBody } from '../http/prepared-body';

export async function registerOpenApiRoute(app: HttpServer): Promise<void> {
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Dove va API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  let body: Promise<PreparedBody> | undefined;
  app.get('/openapi.json', { schema: { hide: true } }, async (_request, reply) => {
    body ??= prepareJsonBody(app.swagger());
    return sendPreparedBody(reply, await body, 'public, no-cache');
  });
}
