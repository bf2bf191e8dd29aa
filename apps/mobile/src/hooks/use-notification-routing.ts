import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Store } from 'tinybase';
import { useServices } from '../services/services';
import { createSpotSelection } from '../store/planning-location';
import { lastLocationSetting, spotsTable } from '../store/schema';
import { useStore } from '../store/store-hooks';

/** Screens show the selected location, so a `spotId` in the query of `route` selects that spot. */
function openRoute(store: Store, route: string): void {
  const spotId = new URLSearchParams(route.split('?')[1]).get('spotId');
  if (spotId !== null) {
    const spot = spotsTable.getRow(store, spotId);
    // The moment of a deleted spot would be shown for another location.
    if (!spot) return;
    lastLocationSetting.setValue(store, createSpotSelection(spot));
  }
  router.navigate(route);
}

/** Opens the route of each tapped notification. Call it once, inside the root navigator. */
export function useNotificationRouting(): void {
  const { notifications } = useServices();
  const store = useStore();
  useEffect(
    () => notifications.subscribeToTaps((route) => openRoute(store, route)),
    [notifications, store],
  );
}
