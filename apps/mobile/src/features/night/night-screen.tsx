import { findMilkyWayWindows, getIsoMonth } from '@golden-hour/domain/astronomy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  Fragment,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { DatePickerStepper } from '../../components/date-picker-stepper';
import { NightVisionSwitch } from '../../components/night-vision-switch';
import { PlanningHeader } from '../../components/planning-header';
import { SharePlanButton } from '../../components/share-plan/share-plan-button';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { CalendarCard } from './calendar-card';
import { DarknessCard } from './darkness-card';
import { EclipseList } from './eclipse-list';
import { formatNightDates } from './format-night';
import { MilkyWayCard } from './milky-way-card';
import { MilkyWayOutlook } from './milky-way-outlook';
import { createMilkyWayPlan } from './milky-way-plan';
import { MoonCard } from './moon-card';
import { MoonPhaseList } from './moon-phase-list';
import { NightReminderButton } from './night-reminder-button';
import { useSelectedNight } from './use-selected-night';

export function NightScreen(): ReactElement {
  const location = useSelectedLocation();
  const { isoDate, night, tonightIsoDate, isTonight, selectNight } = useSelectedNight(location);
  const windows = useMemo(() => findMilkyWayWindows(location, night), [location, night]);
  const [scrollKey, setScrollKey] = useState(0);
  // The calendar and the lists start below the fold, so they render after the first frame.
  const isAfterFirstFrame = useDeferredValue(true, false);

  const openNight = useCallback(
    (nightDate: string) => {
      selectNight(nightDate);
      setScrollKey((key) => key + 1);
    },
    [selectNight],
  );

  const nightStepper = (
    <DatePickerStepper
      stepName="night"
      isoDate={isoDate}
      valueText={formatNightDates(isoDate, tonightIsoDate)}
      onChange={selectNight}
    />
  );
  return (
    <Screen header={<PlanningHeader dateSelector={nightStepper} />}>
      {/* The key scrolls to the top when the calendar or a row opens a night. */}
      <ScrollContent key={scrollKey}>
        <MoonCard location={location} night={night} />
        {windows.map((window) => (
          <Fragment key={window.startMs}>
            <MilkyWayCard location={location} window={window} isTonight={isTonight} />
            <SharePlanButton createPlan={() => createMilkyWayPlan(location, window)} />
          </Fragment>
        ))}
        {windows.length === 0 && (
          <MilkyWayOutlook
            location={location}
            night={night}
            selectedIsoDate={isoDate}
            isTonight={isTonight}
            onOpenNight={openNight}
          />
        )}
        <NightReminderButton location={location} />
        <DarknessCard location={location} night={night} windows={windows} />
        {!isTonight && (
          <Button
            label="Back to tonight"
            variant="secondary"
            glyph={Undo2}
            onPress={() => openNight(tonightIsoDate)}
          />
        )}
        <NightVisionSwitch />
        {isAfterFirstFrame && (
          <>
            <CalendarCard
              key={getIsoMonth(isoDate)}
              location={location}
              selectedIsoDate={isoDate}
              onOpenNight={openNight}
            />
            <MoonPhaseList
              startMs={night.startMs}
              timeZone={location.timeZone}
              onOpenNight={openNight}
            />
            <EclipseList location={location} startMs={night.startMs} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
