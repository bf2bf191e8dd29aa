import type { Direction } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { useConfirmedClose } from '../hooks/use-discard-confirmation';
import { ScrollContent } from '../ui/scroll-content';
import { Sheet } from '../ui/sheet';
import { DirectionForm, useDirectionFields } from './direction-form';

type DirectionSheetProps = {
  title: string;
  initialDirection?: Direction;
  submitLabel: string;
  onSubmit: (direction: Direction) => void;
  onClose: () => void;
};

export function DirectionSheet({
  title,
  initialDirection,
  submitLabel,
  onSubmit,
  onClose,
}: DirectionSheetProps): ReactElement {
  const fields = useDirectionFields(initialDirection);
  const requestClose = useConfirmedClose(
    fields.azimuth.isEdited || fields.altitude.isEdited,
    onClose,
  );
  return (
    <Sheet title={title} onClose={requestClose}>
      <ScrollContent>
        <DirectionForm fields={fields} submitLabel={submitLabel} onSubmit={onSubmit} />
      </ScrollContent>
    </Sheet>
  );
}
