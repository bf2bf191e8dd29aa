import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

export function SunsetIllustration(): ReactElement {
  const { phases, sunset, heroes } = useColors();
  const sunColor = heroes.night.text;
  return (
    <LinearGradient
      aria-hidden
      colors={[phases.nautical, sunset, phases.golden, phases.golden]}
      style={styles.sky}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMax slice">
        <Path
          d="M20 170Q110 -70 246 118"
          fill="none"
          stroke={sunColor}
          strokeWidth={2}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
        <Circle cx={246} cy={122} r={44} fill={sunColor} opacity={0.25} />
        <Circle cx={246} cy={122} r={26} fill={sunColor} />
        <Path
          d="M0 140L62 104L118 138L164 118L240 150L300 126L360 146V200H0Z"
          fill={phases.nautical}
        />
        <Path d="M0 166L84 146L176 176L268 158L360 174V200H0Z" fill={phases.astronomical} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { height: 190, marginVertical: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
});
