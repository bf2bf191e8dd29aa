import { MAX_SCORE, type Rating } from '@golden-hour/domain/forecast';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const SIZE = 50;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function ScoreRing({ score, label }: Pick<Rating, 'score' | 'label'>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[label]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / MAX_SCORE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
