import { createOptionalParser } from '@golden-hour/domain/input';
import { ELEVATION_RANGE } from '@golden-hour/domain/spots';
import { formatLengthInput, getLengthSymbol, parseLength } from '@golden-hour/domain/units';
import { SUBJECT_DISTANCE_RANGE, type ViewpointGeometry } from '@golden-hour/domain/viewpoints';
import type { ReactElement } from 'react';
import { useConfirmedBack } from '../../../hooks/use-discard-confirmation';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { ScrollContent } from '../../../ui/scroll-content';
import { NumberField } from '../../../ui/text-field';
import { useParsedField } from '../../../ui/use-parsed-field';
import { SubjectFields } from '../subject/subject-fields';
import { useSubjectForm } from '../subject/use-subject-form';

type ViewpointFormProps = {
  previousGeometry: ViewpointGeometry | null;
  onSubmit: (geometry: ViewpointGeometry) => void;
};

export function ViewpointForm({ previousGeometry, onSubmit }: ViewpointFormProps): ReactElement {
  const [units] = useSetting(unitsSetting);
  const form = useSubjectForm(previousGeometry?.subject);
  const hasCustomGround =
    previousGeometry !== null &&
    previousGeometry.groundElevationM !== previousGeometry.subject.groundElevationM;
  const distance = useParsedField(
    previousGeometry ? formatLengthInput(previousGeometry.distanceM, units) : '',
    (text) => parseLength(text, units, SUBJECT_DISTANCE_RANGE),
  );
  const ground = useParsedField(
    hasCustomGround ? formatLengthInput(previousGeometry.groundElevationM, units) : '',
    createOptionalParser((text) => parseLength(text, units, ELEVATION_RANGE)),
  );
  useConfirmedBack(form.hasChanges || distance.isEdited || ground.isEdited);

  function submitForm(): void {
    distance.showError();
    ground.showError();
    const subject = form.saveSubject();
    if (!subject || !distance.result.ok || !ground.result.ok) return;
    onSubmit({
      subject,
      distanceM: distance.result.value,
      groundElevationM: ground.result.value ?? subject.groundElevationM,
    });
  }

  return (
    <ScrollContent>
      <SubjectFields form={form} />
      <NumberField
        label={`Your distance (${getLengthSymbol(units)})`}
        hint="From 100 times its height, the subject looks as tall as the disc"
        {...distance.inputProps}
      />
      <NumberField
        label={`Ground elevation where you stand (${getLengthSymbol(units)})`}
        placeholder="The same as at the subject"
        {...ground.inputProps}
      />
      <Button label="Show where to stand" onPress={submitForm} />
    </ScrollContent>
  );
}
