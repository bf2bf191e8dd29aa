import { createMomentPlan } from '@golden-hour/domain/shoot-plan';
import { getLocalTimeMs } from '@golden-hour/domain/time';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { CountdownControl } from '../../components/countdown-control';
import { PlanningHeader } from '../../components/planning-header';
import { PolarNotice } from '../../components/polar-notice';
import { SharePlanButton } from '../../components/share-plan/share-plan-button';
import { useNowMs } from '../../hooks/use-clock';
import { useSelectedDate } from '../../hooks/use-selected-date';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { DayEventList } from './day-event-list';
import { LightWindowCard } from './light-window-card';

import { TimelineCard } from './timeline-card';
import { ToolShortcuts } from './tool-shortcuts';

export function TodayScreen(): ReactElement {
  const location = useSelectedLocation();
  const { isoDate, day, todayIsoDate, isToday, selectedTimeMs, selectDate } = useSelectedDate(
    location.timeZone,
  );
  const nowMs = useNowMs();
  const isLive = isToday && selectedTimeMs === null;
  const focusMs = isLive
    ? nowMs
    : (selectedTimeMs ?? getLocalTimeMs(isoDate, '12:00', location.timeZone));

  return (
    <Screen header={<PlanningHeader />}>
      {/* The key scrolls to the top when a search result opens. */}
      <ScrollContent key={selectedTimeMs}>
        <LightWindowCard location={location} focusMs={focusMs} isLive={isLive} />
        <PolarNotice location={location} day={day} />
        <TimelineCard
          key={day.startMs}
          location={location}
          day={day}
          focusMs={focusMs}
          isLive={isLive}
        />
        {selectedTimeMs !== null && (
          <SharePlanButton createPlan={() => createMomentPlan(location, selectedTimeMs)} />
        )}
        {isLive && <CountdownControl />}
        {!isLive && (
          <Button
            label="Back to now"
            variant="secondary"
            glyph={Undo2}
            onPress={() => selectDate(todayIsoDate)}
          />
        )}
        <DayEventList location={location} day={day} nowMs={isToday ? nowMs : null} />
        <ToolShortcuts />
      </ScrollContent>
    </Screen>
  );
}
