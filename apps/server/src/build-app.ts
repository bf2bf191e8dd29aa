import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@golden-hour/domain/time';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { HttpConfig } from './config';
import { scheduleCacheCleanup } from './database/cache-cleanup';
import type { Database } from './database/database';
import { registerErrorHandlers } from './error-handlers';
import { registerEventsRoute } from './events/events-route';
import type { ForecastProvider } from './forecast/forecast-provider';
import { registerForecastRoute } from './forecast/forecast-route';
import { registerGeocodeRoute } from './geocoding/geocode-route';
import type { GeocodingProvider } from './geocoding/geocoding-provider';
import { registerHealthRoute } from './health-route';
import { createLoggerOptions, type LogStream } from './logger-options';
import { registerHorizonRoute } from './terrain/horizon-route';
import type { TerrainProvider } from './terrain/terrain-provider';
import { registerTreatmentsRoute } from './treatments/treatments-route';

/** A full batch of events takes at most 8 KB. */
const BODY_LIMIT_BYTES = 16_384;
const REQUEST_TIMEOUT_MS = 10_000;

export type Providers = {
  forecast: ForecastProvider;
  geocoding: GeocodingProvider;
  terrain: TerrainProvider;
};

type AppOptions = {
  config: HttpConfig;
  database: Database;
  providers: Providers;
  /** Defaults to standard output. */
  logStream?: LogStream;
};

export async function buildApp({
  config,
  database,
  providers,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(config.LOG_LEVEL, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    // Without request logging, a logger per request is only a cost.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);

  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // Despite its name, this option is for responses within the limit. The app reads none of these.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Golden Hour Planner', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });

  registerForecastRoute(app, database, providers.forecast);
  registerGeocodeRoute(app, database, providers.geocoding);
  registerHorizonRoute(app, database, providers.terrain, config.HORIZON_RATE_LIMIT_PER_MINUTE);
  registerTreatmentsRoute(app, database);
  registerEventsRoute(app, database);
  registerHealthRoute(app, database);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  scheduleCacheCleanup(app, database);
  // Closing ends only idle connections. A busy one would stay open for 72 s after its response.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  return app;
}
