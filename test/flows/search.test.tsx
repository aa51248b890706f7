import { screen } from '@testing-library/react-native';
import { bots, users } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { enterText, launchConnectedApp, pressControl, setOnline } from '../support/renderedApp';
import { queryRow } from '../support/renderedInbox';

const UPLOAD = 'Fix the résumé upload';
const CACHE = "Don't cache --json output";
const CART = 'Move the cart';
const MERGED = 'Rotate credentials';

function getVisibleTitles() {
  return [UPLOAD, CACHE, CART, MERGED].filter(queryRow);
}

function typeQuery(query) {
  return enterText('Search notifications', query);
}

beforeEach(async () => {
  github.addThread({ title: UPLOAD, number: 482 }).requestReview(users.mara);
  github.addThread({ title: CACHE, repo: 'acme/cli' }).addComment(users.tomas, '@sam-dev ping');
  github.addThread({ title: CART }).requestReview(users.mara, 'viewerTeam');
  github.addThread({ title: MERGED, state: 'merged' }).markRead();
  github.addThread({ title: 'Update the upload action', author: bots.renovate });
  await launchConnectedApp();
  await setOnline(false);
  await pressControl('Search');
});

test.each([
  ['RESUME', UPLOAD],
  ['  upload   résumé ', UPLOAD],
  ['#482', UPLOAD],
  ['api#482', UPLOAD],
  ['acme/cli', CACHE],
  ['@Tomás', CACHE],
  ['“don’t cache”', CACHE],
  ['—json', CACHE],
])('finds %j offline', async (query, expectedTitle) => {
  await typeQuery(query);

  expect(getVisibleTitles()).toEqual([expectedTitle]);
});

test('shows the result count on each lane tab', async () => {
  await typeQuery('upload');

  for (const name of ['Humans, 1 item', 'AI, 0 items', 'Bots, 1 item']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});

test.each([
  ['Unread', [UPLOAD, CACHE, CART]],
  ['My review', [UPLOAD]],
  ['Team review', [CART]],
  ['Mentions', [CACHE]],
  ['Merged or closed', [MERGED]],
])('filters by %s', async (filterName, expectedTitles) => {
  await pressControl(filterName, 'checkbox');

  expect(getVisibleTitles()).toEqual(expectedTitles);
});

test('shows both kinds of review request when both are chosen', async () => {
  await pressControl('My review', 'checkbox');
  await pressControl('Team review', 'checkbox');

  expect(getVisibleTitles()).toEqual([UPLOAD, CART]);
});

test('filters by repository', async () => {
  await pressControl('Repository');
  await pressControl(/^acme\/cli/, 'radio');

  expect(getVisibleTitles()).toEqual([CACHE]);
});

test('treats pattern syntax as text', async () => {
  await typeQuery('.*(%');

  expect(screen.getByText('No matches in this lane')).toBeOnTheScreen();
});

test('restores the list on Cancel', async () => {
  await typeQuery('cart');

  await pressControl('Cancel');

  expect(getVisibleTitles()).toHaveLength(4);
});
