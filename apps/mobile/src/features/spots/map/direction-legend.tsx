import { formatAzimuth } from '@golden-hour/domain/geo';
import { formatTime, type TimeFormat } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { RiseSetDirection } from '../use-rise-set-directions';

type DirectionLegendProps = {
  directions: RiseSetDirection[];
  timeFormat: TimeFormat;
  onSelectTime: (timeMs: number) => void;
};

export function DirectionLegend({
  directions,
  timeFormat,
  onSelectTime,
}: DirectionLegendProps): ReactElement | null {
  if (directions.length === 0) return null;
  return (
    <Row isWrapping isTopAligned>
      {directions.map(({ name, color, timeMs, azimuthDeg }) => {
        const timeText = formatTime(timeMs, timeFormat);
        return (
          <Touchable
            key={`${name} ${timeMs}`}
            aria-label={`${name}, ${timeText}, ${formatAzimuth(azimuthDeg)}`}
            onPress={() => onSelectTime(timeMs)}
            style={[styles.entry, { borderTopColor: color }]}
          >
            <Text variant="caption" color="secondaryText">
              {name}
            </Text>
            <Text variant={timeFormat.uses24HourClock ? 'label' : 'caption'}>{timeText}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, paddingTop: spacing.xs, borderTopWidth: 3 },
});
