import { DeviceEventEmitter, NativeModules } from 'react-native';

import { connectivity } from './connectivity';

// The real NetInfo runs over jest-expo's mock of its native module, so its reachability requests are live.
jest.unmock('@react-native-community/netinfo');

const fetchMock = jest.fn(async () => ({ status: 204 }));
const listener = jest.fn();
let unsubscribe: () => void;

function emitNetworkChange(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'other', isConnected });
}

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { fetch: fetchMock });
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  listener.mockClear();
  unsubscribe = connectivity.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  unsubscribe();
  emitNetworkChange(true);
});

test('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', () => {
  emitNetworkChange(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports an unknown state as online', () => {
  emitNetworkChange(false);
  emitNetworkChange(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitNetworkChange(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
