import {
  findCorrectedRiseSetEvents,
  findVisibleIntervals,
  formatHorizonCorrection,
  formatMoonIllumination,
  formatMoonPhaseName,
  getMoonIllumination,
  type CorrectedRiseSetEvent,
} from '@golden-hour/domain/astronomy';
import { clampValue, formatBearing } from '@golden-hour/domain/geo';
import { formatTime, getMidpointMs, type Interval } from '@golden-hour/domain/time';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTimeFormat } from '../../hooks/use-clock';
import type { PlanningLocation } from '../../store/planning-location';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MoonDisc } from './moon-disc';
import { getLitSide } from './moon-path';

const MIN_DISC_SIZE = 52;
const MAX_DISC_SIZE = 84;
/** The window width that the longest line needs, with the padding around it. */
const TEXT_WIDTH = 280;

type MoonEventProps = { event: CorrectedRiseSetEvent; timeZone: string };

function MoonEvent({ event, timeZone }: MoonEventProps): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const correctionText = formatHorizonCorrection(event, timeFormat);
  return (
    <>
      <Text color="secondaryText">
        {event.type === 'rise' ? 'Rises' : 'Sets'} {formatTime(event.timeMs, timeFormat)} ·{' '}
        {formatBearing(event.azimuthDeg)}
      </Text>
      {correctionText !== undefined && (
        <Text variant="caption" color="secondaryText">
          {correctionText}
        </Text>
      )}
    </>
  );
}

type MoonCardProps = { location: PlanningLocation; night: Interval };

/** The moon as it looks at midnight, with its rises and sets from noon to noon. */
export function MoonCard({ location, night }: MoonCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const discSize = clampValue(width - TEXT_WIDTH, MIN_DISC_SIZE, MAX_DISC_SIZE);
  const illumination = getMoonIllumination(getMidpointMs(night));
  const { events, isEverUp } = useMemo(
    () => ({
      events: findCorrectedRiseSetEvents('moon', location, night, location.horizonPoints),
      isEverUp: findVisibleIntervals('moon', location, night).length > 0,
    }),
    [location, night],
  );
  return (
    <Card>
      <Row gap="lg">
        <View
          accessible
          role="img"
          aria-label={`The moon, lit on the ${getLitSide(illumination, location.lat)}`}
        >
          <MoonDisc illumination={illumination} lat={location.lat} size={discSize} />
        </View>
        <Column gap="none" isFlexible>
          <Text role="heading" variant="title">
            {formatMoonPhaseName(illumination)}
          </Text>
          <Text>{formatMoonIllumination(illumination)}</Text>
          {events.map((event) => (
            <MoonEvent key={event.timeMs} event={event} timeZone={location.timeZone} />
          ))}
          {events.length === 0 && (
            <Text color="secondaryText">{isEverUp ? 'Up all night' : 'Does not rise'}</Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
