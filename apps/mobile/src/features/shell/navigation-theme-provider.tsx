import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColors, useThemeName } from '../../ui/theme';

/** Applies the app's theme to the headers, the tab bar and the status bar. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const themeName = useThemeName();
  const colors = useColors();
  const navigationTheme = useMemo(() => {
    const { background, text, border, accentText, skip } = colors;
    return {
      ...DarkTheme,
      dark: themeName !== 'light',
      colors: {
        background,
        text,
        border,
        card: background,
        primary: accentText,
        notification: skip,
      },
    };
  }, [colors, themeName]);

  return (
    <ThemeProvider value={navigationTheme}>
      {/* The status bar cannot be tinted red. */}
      <StatusBar style={themeName === 'light' ? 'dark' : 'light'} hidden={themeName === 'red'} />
      {children}
    </ThemeProvider>
  );
}
