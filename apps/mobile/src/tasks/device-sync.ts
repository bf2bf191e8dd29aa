import type { Store } from 'tinybase';
import type { AppLifecycle, Unsubscribe } from '../services/app-lifecycle';
import type { Services } from '../services/services';
import { openStore } from '../store/open-store';
import {
  entitlementSetting,
  forecastsTable,
  horizonProfilesTable,
  lastLocationSetting,
  remindersTable,
  spotsTable,
  treatmentsSetting,
} from '../store/schema';
import { SETTINGS_TABLE_ID } from '../store/setting';
import { verifyEntitlement } from './entitlement';
import { publishTimeline } from './publish-timeline';
import { syncReminders } from './sync-reminders';

/** Lets the screen render first, and joins a burst of changes into one run. */
export const SYNC_DELAY_MS = 600;

type SyncTask = {
  tables: { id: string }[];
  settings: { id: string }[];
  runTask: () => Promise<void>;
};

/** Runs the task after launch, after each return to the app, and after a change of its input. */
function startSyncTask(
  store: Store,
  appLifecycle: AppLifecycle,
  { tables, settings, runTask }: SyncTask,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function runNow(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    runTask().catch((error: unknown) =>
      console.warn('A sync task failed, and runs again on the next foreground', error),
    );
  }

  function requestRun(): void {
    // Timers stop in the background.
    if (!appLifecycle.isInForeground()) return runNow();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runNow, SYNC_DELAY_MS);
  }

  const listenerIds = [
    ...tables.map(({ id }) => store.addTableListener(id, requestRun)),
    ...settings.map(({ id }) => store.addRowListener(SETTINGS_TABLE_ID, id, requestRun)),
  ];
  const unsubscribe = appLifecycle.subscribe(() => {
    if (appLifecycle.isInForeground() || timeoutId !== undefined) requestRun();
  });
  requestRun();

  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
    listenerIds.forEach((listenerId) => store.delListener(listenerId));
  };
}

export function startReminderSync(store: Store, services: Services): Unsubscribe {
  return startSyncTask(store, services.appLifecycle, {
    tables: [remindersTable, spotsTable, horizonProfilesTable],
    settings: [],
    runTask: () => syncReminders(store, services),
  });
}

export function startTimelineSync(store: Store, services: Services): Unsubscribe {
  return startSyncTask(store, services.appLifecycle, {
    tables: [spotsTable, horizonProfilesTable, forecastsTable],
    settings: [lastLocationSetting, entitlementSetting, treatmentsSetting],
    runTask: () => publishTimeline(store, services),
  });
}

/**
 * The work of the background task. It fetches no forecast, because the provider's terms forbid
 * requests from an app that is not in use.
 */
export async function runBackgroundSync(services: Services): Promise<void> {
  const openedStore = await openStore(services.storage);
  if (openedStore.status !== 'ready') {
    throw new Error(`Cannot sync in the background: the store status is ${openedStore.status}`);
  }
  const { store, autoSave } = openedStore;
  // Reminders come first, since the system can end the task while the app store is slow to answer.
  await syncReminders(store, services);
  await verifyEntitlement(openedStore, services);
  await publishTimeline(store, services);
  await autoSave.flushChanges();
}
