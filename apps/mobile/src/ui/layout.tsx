import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from './tokens';

type ColumnProps = ViewProps & {
  gap?: SpacingName | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & { isWrapping?: boolean; isSpread?: boolean; isTopAligned?: boolean };

export function Column({ gap = 'md', isFlexible, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  isWrapping,
  isSpread,
  isTopAligned,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
});
