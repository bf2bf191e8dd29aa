import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius } from './tokens';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ flex: fraction, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: radius.pill, overflow: 'hidden' },
});
