import { measureSightLine, type Direction } from '@golden-hour/domain/geo';
import { formatDistance, getLengthSymbol } from '@golden-hour/domain/units';
import {
  getSubjectDirection,
  isSubjectBelowHorizon,
  SUBJECT_DISTANCE_RANGE,
} from '@golden-hour/domain/viewpoints';
import { useState, type ReactElement } from 'react';
import { useConfirmedClose } from '../../../hooks/use-discard-confirmation';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/scroll-content';
import { Sheet } from '../../../ui/sheet';
import { NumberField } from '../../../ui/text-field';
import { SubjectFields } from './subject-fields';
import { useElevationField } from './use-elevation-field';
import { useSubjectForm } from './use-subject-form';

type SubjectTargetSheetProps = {
  submitLabel: string;
  onSubmit: (direction: Direction) => void;
  onClose: () => void;
};

/** Derives the direction of a subject's top from the selected location. */
export function SubjectTargetSheet({
  submitLabel,
  onSubmit,
  onClose,
}: SubjectTargetSheetProps): ReactElement {
  const location = useSelectedLocation();
  const [units] = useSetting(unitsSetting);
  const form = useSubjectForm();
  const observerGround = useElevationField(location, location.spot?.elevationM ?? null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const requestClose = useConfirmedClose(form.hasChanges || observerGround.isEdited, onClose);

  function findGeometryError(): string | null {
    const { subject } = form;
    if (!subject || !observerGround.result.ok) return null;
    const groundElevationM = observerGround.result.value;
    const { minM, maxM } = SUBJECT_DISTANCE_RANGE;
    const { distanceM } = measureSightLine(location, subject);
    if (distanceM < minM || distanceM > maxM) {
      return `The subject is ${formatDistance(distanceM, units)} away. It must be ${formatDistance(minM, units)} to ${formatDistance(maxM, units)} from where you stand.`;
    }
    const isBelowHorizon = isSubjectBelowHorizon({ subject, distanceM, groundElevationM });
    return isBelowHorizon
      ? 'From here you look down on the subject, so it has no sky behind it.'
      : null;
  }

  const geometryError = findGeometryError();

  function submitForm(): void {
    setWasSubmitted(true);
    observerGround.showError();
    const subject = form.saveSubject();
    if (!subject || !observerGround.result.ok || geometryError !== null) return;

    onSubmit(getSubjectDirection(subject, location, observerGround.result.value));
  }

  return (
    <Sheet title="Pick the subject" onClose={requestClose}>
      <ScrollContent>
        <SubjectFields form={form} />
        <NumberField
          label={`Ground elevation where you stand (${getLengthSymbol(units)})`}
          {...observerGround.inputProps}
        />
        {wasSubmitted && geometryError !== null && <Notice isError message={geometryError} />}
        <Button label={submitLabel} onPress={submitForm} />
      </ScrollContent>
    </Sheet>
  );
}
