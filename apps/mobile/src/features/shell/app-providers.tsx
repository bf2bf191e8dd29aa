import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RevalidationProvider } from '../../hooks/revalidation-provider';
import { useDeviceSync } from '../../hooks/use-device-sync';
import { DateSelectionProvider } from '../../hooks/use-selected-date';
import { useServerSync } from '../../hooks/use-server-sync';
import { ServicesContext, type Services } from '../../services/services';
import { AppThemeProvider } from './app-theme-provider';
import { SaveFailureBanner } from './save-failure-banner';
import { StoreGate } from './store-gate';
import { useEntitlementSync } from './use-entitlement-sync';
import { usePositionRefresh } from './use-position-refresh';

/** Work that continues on every screen. */
function AppEffects(): null {
  usePositionRefresh();
  useServerSync();
  useEntitlementSync();
  useDeviceSync();
  return null;
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StoreGate>
              <AppThemeProvider>
                <RevalidationProvider>
                  <DateSelectionProvider>{children}</DateSelectionProvider>
                  <SaveFailureBanner />
                  <AppEffects />
                </RevalidationProvider>
              </AppThemeProvider>
            </StoreGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
