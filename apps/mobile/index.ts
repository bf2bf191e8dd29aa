import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { registerBackgroundTask } from './src/adapters/background-task';
import { createNativeServices } from './src/adapters/native-services';
import { AppRoot } from './src/app-root';
import { runBackgroundSync } from './src/tasks/device-sync';

const services = createNativeServices();
registerBackgroundTask(() => runBackgroundSync(services)).catch((error: unknown) =>
  console.warn('registerBackgroundTask failed, so the app syncs in the foreground only', error),
);

// The splash screen stays until the store has loaded.
void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
