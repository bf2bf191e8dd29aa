import type { CelestialBody } from '@golden-hour/domain/astronomy';
import { findTimeZone, getMidpointMs } from '@golden-hour/domain/time';
import type { ViewpointGeometry } from '@golden-hour/domain/viewpoints';
import { useMemo, useState, type ReactElement } from 'react';
import { DateStepper } from '../../../components/date-stepper';
import { PlanningHeader } from '../../../components/planning-header';
import { TimeZoneLabel } from '../../../components/time-zone-label';
import { useSelectedDate } from '../../../hooks/use-selected-date';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { BodySelector } from '../body-selector';
import { ViewpointForm } from './viewpoint-form';
import { ViewpointResults } from './viewpoint-results';

const TITLE = 'Where to Stand';

export function ViewpointScreen(): ReactElement {
  const location = useSelectedLocation();
  const [body, setBody] = useState<CelestialBody>('moon');
  const [geometry, setGeometry] = useState<ViewpointGeometry | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const query = useMemo(() => geometry && { ...geometry, body }, [geometry, body]);
  const timeZone = geometry ? findTimeZone(geometry.subject) : location.timeZone;
  const { day } = useSelectedDate(timeZone);

  function showResults(submittedGeometry: ViewpointGeometry): void {
    setGeometry(submittedGeometry);
    setIsEditing(false);
  }

  function changeGround(groundElevationM: number): void {
    // The elevation comes from a request, during which the user can submit another geometry.
    setGeometry((latest) =>
      latest && latest === geometry ? { ...latest, groundElevationM } : latest,
    );
  }

  if (!query || isEditing) {
    return (
      <Screen title={TITLE} header={<PlanningHeader />}>
        <ViewpointForm previousGeometry={geometry} onSubmit={showResults} />
      </Screen>
    );
  }

  const header = (
    <>
      <Row>
        <Column isFlexible>
          <BodySelector value={body} onChange={setBody} />
        </Column>
        <DateStepper timeZone={timeZone} />
      </Row>
      <TimeZoneLabel timeZone={timeZone} timeMs={getMidpointMs(day)} />
    </>
  );
  return (
    <Screen title={TITLE} header={header}>
      <ViewpointResults
        query={query}
        timeZone={timeZone}
        onEdit={() => setIsEditing(true)}
        onChangeGround={changeGround}
      />
    </Screen>
  );
}
