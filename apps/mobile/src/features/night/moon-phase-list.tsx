import { findNextMoonPhaseMs, getNightDate } from '@golden-hour/domain/astronomy';
import { formatDate, formatTime } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

const PHASES = ['new', 'full'] as const;

type MoonPhaseListProps = {
  startMs: number;
  timeZone: string;
  onOpenNight: (isoDate: string) => void;
};

export function MoonPhaseList({
  startMs,
  timeZone,
  onOpenNight,
}: MoonPhaseListProps): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const nextPhases = useMemo(
    () =>
      PHASES.map((phase) => ({ phase, timeMs: findNextMoonPhaseMs(phase, startMs) })).sort(
        (first, second) => first.timeMs - second.timeMs,
      ),
    [startMs],
  );
  return (
    <ListSection>
      {nextPhases.map(({ phase, timeMs }) => (
        <ListRow
          key={phase}
          title={`Next ${phase} moon`}
          value={`${formatDate(timeMs, timeZone)}, ${formatTime(timeMs, timeFormat)}`}
          onPress={() => onOpenNight(getNightDate(timeMs, timeZone))}
        />
      ))}
    </ListSection>
  );
}
