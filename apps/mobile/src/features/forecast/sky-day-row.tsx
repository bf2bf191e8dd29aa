import { LIGHT_PHASE_NAMES, type LightPhase } from '@golden-hour/domain/astronomy';
import type { SkySearchDay } from '@golden-hour/domain/forecast';
import {
  formatIsoDate,
  formatTimeRange,
  type Interval,
  type TimeFormat,
} from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createChartScale } from '../../components/sky-chart/chart-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatMatchingHours } from './sky-search-summary';

const BAR_HEIGHT = 14;
const BAND_GAP = 3;
const BAND_HEIGHT = 6;

const LIGHT_NAMES: Record<LightPhase, string> = { ...LIGHT_PHASE_NAMES, night: 'Darkness' };

/** One line for each phase: "Golden hour 06:52 – 07:44, 19:33 – 20:25" */
function formatLightMatches({ lightMatches }: SkySearchDay, timeFormat: TimeFormat): string[] {
  const phases = new Set(lightMatches.map(({ phase }) => phase));
  return [...phases].map((phase) => {
    const rangeTexts = lightMatches
      .filter((match) => match.phase === phase)
      .map((match) => formatTimeRange(match, timeFormat));
    return `${LIGHT_NAMES[phase]} ${rangeTexts.join(', ')}`;
  });
}

/** The matching hours of `day`, over a band of its light phases. */
function DayStrip({ day, width }: { day: SkySearchDay; width: number }): ReactElement {
  const colors = useColors();
  const { getX } = createChartScale(day.interval, width, []);
  const getBounds = ({ startMs, endMs }: Interval): { x: number; width: number } => ({
    x: getX(startMs),
    width: getX(endMs) - getX(startMs),
  });
  return (
    <Svg width={width} height={BAR_HEIGHT + BAND_GAP + BAND_HEIGHT}>
      <Rect {...getBounds(day.coverage)} height={BAR_HEIGHT} rx={spacing.xs} fill={colors.border} />
      {day.matches.map((match) => (
        <Rect
          key={match.startMs}
          {...getBounds(match)}
          height={BAR_HEIGHT}
          rx={spacing.xs}
          fill={colors.go}
        />
      ))}
      {day.phases.map((phaseInterval) => (
        <Rect
          key={phaseInterval.startMs}
          {...getBounds(phaseInterval)}
          y={BAR_HEIGHT + BAND_GAP}
          height={BAND_HEIGHT}
          fill={colors.phases[phaseInterval.phase]}
        />
      ))}
    </Svg>
  );
}

type SkyDayRowProps = {
  day: SkySearchDay;
  width: number;
  timeFormat: TimeFormat;
  onPress: () => void;
};

export function SkyDayRow({ day, width, timeFormat, onPress }: SkyDayRowProps): ReactElement {
  const hasMatches = day.matches.length > 0;
  const color = hasMatches ? 'text' : 'secondaryText';
  const dateText = formatIsoDate(day.isoDate);
  const hoursText = formatMatchingHours(day, timeFormat).join(' · ') || 'No match';
  const details = formatLightMatches(day, timeFormat).concat(day.isUncertain ? 'Less certain' : []);

  return (
    <Touchable aria-label={[dateText, hoursText, ...details].join(', ')} onPress={onPress}>
      <Column gap="xs" style={styles.row}>
        <Row isSpread isWrapping>
          <Text variant="label" color={color}>
            {dateText}
          </Text>
          <Text color={color}>{hoursText}</Text>
        </Row>
        {hasMatches && <DayStrip day={day} width={width} />}
        {details.length > 0 && (
          <Row gap="none" isWrapping style={styles.details}>
            {details.map((detail) => (
              <Text key={detail} variant="caption" color="secondaryText">
                {detail}
              </Text>
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  details: { columnGap: spacing.md },
});
