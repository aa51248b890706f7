import { screen } from '@testing-library/react-native';
import { LinearTransition } from 'react-native-reanimated';
import { github, SECOND } from '../support/environment';
import { advanceClock, launchConnectedApp } from '../support/renderedApp';
import { pressSwipeAction, swipeRowLeft } from '../support/renderedInbox';

let thread;

function hasRowTransitions() {
  const list = screen.getByTestId('inbox-list', { includeHiddenElements: true });
  return list.findAll(element => element.props.layout instanceof LinearTransition).length > 0;
}

beforeEach(async () => {
  github.addThread();
  thread = github.addThread();
  await launchConnectedApp();
});

test('rows have no transition while idle, so that recycling does not animate', () => {
  expect(hasRowTransitions()).toBe(false);
});

test('rows get their transition before a toggle can be pressed', async () => {
  await swipeRowLeft(thread);

  expect(hasRowTransitions()).toBe(true);
});

test.each(['Archive', 'Snooze'])('rows keep their transition when %s is pressed', async name => {
  await pressSwipeAction(thread, name);

  expect(hasRowTransitions()).toBe(true);
});

test('rows lose their transition after the animation', async () => {
  await pressSwipeAction(thread, 'Archive');

  await advanceClock(SECOND);

  expect(hasRowTransitions()).toBe(false);
});
