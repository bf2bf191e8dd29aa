import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';

const context = setUpTestApps();
const EVENT = { id: 'event-001', name: 'paywall_shown', occurredAt: '2027-04-09T17:51:00Z' };

async function postEvents(events, fields) {
  const { app } = await context.createApp();
  return app.inject({
    method: 'POST',
    url: '/api/events',
    body: { installId: 'install-1', events, ...fields },
  });
}

it('stores an event with the treatment of its installation', async () => {
  await context.database
    .insertInto('treatments')
    .values({ name: 'short', allocation: 1 })
    .execute();

  await postEvents([EVENT]);

  expect(await context.database.selectFrom('events').selectAll().execute()).toMatchObject([
    {
      id: 'event-001',
      name: 'paywall_shown',
      install_id: 'install-1',
      treatment_name: 'short',
      occurred_at: new Date('2027-04-09T17:51:00Z'),
    },
  ]);
});

it('ignores an event that was already sent', async () => {
  await postEvents([EVENT]);

  const response = await postEvents([EVENT, { ...EVENT, id: 'event-002' }]);

  expect(response.json()).toEqual({ storedCount: 1 });
});

it('ignores an event that a batch repeats', async () => {
  expect((await postEvents([EVENT, EVENT])).json()).toEqual({ storedCount: 1 });
});

it.each([
  ['a location in an event', [{ ...EVENT, lat: 51.5 }], {}],
  ['a location beside the events', [EVENT], { lat: 51.5 }],
  ['a location as the install id', [EVENT], { installId: '51.5074,-0.1278' }],
  ['an unknown event name', [{ ...EVENT, name: 'spot_saved' }], {}],
  ['a time before 1970', [{ ...EVENT, occurredAt: '0000-01-01T00:00:00Z' }], {}],
  ['no events', [], {}],
  ['51 events', Array(51).fill(EVENT), {}],
])('rejects %s', async (_case, events, fields) => {
  expect((await postEvents(events, fields)).statusCode).toBe(400);
});
