import { getMidpointMs } from '@golden-hour/domain/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelectedDate } from '../hooks/use-selected-date';
import { useSelectedLocation } from '../hooks/use-selected-location';
import { lastLocationSetting } from '../store/schema';
import { useSetting } from '../store/store-hooks';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { DateStepper } from './date-stepper';
import { LocationPicker } from './location-picker/location-picker';
import { TimeZoneLabel } from './time-zone-label';

// A longer name and a narrower window each take one text size off the name.
const MAX_TITLE_LENGTH = 12;
const MIN_TITLE_WINDOW_WIDTH = 375;

function getNameVariant(name: string, windowWidth: number): 'title' | 'heading' | 'label' {
  const isShortName = name.length <= MAX_TITLE_LENGTH;
  if (windowWidth >= MIN_TITLE_WINDOW_WIDTH) return isShortName ? 'title' : 'heading';
  return isShortName ? 'heading' : 'label';
}

/** The location and date selectors of a planning screen. `dateSelector` replaces the day stepper. */
export function PlanningHeader({ dateSelector }: { dateSelector?: ReactNode }): ReactElement {
  const { name, timeZone } = useSelectedLocation();
  const { day } = useSelectedDate(timeZone);
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nameVariant = getNameVariant(name, useWindowDimensions().width);

  return (
    <Column gap="none">
      <Row gap="xs" isSpread>
        <Touchable
          aria-label={`Change place, ${name}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.location}
        >
          <Row gap="xs">
            <Text variant={nameVariant} numberOfLines={2}>
              {name}
            </Text>
            <Icon glyph={ChevronDown} size={16} />
          </Row>
        </Touchable>
        {dateSelector ?? <DateStepper timeZone={timeZone} />}
      </Row>
      <TimeZoneLabel timeZone={timeZone} timeMs={getMidpointMs(day)} />
      {isPickerOpen && (
        <LocationPicker onSelect={setLastLocation} onClose={() => setIsPickerOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  location: { flexShrink: 1 },
});
