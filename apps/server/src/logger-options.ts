import type { FastifyServerOptions } from 'fastify';

export type LogStream = { write: (line: string) => void };

/**
 * Logs only listed fields. The default serializers would write a request's query string and client
 * address, and the row values in the `detail` of a PostgreSQL error.
 */
export function createLoggerOptions(
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
