import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { ApiError } from './api-error';
import { handleError, handleNotFound, MAX_BODY_BYTES } from './error-handler';
import { createSecurityHeadersHook } from './security-headers';

const REQUEST_TIMEOUT_MS = 30_000;

/** Per-client counters must not end up in replies that a shared cache stores. */
const NO_COUNTER_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

type HttpSettings = Pick<Settings, 'rateLimitPerMinute' | 'trustedProxies'>;

function createFastify({ trustedProxies }: HttpSettings, logger: Logger) {
  // Below the error level, Fastify's own records quote URLs and IP addresses.
  const frameworkLogger: FastifyBaseLogger = logger.child(
    {},
    { level: logger.level === 'silent' ? 'silent' : 'error' },
  );
  return Fastify({
    loggerInstance: frameworkLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
}

export type HttpServer = ReturnType<typeof createFastify>;

/** Creates a server without routes: validation, errors, headers, rate limit and request log. */
export async function createHttpServer(
  settings: HttpSettings,
  logger: Logger,
): Promise<HttpServer> {
  const app = createFastify(settings, logger);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.removeContentTypeParser('text/plain');

  app.addHook('onRequest', createSecurityHeadersHook());
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    logger.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });

  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: 86_400,
  });
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: 60_000,
    addHeaders: NO_COUNTER_HEADERS,
    addHeadersOnExceeding: NO_COUNTER_HEADERS,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(429, { code: 'rate_limited', message: `Over ${max} requests a minute.` }),
  });
  return app;
}
