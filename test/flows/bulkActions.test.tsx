import { screen } from '@testing-library/react-native';
import { bots, users } from '../../dev/github/accounts';
import { environment, github, SECOND } from '../support/environment';
import { advanceClock, launchConnectedApp, pressControl, setOnline } from '../support/renderedApp';
import {
  getRow,
  longPressRow,
  pullToRefresh,
  queryRow,
  selectLane,
} from '../support/renderedInbox';

const TITLES = ['First', 'Second', 'Third'];

let humanThreads;
let botThread;

beforeEach(async () => {
  humanThreads = TITLES.map(title => github.addThread({ title }));
  botThread = github.addThread({ author: bots.renovate });
  await launchConnectedApp();
  await longPressRow('First');
  await pressControl('Select all');
});

async function drainQueue() {
  for (let writeIndex = 0; writeIndex < github.threads.length; writeIndex++) {
    await advanceClock(5 * SECOND);
  }
}

test('shows the count of selected items', async () => {
  await pressControl(/Second/, 'checkbox');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test.each([
  ['Mark as read', thread => !thread.unread],
  ['Mute', thread => thread.ignored],
  ['Archive', thread => thread.done],
])('sends "%s" to GitHub for the visible list only', async (buttonName, isApplied) => {
  await pressControl(buttonName);
  await drainQueue();

  expect(humanThreads.map(isApplied)).toEqual([true, true, true]);
  expect(isApplied(botThread)).toBe(false);
});

test('snoozes every selected item', async () => {
  await pressControl('Snooze');
  await pressControl(/^Tomorrow/);

  expect(TITLES.filter(queryRow)).toEqual([]);
});

test('stores a bulk action in one transaction', async () => {
  const statements = [];
  await setOnline(false);
  environment.onStatement = sql => statements.push(sql);

  await pressControl('Archive');

  expect(statements.filter(sql => sql === 'COMMIT')).toHaveLength(1);
});

test('restores every item with one Undo', async () => {
  await pressControl('Archive');

  await pressControl('Undo');
  await drainQueue();

  expect(TITLES.filter(queryRow)).toEqual(TITLES);
  expect(humanThreads.some(thread => thread.done)).toBe(false);
});

test('counts down the changes that GitHub has not received', async () => {
  await pressControl('Archive');

  await advanceClock(5 * SECOND);

  expect(screen.getByText('Sending 2 changes to GitHub')).toBeOnTheScreen();
});

test('leaves out an item that had new activity after it was selected', async () => {
  humanThreads[1].addComment(users.tomas, '@sam-dev wait');
  await pullToRefresh();

  await pressControl('Archive');

  expect(TITLES.filter(queryRow)).toEqual(['Second']);
});

test('ends the selection when the lane changes', async () => {
  await selectLane('Bots');
  await selectLane('Humans');

  expect(getRow('First')).toHaveProp('role', 'button');
});
