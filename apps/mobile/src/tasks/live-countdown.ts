import { findCountdown } from '@golden-hour/domain/widgets';
import type { Store } from 'tinybase';
import type { Services } from '../services/services';
import { countdownEndMsSetting } from '../store/schema';
import { readTimeline } from './publish-timeline';
import { createSerialQueue } from './serial-queue';

type CountdownServices = Pick<Services, 'clock' | 'liveCountdown'>;

/** A permission prompt ends with a return to the app, whose dismissal must wait for the start. */
const runInQueue = createSerialQueue();

/** Starts counting down to the end of the current or the next light window. */
export function startCountdown(
  store: Store,
  { clock, liveCountdown }: CountdownServices,
): Promise<'started' | 'denied'> {
  return runInQueue(store, async () => {
    const timeline = readTimeline(store, clock);
    const countdown = timeline && findCountdown(timeline, clock.getNowMs());
    if (!countdown) throw new Error('The timeline has no light window after the present time');
    const outcome = await liveCountdown.startCountdown(countdown);
    if (outcome === 'started') countdownEndMsSetting.setValue(store, countdown.endMs);
    return outcome;
  });
}

export async function stopCountdown(store: Store, services: CountdownServices): Promise<'stopped'> {
  await services.liveCountdown.stopCountdown();
  countdownEndMsSetting.setValue(store, null);
  return 'stopped';
}

/** Removes a countdown that has reached zero, and forgets one that the user has swiped away. */
export function dismissEndedCountdown(store: Store, services: CountdownServices): Promise<void> {
  return runInQueue(store, async () => {
    const endMs = countdownEndMsSetting.getValue(store);
    if (endMs === null) return;
    const isRunning =
      endMs > services.clock.getNowMs() && (await services.liveCountdown.isDisplayed());
    if (!isRunning) await stopCountdown(store, services);
  });
}
