import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { TextColorName } from './colors';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', outline: 'border', content: 'text' },
  destructive: { fill: 'surface', outline: 'border', content: 'skip' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  glyph?: Glyph;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, outline, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[outline] }]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={content} />}
      <Text
        variant={variant === 'primary' ? 'heading' : 'label'}
        isCentered
        style={{ color: colors[content] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A button without a frame, for a minor action beside other content. */
export function TextButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> & {
  glyph: Glyph;
  color?: TextColorName;
};

export function IconButton({
  label,
  glyph,
  onPress,
  isDisabled,
  color = 'text',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon glyph={glyph} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  iconButton: { alignItems: 'center' },
});
