import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from '../../../src/services/device/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

let monitor;

beforeEach(() => {
  jest.clearAllMocks();
  monitor = createNetworkMonitor();
});

function emitNetworkState(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected });
}

test('turns off the reachability probe', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('isOnline is $expected after isConnected=$isConnected', ({ isConnected, expected }) => {
  emitNetworkState(isConnected);

  expect(monitor.isOnline()).toBe(expected);
});

test('notifies a subscriber only of changes', () => {
  const listener = jest.fn();
  monitor.subscribe(listener);

  [true, false, false, null, true].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not notify a removed subscriber', () => {
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);
  unsubscribe();

  emitNetworkState(false);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  { status: 'active', expectedCount: 1 },
  { status: 'background', expectedCount: 0 },
])('app status $status causes $expectedCount refreshes', ({ status, expectedCount }) => {
  const [, emitAppStatus] = AppState.addEventListener.mock.lastCall;

  emitAppStatus(status);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
});
