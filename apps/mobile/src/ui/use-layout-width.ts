import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from './tokens';

type LayoutWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** Measures a view. Before its first layout, the width is that of a card's content. */
export function useLayoutWidth(): LayoutWidth {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 4 * spacing.lg);
  return {
    width,
    onLayout({ nativeEvent }) {
      // A hidden screen reports a width of 0.
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
    },
  };
}
