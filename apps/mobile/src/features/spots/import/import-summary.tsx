import { formatCount, formatInteger } from '@golden-hour/domain/units';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { Notice } from '../../../ui/notice';
import { formatExplanation, formatSummary, groupSkippedPoints } from './import-messages';
import type { ImportSuccess } from './import-spot-file';

export function ImportSummary({ result }: { result: ImportSuccess }): ReactElement {
  const navigateToTab = useTabNavigation();
  const { skippedPoints, incompleteCount } = result.file;
  return (
    <>
      <EmptyState
        glyph={result.addedCount > 0 ? CircleCheck : Info}
        title={formatSummary(result)}
        message={formatExplanation(result)}
      >
        <Button label="Show my spots" onPress={() => navigateToTab('/spots?view=list')} />
      </EmptyState>
      {skippedPoints.length > 0 && (
        <ListSection title="Why points were skipped">
          {groupSkippedPoints(skippedPoints).map(({ label, count, namesText }) => (
            <ListRow
              key={label}
              title={label}
              value={formatInteger(count)}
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
