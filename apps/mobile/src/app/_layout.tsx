import type { ReactElement } from 'react';
import { OnboardingGate } from '../features/onboarding/onboarding-gate';
import { AppStack } from '../features/shell/app-stack';
import { NavigationThemeProvider } from '../features/shell/navigation-theme-provider';

export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';

/** A deep link opens on top of the tabs, so that it has a way back. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <NavigationThemeProvider>
      <OnboardingGate>
        <AppStack anchorName={unstable_settings.anchor} />
      </OnboardingGate>
    </NavigationThemeProvider>
  );
}
