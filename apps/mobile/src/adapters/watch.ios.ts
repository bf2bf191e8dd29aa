import { SECOND_MS } from '@golden-hour/domain/time';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { TimelineDisplay } from '../services/timeline-display';
import { nativeAppLifecycle } from './app-lifecycle';

const RETRY_DELAY_MS = 2 * SECOND_MS;
/** Without a paired watch every attempt fails, so the retries must end. */
const MAX_RETRY_COUNT = 3;

/**
 * The system delivers the latest application context whenever the watch is next in reach. Sending
 * fails, through an event, until the session has activated and the watch app is installed.
 */
export function createNativeWatch(): TimelineDisplay | null {
  let timelineJson: string | null = null;
  let retryCount = 0;

  function sendContext(): void {
    // TimelineReceiver.swift reads this key.
    if (timelineJson !== null) updateApplicationContext({ timelineJson });
  }

  function startSending(): void {
    retryCount = 0;
    sendContext();
  }

  watchEvents.on('application-context-error', () => {
    if (retryCount === MAX_RETRY_COUNT) return;
    retryCount += 1;
    setTimeout(sendContext, RETRY_DELAY_MS);
  });
  watchEvents.on('installed', (isInstalled) => {
    if (isInstalled) startSending();
  });
  nativeAppLifecycle.subscribe(() => {
    if (nativeAppLifecycle.isInForeground()) startSending();
  });

  return {
    async publishTimeline(timeline) {
      timelineJson = JSON.stringify(timeline);
      startSending();
    },
  };
}
