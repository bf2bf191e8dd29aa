import { getLengthSymbol } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import { CoordinatesField } from '../../../components/coordinates-field';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Text } from '../../../ui/text';
import { NumberField } from '../../../ui/text-field';
import { SubjectMap } from './subject-map';
import type { SubjectForm } from './use-subject-form';

export function SubjectFields({ form }: { form: SubjectForm }): ReactElement {
  const [units] = useSetting(unitsSetting);
  const { coordinates, height, ground, setLocation } = form;

  return (
    <>
      <Text color="secondaryText">Tap the tower, tree or summit on the map.</Text>
      <SubjectMap coordinates={coordinates} onPress={setLocation} />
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
