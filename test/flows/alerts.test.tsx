import { screen } from '@testing-library/react-native';
import { bots } from '../../dev/github/accounts';
import { device, environment, github, MINUTE } from '../support/environment';
import {
  advanceClock,
  launchApp,
  launchConnectedApp,
  pressControl,
  runAction,
} from '../support/renderedApp';
import { pullToRefresh } from '../support/renderedInbox';

function addFinding(title = '[High] Prototype pollution') {
  return github.addThread({ type: 'Issue', title, author: bots.snyk });
}

function getDeliveredNotifications() {
  return device.alertNotifier.delivered.get();
}

beforeEach(async () => {
  await launchConnectedApp();
  await advanceClock(MINUTE);
});

test('opens the item from the banner', async () => {
  addFinding();
  await pullToRefresh();

  await pressControl(/^1 new security alert/);

  expect(screen.getByRole('button', { name: 'Read conversation' })).toBeOnTheScreen();
});

test('asks for notification permission at the first alert and not before', async () => {
  expect(device.alertNotifier.permission).toBe('undetermined');
  addFinding();

  await pullToRefresh();

  expect(device.alertNotifier.permission).toBe('granted');
});

test('raises one summary notification for several alerts in one sync', async () => {
  addFinding();
  addFinding('[Critical] Remote code execution');

  await pullToRefresh();

  expect(getDeliveredNotifications()).toMatchObject([
    {
      title: '2 new security alerts',
      body: 'acme/api: [Critical] Remote code execution, and 1 more',
    },
  ]);
});

test('does not raise an alert again after new activity and a relaunch', async () => {
  const thread = addFinding();
  await pullToRefresh();
  thread.pushCommit(bots.snyk);

  await launchApp();
  await pullToRefresh();

  expect(getDeliveredNotifications()).toHaveLength(1);
  expect(screen.queryByText('1 new security alert')).toBeNull();
});

test('opens the item from its notification', async () => {
  addFinding();
  await pullToRefresh();

  await runAction(() => device.alertNotifier.pressNotification(getDeliveredNotifications()[0]));

  expect(screen.getByRole('button', { name: 'Read conversation' })).toBeOnTheScreen();
});

test('opens the item from its notification at a cold start', async () => {
  addFinding();
  await pullToRefresh();
  environment.terminateProcess();

  device.alertNotifier.pressNotification(getDeliveredNotifications()[0]);
  await launchApp();

  expect(screen.getByRole('button', { name: 'Read conversation' })).toBeOnTheScreen();
});
