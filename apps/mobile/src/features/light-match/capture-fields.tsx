import { formatCoordinates } from '@golden-hour/domain/geo';
import type { PhotoCapture } from '@golden-hour/domain/photo';
import { formatIsoDate, formatTime, getLocalTimeMs } from '@golden-hour/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { LocationPicker } from '../../components/location-picker/location-picker';
import { useDeviceTimeZone, useTimeFormat } from '../../hooks/use-clock';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { useServices } from '../../services/services';
import { readPlanningLocation } from '../../store/planning-location';
import { useStore } from '../../store/store-hooks';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

const MISSING_TEXT = 'Add';

type CaptureFieldsProps = {
  capture: PhotoCapture;
  onCorrect: (corrections: Partial<PhotoCapture>) => void;
};

/** The date, time and place of a photo. The user can add a missing one, or correct any. */
export function CaptureFields({ capture, onCorrect }: CaptureFieldsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const store = useStore();
  const deviceTimeZone = useDeviceTimeZone();
  const { todayIsoDate } = useSelectedDate(deviceTimeZone);
  const utcFormat = useTimeFormat('utc');
  const [openField, setOpenField] = useState<keyof PhotoCapture | null>(null);
  const { isoDate, isoTime, location } = capture;
  const closePicker = (): void => setOpenField(null);

  function applyCorrection(corrections: Partial<PhotoCapture>): void {
    closePicker();
    onCorrect(corrections);
  }

  return (
    <>
      <ListSection footer="The time is the local time where the photo was taken.">
        <ListRow
          glyph={Calendar}
          title="Date"
          value={isoDate ? formatIsoDate(isoDate, 'year') : MISSING_TEXT}
          onPress={() => setOpenField('isoDate')}
        />
        <ListRow
          glyph={Clock}
          title="Time"
          value={
            isoTime
              ? formatTime(getLocalTimeMs(todayIsoDate, isoTime, 'utc'), utcFormat)
              : MISSING_TEXT
          }
          onPress={() => setOpenField('isoTime')}
        />
        <ListRow
          glyph={MapPin}
          title="Place"
          value={location ? formatCoordinates(location, 2) : MISSING_TEXT}
          onPress={() => setOpenField('location')}
        />
      </ListSection>
      {openField === 'isoDate' && (
        <DateTimePicker
          mode="date"
          value={isoDate ?? todayIsoDate}
          onConfirm={(value) => applyCorrection({ isoDate: value })}
          onCancel={closePicker}
        />
      )}
      {openField === 'isoTime' && (
        <DateTimePicker
          mode="time"
          value={isoTime ?? '18:00'}
          onConfirm={(value) => applyCorrection({ isoTime: value })}
          onCancel={closePicker}
        />
      )}
      {openField === 'location' && (
        <LocationPicker
          title="Where was it taken?"
          onSelect={(selection) =>
            applyCorrection({ location: readPlanningLocation(store, selection, deviceTimeZone) })
          }
          onClose={closePicker}
        />
      )}
    </>
  );
}
