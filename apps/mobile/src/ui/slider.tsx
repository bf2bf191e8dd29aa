import { clampValue } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './progress-bar';
import { Scrubber } from './scrubber';
import { useColors } from './theme';
import { MIN_TARGET_SIZE } from './tokens';
import { useLayoutWidth } from './use-layout-width';

const THUMB_SIZE = 24;

type SliderProps = {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The change for one screen reader swipe. */
  accessibilityStep?: number;
  onChange: (value: number) => void;
};

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  accessibilityStep = step,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const fraction = max > min ? clampValue((value - min) / (max - min), 0, 1) : 0;

  function changeValue(targetValue: number): void {
    onChange(clampValue(min + Math.round((targetValue - min) / step) * step, min, max));
  }

  return (
    <Scrubber
      label={label}
      valueText={valueText}
      onScrub={(x) => changeValue(min + ((x - THUMB_SIZE / 2) / width) * (max - min))}
      onStep={(direction) => changeValue(value + direction * accessibilityStep)}
    >
      <View aria-hidden onLayout={onLayout} style={styles.track}>
        <ProgressBar label={label} fraction={fraction} />
        <View
          style={[
            styles.thumb,
            {
              left: fraction * width - THUMB_SIZE / 2,
              backgroundColor: colors.accent,
              borderColor: colors.surface,
            },
          ]}
        />
      </View>
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TARGET_SIZE, marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
