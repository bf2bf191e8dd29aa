import {
  findLightPhases,
  findRidgeShadowIntervals,
  sampleBodyPositions,
} from '@golden-hour/domain/astronomy';
import { MINUTE_MS, type Interval } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { createChartScale, PLOT_HEIGHT } from '../../components/sky-chart/chart-scale';
import { HourAxis } from '../../components/sky-chart/hour-axis';
import { SkyChart } from '../../components/sky-chart/sky-chart';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { Card } from '../../ui/card';
import { useColors } from '../../ui/theme';
import { useLayoutWidth } from '../../ui/use-layout-width';
import { TimelineCursor } from './timeline-cursor';

const CURVE_STEP_MS = 15 * MINUTE_MS;

type TimelineCardProps = {
  location: PlanningLocation;
  day: Interval;
  focusMs: number;
  isLive: boolean;
};

export function TimelineCard({ location, day, focusMs, isLive }: TimelineCardProps): ReactElement {
  const colors = useColors();
  const timeFormat = useTimeFormat(location.timeZone);
  const { width, onLayout } = useLayoutWidth();
  const { phases, ridgeShadows, sunPositions, moonPositions } = useMemo(
    () => ({
      phases: findLightPhases(location, day),
      ridgeShadows: findRidgeShadowIntervals('sun', location, day, location.horizonPoints),
      sunPositions: sampleBodyPositions('sun', location, day, CURVE_STEP_MS),
      moonPositions: sampleBodyPositions('moon', location, day, CURVE_STEP_MS),
    }),
    [location, day],
  );
  const altitudesDeg = [...sunPositions, ...moonPositions].map(({ altitudeDeg }) => altitudeDeg);
  const scale = createChartScale(day, width, altitudesDeg);
  const curves = [
    { name: 'moon', positions: moonPositions, color: colors.moon, isDashed: true },
    { name: 'sun', positions: sunPositions, color: colors.sun },
  ];

  return (
    <Card>
      <View onLayout={onLayout}>
        <TimelineCursor
          location={location}
          scale={scale}
          ridgeShadows={ridgeShadows}
          focusMs={focusMs}
          isLive={isLive}
        >
          <SkyChart scale={scale} curves={curves} phases={phases}>
            {ridgeShadows.map(({ startMs, endMs }) => (
              <Rect
                key={startMs}
                x={scale.getX(startMs)}
                width={scale.getX(endMs) - scale.getX(startMs)}
                height={PLOT_HEIGHT}
                fill={colors.border}
              />
            ))}
          </SkyChart>
          <HourAxis scale={scale} timeFormat={timeFormat} stepHours={6} />
        </TimelineCursor>
      </View>
    </Card>
  );
}
