import { measureSightLine, type Direction } from '@golden-hour/domain/geo';
import { formatDistance, getLengthSymbol } from '@golden-hour/domain/units';
import {
  getSubjectDirection,
  isSubjectBelowHorizon,
  SUBJECT_DISTANCE_RANGE,
  type Subject,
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const requestClose = useConfirmedClose(form.hasChanges || observerGround.isEdited, onClose);

  function findGeometryError(subject: Subject, groundElevationM: number): string | null {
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

  function submitForm(): void {
    observerGround.showError();
    const subject = form.saveSubject();
    if (!subject || !observerGround.result.ok) return;
    const message = findGeometryError(subject, observerGround.result.value);
    setErrorMessage(message);
    if (message === null)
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
        {errorMessage !== null && <Notice isError message={errorMessage} />}
        <Button label={submitLabel} onPress={submitForm} />
      </ScrollContent>
    </Sheet>
  );
}
