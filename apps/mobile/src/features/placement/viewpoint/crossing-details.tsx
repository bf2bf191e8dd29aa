import { formatBearing, formatCompassName, formatCoordinates } from '@golden-hour/domain/geo';
import {
  createCenteredInterval,
  formatTime,
  listSampleTimes,
  MINUTE_MS,
} from '@golden-hour/domain/time';
import { formatDistance, formatLength, type Units } from '@golden-hour/domain/units';
import {
  computeViewpoint,
  type SubjectCrossing,
  type Viewpoint,
  type ViewpointQuery,
} from '@golden-hour/domain/viewpoints';
import { useMemo, useState, type ReactElement } from 'react';
import { useTimeFormat } from '../../../hooks/use-clock';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Card } from '../../../ui/card';
import { HeroCard } from '../../../ui/hero-card';
import { Column, Row } from '../../../ui/layout';
import { Slider } from '../../../ui/slider';
import { Text } from '../../../ui/text';
import { formatSky } from '../format-sky';
import { DiscPreview } from './disc-preview';
import { GroundNotice } from './ground-notice';
import { ViewpointActions } from './viewpoint-actions';
import { ViewpointMap } from './viewpoint-map';

const PATH_MARGIN_MS = 15 * MINUTE_MS;

function formatDiscSize(
  { discDiameterM }: Viewpoint,
  { body, subject }: ViewpointQuery,
  units: Units,
): string {
  const sizeText = `The ${body} looks ${formatLength(discDiameterM, units)} wide`;
  if (subject.heightM === 0) return sizeText;
  return `${sizeText}, ${Math.round((100 * discDiameterM) / subject.heightM)}% of the subject’s height`;
}

type CrossingDetailsProps = {
  query: ViewpointQuery;
  crossing: SubjectCrossing;
  timeZone: string;
  onChangeGround: (groundElevationM: number) => void;
};

/** Where to stand in the minutes around `crossing`. */
export function CrossingDetails({
  query,
  crossing,
  timeZone,
  onChangeGround,
}: CrossingDetailsProps): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const [units] = useSetting(unitsSetting);
  const [offsetMs, setOffsetMs] = useState(0);
  const { body, subject, distanceM, groundElevationM } = query;
  const interval = useMemo(
    () => createCenteredInterval(crossing.timeMs, PATH_MARGIN_MS),
    [crossing],
  );
  const path = useMemo(
    () => listSampleTimes(interval, MINUTE_MS).map((minuteMs) => computeViewpoint(query, minuteMs)),
    [query, interval],
  );

  const timeMs = crossing.timeMs + offsetMs;
  const timeText = formatTime(timeMs, timeFormat);
  const viewpoint = computeViewpoint(query, timeMs);
  const { azimuthDeg } = viewpoint.position;
  const instructionText = `Stand ${formatDistance(distanceM, units)} ${formatCompassName(azimuthDeg + 180)} of it, facing ${formatBearing(azimuthDeg)}`;

  return (
    <>
      <HeroCard
        tone={body === 'sun' ? 'golden' : 'night'}
        overline={`${crossing.isRising ? 'Rising' : 'Setting'} ${body} ${offsetMs === 0 ? 'at the top of' : 'in line with'} the subject`}
        headline={timeText}
        lines={[instructionText, formatSky(body, subject, timeMs)]}
      />
      <ViewpointMap
        subject={subject}
        timeFormat={timeFormat}
        path={path}
        viewpoint={viewpoint}
        onSelectTime={(selectedMs) => setOffsetMs(selectedMs - crossing.timeMs)}
      />
      <Card>
        <Slider
          label="Minute"
          valueText={timeText}
          value={offsetMs}
          min={-PATH_MARGIN_MS}
          max={PATH_MARGIN_MS}
          step={MINUTE_MS}
          onChange={setOffsetMs}
        />
        <Row gap="lg">
          <DiscPreview body={body} viewpoint={viewpoint} subjectHeightM={subject.heightM} />
          <Column gap="xs" isFlexible>
            <Text variant="heading">At {timeText}</Text>
            <Text color="secondaryText">{formatDiscSize(viewpoint, query, units)}</Text>
            <Text selectable variant="caption" color="secondaryText">
              {formatCoordinates(viewpoint.location, 5)}
            </Text>
          </Column>
        </Row>
      </Card>
      <GroundNotice
        location={viewpoint.location}
        groundElevationM={groundElevationM}
        onChange={onChangeGround}
      />
      <ViewpointActions
        query={query}
        viewpoint={viewpoint}
        interval={interval}
        timeZone={timeZone}
      />
    </>
  );
}
