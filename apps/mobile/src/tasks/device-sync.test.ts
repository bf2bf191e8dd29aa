import { createReminderContext, listFireTimes } from '@golden-hour/dev-mobile/testing/reminders';
import { addSelectedSpot, createRidge } from '@golden-hour/dev-mobile/testing/spots';
import { applyOwnedPlans, createTrialEntitlement } from '@golden-hour/domain/entitlement';
import { findTimelineEntry } from '@golden-hour/domain/widgets';
import { saveHorizonProfile } from '../store/horizon-profiles';
import { createSpotSelection } from '../store/planning-location';
import { entitlementSetting, lastLocationSetting, remindersTable } from '../store/schema';
import { updateSpot } from '../store/spots';
import {
  runBackgroundSync,
  startReminderSync,
  startTimelineSync,
  SYNC_DELAY_MS,
} from './device-sync';
import { refreshForecast } from './refresh-forecast';

const CABO_DA_ROCA = { lat: 38.7804, lon: -9.4989 };
const INSTALL_MS = Date.parse('2027-04-09T10:00Z');

jest.useFakeTimers();

const waitForSync = () => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

async function createTrialContext(query) {
  const context = await createReminderContext(query);
  lastLocationSetting.setValue(context.store, createSpotSelection(context.spot));
  entitlementSetting.setValue(context.store, createTrialEntitlement(INSTALL_MS));
  return context;
}

async function startSync(query) {
  const context = await createTrialContext(query);
  startReminderSync(context.store, context.services);
  startTimelineSync(context.store, context.services);
  await jest.runAllTimersAsync();
  return context;
}

function getWidgetEntry({ widgets, clock }) {
  return findTimelineEntry(widgets.timelines.at(-1), clock.getNowMs());
}

describe('reminders', () => {
  it('move when their spot is edited', async () => {
    const { store, services, spot } = await startSync();

    updateSpot(store, spot, CABO_DA_ROCA, INSTALL_MS);
    await waitForSync();

    expect((await listFireTimes(services))[0]).toBe('2027-04-09T18:39');
  });

  it('do not fire again when their spot moves west after a firing', async () => {
    const { store, services, spot } = await startSync();
    services.clock.setTime('2027-04-09T18:20Z');

    updateSpot(store, spot, CABO_DA_ROCA, INSTALL_MS);
    await jest.runAllTimersAsync();

    expect((await listFireTimes(services))[0]).toBe('2027-04-10T18:40');
  });

  it('are reconciled at once when the user leaves after an edit', async () => {
    const { store, services } = await startSync();
    remindersTable.deleteRow(store, 'sunset');

    services.appLifecycle.setIsInForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listFireTimes(services)).toEqual([]);
  });
});

describe('timeline', () => {
  it.each(['widgets', 'watch'])('reaches the %s after launch', async (display) => {
    const { services } = await startSync();

    expect(services[display].timelines).toHaveLength(1);
  });

  it('is not published during the first frame', async () => {
    const { store, services } = await createTrialContext();

    startTimelineSync(store, services);
    await jest.advanceTimersByTimeAsync(100);

    expect(services.widgets.timelines).toEqual([]);
  });

  it('is not published again when nothing has changed', async () => {
    const { services } = await startSync();
    services.clock.setTime('2027-04-09T20:00Z');

    services.appLifecycle.setIsInForeground(true);
    await waitForSync();

    expect(services.widgets.timelines).toHaveLength(1);
  });

  it('is published on the next foreground after a failure', async () => {
    const { store, services } = await createTrialContext();
    jest.spyOn(services.widgets, 'publishTimeline').mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    startTimelineSync(store, services);
    await waitForSync();

    services.appLifecycle.setIsInForeground(true);
    await waitForSync();

    expect(services.widgets.timelines).toHaveLength(1);
  });

  it('follows a change of location', async () => {
    const { store, services } = await startSync();

    addSelectedSpot(store, CABO_DA_ROCA);
    await waitForSync();

    expect(getWidgetEntry(services).sun.timeText).toBe('20:09');
  });

  it('follows a change of horizon', async () => {
    const { store, services, spot } = await startSync();
    const points = createRidge(5, [240, 270, 300]);

    saveHorizonProfile(store, { spotId: spot.id, source: 'measured', points, attribution: null });
    await waitForSync();

    expect(getWidgetEntry(services).sun.horizonText).toBe('19:47 on a flat horizon');
  });

  it('follows a new forecast', async () => {
    const { store, services, spot } = await startSync({ weather: 'broken' });

    await refreshForecast(store, services, { ...spot, spot });
    await waitForSync();

    expect(getWidgetEntry(services).nextLight.window.verdict.label).toBe('go');
  });

  it('loses its trial-ended entry after a purchase', async () => {
    const { store, services } = await startSync();
    const entitlement = applyOwnedPlans(createTrialEntitlement(INSTALL_MS), ['yearly'], INSTALL_MS);

    entitlementSetting.setValue(store, entitlement);
    await waitForSync();

    const titles = services.widgets.timelines.map(({ finalEntry }) => finalEntry.title);
    expect(titles).toEqual(['Trial ended', 'Open the app']);
  });
});

describe('background task', () => {
  it('keeps the reminders firing after the trial', async () => {
    const { services } = await createTrialContext({ now: '2027-09-01T11:00:00Z' });

    await runBackgroundSync(services);

    expect(await listFireTimes(services)).toHaveLength(61);
  });

  it("extends a paying user's timeline", async () => {
    const { services } = await createTrialContext({
      now: '2027-09-01T11:00:00Z',
      plan: 'lifetime',
    });

    await runBackgroundSync(services);

    expect(services.widgets.timelines[0].finalEntry.startMs).toBe(Date.parse('2027-09-08T23:00Z'));
  });

  it('fetches no forecast', async () => {
    const { services } = await createTrialContext();
    const fetchSpy = jest.spyOn(services.forecastSource, 'fetchForecast');

    await runBackgroundSync(services);

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('rejects when the store is unreadable', async () => {
    const storage = { loadRows: () => Promise.reject(new Error('locked')) };

    await expect(runBackgroundSync({ storage })).rejects.toThrow('the store status is unreadable');
  });
});
