import { getLengthSymbol } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import { CoordinatesField } from '../../../components/coordinates-field';
import { SpotMap } from '../../../components/spot-map';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Text } from '../../../ui/text';
import { NumberField } from '../../../ui/text-field';
import { useColors } from '../../../ui/theme';
import type { SubjectForm } from './use-subject-form';

export function SubjectFields({ form }: { form: SubjectForm }): ReactElement {
  const colors = useColors();
  const { lat, lon, name } = useSelectedLocation();
  const [units] = useSetting(unitsSetting);
  const { coordinates, height, ground, placePin } = form;
  const subjectPins = coordinates.result.ok
    ? [{ ...coordinates.result.value, color: colors.sunset, label: 'Subject' }]
    : [];
  return (
    <>
      <Text color="secondaryText">Tap the tower, tree or summit on the map.</Text>
      <SpotMap
        center={subjectPins[0] ?? { lat, lon }}
        pins={[{ lat, lon, color: colors.text, label: name }, ...subjectPins]}
        onPress={placePin}
      />
      <CoordinatesField field={coordinates} />
      <NumberField
        label={`Height of the subject (${getLengthSymbol(units)})`}
        hint="For a summit, 0"
        {...height.inputProps}
      />
      <NumberField
        label={`Ground elevation at the subject (${getLengthSymbol(units)})`}
        {...ground.inputProps}
      />
    </>
  );
}
