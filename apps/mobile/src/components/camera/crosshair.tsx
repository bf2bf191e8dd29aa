import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const OUTLINE = 'M32 2v22M32 40v22M2 32h22M40 32h22M32 32h0.01';

/** Marks the centre of the image, whose direction does not depend on the field of view. */
export function Crosshair(): ReactElement {
  const { scrim, heroes } = useColors();
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={64} height={64}>
        <Path d={OUTLINE} stroke={scrim} strokeWidth={4} strokeLinecap="round" />
        <Path d={OUTLINE} stroke={heroes.night.text} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
