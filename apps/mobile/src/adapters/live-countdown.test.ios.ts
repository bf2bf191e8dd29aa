import { COUNTDOWN } from '../widgets/testing/sample-timeline';
import { createNativeLiveCountdown } from './live-countdown';

const mockFactory = { start: jest.fn(), getInstances: jest.fn(() => []) };
jest.mock('expo-widgets', () => ({ createLiveActivity: () => mockFactory }));

const liveCountdown = createNativeLiveCountdown();

function failNextStart(code) {
  mockFactory.start.mockImplementationOnce(() => {
    throw Object.assign(new Error(code), { code });
  });
}

it('goes stale at the end of the window', async () => {
  await liveCountdown.startCountdown(COUNTDOWN);

  expect(mockFactory.start).toHaveBeenCalledWith(
    expect.objectContaining({ countdown: COUNTDOWN }),
    undefined,
    new Date('2027-04-09T19:25Z'),
  );
});

it.each(['startCountdown', 'stopCountdown'])(
  'dismisses an earlier activity in %s',
  async (method) => {
    const activity = { end: jest.fn() };
    mockFactory.getInstances.mockReturnValueOnce([activity]);

    await liveCountdown[method](COUNTDOWN);

    expect(activity.end).toHaveBeenCalledWith('immediate');
  },
);

it('reports that Live Activities are switched off', async () => {
  failNextStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');

  expect(await liveCountdown.startCountdown(COUNTDOWN)).toBe('denied');
});

it('rejects with any other error', async () => {
  failNextStart('ERR_START_LIVE_ACTIVITY');

  await expect(liveCountdown.startCountdown(COUNTDOWN)).rejects.toThrow('ERR_START_LIVE_ACTIVITY');
});

it('is not displayed without an activity', async () => {
  expect(await liveCountdown.isDisplayed()).toBe(false);
});
