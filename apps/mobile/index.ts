import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeServices } from './src/adapters/native-services';
import { AppRoot } from './src/app-root';

const services = createNativeServices();

// The splash screen stays until the store has loaded.
void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services }));
