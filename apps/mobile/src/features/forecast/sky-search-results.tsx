import type { SkySearchDay, SkyType } from '@golden-hour/domain/forecast';
import { formatIsoDate, getMidpointMs, type TimeFormat } from '@golden-hour/domain/time';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createChartScale } from '../../components/sky-chart/chart-scale';
import { HourAxis } from '../../components/sky-chart/hour-axis';
import { useShowOnToday } from '../../hooks/use-show-on-today';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { HeroCard } from '../../ui/hero-card';
import { useLayoutWidth } from '../../ui/use-layout-width';
import { SkyDayRow } from './sky-day-row';
import { formatFirstGoldenMatch, formatMatchingHours, SKY_TYPE_TEXTS } from './sky-search-summary';

/** The minute that Today opens for `day`. */
function getResultTimeMs({ matches, coverage }: SkySearchDay): number {
  return matches[0]?.startMs ?? getMidpointMs(coverage);
}

type SkySearchResultsProps = { days: SkySearchDay[]; skyType: SkyType; timeFormat: TimeFormat };

export function SkySearchResults({
  days,
  skyType,
  timeFormat,
}: SkySearchResultsProps): ReactElement {
  const showOnToday = useShowOnToday();
  const { width, onLayout } = useLayoutWidth();
  const { name, definition } = SKY_TYPE_TEXTS[skyType];
  const firstMatchingDay = days.find(({ matches }) => matches.length > 0);

  return (
    <>
      {firstMatchingDay ? (
        <HeroCard
          tone="day"
          overline={`Next ${name} · ${formatIsoDate(firstMatchingDay.isoDate)}`}
          headline={formatMatchingHours(firstMatchingDay, timeFormat)[0] ?? ''}
          lines={[formatFirstGoldenMatch(days, timeFormat)]}
          onPress={() => showOnToday(getResultTimeMs(firstMatchingDay))}
        />
      ) : (
        <EmptyState
          glyph={SearchX}
          title={`No ${name} in this forecast`}
          message="Try another sky or another place, or check again tomorrow."
        />
      )}
      <Card title="Matching hours" detail={definition}>
        <View onLayout={onLayout}>
          {days[0] && (
            <HourAxis
              scale={createChartScale(days[0].interval, width, [])}
              timeFormat={timeFormat}
              stepHours={6}
            />
          )}
          {days.map((day) => (
            <SkyDayRow
              key={day.isoDate}
              day={day}
              width={width}
              timeFormat={timeFormat}
              onPress={() => showOnToday(getResultTimeMs(day))}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
