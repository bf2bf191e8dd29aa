import { findEnclosingLightPhase, LIGHT_PHASE_NAMES } from '@golden-hour/domain/astronomy';
import { suggestReminderEvent } from '@golden-hour/domain/reminders';
import { createMomentPlan } from '@golden-hour/domain/shoot-plan';
import { formatDate, formatIntervalDuration, formatTimeRange } from '@golden-hour/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';
import { MomentVerdicts } from '../../components/forecast/moment-verdicts';
import { SetReminderButton } from '../../components/set-reminder-button';
import { SharePlanButton } from '../../components/share-plan/share-plan-button';
import { TimeZoneLabel } from '../../components/time-zone-label';
import { useNowMs, useTimeFormat } from '../../hooks/use-clock';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { HeroCard } from '../../ui/hero-card';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { PHASE_ADVICE } from './phase-advice';
import { SunDirectionCard } from './sun-direction-card';

const paramsSchema = z.object({
  timeMs: z.coerce.number().min(Date.UTC(1900, 0)).max(Date.UTC(2200, 0)),
});

/** Explains the light at the `timeMs` of the route, or at the present without one. */
export function MomentScreen(): ReactElement {
  const location = useSelectedLocation();
  const timeFormat = useTimeFormat(location.timeZone);
  const nowMs = useNowMs();
  const timeMs = paramsSchema.safeParse(useLocalSearchParams()).data?.timeMs ?? nowMs;
  const phaseInterval = useMemo(
    () => findEnclosingLightPhase(location, timeMs),
    [location, timeMs],
  );
  const { tone, summary, uses } = PHASE_ADVICE[phaseInterval.phase];

  return (
    <Screen title={LIGHT_PHASE_NAMES[phaseInterval.phase]}>
      <ScrollContent>
        <HeroCard
          tone={tone}
          overline={`${formatDate(timeMs, location.timeZone)} · ${location.name}`}
          headline={formatTimeRange(phaseInterval, timeFormat)}
          lines={[`Lasts ${formatIntervalDuration(phaseInterval)}`, summary]}
        />
        <TimeZoneLabel timeZone={location.timeZone} timeMs={timeMs} />
        <SunDirectionCard
          location={location}
          timeMs={timeMs}
          onChangeTime={(selectedMs) => router.setParams({ timeMs: selectedMs })}
        />
        <SetReminderButton getEvent={() => suggestReminderEvent(location, timeMs)} />
        <SharePlanButton createPlan={() => createMomentPlan(location, timeMs)} />
        <MomentVerdicts location={location} timeMs={timeMs} />
        <ListSection title="Good for">
          {uses.map(({ subject, tip }) => (
            <ListRow key={subject} title={subject} subtitle={tip} />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
