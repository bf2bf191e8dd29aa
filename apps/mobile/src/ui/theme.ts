import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { THEME_COLORS, type Colors, type ThemeName } from './colors';

export const ThemePreferenceContext = createContext<ThemeName | 'system'>('system');

export function useThemeName(): ThemeName {
  const preference = use(ThemePreferenceContext);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  return preference === 'system' ? systemThemeName : preference;
}

export function useColors(): Colors {
  return THEME_COLORS[useThemeName()];
}
