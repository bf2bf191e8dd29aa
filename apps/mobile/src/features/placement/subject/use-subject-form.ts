import { getDistanceM, type GeoLocation } from '@golden-hour/domain/geo';
import { parseCoordinates } from '@golden-hour/domain/input';
import { formatLengthInput, parseLength } from '@golden-hour/domain/units';
import {
  SUBJECT_DISTANCE_RANGE,
  SUBJECT_HEIGHT_RANGE,
  type Subject,
} from '@golden-hour/domain/viewpoints';
import { useState } from 'react';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { subjectSetting, unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { useParsedField, type ParsedField } from '../../../ui/use-parsed-field';
import { useElevationField, type ElevationField } from './use-elevation-field';

export type SubjectForm = {
  coordinates: ParsedField<GeoLocation>;
  height: ParsedField<number>;
  ground: ElevationField;
  /** Null while a field is invalid. */
  subject: Subject | null;
  hasChanges: boolean;
  setLocation: (location: GeoLocation) => void;
  /** Stores the subject for both tools and returns it, or shows the errors and returns null. */
  saveSubject: () => Subject | null;
};

function formatCoordinatesInput({ lat, lon }: GeoLocation): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Starts with `editedSubject`, or else with the last subject if it is in range of the location. */
export function useSubjectForm(editedSubject?: Subject): SubjectForm {
  const selectedLocation = useSelectedLocation();
  const [units] = useSetting(unitsSetting);
  const [lastSubject, setLastSubject] = useSetting(subjectSetting);
  const isLastSubjectInRange =
    lastSubject && getDistanceM(selectedLocation, lastSubject) <= SUBJECT_DISTANCE_RANGE.maxM;
  const [initialSubject] = useState(editedSubject ?? (isLastSubjectInRange ? lastSubject : null));

  const coordinates = useParsedField(
    initialSubject ? formatCoordinatesInput(initialSubject) : '',
    parseCoordinates,
  );
  const height = useParsedField(
    initialSubject ? formatLengthInput(initialSubject.heightM, units) : '',
    (text) => parseLength(text, units, SUBJECT_HEIGHT_RANGE),
  );
  const ground = useElevationField(
    coordinates.result.ok ? coordinates.result.value : null,
    initialSubject && !coordinates.isEdited ? initialSubject.groundElevationM : null,
  );
  const fields = [coordinates, height, ground];
  const subject =
    coordinates.result.ok && height.result.ok && ground.result.ok
      ? {
          ...coordinates.result.value,
          heightM: height.result.value,
          groundElevationM: ground.result.value,
        }
      : null;

  return {
    coordinates,
    height,
    ground,
    subject,
    hasChanges: fields.some(({ isEdited }) => isEdited),
    setLocation: (location) => coordinates.setText(formatCoordinatesInput(location)),
    saveSubject() {
      fields.forEach((field) => field.showError());
      if (subject) setLastSubject(subject);
      return subject;
    },
  };
}
