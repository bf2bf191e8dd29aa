import { Stack } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { useColors } from './theme';
import { spacing } from './tokens';

type ScreenProps = {
  /** The title in the native header of a pushed screen. A tab has a `header` instead. */
  title?: string;
  /** Fixed content above the body. */
  header?: ReactNode;
  /** Usually one `ScrollContent` or `VirtualList`. */
  children: ReactNode;
};

export function Screen({ title, header, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A new object would set the options again, which renders the navigator's screen layout again.
  const options = useMemo(() => ({ title }), [title]);
  const paddingTop = title === undefined ? insets.top : 0;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop }]}>
      {title !== undefined && <Stack.Screen options={options} />}
      {header !== undefined && (
        <Column gap="sm" style={styles.header}>
          {header}
        </Column>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
