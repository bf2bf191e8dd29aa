import { router, Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/button';
import { AccessGate } from './access-gate';

/** Editors that several features open are routes, presented as sheets. */
const SHEET_ROUTES = ['reminder-editor'];
const SHEET_OPTIONS = {
  presentation: 'modal',
  headerBackVisible: false,
  headerLeft: () => null,
  headerRight: () => <IconButton label="Close" glyph={X} onPress={router.back} />,
} as const;

type AppStackProps = {
  /** The first screen, which draws its own header. */
  anchorName: string;
  /** The directory of the layout under `app/`, with a trailing slash. */
  routePrefix?: string;
};

export function AppStack({ anchorName, routePrefix = '' }: AppStackProps): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => ({
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        ...(SHEET_ROUTES.includes(route.name) && SHEET_OPTIONS),
      })}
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
