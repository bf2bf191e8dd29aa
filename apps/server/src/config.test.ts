import { configSchema, parseEnvironment } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://app:secret@database.example/golden_hour',
  CONTACT_EMAIL: 'operator@example.com',
  PHOTON_URL: 'http://photon.example:2322',
};

const parseConfig = (variables) =>
  parseEnvironment(configSchema, { ...REQUIRED_VARIABLES, ...variables });

it('names every missing variable in one error', () => {
  expect(() => parseEnvironment(configSchema, {})).toThrow(
    /DATABASE_URL.*CONTACT_EMAIL.*PHOTON_URL/s,
  );
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ PORT: '' }).PORT).toBe(3000);
});

it.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://database.example'],
  ['MET_NORWAY_REQUESTS_PER_SECOND', '21'],
  ['TRUST_PROXY', 'sometimes'],
  ['TRUST_PROXY', '1'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

it.each([
  [undefined, false],
  ['true', true],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('reads TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});
