import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { LIST_REQUEST } from '../../dev/github/requestMatchers';
import { DAY, findRequests, github, MINUTE } from '../support/environment';
import { advanceClock, launchConnectedApp } from '../support/renderedApp';
import { getRow, swipeRowRight } from '../support/renderedInbox';

/** Two days old, so that a few minutes do not change the age that a row shows. */
function addOldThreads(threadCount) {
  return range(threadCount).map(() =>
    github.runInPast((2.5 * DAY) / MINUTE, () => github.addThread()),
  );
}

/** React gives an element a new props object each time that its component renders. */
async function findRenderedThreads(threads, action) {
  const getProps = thread => getRow(thread.subject.title).props;
  const previousProps = threads.map(getProps);
  await action();
  return threads
    .filter((thread, index) => getProps(thread) !== previousProps[index])
    .map(thread => thread.id);
}

test('renders only the toggled row', async () => {
  const threads = addOldThreads(5);
  await launchConnectedApp();

  const renderedIds = await findRenderedThreads(threads, () => swipeRowRight(threads[2]));

  expect(renderedIds).toEqual([threads[2].id]);
});

test('renders no row for a 304', async () => {
  const threads = addOldThreads(5);
  await launchConnectedApp();

  const renderedIds = await findRenderedThreads(threads, () => advanceClock(5 * MINUTE));

  expect(findRequests(LIST_REQUEST).at(-1).status).toBe(304);
  expect(renderedIds).toEqual([]);
});

test('mounts a bounded number of rows for 500 threads', async () => {
  addOldThreads(500);

  await launchConnectedApp();

  expect(screen.getByRole('tab', { name: 'Humans, 500 unread' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Unread, /).length).toBeLessThan(30);
});
