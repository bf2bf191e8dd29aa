import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A native stack whose first screen, `anchorName`, draws its own header. */
export function AppStack({ anchorName }: { anchorName: string }): ReactElement {
  return (
    <Stack
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen name={anchorName} options={{ headerShown: false }} />
    </Stack>
  );
}
