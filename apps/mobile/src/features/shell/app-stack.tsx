import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessGate } from './access-gate';

type AppStackProps = {
  /** The first screen, which draws its own header. */
  anchorName: string;
  /** The directory of the layout under `app/`, with a trailing slash. */
  routePrefix?: string;
};

export function AppStack({ anchorName, routePrefix = '' }: AppStackProps): ReactElement {
  return (
    <Stack
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
      screenLayout={({ route, children }) => (
        <AccessGate routePath={routePrefix + route.name} hasNativeHeader>
          {children}
        </AccessGate>
      )}
    >
      <Stack.Screen name={anchorName} options={{ headerShown: false }} />
    </Stack>
  );
}
