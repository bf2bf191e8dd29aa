import { useColors } from '@golden-hour/mobile/src/ui/theme';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const SEA_PATH =
  'M0 0H196C188 34 160 44 166 82S196 128 178 162 150 196 176 222 168 280 204 308 262 338 270 400H0Z';
const CONTOURS_PATH = [
  'M236 92C250 44 340 30 384 62S392 160 340 168 222 140 236 92Z',
  'M262 96C272 66 332 56 360 78S364 138 332 142 254 124 262 96Z',
  'M290 98C296 84 324 80 336 92S336 118 322 118 286 112 290 98Z',
  'M300 290C312 262 372 256 400 274M300 290C292 322 360 346 400 332',
].join('');
const ROADS_PATH = [
  'M232 0C214 60 206 120 228 176S236 262 262 304 304 360 312 400',
  'M232 188C280 208 340 196 400 214',
  'M246 270C290 240 320 236 332 202',
].join('');

/** The same invented coast at every location. */
export function MapBackdrop(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={400} fill={colors.surface} />
      <Path d={SEA_PATH} fill={colors.phases.blue} fillOpacity={0.22} stroke={colors.border} />
      <Path d={CONTOURS_PATH} fill="none" stroke={colors.border} />
      <Path d={ROADS_PATH} fill="none" stroke={colors.border} strokeWidth={3} />
    </Svg>
  );
}
