import { formatSunPosition, getBodyPosition } from '@golden-hour/domain/astronomy';
import { formatTime, MINUTE_MS, roundToMinute } from '@golden-hour/domain/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PolarNotice } from '../../../components/polar-notice';
import { SpotMap } from '../../../components/spot-map';
import { useTimeFormat } from '../../../hooks/use-clock';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { createManualSelection, createSpotSelection } from '../../../store/planning-location';
import { lastLocationSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Slider } from '../../../ui/slider';
import { useColors } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { NewSpotButton } from '../new-spot-button';
import { openSpot } from '../open-spot';
import { useRiseSetDirections } from '../use-rise-set-directions';
import { DirectionLegend } from './direction-legend';
import { createRiseSetLine, createSunLine } from './direction-lines';
import { useSliderTime } from './use-slider-time';

const SCREEN_READER_STEP_MS = 15 * MINUTE_MS;

/** The directions of the sun and the moon from the selected location. */
export function PlanningMap(): ReactElement {
  const colors = useColors();
  const location = useSelectedLocation();
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const { day } = useSelectedDate(location.timeZone);
  const timeFormat = useTimeFormat(location.timeZone);
  const [timeMs, setTimeMs] = useSliderTime(location.timeZone);
  const directions = useRiseSetDirections(location, day).filter(
    ({ correction }) => correction.kind !== 'flatOnly',
  );

  const { lat, lon, spot } = location;
  const sun = getBodyPosition('sun', location, timeMs);
  const timeText = formatTime(timeMs, timeFormat);
  const sunText = formatSunPosition(sun);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      // Otherwise it takes the first tap in the spot editor to close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <SpotMap
        center={location}
        pins={[{ lat, lon, color: colors.text }]}
        lines={[
          ...directions.map((direction) => createRiseSetLine(location, direction)),
          createSunLine(location, sun, colors),
        ]}
        onPress={(point) => setLastLocation(createManualSelection(point))}
        onPressSpot={(pressedSpot) => setLastLocation(createSpotSelection(pressedSpot))}
      />
      <Card title={timeText} detail={sunText}>
        <Slider
          label="Time of day"
          valueText={`${timeText}, ${sunText}`}
          value={timeMs}
          min={day.startMs}
          max={day.endMs - MINUTE_MS}
          step={MINUTE_MS}
          accessibilityStep={SCREEN_READER_STEP_MS}
          onChange={setTimeMs}
        />
        <DirectionLegend
          directions={directions}
          timeFormat={timeFormat}
          onSelectTime={(eventMs) => setTimeMs(roundToMinute(eventMs))}
        />
      </Card>
      {spot ? (
        <Button label="Open spot" glyph={MapPin} onPress={() => openSpot(spot.id)} />
      ) : (
        <NewSpotButton label="Save as a spot" />
      )}
      <PolarNotice location={location} day={day} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
