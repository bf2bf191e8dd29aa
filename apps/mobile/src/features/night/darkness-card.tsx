import { findDarkIntervals, findStarlightIntervals } from '@golden-hour/domain/astronomy';
import { formatTimeRange, type Interval } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/use-clock';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Separator } from '../../ui/list-section';
import { Text } from '../../ui/text';
import { NightChart, type NightChartProps } from './night-chart';

export function DarknessCard({ location, night, windows }: NightChartProps): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const formatIntervals = (intervals: Interval[]): string =>
    intervals.map((interval) => formatTimeRange(interval, timeFormat)).join(', ') || 'None';
  const legend = (
    <Text variant="caption" color="secondaryText">
      <Text variant="caption" color="milkyWay">
        — core
      </Text>
      {'   - - moon'}
    </Text>
  );
  return (
    <Card title="Through the night" detail={legend}>
      <Column gap="none">
        <NightChart location={location} night={night} windows={windows} />
        <ListRow
          title="Full darkness"
          value={formatIntervals(findDarkIntervals(location, night))}
        />
        <Separator />
        <ListRow
          title="Dark, no bright moon"
          value={formatIntervals(findStarlightIntervals(location, night))}
        />
      </Column>
    </Card>
  );
}
