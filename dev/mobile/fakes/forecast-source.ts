import { createSampleForecast, SAMPLE_SKIES } from '@golden-hour/dev-server/fakes/sample-weather';
import type { Clock } from '@golden-hour/mobile/src/services/clock';
import type { ForecastSource } from '@golden-hour/mobile/src/services/forecast-source';
import type { LaunchOptions } from '../launch-options';
import type { FakeConnectivity } from './connectivity';

export function createFakeForecastSource(
  { weather }: LaunchOptions,
  clock: Clock,
  { createResult }: FakeConnectivity,
): ForecastSource {
  const fixedSky = weather && SAMPLE_SKIES[weather];
  return {
    fetchForecast: (location) =>
      createResult(() => {
        const forecast = createSampleForecast(location, clock.getNowMs(), fixedSky);
        const lastModified = new Date(forecast.updatedAt).toUTCString();
        return { forecast, lastModified, expiresAtMs: null };
      }),
  };
}
