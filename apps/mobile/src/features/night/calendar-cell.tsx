import { formatMoonIllumination, type CalendarNight } from '@golden-hour/domain/astronomy';
import { formatDuration, formatIsoDate, getDayOfMonth, HOUR_MS } from '@golden-hour/domain/time';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MoonDisc } from './moon-disc';

const DISC_SIZE = 18;
/** The strongest tint on which text keeps a contrast of 4.5 in every theme. */
const MAX_TINT_OPACITY = 0.24;
/** Seven columns leave no room for larger text. Screen readers get the full label. */
export const CALENDAR_FONT_SCALE = 1.2;

type CalendarCellProps = {
  night: CalendarNight;
  /** Names what the duration measures, for screen readers. */
  subjectName: string;
  maxDurationMs: number;
  lat: number;
  isSelected: boolean;
  onOpenNight: (isoDate: string) => void;
};

/** "2.4h", and never "0.0h" */
function formatHours(durationMs: number): string {
  return `${Math.max(0.1, durationMs / HOUR_MS).toFixed(1)}h`;
}

/** Memoized, so that stepping to another night renders two cells and not the whole month. */
export const CalendarCell = memo(function CalendarCell({
  night: { isoDate, illumination, durationMs },
  subjectName,
  maxDurationMs,
  lat,
  isSelected,
  onOpenNight,
}: CalendarCellProps): ReactElement {
  const colors = useColors();
  const hasDuration = durationMs > 0;
  const durationLabel = hasDuration
    ? `${subjectName} ${formatDuration(durationMs)}`
    : `no ${subjectName}`;
  const tintOpacity = hasDuration ? (MAX_TINT_OPACITY * durationMs) / maxDurationMs : 0;
  return (
    <Touchable
      aria-label={`${formatIsoDate(isoDate)}, moon ${formatMoonIllumination(illumination)}, ${durationLabel}`}
      aria-selected={isSelected}
      onPress={() => onOpenNight(isoDate)}
      style={[styles.cell, isSelected && { borderColor: colors.accentText }]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.milkyWay, opacity: tintOpacity },
        ]}
      />
      <Text variant="label" maxFontSizeMultiplier={CALENDAR_FONT_SCALE}>
        {getDayOfMonth(isoDate)}
      </Text>
      <MoonDisc illumination={illumination} lat={lat} size={DISC_SIZE} />
      <Text
        variant="caption"
        color={hasDuration ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CALENDAR_FONT_SCALE}
      >
        {hasDuration ? formatHours(durationMs) : '–'}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    margin: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: spacing.md,
    overflow: 'hidden',
  },
});
