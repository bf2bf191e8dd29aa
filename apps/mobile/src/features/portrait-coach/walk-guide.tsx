import { getBodyPosition } from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';
import {
  BACKLIGHT_TOLERANCE_DEG,
  planBacklightWalk,
  type BacklightWalk,
} from '@golden-hour/domain/portrait';
import { formatLength, type Units } from '@golden-hour/domain/units';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { use, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useNowMs } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { unitsSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { CompassContext } from './compass-provider';

/** The margin keeps compass noise at the tolerance from repeating the haptic. */
const HAPTIC_RESET_DEG = BACKLIGHT_TOLERANCE_DEG + 5;
/** One unit, so that the counter shows zero only on arrival. */
const MIN_COUNTER_DISTANCE_M: Record<Units, number> = { metric: 1, imperial: 0.3 };

function useArrivalHaptic({ hasArrived, remainingDeg }: BacklightWalk): void {
  const { haptics } = useServices();
  const hasPlayedRef = useRef(false);
  const isBeyondResetAngle = remainingDeg > HAPTIC_RESET_DEG;
  useEffect(() => {
    if (isBeyondResetAngle) hasPlayedRef.current = false;
    if (!hasArrived || hasPlayedRef.current) return;
    hasPlayedRef.current = true;
    haptics.playSuccess();
  }, [haptics, hasArrived, isBeyondResetAngle]);
}

function WalkCounter({ walk }: { walk: BacklightWalk }): ReactElement {
  const colors = useColors();
  const [units] = useSetting(unitsSetting);
  const { hasArrived, side, stepDirectionDeg } = walk;
  const distanceM = hasArrived ? 0 : Math.max(walk.distanceM, MIN_COUNTER_DISTANCE_M[units]);
  const title = hasArrived ? 'Stop. The sun is behind them' : `Walk to your ${side}, around them`;
  const dialStyle = hasArrived
    ? { backgroundColor: colors.go }
    : { backgroundColor: colors.accent, transform: [{ rotate: `${stepDirectionDeg}deg` }] };
  useArrivalHaptic(walk);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <Row gap="lg">
        <View style={[styles.dial, dialStyle]}>
          <Icon glyph={hasArrived ? Check : ArrowUp} color="onAccent" size={40} />
        </View>
        <Column gap="none" isFlexible>
          <Text variant="display" color={hasArrived ? 'go' : 'text'}>
            {formatLength(distanceM, units)}
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text color="secondaryText">
        {hasArrived
          ? 'Ask them to face you, then tap Next.'
          : 'Keep them in the middle of the frame.'}
      </Text>
    </>
  );
}

type WalkGuideProps = { location: GeoLocation; subjectDistanceM: number };

/** An arrow and a distance counter that follow the compass. */
export function WalkGuide({ location, subjectDistanceM }: WalkGuideProps): ReactElement | null {
  const compass = use(CompassContext);
  const nowMs = useNowMs();
  if (compass.status !== 'ready') return null;

  const walk = planBacklightWalk({
    location,
    subjectDistanceM,
    headingDeg: compass.cameraDirection.azimuthDeg,
    sunAzimuthDeg: getBodyPosition('sun', location, nowMs).azimuthDeg,
  });
  return (
    <Column gap="xs">
      <Text variant="overline" color="accentText">
        Sun {Math.ceil(walk.remainingDeg)}° off line · aim for {BACKLIGHT_TOLERANCE_DEG}° or less
      </Text>
      <WalkCounter walk={walk} />
      {compass.accuracy === 'low' && (
        <Text variant="caption" color="skip">
          Compass poor. Check that their shadow points at your feet.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: 68,
    height: 68,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
