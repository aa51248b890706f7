import { screen } from '@testing-library/react-native';
import { users } from '../../dev/github/accounts';
import { API_REQUEST, GRAPHQL_REQUEST, LIST_REQUEST } from '../../dev/github/requestMatchers';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { device, environment, github, MINUTE } from '../support/environment';
import { expireSession } from '../support/renderedAccount';
import {
  advanceClock,
  launchConnectedApp,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderedApp';
import { getRow, openRow } from '../support/renderedInbox';

test('shows the repository, age, title, actor, reason and snippet of a thread', async () => {
  github
    .addThread({ repo: 'acme/web', number: 12, title: 'Fix focus' })
    .addComment(users.tomas, '@sam-dev is this **yours**?');
  await launchConnectedApp();

  await advanceClock(13 * MINUTE);

  expect(getRow('Fix focus')).toHaveTextContent(
    /acme\/web #12.*12m.*Fix focus.*tomas-k · Mentioned you@sam-dev is this yours\?/,
  );
});

test('counts only unread threads in the badge', async () => {
  github.addThread();
  github.addThread().markRead();

  await launchConnectedApp();

  expect(screen.getByRole('tab', { name: 'Humans, 1 unread' })).toBeOnTheScreen();
});

test('shows the time of the last check in an empty lane', async () => {
  await launchConnectedApp();

  await advanceClock(3 * MINUTE);

  expect(screen.getByText('Nothing here.')).toBeOnTheScreen();
  expect(screen.getByText('Last checked 3 minutes ago.')).toBeOnTheScreen();
});

test('shows progress during the first sync', async () => {
  github.addThread();
  github.traffic.holdResponses(GRAPHQL_REQUEST);
  await storeConnectedAccount(environment);

  renderApp();

  expect(await screen.findByText('Sorting 0 of 1 notifications')).toBeOnTheScreen();
});

test('renders the cache at launch before GitHub responds', async () => {
  github.addThread({ title: 'Cached thread' });
  await launchConnectedApp();
  await advanceClock(2 * MINUTE);
  github.traffic.holdResponses(API_REQUEST);

  renderApp();

  expect(await screen.findByText('Cached thread')).toBeOnTheScreen();
});

test('shows the time of the last sync while offline', async () => {
  await launchConnectedApp();

  await setOnline(false);

  expect(screen.getByText(/^Offline\. Last synced 0?9.41/)).toBeOnTheScreen();
});

test('recovers from a sync error through Retry', async () => {
  github.addThread({ title: 'Late thread' });
  github.traffic.addFault(LIST_REQUEST, 503, 1);
  await launchConnectedApp();

  await pressControl(/GitHub isn’t responding/);

  expect(getRow('Late thread')).toBeOnTheScreen();
});

test('shows the reset time of a rate limit', async () => {
  github.traffic.addFault(LIST_REQUEST, 'rateLimit', 1);

  await launchConnectedApp();

  expect(screen.getByText(/Sync resumes at 0?9.51/)).toBeOnTheScreen();
});

test('keeps the cache visible after a 401', async () => {
  github.addThread({ title: 'Cached thread' });
  await launchConnectedApp();

  await expireSession();

  expect(screen.getByText('Session expired – reconnect')).toBeOnTheScreen();
  expect(getRow('Cached thread')).toBeOnTheScreen();
});

test('describes an unknown type and reason in plain words', async () => {
  github.addThread({ type: 'Hologram', reason: 'quantum_ping', title: 'Future subject' });

  await launchConnectedApp();

  expect(getRow('Future subject')).toHaveTextContent(/GitHub · New activity/);
});

test('opens a release in the browser from its summary sheet', async () => {
  github.addThread({ type: 'Release', title: 'v4.2.0' });
  await launchConnectedApp();

  await openRow('v4.2.0');
  await pressControl('Open in browser');

  expect(device.openedUrls).toEqual([`${github.webUrl}/acme/api/releases/tag/v4.2.0`]);
});
