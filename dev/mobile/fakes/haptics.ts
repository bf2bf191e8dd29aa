import type { Haptics } from '@golden-hour/mobile/src/services/haptics';

export type FakeHaptics = Haptics & { playedEffects: ('tick' | 'success')[] };

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return {
    playedEffects,
    playTick: () => playedEffects.push('tick'),
    playSuccess: () => playedEffects.push('success'),
  };
}
