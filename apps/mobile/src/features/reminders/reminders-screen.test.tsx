import { addSunsetReminder, listFireTimes } from '@golden-hour/dev-mobile/testing/reminders';
import {
  advanceTime,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { PAYWALL_TEXT, renderAppAfterTrial } from '@golden-hour/dev-mobile/testing/trial';
import { fireEvent, screen } from '@testing-library/react-native';
import { remindersTable } from '../../store/schema';
import { SYNC_DELAY_MS } from '../../tasks/device-sync';

const TITLE = 'Sunset, 30 min before';
const TROMSO = { name: 'Tromsø', lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };

async function renderList({ spotFields, render = renderApp, ...options } = {}) {
  const app = await render({
    url: '/reminders',
    timeZone: 'Europe/London',
    ...options,
    arrange({ store, services }) {
      addSunsetReminder(store, spotFields);
      return services.notifications.requestPermission();
    },
  });
  await advanceTime(SYNC_DELAY_MS);
  return app;
}

function renderEditor(options) {
  return renderApp({
    url: '/reminder-editor?event=sunset',
    arrange: ({ store }) => addSelectedSpot(store),
    ...options,
  });
}

describe('editor', () => {
  it.each([
    [`/moment?timeMs=${Date.parse('2027-04-09T19:30Z')}`, 'Evening blue hour'],
    ['/night', 'Milky Way'],
  ])('opens from %s with %s', async (url, eventName) => {
    await renderApp({ url });

    await pressButton('Set reminder');

    expect(screen.getByRole('button', { name: eventName })).toBeSelected();
  });

  it('lists the next firing times', async () => {
    await renderEditor();

    expect(screen.getByLabelText('Tomorrow, 19:18, Sunset at 19:48')).toBeOnTheScreen();
  });

  it('offers to save the current location as a spot', async () => {
    await renderEditor({ arrange: undefined });

    await pressButton('Save this place as a spot');
    await typeText('Name', 'Lighthouse');
    await pressButton('Save spot');
    await pressButton('Save reminder');

    expect(screen.getByText('Today 19:39 Lighthouse')).toBeOnTheScreen();
  });

  it('refuses an event that never occurs at the spot', async () => {
    await renderEditor();

    await pressButton('Milky Way');

    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
  });

  it('asks before it discards changes', async () => {
    await renderEditor();
    await pressButton('Next minute');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks for exact alarms after saving', async () => {
    const { services } = await renderEditor({ denied: 'exactAlarms' });
    jest.spyOn(services.dialogs, 'requestConfirmation').mockResolvedValue(true);

    await pressButton('Save reminder');

    expect(await services.exactAlarms.isAllowed()).toBe(true);
  });
});

describe('list', () => {
  it('edits a reminder in place', async () => {
    const { store } = await renderList();

    await pressButton(/^Sunset, 30 min before/);
    await pressButton('Previous minute');
    await pressButton('Save reminder');

    expect(remindersTable.getContent(store).rows).toMatchObject([{ id: 'sunset', offsetMin: -31 }]);
  });

  it('cancels the notifications of a reminder that is switched off', async () => {
    const { services } = await renderList();

    await runAction(() => fireEvent(screen.getByLabelText(TITLE), 'valueChange', false));
    await advanceTime(SYNC_DELAY_MS);

    expect(await listFireTimes(services)).toEqual([]);
  });

  it('gives the next date during polar day', async () => {
    await renderList({ spotFields: TROMSO, now: '2027-06-21T10:00:00Z' });

    expect(screen.getByText('Next reminder · Mon 26 Jul')).toBeOnTheScreen();
  });

  it('marks a reminder as silent while notifications are denied', async () => {
    await renderList({ denied: 'notifications' });

    expect(screen.getByText(/^Silent · Today 19:17/)).toBeOnTheScreen();
  });

  it('activates a silent reminder once notifications are allowed', async () => {
    const { services } = await renderList({ denied: 'notifications' });

    await returnFromBackground(services, () => services.notifications.setPermission('granted'));
    await advanceTime(SYNC_DELAY_MS);

    expect(await listFireTimes(services)).toContain('2027-04-09T18:17');
  });

  it('deletes a reminder after the trial', async () => {
    await renderList({ render: renderAppAfterTrial });

    await pressButton(`Delete ${TITLE}`);
    await pressButton('Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('shows the Paywall for a new reminder after the trial', async () => {
    await renderList({ render: renderAppAfterTrial });

    await pressButton('New reminder');

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });
});

it('opens the moment of a tapped notification at its spot', async () => {
  const { services } = await renderList({ url: '/' });
  const [, notification] = await services.notifications.listScheduledNotifications();

  await runAction(() => services.notifications.tapNotification(notification));

  expect(screen.getByText('Sat 10 Apr · Westminster')).toBeOnTheScreen();
});
