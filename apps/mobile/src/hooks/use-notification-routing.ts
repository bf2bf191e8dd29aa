import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../services/services';

/** Opens the route of each tapped notification. Call it once, inside the root navigator. */
export function useNotificationRouting(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route)),
    [notifications],
  );
}
