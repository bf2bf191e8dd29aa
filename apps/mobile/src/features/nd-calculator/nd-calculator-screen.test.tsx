import {
  advanceTime,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { bulbTimerSetting, filterStacksTable } from '../../store/schema';

const BASE_LABEL = 'Shutter speed without filters';
const NOW = '2027-04-09T17:00:00Z';
const SEASCAPE = { id: 'seascape', name: 'Seascape', stops: [10, 3] };

const renderCalculator = (options) => renderApp({ url: '/nd-calculator', now: NOW, ...options });
const renderWithStack = () =>
  renderCalculator({ arrange: ({ store }) => filterStacksTable.setRow(store, SEASCAPE) });

async function renderWithTimer(options) {
  const app = await renderCalculator(options);
  await typeText(BASE_LABEL, '120');
  await pressButton('Start timer');
  return app;
}

describe('calculator', () => {
  it('steps along the third-stop scale', async () => {
    await renderCalculator();

    await pressButton('A third of a stop slower');

    expect(screen.getByLabelText(BASE_LABEL)).toHaveDisplayValue('1/50');
  });

  it('shows the nearest camera setting below one second', async () => {
    await renderCalculator();

    await typeText(BASE_LABEL, '1/1000');
    await pressButton('Add ND8, density 0.9, 3 stops');

    expect(screen.getByText('Nearest camera setting: 1/125')).toBeOnTheScreen();
  });

  it('adds a typed filter to the stack', async () => {
    await renderCalculator();

    await pressButton(/^Add ND1000/);
    await typeText('Other filter, in stops', '1,5');
    await pressButton('Add');

    expect(screen.getByText('48.3 s')).toBeOnTheScreen();
  });

  it('removes one filter of a stack', async () => {
    await renderWithStack();
    await pressButton(/^Seascape/);

    await pressButton('Remove the filter of 3 stops');

    expect(screen.getByText('17.1 s')).toBeOnTheScreen();
  });

  it.each([
    [BASE_LABEL, '0', /more than zero/],
    ['Other filter, in stops', '-3', /from 0.1 to 24/],
  ])('shows a message at "%s" for %s', async (label, text, message) => {
    await renderCalculator();

    await typeText(label, text);
    await runAction(() => fireEvent(screen.getByLabelText(label), 'blur'));

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('refuses a result over 24 hours', async () => {
    await renderCalculator();

    await typeText(BASE_LABEL, '30');
    await pressButton(/^Add ND32000/);

    expect(screen.getByText('Over 24 hours')).toBeOnTheScreen();
  });
});

describe('saved stacks', () => {
  it('saves the stack under a name', async () => {
    const { store } = await renderCalculator();
    await pressButton(/^Add ND64/);

    await pressButton('Save this stack');
    await typeText('Name', ' Waterfall ');
    await pressButton('Save');

    expect(filterStacksTable.getContent(store).rows).toMatchObject([
      { name: 'Waterfall', stops: [6] },
    ]);
  });

  it('loads a stack', async () => {
    await renderWithStack();

    await pressButton('Seascape, 10 + 3 = 13 stops');

    expect(screen.getByText('2:17')).toBeOnTheScreen();
  });

  it('renames a stack', async () => {
    const { store } = await renderWithStack();

    await pressButton('Rename Seascape');
    await typeText('Name', 'Pier');
    await pressButton('Save');

    expect(filterStacksTable.getContent(store).rows).toEqual([{ ...SEASCAPE, name: 'Pier' }]);
  });

  it('refuses an empty name', async () => {
    await renderWithStack();

    await pressButton('Rename Seascape');
    await typeText('Name', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this stack a name.');
  });

  it.each([
    ['Delete', []],
    ['Cancel', [SEASCAPE]],
  ])('follows the answer %s to the question about deleting', async (answer, expectedRows) => {
    const { store } = await renderWithStack();

    await pressButton('Delete Seascape');
    await pressButton(answer);

    expect(filterStacksTable.getContent(store).rows).toEqual(expectedRows);
  });
});

describe('bulb timer', () => {
  it('counts down', async () => {
    await renderWithTimer();

    await advanceTime(3000);

    expect(screen.getByText('1:57')).toBeOnTheScreen();
  });

  it('stays right while the app is in the background', async () => {
    const { services } = await renderWithTimer();

    await returnFromBackground(services, () => services.clock.setTime('2027-04-09T17:01:30Z'));

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('continues after a relaunch', async () => {
    const timer = { startMs: Date.parse(NOW) - 60_000, endMs: Date.parse(NOW) + 45_000 };

    await renderCalculator({ arrange: ({ store }) => bulbTimerSetting.setValue(store, timer) });

    expect(screen.getByText('0:45')).toBeOnTheScreen();
  });

  it('vibrates once at its end', async () => {
    const { services } = await renderWithTimer();

    services.clock.setTime('2027-04-09T17:01:59Z');
    await advanceTime(2000);

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  it('schedules a notification for its end', async () => {
    const { services } = await renderWithTimer();

    expect(await services.notifications.listScheduledNotifications()).toMatchObject([
      { fireAtMs: Date.parse('2027-04-09T17:02:00Z'), route: '/nd-calculator' },
    ]);
  });

  it('cancels the notification with the timer', async () => {
    const { services } = await renderWithTimer();

    await pressButton('Cancel timer');

    expect(await services.notifications.listScheduledNotifications()).toEqual([]);
  });

  it('opens from a tap on its notification', async () => {
    const { services, getPathname } = await renderApp();

    await runAction(() => services.notifications.tapNotification({ route: '/nd-calculator' }));

    expect(getPathname()).toBe('/nd-calculator');
  });

  it.each([
    ['notifications', 'Notifications are off'],
    ['exactAlarms', 'The alert may come late'],
  ])('warns when %s are denied', async (denied, text) => {
    await renderWithTimer({ denied });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('schedules the notification once permission is granted in the settings', async () => {
    const { services } = await renderWithTimer({ denied: 'notifications' });

    await returnFromBackground(services, () => services.notifications.setPermission('granted'));

    expect(await services.notifications.listScheduledNotifications()).toHaveLength(1);
  });

  it('reports a notification that the system refuses', async () => {
    await renderWithTimer({
      arrange: ({ services }) =>
        void jest
          .spyOn(services.notifications, 'scheduleNotification')
          .mockRejectedValue(new Error('Invalid trigger')),
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be set/);
  });
});
