import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from './features/shell/app-providers';
import type { Services } from './services/services';

const routes = require.context('./app');

/** The whole app. The production entry and the dev entry differ only in `services`. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
