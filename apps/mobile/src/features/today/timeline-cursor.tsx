import {
  formatSunPosition,
  getBodyPosition,
  getLightPhase,
  getLightPhaseAt,
  LIGHT_PHASE_NAMES,
} from '@golden-hour/domain/astronomy';
import { clampValue, formatAltitude, formatAzimuth } from '@golden-hour/domain/geo';
import {
  containsTime,
  formatTime,
  MINUTE_MS,
  roundToMinute,
  type Interval,
} from '@golden-hour/domain/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAND_HEIGHT, PLOT_HEIGHT, type ChartScale } from '../../components/sky-chart/chart-scale';
import { useTimeFormat } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import type { PlanningLocation } from '../../store/planning-location';
import { TextButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Scrubber } from '../../ui/scrubber';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { openMoment } from './open-moment';

const ACCESSIBILITY_STEP_MS = 10 * MINUTE_MS;
const DISC_SIZE = 18;

type TimelineCursorProps = {
  location: PlanningLocation;
  scale: ChartScale;
  ridgeShadows: Interval[];
  /** Where the cursor is until the user moves it. */
  focusMs: number;
  isLive: boolean;
  /** The chart. The parent creates it, so moving the cursor does not render it again. */
  children: ReactNode;
};

export function TimelineCursor({
  location,
  scale,
  ridgeShadows,
  focusMs,
  isLive,
  children,
}: TimelineCursorProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const timeFormat = useTimeFormat(location.timeZone);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  const timeMs = draggedMs ?? focusMs;
  const sun = getBodyPosition('sun', location, timeMs);
  const moon = getBodyPosition('moon', location, timeMs);
  const phase = getLightPhase(sun.geometricAltitudeDeg);
  const isBehindRidge = ridgeShadows.some((shadow) => containsTime(shadow, timeMs));
  const timeText = formatTime(timeMs, timeFormat);
  const sunText = formatSunPosition(sun);
  const phaseText = LIGHT_PHASE_NAMES[phase] + (isBehindRidge ? ' · behind the ridge' : '');

  function moveCursor(targetMs: number): void {
    const nextMs = clampValue(
      roundToMinute(targetMs),
      scale.interval.startMs,
      scale.interval.endMs - MINUTE_MS,
    );
    if (getLightPhaseAt(location, nextMs) !== phase) haptics.playTick();
    setDraggedMs(nextMs);
  }

  return (
    <>
      <Row isSpread isWrapping style={styles.readout}>
        <Text variant="heading">{timeText}</Text>
        <Text color="secondaryText">{sunText}</Text>
      </Row>
      <Scrubber
        label="Time of day"
        valueText={`${timeText}, ${phaseText}, ${sunText}`}
        onScrub={(x) => moveCursor(scale.getTimeMs(x))}
        onStep={(direction) => moveCursor(timeMs + direction * ACCESSIBILITY_STEP_MS)}
      >
        {children}
        <View style={[styles.line, { left: scale.getX(timeMs), backgroundColor: colors.text }]}>
          <View
            style={[
              styles.disc,
              {
                top: scale.getY(sun.altitudeDeg),
                backgroundColor: colors.sun,
                borderColor: colors.surface,
              },
            ]}
          />
        </View>
      </Scrubber>
      <Row isSpread style={styles.footer}>
        <Touchable
          aria-label={`About the light at ${timeText}`}
          onPress={() => openMoment(timeMs)}
          style={styles.phase}
        >
          <Row gap="xs">
            <Text variant="label">{phaseText}</Text>
            <Icon glyph={ChevronRight} size={16} />
          </Row>
        </Touchable>
        {isLive && draggedMs !== null ? (
          <TextButton label="Back to now" onPress={() => setDraggedMs(null)} />
        ) : (
          <Text variant="caption" color="secondaryText">
            - - Moon {formatAltitude(moon.altitudeDeg, 0)} · {formatAzimuth(moon.azimuthDeg)}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { marginBottom: spacing.sm, rowGap: 0 },
  line: {
    position: 'absolute',
    width: 2,
    height: PLOT_HEIGHT + BAND_HEIGHT + spacing.xs,
    marginLeft: -1,
    alignItems: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginTop: -DISC_SIZE / 2,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
  },
  footer: { marginBottom: -spacing.md },
  phase: { flexShrink: 1 },
});
