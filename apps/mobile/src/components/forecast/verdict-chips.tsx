import type { LightWindow } from '@golden-hour/domain/astronomy';
import {
  computeWindowVerdicts,
  findEnclosingVerdictWindow,
  SUBJECT_NAMES,
  VERDICT_LABEL_NAMES,
  type Verdict,
} from '@golden-hour/domain/forecast';
import { getMidpointMs } from '@golden-hour/domain/time';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useForecast } from '../../hooks/use-forecast';
import { useVerdictInput } from '../../hooks/use-verdict-input';
import type { PlanningLocation } from '../../store/planning-location';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import {
  formatForecastCredit,
  getMissingForecastCause,
  MISSING_FORECAST_TITLES,
} from './forecast-status';

function VerdictChip({ verdict: { subject, label } }: { verdict: Verdict }): ReactElement {
  return (
    <Chip
      label={`${SUBJECT_NAMES[subject]}: ${VERDICT_LABEL_NAMES[label]}`}
      onPress={() => router.navigate({ pathname: '/forecast', params: { section: 'verdict' } })}
    >
      <Text variant="caption" color={label}>
        {VERDICT_LABEL_NAMES[label]}
      </Text>{' '}
      {SUBJECT_NAMES[subject]}
    </Chip>
  );
}

type VerdictChipsProps = { location: PlanningLocation; lightWindow: LightWindow };

/** The verdicts from `lightWindow` to the end of its morning or evening, for its `HeroCard`. */
export function VerdictChips({ location, lightWindow }: VerdictChipsProps): ReactElement {
  const textStyle = { color: useColors().heroes[lightWindow.phase].text };
  const nowMs = useNowMs();
  const forecastState = useForecast(location);
  const { forecast } = forecastState;
  const input = useVerdictInput(location, forecast);
  const verdicts = useMemo(
    () =>
      computeWindowVerdicts(input, findEnclosingVerdictWindow(input.location, lightWindow)).filter(
        ({ interval }) => interval.endMs > getMidpointMs(lightWindow),
      ),
    [input, lightWindow],
  );

  const [firstVerdict] = verdicts;
  if (!forecast || !firstVerdict) {
    const cause = getMissingForecastCause(forecastState, lightWindow.endMs, nowMs);
    return (
      <Text variant="label" style={textStyle}>
        {MISSING_FORECAST_TITLES[cause]}
      </Text>
    );
  }

  return (
    <Column gap="none">
      <Text variant="label" style={textStyle}>
        {firstVerdict.reasons[0]}
      </Text>
      <Row gap="xs" isWrapping>
        {verdicts.map((verdict) => (
          <VerdictChip key={verdict.subject} verdict={verdict} />
        ))}
      </Row>
      <Text variant="caption" style={textStyle}>
        {firstVerdict.isUncertain && 'Less certain · '}
        {formatForecastCredit(forecast, nowMs)}
      </Text>
    </Column>
  );
}
