import { listForecastDays, searchSky, SKY_TYPES, type SkyType } from '@golden-hour/domain/forecast';
import { HOUR_MS } from '@golden-hour/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { ForecastCredit } from '../../components/forecast/forecast-credit';
import { MissingForecast } from '../../components/forecast/missing-forecast';
import { useNowMs, useTimeFormat } from '../../hooks/use-clock';
import type { ForecastState } from '../../hooks/use-forecast';
import type { PlanningLocation } from '../../store/planning-location';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl } from '../../ui/segmented-control';
import { OutdatedForecastNotice } from './outdated-forecast-notice';
import { SkySearchResults } from './sky-search-results';
import { SKY_TYPE_TEXTS } from './sky-search-summary';

const SKY_TYPE_OPTIONS = SKY_TYPES.map((value) => ({ value, label: SKY_TYPE_TEXTS[value].label }));

type SkySearchSectionProps = { location: PlanningLocation; forecastState: ForecastState };

export function SkySearchSection({ location, forecastState }: SkySearchSectionProps): ReactElement {
  const { forecast } = forecastState;
  const [skyType, setSkyType] = useState<SkyType>('clear');
  const timeFormat = useTimeFormat(location.timeZone);
  const hourStartMs = useNowMs(HOUR_MS);
  const days = useMemo(
    () => (forecast ? listForecastDays(location, forecast.hours, hourStartMs) : []),
    [location, forecast, hourStartMs],
  );

  return (
    <ScrollContent>
      <SegmentedControl
        label="Sky type"
        options={SKY_TYPE_OPTIONS}
        value={skyType}
        onChange={setSkyType}
      />
      {forecast && days.length > 0 ? (
        <>
          <OutdatedForecastNotice forecastState={forecastState} />
          <SkySearchResults
            days={searchSky(days, forecast.hours, skyType)}
            skyType={skyType}
            timeFormat={timeFormat}
          />
          <ForecastCredit forecast={forecast} />
        </>
      ) : (
        <MissingForecast forecastState={forecastState} timeMs={hourStartMs + HOUR_MS} />
      )}
    </ScrollContent>
  );
}
