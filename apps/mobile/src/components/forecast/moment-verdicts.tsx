import { computeMomentVerdicts, SUBJECT_NAMES } from '@golden-hour/domain/forecast';
import { formatTime } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { useForecast } from '../../hooks/use-forecast';
import { useVerdictInput } from '../../hooks/use-verdict-input';
import type { PlanningLocation } from '../../store/planning-location';
import { Column } from '../../ui/layout';
import { SectionTitle } from '../../ui/list-section';
import { ForecastCredit } from './forecast-credit';
import { MissingForecast } from './missing-forecast';
import { VerdictCard } from './verdict-card';

type MomentVerdictsProps = { location: PlanningLocation; timeMs: number };

/** The verdict for each subject at `timeMs`, whether or not that is in a light window. */
export function MomentVerdicts({ location, timeMs }: MomentVerdictsProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const forecastState = useForecast(location);
  const { forecast } = forecastState;
  const input = useVerdictInput(location, forecast);
  const verdicts = useMemo(() => computeMomentVerdicts(input, timeMs), [input, timeMs]);

  return (
    <Column gap="sm">
      <SectionTitle>{`Forecast for ${formatTime(timeMs, timeFormat)}`}</SectionTitle>
      {verdicts.map((verdict) => (
        <VerdictCard
          key={verdict.subject}
          title={SUBJECT_NAMES[verdict.subject]}
          verdict={verdict}
        />
      ))}
      {forecast && verdicts.length > 0 ? (
        <ForecastCredit forecast={forecast} />
      ) : (
        <MissingForecast forecastState={forecastState} timeMs={timeMs} />
      )}
    </Column>
  );
}
