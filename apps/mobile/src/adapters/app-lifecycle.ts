import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/app-lifecycle';

/** iOS reports `inactive` behind a permission prompt or the app switcher, where the app is visible. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeAppLifecycle: AppLifecycle = {
  isInForeground,
  subscribe(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() === wasInForeground) return;
      wasInForeground = !wasInForeground;
      listener();
    });
    return () => subscription.remove();
  },
};
