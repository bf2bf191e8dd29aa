import { computeWindowVerdicts, SUBJECT_NAMES, SUBJECT_PHASES } from '@golden-hour/domain/forecast';
import { formatDate, formatTimeRange } from '@golden-hour/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { ForecastCredit } from '../../components/forecast/forecast-credit';
import { MissingForecast } from '../../components/forecast/missing-forecast';
import { VerdictCard } from '../../components/forecast/verdict-card';
import { useTimeFormat } from '../../hooks/use-clock';
import type { ForecastState } from '../../hooks/use-forecast';
import { useVerdictInput } from '../../hooks/use-verdict-input';
import type { PlanningLocation } from '../../store/planning-location';
import { ScrollContent } from '../../ui/scroll-content';
import { CloudLayersCard } from './cloud-layers-card';
import { OutdatedForecastNotice } from './outdated-forecast-notice';
import { OutlookCard } from './outlook-card';
import type { WindowSelection } from './use-window-selection';

const CARD_TITLES = { ...SUBJECT_NAMES, city: 'City at blue hour' };

type VerdictSectionProps = {
  location: PlanningLocation;
  forecastState: ForecastState;
  selection: WindowSelection;
};

export function VerdictSection({
  location,
  forecastState,
  selection,
}: VerdictSectionProps): ReactElement {
  const { timeZone } = location;
  const { forecast } = forecastState;
  const { selectedWindow } = selection;
  const timeFormat = useTimeFormat(timeZone);
  const input = useVerdictInput(location, forecast);
  const verdicts = useMemo(
    () => computeWindowVerdicts(input, selectedWindow),
    [input, selectedWindow],
  );
  const [firstVerdict] = verdicts;

  // A new key scrolls to the top, where the verdicts of a pressed outlook row appear.
  const [scrollKey, setScrollKey] = useState(0);
  const selectWindow: WindowSelection['selectWindow'] = (verdictWindow) => {
    selection.selectWindow(verdictWindow);
    setScrollKey(scrollKey + 1);
  };

  return (
    <ScrollContent key={scrollKey}>
      <OutdatedForecastNotice forecastState={forecastState} />
      {verdicts.map((verdict) => (
        <VerdictCard
          key={verdict.subject}
          title={CARD_TITLES[verdict.subject]}
          verdict={verdict}
          timeText={`${formatDate(verdict.interval.startMs, timeZone)}, ${formatTimeRange(verdict.interval, timeFormat)}`}
        />
      ))}
      {firstVerdict ? (
        <CloudLayersCard
          hours={input.hours}
          interval={firstVerdict.interval}
          phase={SUBJECT_PHASES[firstVerdict.subject]}
          timeFormat={timeFormat}
        />
      ) : (
        <MissingForecast forecastState={forecastState} timeMs={selectedWindow.endMs} />
      )}
      {forecast && <ForecastCredit forecast={forecast} />}
      <OutlookCard input={input} selection={{ ...selection, selectWindow }} timeZone={timeZone} />
    </ScrollContent>
  );
}
