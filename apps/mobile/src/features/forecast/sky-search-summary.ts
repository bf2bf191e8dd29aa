import type { SkySearchDay, SkyType } from '@golden-hour/domain/forecast';
import { formatDate, formatTime, formatTimeRange, type TimeFormat } from '@golden-hour/domain/time';

export const SKY_TYPE_TEXTS: Record<SkyType, { label: string; name: string; definition: string }> =
  {
    clear: { label: 'Clear', name: 'clear sky', definition: 'under 15% cloud' },
    broken: { label: 'Broken', name: 'broken cloud', definition: '30–70% cloud' },
    overcast: { label: 'Overcast', name: 'soft overcast', definition: '85% cloud or more, dry' },
    fog: { label: 'Fog', name: 'fog', definition: 'fog or ground cloud' },
  };

/** Returns a time range for each match of `day`. */
export function formatMatchingHours(
  { interval, matches }: SkySearchDay,
  timeFormat: TimeFormat,
): string[] {
  return matches.map((match) => {
    const startsAtMidnight = match.startMs === interval.startMs;
    const endsAtMidnight = match.endMs === interval.endMs;
    if (startsAtMidnight && endsAtMidnight) return 'All day';
    if (startsAtMidnight) return `Until ${formatTime(match.endMs, timeFormat)}`;
    if (endsAtMidnight) return `From ${formatTime(match.startMs, timeFormat)}`;
    return formatTimeRange(match, timeFormat);
  });
}

export function formatFirstGoldenMatch(days: SkySearchDay[], timeFormat: TimeFormat): string {
  const match = days.flatMap((day) => day.lightMatches).find(({ phase }) => phase === 'golden');
  if (!match) return 'Not in any golden hour of this forecast';
  const dateText = formatDate(match.startMs, timeFormat.timeZone);
  return `In golden hour: ${dateText}, ${formatTimeRange(match, timeFormat)}`;
}
