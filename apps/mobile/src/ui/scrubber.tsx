import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_START_OFFSET = 6;
const SCROLL_START_OFFSET = 14;

type ScrubberProps = {
  label: string;
  valueText: string;
  /** Receives the horizontal position of a drag or a tap, from the left edge. */
  onScrub: (x: number) => void;
  /** Receives a screen reader's swipe up or down. */
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
};

/** An adjustable area that takes horizontal drags and leaves vertical ones to the scroll view. */
export function Scrubber({
  label,
  valueText,
  onScrub,
  onStep,
  children,
}: ScrubberProps): ReactElement {
  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_OFFSET, DRAG_START_OFFSET])
    .failOffsetY([-SCROLL_START_OFFSET, SCROLL_START_OFFSET])
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_START_OFFSET)
    .onStart(({ x }) => onScrub(x));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        collapsable={false}
        // iOS maps no trait to role="slider", so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        {children}
      </View>
    </GestureDetector>
  );
}
