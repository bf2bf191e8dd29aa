import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { TextColorName } from './colors';
import { useColors } from './theme';
import { fontSize } from './tokens';

type TextProps = NativeTextProps & {
  variant?: keyof typeof variantStyles;
  color?: TextColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      // Display text is already large, and would not fit at the full accessibility scale.
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      style={[
        styles.text,
        variantStyles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const variantStyles = StyleSheet.create({
  caption: { fontSize: fontSize.caption, lineHeight: 16 },
  overline: {
    fontSize: fontSize.caption,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: fontSize.body, lineHeight: 21 },
  label: { fontSize: fontSize.body, lineHeight: 21, fontWeight: '600' },
  heading: { fontSize: fontSize.heading, lineHeight: 23, fontWeight: '700' },
  title: { fontSize: fontSize.title, lineHeight: 28, fontWeight: '700' },
  display: { fontSize: fontSize.display, fontWeight: '700', letterSpacing: -0.5 },
});
