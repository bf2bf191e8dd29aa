import { clampValue } from '@golden-hour/domain/geo';
import {
  formatHour,
  formatIsoTime,
  HOUR_MS,
  listSampleTimes,
  type TimeFormat,
} from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import type { ChartScale } from './chart-scale';

const LABEL_WIDTH = 48;

type HourAxisProps = { scale: ChartScale; timeFormat: TimeFormat; stepHours: number };

function getLabelStyle(x: number, width: number): TextStyle {
  const centeredLeft = x - LABEL_WIDTH / 2;
  const left = clampValue(centeredLeft, 0, width - LABEL_WIDTH);
  if (left === centeredLeft) return { left, textAlign: 'center' };
  return { left, textAlign: left === 0 ? 'left' : 'right' };
}

/** Labels the clock hours that `stepHours` divides. The scale must start on a whole local hour. */
export function HourAxis({ scale, timeFormat, stepHours }: HourAxisProps): ReactElement {
  const ticks = useMemo(
    () =>
      listSampleTimes(scale.interval, HOUR_MS)
        .filter(
          (timeMs) => parseInt(formatIsoTime(timeMs, timeFormat.timeZone), 10) % stepHours === 0,
        )
        .map((timeMs) => ({ timeMs, label: formatHour(timeMs, timeFormat) })),
    [scale.interval, timeFormat, stepHours],
  );
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ timeMs, label }) => (
        <Text
          key={timeMs}
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, getLabelStyle(scale.getX(timeMs), scale.width)]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20, marginTop: spacing.sm },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
