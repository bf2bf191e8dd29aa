import { errorResponseSchema, type ErrorResponse } from '@golden-hour/api-contract';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { UpstreamError } from './upstream/upstream-error';

/** Spread into the `response` schemas of each route. */
export const ERROR_RESPONSE_SCHEMAS = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

function createErrorResponse(error: FastifyError, request: FastifyRequest): ErrorResponse {
  const { statusCode = 500, message } = error;
  if (error instanceof UpstreamError) return { statusCode: 503, message };
  if (statusCode === 413)
    return { statusCode, message: `The body exceeds ${request.routeOptions.bodyLimit} bytes` };
  return { statusCode, message: statusCode < 500 ? message : 'Internal server error' };
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const response = createErrorResponse(error, request);
    const { statusCode } = response;
    // The message of a client error can quote the request, so it is not logged.
    if (statusCode < 500) request.log.info({ req: request, statusCode }, 'Request refused');
    else request.log.error({ req: request, statusCode, err: error }, 'Request failed');
    return reply.code(statusCode).send(response);
  });

  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ statusCode: 404, message: 'Unknown route. See /openapi.json' }),
  );
}
