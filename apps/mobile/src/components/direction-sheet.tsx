import { useState, type ReactElement } from 'react';
import { useConfirmedClose } from '../hooks/use-discard-confirmation';
import { ScrollContent } from '../ui/scroll-content';
import { Sheet } from '../ui/sheet';
import { DirectionForm, type DirectionFormProps } from './direction-form';

type DirectionSheetProps = Omit<DirectionFormProps, 'onEditedChange'> & {
  title: string;
  onClose: () => void;
};

export function DirectionSheet({
  title,
  onClose,
  ...formProps
}: DirectionSheetProps): ReactElement {
  const [isEdited, setIsEdited] = useState(false);
  return (
    <Sheet title={title} onClose={useConfirmedClose(isEdited, onClose)}>
      <ScrollContent>
        <DirectionForm {...formProps} onEditedChange={setIsEdited} />
      </ScrollContent>
    </Sheet>
  );
}
