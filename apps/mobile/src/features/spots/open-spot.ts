import { router } from 'expo-router';

export function openSpot(spotId: string): void {
  router.push({ pathname: '/spot', params: { spotId } });
}
