import type { GeoLocation } from '@golden-hour/domain/geo';
import { useState, type ReactElement } from 'react';
import { SpotMap } from '../../../components/spot-map';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { useColors } from '../../../ui/theme';
import type { ParsedField } from '../../../ui/use-parsed-field';

type SubjectMapProps = {
  coordinates: ParsedField<GeoLocation>;
  onPress: (location: GeoLocation) => void;
};

/** False from the selection of another location until the subject's coordinates change. */
function useIsCenteredOnSubject(locationName: string, coordinatesText: string): boolean {
  const [state, setState] = useState({ locationName, coordinatesText, isCenteredOnSubject: true });
  const isSameLocation = state.locationName === locationName;
  if (!isSameLocation || state.coordinatesText !== coordinatesText)
    setState({ locationName, coordinatesText, isCenteredOnSubject: isSameLocation });
  return state.isCenteredOnSubject;
}

export function SubjectMap({ coordinates, onPress }: SubjectMapProps): ReactElement {
  const colors = useColors();
  const { lat, lon, name } = useSelectedLocation();
  const isCenteredOnSubject = useIsCenteredOnSubject(name, coordinates.text);
  const subject = coordinates.result.ok ? coordinates.result.value : null;
  const subjectPins = subject ? [{ ...subject, color: colors.sunset, label: 'Subject' }] : [];

  return (
    <SpotMap
      center={subject && isCenteredOnSubject ? subject : { lat, lon }}
      pins={[{ lat, lon, color: colors.text, label: name }, ...subjectPins]}
      onPress={onPress}
    />
  );
}
