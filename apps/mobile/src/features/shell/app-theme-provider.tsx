import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { nightVisionSetting, themeSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { ThemePreferenceContext } from '../../ui/theme';

const COLOR_SCHEMES = { system: 'unspecified', light: 'light', dark: 'dark', red: 'dark' } as const;

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const [theme] = useSetting(themeSetting);
  const [isNightVisionOn] = useSetting(nightVisionSetting);
  const preference = isNightVisionOn ? 'red' : theme;
  useEffect(() => appearance.setColorScheme(COLOR_SCHEMES[preference]), [appearance, preference]);
  return <ThemePreferenceContext value={preference}>{children}</ThemePreferenceContext>;
}
