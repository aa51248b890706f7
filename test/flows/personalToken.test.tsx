import { screen } from '@testing-library/react-native';
import { users } from '../../dev/github/accounts';
import { LIST_REQUEST, MUTATION_REQUEST, USER_REQUEST } from '../../dev/github/requestMatchers';
import { device, findRequests, github, MINUTE } from '../support/environment';
import {
  connectWithToken,
  expireSession,
  getTokenInput,
  submitToken,
} from '../support/renderedAccount';
import { advanceClock, launchApp, launchConnectedApp, pressControl } from '../support/renderedApp';
import { getRow, queryInbox, swipeRowRight } from '../support/renderedInbox';
import { launchAndUnlockApp } from '../support/renderedLock';

describe('on the token form', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Use a personal access token');
  });

  test.each([
    ['no change', token => token],
    ['spaces and line breaks', token => `  ${token.slice(0, 20)}\r\n${token.slice(20)}\n`],
    ['straight quotes', token => `"${token}"`],
    ['typographic quotes and a zero-width space', token => `“${token}”\u200B`],
    ['a capitalized prefix', token => token.replace('ghp', 'Ghp')],
  ])('connects with a token that has %s', async (_description, formatInput) => {
    const token = github.authorization.issuePersonalToken();

    await submitToken(formatInput(token));

    expect(queryInbox()).toBeOnTheScreen();
    expect(await device.keychain.readCredentials()).toMatchObject({ accessToken: token });
  });

  test.each([
    ['an empty field', () => ' ', /^Paste your token/],
    ['other text', () => 'https://github.com/settings', /^That doesn’t look like a token/],
    ['more than 255 characters', () => 'a'.repeat(256), /^That doesn’t look like a token/],
    ['a wrong token', () => 'ghp_unknown', /^GitHub didn’t accept this token/],
    ['a fine-grained token', () => 'github_pat_11ABC_def', /fine-grained tokens/],
    [
      'a missing scope',
      () => github.authorization.issuePersonalToken(['notifications']),
      /missing the “repo” scope/,
    ],
  ])('explains %s', async (_description, createInput, expectedMessage) => {
    await submitToken(createInput());

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await device.keychain.listItems()).toEqual([]);
  });

  test('keeps the input after a network failure', async () => {
    github.traffic.addFault(USER_REQUEST, 'connectionReset');

    await submitToken('ghp_input');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Can’t reach GitHub/);
    expect(getTokenInput()).toHaveDisplayValue('ghp_input');
  });

  test('links to GitHub’s token page with the scopes selected', async () => {
    await pressControl(/^Create a token on GitHub/, 'link');

    expect(device.openedUrls).toEqual([
      `${github.webUrl}/settings/tokens/new?scopes=notifications,repo&description=Trilane`,
    ]);
  });
});

describe('in a build with no client ID', () => {
  beforeEach(() => {
    device.githubConfig.clientId = null;
  });

  test('connects with a token', async () => {
    await launchApp();

    await connectWithToken();

    expect(queryInbox()).toBeOnTheScreen();
  });

  test('reconnects an expired session', async () => {
    await launchConnectedApp();
    await expireSession();
    await pressControl('Session expired – reconnect');

    await submitToken(github.authorization.issuePersonalToken());

    expect(queryInbox()).toBeOnTheScreen();
    expect(screen.queryByText('Session expired – reconnect')).toBeNull();
  });
});

describe('a reconnect as a different account', () => {
  beforeEach(async () => {
    const thread = github.addThread({ title: 'Previous thread' });
    await launchConnectedApp();
    await expireSession();
    await swipeRowRight(thread);
    await pressControl('Session expired – reconnect');
    github.viewer = users.noor;
    github.threads = [];
  });

  test('shows none of the previous data, even before its first sync', async () => {
    github.traffic.addFault(LIST_REQUEST, 503);
    await device.alertNotifier.showNotification({ title: 'Previous thread' });

    await connectWithToken();

    expect(queryInbox()).toBeOnTheScreen();
    expect(screen.queryByText('Previous thread', { includeHiddenElements: true })).toBeNull();
    expect(device.alertNotifier.delivered.get()).toEqual([]);
  });

  test('sends none of the previous queue', async () => {
    github.addThread({ title: 'Next thread' });
    await connectWithToken();

    await advanceClock(MINUTE);

    expect(getRow('Next thread')).toBeOnTheScreen();
    expect(findRequests(MUTATION_REQUEST)).toEqual([]);
  });
});

test('a reconnect with the lock on stores a protected token', async () => {
  await launchAndUnlockApp();
  await expireSession();
  await pressControl('Session expired – reconnect');

  await connectWithToken();

  expect(await device.keychain.listItems()).toEqual(['protected']);
});

test('a reconnect from the help sheet lists older threads that the new token can access', async () => {
  await launchConnectedApp();
  await pressControl('Settings');
  await pressControl(/^Missing notifications/);
  await pressControl('Connect again');
  github.runInPast(600, () => github.addThread({ title: 'Organization thread' }));

  await connectWithToken();

  await pressControl('Back');
  expect(getRow('Organization thread')).toBeOnTheScreen();
});
