import type { PropsWithChildren, ReactElement } from 'react';
import { nightVisionSetting, themeSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { ThemePreferenceContext } from '../../ui/theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [theme] = useSetting(themeSetting);
  const [isNightVisionOn] = useSetting(nightVisionSetting);
  return (
    <ThemePreferenceContext value={isNightVisionOn ? 'red' : theme}>
      {children}
    </ThemePreferenceContext>
  );
}
