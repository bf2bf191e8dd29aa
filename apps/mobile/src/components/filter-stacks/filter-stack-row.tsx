import { formatFilterStack } from '@golden-hour/domain/exposure';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { filterStacksTable, type FilterStack } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

type FilterStackRowProps = {
  stack: FilterStack;
  onSelect?: (stack: FilterStack) => void;
  onRename: (stack: FilterStack) => void;
};

/** Memoized, because the calculator above the list renders at every step of a drag. */
export const FilterStackRow = memo(function FilterStackRow({
  stack,
  onSelect,
  onRename,
}: FilterStackRowProps): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();

  async function deleteStack(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${stack.name}”?`,
      message: 'This filter stack cannot be restored.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) filterStacksTable.deleteRow(store, stack.id);
  }

  return (
    <ListRow
      title={stack.name}
      subtitle={formatFilterStack(stack.stops)}
      onPress={onSelect && (() => onSelect(stack))}
      accessory={
        <Row gap="none">
          <IconButton
            label={`Rename ${stack.name}`}
            glyph={Pencil}
            color="secondaryText"
            onPress={() => onRename(stack)}
          />
          <IconButton
            label={`Delete ${stack.name}`}
            glyph={Trash}
            color="secondaryText"
            onPress={deleteStack}
          />
        </Row>
      }
    />
  );
});
