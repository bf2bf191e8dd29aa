import type { CelestialBody } from '@golden-hour/domain/astronomy';
import type { Viewpoint } from '@golden-hour/domain/viewpoints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

const SIZE = 104;
const CENTER_X = SIZE / 2;
const GROUND_Y = 94;
/** From the ground to the top of the disc, when the disc is centred on the subject's top. */
const SCENE_HEIGHT = 80;

type DiscPreviewProps = { body: CelestialBody; viewpoint: Viewpoint; subjectHeightM: number };

/** The disc and the subject to one scale. */
export function DiscPreview({ body, viewpoint, subjectHeightM }: DiscPreviewProps): ReactElement {
  const { phases, sun, moonDisc } = useColors();
  const { discDiameterM, discHeightM } = viewpoint;
  const pointsPerM = SCENE_HEIGHT / Math.max(subjectHeightM + discDiameterM / 2, discDiameterM);
  const topY = GROUND_Y - subjectHeightM * pointsPerM;
  const halfWidth = (GROUND_Y - topY) / 9;
  const outline = [
    [CENTER_X - halfWidth, GROUND_Y + 1],
    [CENTER_X - halfWidth / 2, topY],
    [CENTER_X + halfWidth / 2, topY],
    [CENTER_X + halfWidth, GROUND_Y + 1],
  ];
  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: phases.nautical }]}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER_X}
          cy={GROUND_Y - discHeightM * pointsPerM}
          r={(discDiameterM / 2) * pointsPerM}
          fill={body === 'sun' ? sun : moonDisc.lit}
        />
        <Polygon points={outline.join(' ')} fill={phases.night} />
        <Rect y={GROUND_Y} width={SIZE} height={SIZE - GROUND_Y} fill={phases.night} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { borderRadius: radius.control, overflow: 'hidden' },
});
