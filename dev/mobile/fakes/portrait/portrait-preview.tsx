import type { Box, LinearColor } from '@golden-hour/domain/image';
import type { ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { HORIZON_Y, projectSun, shadeBackground, shadeFace, shadeSky } from './lighting-model';
import { exposeColor, meterScene, STILL_SIZE, type SyntheticScene } from './render-still';

const STOP_OFFSETS = Array.from({ length: 17 }, (_, index) => index / 16);
/** In a face box of 100 by 100. */
const BODY_OUTLINE = 'M50 98C-10 100-45 125-52 200L-30 700H130L152 200C145 125 110 100 50 98Z';

function Person({ box }: { box: Box }): ReactElement {
  return (
    <G transform={`translate(${box.x} ${box.y}) scale(${box.width / 100} ${box.height / 100})`}>
      <Path d={BODY_OUTLINE} fill="#1B1F2E" />
      <Ellipse cx={50} cy={50} rx={50} ry={50} fill="url(#face)" />
    </G>
  );
}

/** Draws `scene` with the colours that its still has. */
export function PortraitPreview({ scene }: { scene: SyntheticScene }): ReactElement {
  const { width, height } = STILL_SIZE;
  const { gain } = meterScene(scene);
  const sunPoint = projectSun(scene);
  const formatColor = (color: LinearColor): string => `rgb(${exposeColor(color, gain).join()})`;
  const renderStops = (getColor: (offset: number) => LinearColor): ReactElement[] =>
    STOP_OFFSETS.map((offset) => (
      <Stop key={offset} offset={offset} stopColor={formatColor(getColor(offset))} />
    ));

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id="portraitSky" x2="0" y2="1">
          {renderStops((y) => shadeSky(scene, y))}
        </LinearGradient>
        <LinearGradient id="face">
          {renderStops((x) => shadeFace(scene, { x, y: 0.5 }))}
        </LinearGradient>
        <RadialGradient id="glare">
          <Stop offset={0.3} stopColor="#FFF6DC" />
          <Stop offset={1} stopColor="#FFD58A" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#portraitSky)" />
      {scene.sunToSkyRatio > 0 && (
        <Circle cx={sunPoint.x * width} cy={sunPoint.y * height} r={width / 2} fill="url(#glare)" />
      )}
      <Rect
        y={HORIZON_Y * height}
        width={width}
        height={height}
        fill={formatColor(shadeBackground(scene, { x: 0.5, y: 1 }))}
      />
      {scene.faceBoxes.map((box) => (
        <Person key={box.x} box={box} />
      ))}
    </Svg>
  );
}
