import { fireEvent, screen } from '@testing-library/react-native';
import { MUTATION_REQUEST } from '../../dev/github/requestMatchers';
import { device, getAcceptedMutations, github, MINUTE } from '../support/environment';
import {
  advanceClock,
  fireDragGesture,
  launchConnectedApp,
  pressControl,
  runAction,
} from '../support/renderedApp';
import {
  getRow,
  pressSwipeAction,
  queryRow,
  selectFilter,
  swipeRowLeft,
  swipeRowRight,
} from '../support/renderedInbox';

const TITLE = 'Retry payments';

let thread;
let otherThread;

beforeEach(async () => {
  otherThread = github.addThread({ title: 'Cache avatars' });
  thread = github.addThread({ title: TITLE });
  await launchConnectedApp();
});

test('keeps one row open at a time', async () => {
  await swipeRowLeft(otherThread);

  await swipeRowLeft(thread);

  expect(screen.getAllByRole('button', { name: 'Archive' })).toHaveLength(1);
});

test('ignores a short swipe to the right', async () => {
  await fireDragGesture(`swipe-${thread.id}`, { translationX: 30 });

  expect(getRow(TITLE)).toHaveAccessibleName(/^Unread/);
});

test('plays haptic feedback for a toggle', async () => {
  await swipeRowRight(thread);

  expect(device.hapticFeedbackCount).toBe(1);
});

test('offers the four toggles to screen readers', () => {
  const labels = getRow(TITLE).props.accessibilityActions.map(action => action.label);

  expect(labels).toEqual(expect.arrayContaining(['Mark as read', 'Snooze', 'Mute', 'Archive']));
});

test("applies a screen reader's action", async () => {
  await runAction(() =>
    fireEvent(getRow(TITLE), 'accessibilityAction', { nativeEvent: { actionName: 'mute' } }),
  );

  expect(thread.ignored).toBe(true);
});

test('sends nothing for an archive that is undone', async () => {
  await pressSwipeAction(thread, 'Archive');

  await pressControl('Undo');
  await advanceClock(MINUTE);

  expect(getRow(TITLE)).toBeOnTheScreen();
  expect(getAcceptedMutations()).toEqual([]);
});

test('removes the remote ignore when a mute is undone', async () => {
  await pressSwipeAction(thread, 'Mute');

  await pressControl('Undo');
  await advanceClock(MINUTE);

  expect(getRow(TITLE)).toBeOnTheScreen();
  expect(thread.ignored).toBe(false);
});

test('restores the row when a snooze is undone', async () => {
  await pressSwipeAction(thread, 'Snooze');
  await pressControl(/^Tomorrow/);

  await pressControl('Undo');

  expect(getRow(TITLE)).toBeOnTheScreen();
});

test.each([
  ['Mute', 'Muted', 'Unmute'],
  ['Archive', 'Archived', 'Unarchive'],
])('reverses %s from the %s filter with %s', async (buttonName, filterName, reverseButtonName) => {
  await pressSwipeAction(thread, buttonName);
  await selectFilter(filterName);

  await pressSwipeAction(thread, reverseButtonName);

  expect(queryRow(TITLE)).toBeNull();
  await selectFilter('Active');
  expect(getRow(TITLE)).toBeOnTheScreen();
});

test('counts the items of each filter', async () => {
  await pressSwipeAction(thread, 'Mute');

  await pressControl('Filter: Active');

  expect(screen.getByRole('radio', { name: /^Muted/ })).toHaveTextContent('Muted1');
  expect(screen.getByRole('radio', { name: /^Archived/ })).toHaveTextContent('Archived0');
});

test('shows the resolved time of a snooze option', async () => {
  await pressSwipeAction(thread, 'Snooze');

  expect(screen.getByRole('button', { name: /^In 1 hour/ })).toHaveTextContent(/10.41/);
});

test('dismisses a sheet that is dragged down', async () => {
  await pressSwipeAction(thread, 'Snooze');

  await fireDragGesture('sheet-drag', { translationY: 150 });

  expect(screen.queryByText('Snooze until')).toBeNull();
});

test('names the item when GitHub refuses a toggle', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 422);

  await pressSwipeAction(thread, 'Mute');

  expect(screen.getByText(/GitHub couldn’t mute “Retry payments”/)).toBeOnTheScreen();
  expect(getRow(TITLE)).toBeOnTheScreen();
});
