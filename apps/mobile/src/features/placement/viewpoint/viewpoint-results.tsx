import { findNextMoonPhaseMs, getNightDate } from '@golden-hour/domain/astronomy';
import { DAY_MS } from '@golden-hour/domain/time';
import {
  findSubjectCrossings,
  isSubjectBelowHorizon,
  type ViewpointQuery,
} from '@golden-hour/domain/viewpoints';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { Chip } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { ScrollContent } from '../../../ui/scroll-content';
import { CrossingDetails } from './crossing-details';

type ViewpointResultsProps = {
  query: ViewpointQuery;
  timeZone: string;
  onEdit: () => void;
  onChangeGround: (groundElevationM: number) => void;
};

export function ViewpointResults({
  query,
  timeZone,
  onEdit,
  onChangeGround,
}: ViewpointResultsProps): ReactElement {
  const { day, selectDate } = useSelectedDate(timeZone);
  const [prefersRising, setPrefersRising] = useState(true);
  const crossings = useMemo(() => findSubjectCrossings(query, day), [query, day]);
  const selectedCrossing =
    crossings.find(({ isRising }) => isRising === prefersRising) ?? crossings[0];

  function selectNextFullMoon(): void {
    // The selected date's own night lasts until the next noon.
    selectDate(getNightDate(findNextMoonPhaseMs('full', day.endMs + DAY_MS / 2), timeZone));
  }

  const missMessage = isSubjectBelowHorizon(query)
    ? 'From that elevation you look down on the subject, so it has no sky behind it. Stand lower.'
    : `The ${query.body} does not pass the subject’s height on this date. Stand further away, or choose another date.`;
  return (
    <ScrollContent>
      <Row gap="xs" isWrapping>
        {crossings.map((crossing) => (
          <Chip
            key={crossing.timeMs}
            label={crossing.isRising ? 'Rising' : 'Setting'}
            isSelected={crossing === selectedCrossing}
            onPress={() => setPrefersRising(crossing.isRising)}
          />
        ))}
        {query.body === 'moon' && <Chip label="Next full moon" onPress={selectNextFullMoon} />}
        <Chip label="Change" onPress={onEdit} />
      </Row>
      {selectedCrossing ? (
        <CrossingDetails
          key={[query.body, day.startMs, selectedCrossing.isRising].join()}
          query={query}
          crossing={selectedCrossing}
          timeZone={timeZone}
          onChangeGround={onChangeGround}
        />
      ) : (
        <EmptyState glyph={SearchX} title="No alignment" message={missMessage} />
      )}
    </ScrollContent>
  );
}
