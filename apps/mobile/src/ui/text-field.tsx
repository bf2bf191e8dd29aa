import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useColors, useThemeName } from './theme';
import { fontSize, radius, spacing } from './tokens';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  /** Replaces `hint` while the value is invalid. */
  errorMessage?: string;
};

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const hasError = errorMessage !== undefined;
  const message = errorMessage ?? hint;
  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={themeName === 'light' ? 'light' : 'dark'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: hasError ? colors.skip : colors.border,
          },
        ]}
        {...inputProps}
      />
      {message !== undefined && (
        <Text
          variant="caption"
          color={hasError ? 'skip' : 'secondaryText'}
          role={hasError ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}

/** A field whose keyboard has a minus sign, which the iOS decimal pad lacks. */
export function NumberField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: fontSize.heading,
  },
});
