import { openStore } from '@golden-hour/mobile/src/store/open-store';
import { createFakeClock } from '../fakes/clock';
import { createFakeConnectivity } from '../fakes/connectivity';
import { createFakeEventSink } from '../fakes/event-sink';
import { createFakeForecastSource } from '../fakes/forecast-source';
import { createFakeRowStorage } from '../fakes/row-storage';

/** Returns a store with the fakes that the network tasks need. `reopenStore` simulates a restart. */
export async function createTaskContext() {
  const clock = createFakeClock({ timeZone: 'UTC' });
  const connectivity = createFakeConnectivity(true);
  const storage = createFakeRowStorage();
  const { store, autoSave } = await openStore(storage);
  return {
    store,
    services: {
      clock,
      connectivity,
      eventSink: createFakeEventSink(connectivity),
      forecastSource: createFakeForecastSource({}, clock, connectivity),
    },
    async reopenStore() {
      await autoSave.flushChanges();
      // `openStore` loads once per storage object.
      return (await openStore({ ...storage })).store;
    },
  };
}
