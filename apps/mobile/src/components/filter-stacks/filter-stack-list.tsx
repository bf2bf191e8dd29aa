import { sumFilterStops } from '@golden-hour/domain/exposure';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { filterStacksTable, type FilterStack } from '../../store/schema';
import { useTable } from '../../store/store-hooks';
import { EmptyState } from '../../ui/empty-state';
import { SectionTitle } from '../../ui/list-section';
import { VirtualList } from '../../ui/virtual-list';
import { InvalidRowsNotice } from '../invalid-rows-notice';
import { FilterStackEditor } from './filter-stack-editor';
import { FilterStackRow } from './filter-stack-row';

function compareStrength(first: FilterStack, second: FilterStack): number {
  return sumFilterStops(first.stops) - sumFilterStops(second.stops);
}

type FilterStackListProps = {
  /** Content that scrolls above the list. */
  header?: ReactNode;
  onSelect?: (stack: FilterStack) => void;
};

/** The scrolling body of a screen that lists, renames and deletes the saved filter stacks. */
export function FilterStackList({ header, onSelect }: FilterStackListProps): ReactElement {
  const { rows, invalidRowIds } = useTable(filterStacksTable);
  const [renamedStack, setRenamedStack] = useState<FilterStack | null>(null);
  const stacks = useMemo(() => [...rows].sort(compareStrength), [rows]);
  return (
    <>
      <VirtualList
        items={stacks}
        getKey={({ id }) => id}
        renderRow={(stack) => (
          <FilterStackRow stack={stack} onSelect={onSelect} onRename={setRenamedStack} />
        )}
        header={
          <>
            {header}
            <SectionTitle>Saved stacks</SectionTitle>
            <InvalidRowsNotice
              rowIds={invalidRowIds}
              itemName="filter stack"
              deleteRows={filterStacksTable.deleteRows}
            />
          </>
        }
        footer={
          stacks.length === 0 && (
            <EmptyState
              glyph={Layers}
              title="No saved stacks"
              message="Save the filters that you use together, and load them with one tap."
            />
          )
        }
      />
      {renamedStack && (
        <FilterStackEditor
          title="Rename stack"
          stack={renamedStack}
          onClose={() => setRenamedStack(null)}
        />
      )}
    </>
  );
}
