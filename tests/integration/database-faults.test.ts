import { setUpDatabaseProxy } from '@golden-hour/dev-server/testing/database-proxy';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { createHttpServices } from '@golden-hour/mobile/src/adapters/http-services';
import { createDatabase } from '@golden-hour/server/src/database/database';

const CLIENT_COUNT = 10;
const REQUESTS_PER_CLIENT = 30;
const REQUESTS_PER_DISCONNECT = 25;
const MAX_ATTEMPT_COUNT = 20;

const context = setUpTestApps();

/** Starts an instance with a pool of its own and the production timeouts. */
async function startInstance(databaseUrl = context.databaseUrl) {
  const database = createDatabase(databaseUrl);
  const { app } = await context.createApp({ database, RATE_LIMIT_PER_MINUTE: 100_000 });
  app.addHook('onClose', () => database.destroy());
  return createHttpServices(await app.listen({ host: '127.0.0.1', port: 0 }));
}

/** Calls `sendRequest` from concurrent clients, which also drop the connections of the others. */
async function runLoad(sendRequest) {
  const instances = await Promise.all([startInstance(), startInstance()]);
  const results = [];
  let nextIndex = 0;
  async function runClient() {
    while (nextIndex < CLIENT_COUNT * REQUESTS_PER_CLIENT) {
      const index = nextIndex++;
      if (index % REQUESTS_PER_DISCONNECT === 0) await context.dropConnections();
      results.push(await sendRequest(instances, index));
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return results;
}

/** Like the app, sends an event again until it is acknowledged. Returns each attempt's status. */
async function deliverEvent(instances, index) {
  const event = {
    id: `event-00${index}`,
    name: 'paywall_shown',
    occurredAt: '2027-04-09T17:51:00Z',
  };
  const statuses = [];
  while (statuses.at(-1) !== 'ok' && statuses.length < MAX_ATTEMPT_COUNT) {
    const { eventSink } = instances[(index + statuses.length) % instances.length];
    statuses.push((await eventSink.sendEvents({ installId: 'install-1', events: [event] })).status);
  }
  return statuses;
}

/** Both instances are asked for each location, so that they write the same cache row. */
async function fetchForecastStatus(instances, index) {
  const location = { lat: 46, lon: Math.floor(index / 2) };
  return (await instances[index % 2].forecastSource.fetchForecast(location, null)).status;
}

describe('two instances under load, while the database drops their connections', () => {
  it('store every event once', async () => {
    await runLoad(deliverEvent);

    expect(await context.database.selectFrom('events').select('id').execute()).toHaveLength(300);
  });

  // A request without a response has the status `unreachable`.
  it('answer the event requests that they cannot store with an error', async () => {
    const statuses = await runLoad(deliverEvent);

    expect(statuses.flat()).not.toContain('unreachable');
  });

  it('serve every forecast', async () => {
    expect(await runLoad(fetchForecastStatus)).toEqual(Array(300).fill('ok'));
  });
});

describe('an instance whose connections stop answering', () => {
  const proxy = setUpDatabaseProxy(context);

  it('reconnects after one failed request', async () => {
    const instance = await startInstance(proxy.databaseUrl);
    proxy.stallConnections();

    expect(await deliverEvent([instance], 0)).toEqual(['failed', 'ok']);
  });
});
