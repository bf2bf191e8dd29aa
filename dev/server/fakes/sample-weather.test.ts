import { DEFAULT_TREATMENTS } from '@golden-hour/api-contract';
import {
  computeWindowVerdicts,
  findVerdictWindows,
  getForecastInterval,
  listForecastDays,
  searchSky,
  SKY_TYPES,
  VERDICT_SUBJECTS,
} from '@golden-hour/domain/forecast';
import { createSampleForecast } from './sample-weather';

const location = { lat: 51.5, lon: -0.12, timeZone: 'Europe/London' };
const nowMs = Date.parse('2027-04-09T17:51:00Z');
const { hours } = createSampleForecast(location, nowMs);

it('starts today', () => {
  expect(hours[0].time).toBe('2027-04-09T00:00:00.000Z');
});

it.each(SKY_TYPES)('includes the sky type %s', (skyType) => {
  const days = searchSky(listForecastDays(location, hours, nowMs), hours, skyType);

  expect(days.flatMap((day) => day.matches)).not.toEqual([]);
});

it.each(VERDICT_SUBJECTS)('includes every verdict for %s', (subject) => {
  const input = { location, hours, weights: DEFAULT_TREATMENTS.verdictWeights, units: 'metric' };

  const labels = findVerdictWindows(location, getForecastInterval(hours))
    .flatMap((verdictWindow) => computeWindowVerdicts(input, verdictWindow))
    .filter((verdict) => verdict.subject === subject)
    .map((verdict) => verdict.label);

  expect(new Set(labels)).toEqual(new Set(['go', 'maybe', 'skip']));
});

it('differs 20 km away', () => {
  expect(createSampleForecast({ ...location, lat: 51.7 }, nowMs).hours).not.toEqual(hours);
});
