import {
  findLightPhases,
  findVisibleIntervals,
  MIN_CORE_ALTITUDE_DEG,
  sampleBodyPositions,
} from '@golden-hour/domain/astronomy';
import { HOUR_MS, invertIntervals, MINUTE_MS, type Interval } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect } from 'react-native-svg';
import { createChartScale, PLOT_HEIGHT } from '../../components/sky-chart/chart-scale';
import { HourAxis } from '../../components/sky-chart/hour-axis';
import { SkyChart } from '../../components/sky-chart/sky-chart';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useLayoutWidth } from '../../ui/use-layout-width';

const CURVE_STEP_MS = 15 * MINUTE_MS;
/** Keeps a low core looking low when nothing else is in the sky. */
const MIN_TOP_ALTITUDE_DEG = 30;
/** A longer chart has room for a label only every six hours. */
const MAX_DENSE_AXIS_MS = 14 * HOUR_MS;

/** Returns the whole hours from sunset to sunrise, or all of `night` when the sun does not set. */
function getChartInterval(location: PlanningLocation, night: Interval): Interval {
  const sunDownIntervals = invertIntervals(findVisibleIntervals('sun', location, night), night);
  const eveningMs = (sunDownIntervals.at(0) ?? night).startMs - night.startMs;
  const morningMs = night.endMs - (sunDownIntervals.at(-1) ?? night).endMs;
  return {
    startMs: night.startMs + Math.floor(eveningMs / HOUR_MS) * HOUR_MS,
    endMs: night.endMs - Math.floor(morningMs / HOUR_MS) * HOUR_MS,
  };
}

export type NightChartProps = { location: PlanningLocation; night: Interval; windows: Interval[] };

/** The heights of the moon and the core over the twilight band. Milky Way windows are shaded. */
export function NightChart({ location, night, windows }: NightChartProps): ReactElement {
  const colors = useColors();
  const timeFormat = useTimeFormat(location.timeZone);
  const { width, onLayout } = useLayoutWidth();
  const { interval, phases, moonPositions, corePositions } = useMemo(() => {
    const chartInterval = getChartInterval(location, night);
    return {
      interval: chartInterval,
      phases: findLightPhases(location, chartInterval),
      moonPositions: sampleBodyPositions('moon', location, chartInterval, CURVE_STEP_MS),
      corePositions: sampleBodyPositions('galacticCore', location, chartInterval, CURVE_STEP_MS),
    };
  }, [location, night]);
  const altitudesDeg = [...moonPositions, ...corePositions].map(({ altitudeDeg }) => altitudeDeg);
  const scale = createChartScale(interval, width, [
    Math.max(MIN_TOP_ALTITUDE_DEG, ...altitudesDeg),
  ]);
  const thresholdY = scale.getY(MIN_CORE_ALTITUDE_DEG);
  const curves = [
    { name: 'moon', positions: moonPositions, color: colors.moon, isDashed: true },
    { name: 'core', positions: corePositions, color: colors.milkyWay },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label="Heights of the moon and the Milky Way core through the night"
      onLayout={onLayout}
    >
      <SkyChart scale={scale} curves={curves} phases={phases}>
        {windows.map(({ startMs, endMs }) => (
          <Rect
            key={startMs}
            fill={colors.milkyWay}
            opacity={0.18}
            x={scale.getX(startMs)}
            height={PLOT_HEIGHT}
            width={scale.getX(endMs) - scale.getX(startMs)}
          />
        ))}
        <Line
          x2={width}
          y1={thresholdY}
          y2={thresholdY}
          stroke={colors.border}
          strokeDasharray="2 4"
        />
      </SkyChart>
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1}
        style={[styles.thresholdLabel, { top: thresholdY }]}
      >
        {MIN_CORE_ALTITUDE_DEG}°
      </Text>
      <HourAxis
        scale={scale}
        timeFormat={timeFormat}
        stepHours={interval.endMs - interval.startMs > MAX_DENSE_AXIS_MS ? 6 : 3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thresholdLabel: { position: 'absolute', right: 0, marginTop: -spacing.lg },
});
