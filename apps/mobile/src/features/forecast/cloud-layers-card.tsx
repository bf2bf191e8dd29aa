import type { ForecastHour } from '@golden-hour/api-contract';
import { LIGHT_PHASE_NAMES, type LightWindow } from '@golden-hour/domain/astronomy';
import { getForecastInterval } from '@golden-hour/domain/forecast';
import { clampValue } from '@golden-hour/domain/geo';
import {
  formatHour,
  formatTime,
  getMidpointMs,
  HOUR_MS,
  type Interval,
  type TimeFormat,
} from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const LAYERS = [
  { name: 'High', field: 'cloudHigh' },
  { name: 'Mid', field: 'cloudMid' },
  { name: 'Low', field: 'cloudLow' },
] as const;

const COLUMN_COUNT = 7;
const ROW_HEIGHT = 32;
const CELL_INSET = 1.5;
// The upper bound keeps the figure in a cell readable.
const MIN_CELL_OPACITY = 0.06;
const MAX_CELL_OPACITY = 0.45;

function getNearestIndex(hours: ForecastHour[], timeMs: number): number {
  return Math.round((timeMs - getForecastInterval(hours).startMs) / HOUR_MS);
}

function selectChartHours(hours: ForecastHour[], centerMs: number): ForecastHour[] {
  const centerIndex = getNearestIndex(hours, centerMs);
  const lastStartIndex = Math.max(0, hours.length - COLUMN_COUNT);
  const startIndex = clampValue(centerIndex - Math.floor(COLUMN_COUNT / 2), 0, lastStartIndex);
  return hours.slice(startIndex, startIndex + COLUMN_COUNT);
}

/** Encloses the records that are nearest to some time in the interval, as the verdicts use them. */
function getOutlineBounds(chartHours: ForecastHour[], { startMs, endMs }: Interval): ViewStyle {
  const getEdgePercent = (index: number): number =>
    clampValue((100 * index) / chartHours.length, 0, 100);
  return {
    left: `${getEdgePercent(getNearestIndex(chartHours, startMs))}%`,
    right: `${100 - getEdgePercent(getNearestIndex(chartHours, endMs) + 1)}%`,
  };
}

function HourColumn({
  hour,
  timeFormat,
}: {
  hour: ForecastHour;
  timeFormat: TimeFormat;
}): ReactElement {
  const backgroundColor = useColors().moon;
  const timeMs = Date.parse(hour.time);
  const timeText = formatTime(timeMs, timeFormat);
  const layerTexts = LAYERS.map(({ name, field }) => `${name} ${Math.round(hour[field])}%`);
  // In a zone such as India's, the records fall between the clock hours.
  const [clockText = ''] = timeText.split(' ');
  const axisText = clockText.endsWith(':00') ? formatHour(timeMs, timeFormat) : clockText;

  return (
    <Column gap="none" isFlexible accessible aria-label={[timeText, ...layerTexts].join(', ')}>
      {LAYERS.map(({ field }) => {
        const opacity =
          MIN_CELL_OPACITY + ((MAX_CELL_OPACITY - MIN_CELL_OPACITY) * hour[field]) / 100;
        return (
          <View key={field} style={styles.cell}>
            <View style={[styles.cellFill, { backgroundColor, opacity }]} />
            <Text variant="caption" isCentered maxFontSizeMultiplier={1.2}>
              {Math.round(hour[field])}
            </Text>
          </View>
        );
      })}
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.axisLabel}
      >
        {axisText}
      </Text>
    </Column>
  );
}

type CloudLayersCardProps = {
  hours: ForecastHour[];
  /** The time to outline, and its phase. */
  interval: Interval;
  phase: LightWindow['phase'];
  timeFormat: TimeFormat;
};

export function CloudLayersCard({
  hours,
  interval,
  phase,
  timeFormat,
}: CloudLayersCardProps): ReactElement {
  const borderColor = useColors().sun;
  const chartHours = selectChartHours(hours, getMidpointMs(interval));

  return (
    <Card title="Cloud layers, %" detail={`${LIGHT_PHASE_NAMES[phase].toLowerCase()} outlined`}>
      <Row isTopAligned>
        <View aria-hidden>
          {LAYERS.map(({ name }) => (
            <View key={name} style={styles.cell}>
              <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </View>
          ))}
        </View>
        <Row gap="none" isFlexible isTopAligned>
          {chartHours.map((hour) => (
            <HourColumn key={hour.time} hour={hour} timeFormat={timeFormat} />
          ))}
          <View style={[styles.outline, getOutlineBounds(chartHours, interval), { borderColor }]} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { height: ROW_HEIGHT, justifyContent: 'center' },
  cellFill: { position: 'absolute', inset: CELL_INSET, borderRadius: spacing.xs },
  axisLabel: { marginTop: spacing.sm },
  outline: {
    position: 'absolute',
    top: -CELL_INSET,
    height: LAYERS.length * ROW_HEIGHT + 2 * CELL_INSET,
    borderWidth: 2,
    borderRadius: spacing.sm,
    pointerEvents: 'none',
  },
});
