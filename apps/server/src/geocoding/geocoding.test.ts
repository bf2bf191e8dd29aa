import {
  createResponder,
  FAULTS,
  setUpMockServer,
} from '@golden-hour/dev-server/testing/mock-server';
import { setUpTestApps } from '@golden-hour/dev-server/testing/test-app';
import { UpstreamError } from '../upstream/upstream-error';
import { createPhotonProvider } from './photon-provider';

describe('the Photon provider', () => {
  const mock = setUpMockServer();
  const PARIS = { name: 'Paris', city: 'Paris', state: 'Île-de-France', country: 'France' };

  const searchLocations = (queryText, timeoutMs = 60_000) =>
    createPhotonProvider({ baseUrl: mock.baseUrl, userAgent: 'Test', timeoutMs }).searchLocations(
      queryText,
    );

  function setFeatures(propertiesList) {
    const geometry = { coordinates: [2.35, 48.85] };
    const features = propertiesList.map((properties) => ({ geometry, properties }));
    mock.handleRequest = createResponder(200, { features });
  }

  it('escapes the search text', async () => {
    setFeatures([]);

    await searchLocations('Å & limit=99#');

    expect(mock.requests[0].url).toBe('/api?q=%C3%85+%26+limit%3D99%23&limit=8&lang=en');
  });

  it.each([
    [
      'a town',
      [PARIS],
      [{ name: 'Paris', region: 'Île-de-France, France', lat: 48.85, lon: 2.35 }],
    ],
    [
      'an address',
      [{ housenumber: '10', street: 'Rue Cler', city: 'Paris' }],
      [{ name: '10 Rue Cler', region: 'Paris' }],
    ],
    ['duplicates', [PARIS, PARIS], [{ name: 'Paris' }]],
    ['a feature without any name', [{}], []],
  ])('converts %s', async (_case, propertiesList, expected) => {
    setFeatures(propertiesList);

    expect((await searchLocations('Paris')).results).toMatchObject(expected);
  });

  it.each([
    ['status 304', createResponder(304)],
    ['status 403', createResponder(403)],
    ['status 429', createResponder(429)],
    ['status 500', createResponder(500)],
    ['an empty body', createResponder(200)],
    ['a truncated body', FAULTS.truncatedBody],
  ])('rejects for %s', async (_case, handleRequest) => {
    mock.handleRequest = handleRequest;

    await expect(searchLocations('Paris')).rejects.toThrow(UpstreamError);
  });

  it('times out without a response', async () => {
    mock.handleRequest = FAULTS.noResponse;

    await expect(searchLocations('Paris', 50)).rejects.toThrow(
      'Photon did not answer within 50 ms',
    );
  });
});

describe('GET /api/geocode', () => {
  const context = setUpTestApps();

  it.each(['', 'q=', 'q=%20', 'q=a%00', `q=${'a'.repeat(201)}`])(
    'rejects query %#',
    async (query) => {
      const { app } = await context.createApp();

      expect((await app.inject(`/api/geocode?${query}`)).statusCode).toBe(400);
    },
  );

  it.each(['new+york', '+New++York'])(
    'answers %s from the search that another instance cached',
    async (queryText) => {
      await (await context.createApp()).app.inject('/api/geocode?q=New+York');
      const { app, searchLocations } = await context.createApp();
      searchLocations.mockRejectedValue(new UpstreamError('Provider failed'));

      const response = await app.inject(`/api/geocode?q=${queryText}`);

      expect(response.json().results).toMatchObject([{ name: 'New York' }]);
    },
  );

  it('coalesces concurrent searches', async () => {
    const { app, searchLocations } = await context.createApp();

    await Promise.all([1, 2, 3].map(() => app.inject('/api/geocode?q=Oslo')));

    expect(searchLocations).toHaveBeenCalledTimes(1);
  });

  it('answers 503 when the provider fails', async () => {
    const { app, searchLocations } = await context.createApp();
    searchLocations.mockRejectedValue(new UpstreamError('Provider failed'));

    expect((await app.inject('/api/geocode?q=Oslo')).statusCode).toBe(503);
  });
});
