import { formatCount } from '@golden-hour/domain/units';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { useServices } from '../../../services/services';
import { deleteSpots } from '../../../store/spots';
import { useStore } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { Notice } from '../../../ui/notice';
import { formatExplanation, formatSummary, groupSkippedPoints } from './import-messages';
import type { ImportSuccess } from './import-spot-file';

type ImportSummaryProps = { result: ImportSuccess; onUndone: () => void };

function UndoButton({ result: { addedSpots }, onUndone }: ImportSummaryProps): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${formatCount(addedSpots.length, 'spot')}?`,
      message: 'The spots that you had before this import stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteSpots(
      store,
      addedSpots.map(({ id }) => id),
    );
    onUndone();
  }

  return <Button label="Undo this import" variant="destructive" onPress={confirmUndo} />;
}

export function ImportSummary({ result, onUndone }: ImportSummaryProps): ReactElement {
  const navigateToTab = useTabNavigation();
  const { skippedPoints, incompleteCount } = result.file;
  const hasAddedSpots = result.addedSpots.length > 0;
  return (
    <>
      <EmptyState
        glyph={hasAddedSpots ? CircleCheck : Info}
        title={formatSummary(result)}
        message={formatExplanation(result)}
      >
        <Button label="Show my spots" onPress={() => navigateToTab('/spots?view=list')} />
        {hasAddedSpots && <UndoButton result={result} onUndone={onUndone} />}
      </EmptyState>
      {skippedPoints.length > 0 && (
        <ListSection title="Why points were skipped">
          {groupSkippedPoints(skippedPoints).map(({ label, count, namesText }) => (
            <ListRow
              key={label}
              title={label}
              value={formatCount(count, 'point')}
              subtitle={namesText || undefined}
            />
          ))}
        </ListSection>
      )}
      {incompleteCount > 0 && (
        <Notice
          message={`An unusable elevation or facing direction was left out of ${formatCount(incompleteCount, 'spot')}.`}
        />
      )}
    </>
  );
}
