import { updateApplicationContext } from 'react-native-watch-connectivity';
import { createNativeWatch } from './watch';

const mockListeners = {};
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { on: (event, listener) => (mockListeners[event] = listener) },
}));
jest.mock('./app-lifecycle', () => ({
  nativeAppLifecycle: {
    isInForeground: () => true,
    subscribe: (listener) => (mockListeners.foreground = listener),
  },
}));
jest.useFakeTimers();

const emitSendError = () => mockListeners['application-context-error']();

afterEach(() => updateApplicationContext.mockReset());

it('sends the timeline as one JSON string', async () => {
  await createNativeWatch().publishTimeline({ version: 1 });

  expect(updateApplicationContext.mock.calls).toEqual([[{ timelineJson: '{"version":1}' }]]);
});

it('retries when the session has not activated yet', async () => {
  updateApplicationContext.mockImplementationOnce(emitSendError);

  await createNativeWatch().publishTimeline({ version: 1 });
  jest.runAllTimers();

  expect(updateApplicationContext).toHaveBeenCalledTimes(2);
});

it('stops retrying without a paired watch', async () => {
  updateApplicationContext.mockImplementation(emitSendError);

  await createNativeWatch().publishTimeline({ version: 1 });
  jest.runAllTimers();

  expect(updateApplicationContext).toHaveBeenCalledTimes(4);
});

it.each(['installed', 'foreground'])('sends again after the event "%s"', async (event) => {
  await createNativeWatch().publishTimeline({ version: 1 });

  mockListeners[event](true);

  expect(updateApplicationContext).toHaveBeenCalledTimes(2);
});

it('sends nothing before the first timeline', () => {
  createNativeWatch();

  mockListeners.foreground();

  expect(updateApplicationContext).not.toHaveBeenCalled();
});
