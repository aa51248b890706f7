import { fireEvent, screen } from '@testing-library/react-native';
import { MUTATION_REQUEST } from '../../dev/github/requestMatchers';
import { device, getAcceptedMutations, github, MINUTE } from '../support/environment';
import { advanceClock, drag, launchConnected, perform, press } from '../support/renderedApp';
import {
  getRow,
  queryRow,
  selectFilter,
  swipeAndPress,
  swipeLeft,
  swipeRight,
} from '../support/renderedInbox';

const TITLE = 'Retry payments';

let thread;
let otherThread;

beforeEach(async () => {
  otherThread = github.addThread({ title: 'Cache avatars' });
  thread = github.addThread({ title: TITLE });
  await launchConnected();
});

test('keeps one row open at a time', async () => {
  await swipeLeft(otherThread);

  await swipeLeft(thread);

  expect(screen.getAllByRole('button', { name: 'Archive' })).toHaveLength(1);
});

test('ignores a short swipe to the right', async () => {
  await drag(`swipe-${thread.id}`, { translationX: 30 });

  expect(getRow(TITLE)).toHaveAccessibleName(/^Unread/);
});

test('plays haptic feedback for a toggle', async () => {
  await swipeRight(thread);

  expect(device.hapticFeedbackCount).toBe(1);
});

test('offers the four toggles to screen readers', () => {
  const labels = getRow(TITLE).props.accessibilityActions.map(action => action.label);

  expect(labels).toEqual(expect.arrayContaining(['Mark as read', 'Snooze', 'Mute', 'Archive']));
});

test("applies a screen reader's action", async () => {
  await perform(() =>
    fireEvent(getRow(TITLE), 'accessibilityAction', { nativeEvent: { actionName: 'mute' } }),
  );

  expect(thread.ignored).toBe(true);
});

test('sends nothing for an archive that is undone', async () => {
  await swipeAndPress(thread, 'Archive');

  await press('Undo');
  await advanceClock(MINUTE);

  expect(getRow(TITLE)).toBeOnTheScreen();
  expect(getAcceptedMutations()).toEqual([]);
});

test('removes the remote ignore when a mute is undone', async () => {
  await swipeAndPress(thread, 'Mute');

  await press('Undo');
  await advanceClock(MINUTE);

  expect(getRow(TITLE)).toBeOnTheScreen();
  expect(thread.ignored).toBe(false);
});

test('restores the row when a snooze is undone', async () => {
  await swipeAndPress(thread, 'Snooze');
  await press(/^Tomorrow/);

  await press('Undo');

  expect(getRow(TITLE)).toBeOnTheScreen();
});

test.each([
  ['Mute', 'Muted', 'Unmute'],
  ['Archive', 'Archived', 'Unarchive'],
])('reverses %s from the %s filter with %s', async (buttonName, filterName, reverseButtonName) => {
  await swipeAndPress(thread, buttonName);
  await selectFilter(filterName);

  await swipeAndPress(thread, reverseButtonName);

  expect(queryRow(TITLE)).toBeNull();
  await selectFilter('Active');
  expect(getRow(TITLE)).toBeOnTheScreen();
});

test('counts the items of each filter', async () => {
  await swipeAndPress(thread, 'Mute');

  await press('Filter: Active');

  expect(screen.getByRole('radio', { name: /^Muted/ })).toHaveTextContent('Muted1');
  expect(screen.getByRole('radio', { name: /^Archived/ })).toHaveTextContent('Archived0');
});

test('shows the resolved time of a snooze option', async () => {
  await swipeAndPress(thread, 'Snooze');

  expect(screen.getByRole('button', { name: /^In 1 hour/ })).toHaveTextContent(/10.41/);
});

test('dismisses a sheet that is dragged down', async () => {
  await swipeAndPress(thread, 'Snooze');

  await drag('sheet-drag', { translationY: 150 });

  expect(screen.queryByText('Snooze until')).toBeNull();
});

test('names the item when GitHub refuses a toggle', async () => {
  github.traffic.addFault(MUTATION_REQUEST, 422);

  await swipeAndPress(thread, 'Mute');

  expect(screen.getByText(/GitHub couldn’t mute “Retry payments”/)).toBeOnTheScreen();
  expect(getRow(TITLE)).toBeOnTheScreen();
});
