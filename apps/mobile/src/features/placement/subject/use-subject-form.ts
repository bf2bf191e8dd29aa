import type { GeoLocation } from '@golden-hour/domain/geo';
import { parseCoordinates } from '@golden-hour/domain/input';
import { formatLengthInput, parseLength } from '@golden-hour/domain/units';
import { SUBJECT_HEIGHT_RANGE, type Subject } from '@golden-hour/domain/viewpoints';
import { subjectSetting, unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { useParsedField, type ParsedField } from '../../../ui/use-parsed-field';
import { useElevationField, type ElevationField } from './use-elevation-field';

export type SubjectForm = {
  coordinates: ParsedField<GeoLocation>;
  height: ParsedField<number>;
  ground: ElevationField;
  hasChanges: boolean;
  placePin: (location: GeoLocation) => void;
  /** Stores the subject for both tools and returns it, or shows the errors and returns null. */
  saveSubject: () => Subject | null;
};

function formatPin({ lat, lon }: GeoLocation): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

export function useSubjectForm(): SubjectForm {
  const [units] = useSetting(unitsSetting);
  const [lastSubject, setLastSubject] = useSetting(subjectSetting);
  const coordinates = useParsedField(lastSubject ? formatPin(lastSubject) : '', parseCoordinates);
  const height = useParsedField(
    lastSubject ? formatLengthInput(lastSubject.heightM, units) : '',
    (text) => parseLength(text, units, SUBJECT_HEIGHT_RANGE),
  );
  const ground = useElevationField(
    coordinates.result.ok ? coordinates.result.value : null,
    lastSubject && !coordinates.isEdited ? lastSubject.groundElevationM : null,
  );
  const fields = [coordinates, height, ground];

  return {
    coordinates,
    height,
    ground,
    hasChanges: fields.some(({ isEdited }) => isEdited),
    placePin: (location) => coordinates.setText(formatPin(location)),
    saveSubject() {
      fields.forEach((field) => field.showError());
      if (!coordinates.result.ok || !height.result.ok || !ground.result.ok) return null;
      const subject = {
        ...coordinates.result.value,
        heightM: height.result.value,
        groundElevationM: ground.result.value,
      };
      setLastSubject(subject);
      return subject;
    },
  };
}
