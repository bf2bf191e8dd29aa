import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { spacing } from './tokens';

/** Keeps a field's message and the button below it above the keyboard. */
export const KEYBOARD_CLEARANCE = 96;

export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: insets.bottom + spacing.xl,
  };
}

/** The scrolling body of a screen or a sheet. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <Column style={useContentPadding()}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}
