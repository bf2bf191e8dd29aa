import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  /** Styled text to show in place of `label`, which then only names the chip for screen readers. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
};

export function Chip({ label, children = label, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.accent : colors.surface;
  const borderColor = isSelected ? colors.accent : colors.border;
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={() => onPress()}>
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        <Text variant="caption" style={[styles.text, isSelected && { color: colors.onAccent }]}>
          {children}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  text: { fontWeight: '600', textAlign: 'center' },
});
