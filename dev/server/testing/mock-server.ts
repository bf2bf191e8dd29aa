import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** Returns a handler that answers with `body`, as JSON unless it is a string. */
export function createResponder(statusCode, body = '', headers = {}) {
  return (response) =>
    response
      .writeHead(statusCode, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Handlers for the ways in which a connection fails. */
export const FAULTS = {
  noResponse: () => undefined,
  stalledBody: (response) => response.writeHead(200).write('{'),
  truncatedBody: (response) =>
    response.writeHead(200, { 'content-length': 100 }).write('{', () => response.destroy()),
};

/** Runs an HTTP server on loopback during each test. Assign `handleRequest` to set its answer. */
export function setUpMockServer() {
  const mock = { baseUrl: '', requests: [], handleRequest: null };
  let server;

  beforeEach(async () => {
    server = createServer(async (request, response) => {
      mock.requests.push({
        url: request.url,
        headers: request.headers,
        body: await readText(request),
      });
      mock.handleRequest(response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    mock.baseUrl = `http://127.0.0.1:${server.address().port}`;
    mock.requests = [];
    mock.handleRequest = createResponder(500);
  });
  afterEach(() => {
    server.close().closeAllConnections();
  });

  return mock;
}
