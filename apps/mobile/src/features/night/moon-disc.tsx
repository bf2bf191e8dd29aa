import type { MoonIllumination } from '@golden-hour/domain/astronomy';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { buildLitPath, DISC_RADIUS, getLitSide } from './moon-path';

/** The unlit disc is slightly larger, which outlines a full moon on a light card. */
const OUTER_RADIUS = DISC_RADIUS + 3;
const VIEW_BOX = [-OUTER_RADIUS, -OUTER_RADIUS, 2 * OUTER_RADIUS, 2 * OUTER_RADIUS].join(' ');

type MoonDiscProps = { illumination: MoonIllumination; lat: number; size: number };

export function MoonDisc({ illumination, lat, size }: MoonDiscProps): ReactElement {
  const colors = useColors();
  const litPath = buildLitPath(illumination.illuminatedFraction, getLitSide(illumination, lat));
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={OUTER_RADIUS} fill={colors.moonDisc.unlit} />
      <Path d={litPath} fill={colors.moonDisc.lit} />
    </Svg>
  );
}
