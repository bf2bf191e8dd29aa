import { router } from 'expo-router';

export function openMoment(timeMs: number): void {
  router.push({ pathname: '/moment', params: { timeMs } });
}
