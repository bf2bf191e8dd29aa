import { ECLIPSE_SEARCH_YEARS } from '@golden-hour/domain/astronomy';
import Eclipse from 'lucide-react-native/icons/eclipse';
import type { ReactNode } from 'react';
import type { PlanningLocation } from '../../store/planning-location';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { EclipseCard } from './eclipse-card';
import { useUpcomingEclipses } from './use-upcoming-eclipses';

type EclipseListProps = { location: PlanningLocation; startMs: number };

export function EclipseList({ location, startMs }: EclipseListProps): ReactNode {
  const eclipses = useUpcomingEclipses(location, startMs);
  if (!eclipses) return <LoadingState message="Looking for the next lunar eclipse" />;
  if (eclipses.length === 0) {
    return (
      <EmptyState
        glyph={Eclipse}
        title="No lunar eclipse"
        message={`None is visible from here in the next ${ECLIPSE_SEARCH_YEARS} years. Try another place.`}
      />
    );
  }
  return eclipses.map((eclipse) => (
    <EclipseCard key={eclipse.peakAtMs} location={location} eclipse={eclipse} />
  ));
}
