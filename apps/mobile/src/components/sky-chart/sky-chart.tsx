import type { BodyPosition, LightPhaseInterval } from '@golden-hour/domain/astronomy';
import { line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { BAND_HEIGHT, PLOT_HEIGHT, type ChartScale } from './chart-scale';

export type AltitudeCurve = {
  name: string;
  positions: BodyPosition[];
  color: string;
  isDashed?: boolean;
};

type SkyChartProps = {
  scale: ChartScale;
  curves: AltitudeCurve[];
  phases: LightPhaseInterval[];
  /** SVG elements to draw behind the curves. */
  children?: ReactNode;
};

/** Altitude curves over a band of the light phases. */
export function SkyChart({ scale, curves, phases, children }: SkyChartProps): ReactElement {
  const colors = useColors();
  const { width, getX, getY } = scale;
  const buildPath = line<BodyPosition>(
    ({ timeMs }) => getX(timeMs),
    ({ altitudeDeg }) => getY(altitudeDeg),
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT + BAND_HEIGHT}>
      {children}
      <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
      {curves.map(({ name, positions, color, isDashed }) => (
        <Path
          key={name}
          d={buildPath(positions) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={isDashed ? 1 : 2}
          strokeDasharray={isDashed ? '3 4' : undefined}
        />
      ))}
      {/* Each phase extends to the right edge, under the later ones, which leaves no seams. */}
      {phases.map(({ phase, startMs }) => (
        <Rect
          key={startMs}
          x={getX(startMs)}
          y={PLOT_HEIGHT}
          width={width - getX(startMs)}
          height={BAND_HEIGHT}
          fill={colors.phases[phase]}
        />
      ))}
    </Svg>
  );
}
