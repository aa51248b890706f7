import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeAlertNotifier } from '../../../src/services/device/createNotifeeAlertNotifier';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AndroidVisibility: { PRIVATE: 0 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelAllNotifications: jest.fn(),
    createChannel: async channel => channel.id,
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    setBadgeCount: jest.fn(),
  },
}));

const ALERT = {
  channel: { id: 'alerts', name: 'Security alerts' },
  title: 'acme/api',
  body: 'XSS in <img>',
  threadIds: ['1', '2'],
};
const FIRST_NOTIFICATION = { id: 'first', data: { threadIds: '1' } };
const SECOND_NOTIFICATION = { id: 'second', data: { threadIds: '2' } };

const pressListener = jest.fn();
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifier = createNotifeeAlertNotifier();
});

function emitEvent(type, notification, registrationName = 'onForegroundEvent') {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function subscribeOnAndroid(initialNotification) {
  const initialResult = Promise.resolve({ notification: initialNotification });
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockReturnValue(initialResult);
  notifier.subscribeToPresses(pressListener);
  await initialResult;
}

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('with status %s, hasPermission resolves with %s', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await notifier.hasPermission()).toBe(expected);
});

test.each([
  ['ios', 'XSS in <img>'],
  ['android', 'XSS in &lt;img&gt;'],
])('shows markup as text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await notifier.showNotification(ALERT);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports the threads of a press that arrives through %s',
  async registrationName => {
    notifier.subscribeToPresses(pressListener);
    await notifier.showNotification(ALERT);
    const [notification] = notifee.displayNotification.mock.lastCall;

    await emitEvent(EventType.PRESS, { ...notification, id: 'shown' }, registrationName);

    expect(pressListener.mock.calls).toEqual([[['1', '2']]]);
  },
);

test('ignores a dismissal', async () => {
  notifier.subscribeToPresses(pressListener);

  await emitEvent(EventType.DISMISSED, FIRST_NOTIFICATION);

  expect(pressListener).not.toHaveBeenCalled();
});

test('buffers a press until there is a subscriber', async () => {
  await emitEvent(EventType.PRESS, FIRST_NOTIFICATION);

  notifier.subscribeToPresses(pressListener);

  expect(pressListener.mock.calls).toEqual([[['1']]]);
});

test('reports the press that launched the app on Android', async () => {
  await subscribeOnAndroid(FIRST_NOTIFICATION);

  expect(pressListener.mock.calls).toEqual([[['1']]]);
});

test('does not repeat the launching press for a subscription after a later press', async () => {
  await subscribeOnAndroid(FIRST_NOTIFICATION);
  await emitEvent(EventType.PRESS, SECOND_NOTIFICATION);

  await subscribeOnAndroid(FIRST_NOTIFICATION);

  expect(pressListener.mock.calls).toEqual([[['1']], [['2']]]);
});

test('clears the delivered notifications and the badge', async () => {
  await notifier.clearNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});
