import { addNetworkStateListener } from 'expo-network';
import { nativeConnectivity } from './connectivity';

const mockRemove = jest.fn();
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: mockRemove })),
}));

it.each([
  [{ isConnected: true }, 1],
  [{ isConnected: false }, 0],
  [{}, 0],
])('for the state %j, calls the listener %d times', (state, expectedCount) => {
  const listener = jest.fn();
  nativeConnectivity.subscribeToReconnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('removes the native listener on unsubscribe', () => {
  const unsubscribe = nativeConnectivity.subscribeToReconnect(jest.fn());

  unsubscribe();

  expect(mockRemove).toHaveBeenCalled();
});
