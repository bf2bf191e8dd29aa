import notifyKit from 'react-native-notify-kit';
import { COUNTDOWN } from '../widgets/testing/sample-timeline';
import { createNativeLiveCountdown } from './live-countdown';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    displayNotification: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
  },
  AndroidImportance: { DEFAULT: 3 },
  AndroidVisibility: { PUBLIC: 1 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
}));

const liveCountdown = createNativeLiveCountdown();

async function displayCountdown(time, countdown = COUNTDOWN) {
  jest.useFakeTimers({ now: Date.parse(time) });
  await liveCountdown.startCountdown(countdown);
  return notifyKit.displayNotification.mock.lastCall[0];
}

it('shows an ongoing chronometer to the end of the window', async () => {
  const { android } = await displayCountdown('2027-04-09T19:00Z');

  expect(android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: Date.parse('2027-04-09T19:25Z'),
  });
});

it.each([
  ['2027-04-09T19:00Z', 1_500_000],
  ['2027-04-09T19:26Z', 1],
])('times out from %s after %d ms', async (time, expectedMs) => {
  const { android } = await displayCountdown(time);

  expect(android.timeoutAfter).toBe(expectedMs);
});

it("keeps markup in a spot's name as text", async () => {
  const { body } = await displayCountdown('2027-04-09T19:00Z', {
    ...COUNTDOWN,
    locationText: '<b>Sea & sky',
  });

  expect(body).toBe('19:33 – 20:25 · &lt;b>Sea &amp; sky');
});

it.each([
  ['requestPermission', { authorizationStatus: 0 }],
  ['isChannelBlocked', true],
])('is denied when %s answers %j', async (method, answer) => {
  notifyKit[method].mockResolvedValueOnce(answer);

  expect(await liveCountdown.startCountdown(COUNTDOWN)).toBe('denied');
});

it('cancels only its own notification', async () => {
  await liveCountdown.stopCountdown();

  expect(notifyKit.cancelDisplayedNotification).toHaveBeenCalledWith('live-countdown');
});

it.each([
  ['live-countdown', true],
  ['bulb-timer', false],
])('takes the notification %s for its own: %s', async (id, expected) => {
  notifyKit.getDisplayedNotifications.mockResolvedValue([{ id }]);

  expect(await liveCountdown.isDisplayed()).toBe(expected);
});
