import { fireEvent, screen } from '@testing-library/react-native';
import { users } from '../../../dev/github/accounts';
import {
  API_REQUEST,
  CONVERSATION_REQUEST,
  GRAPHQL_REQUEST,
} from '../../../dev/github/requestMatchers';
import { device, github } from '../../support/environment';
import {
  answerDeviceCode,
  launchApp,
  launchConnectedApp,
  pressControl,
  setOnline,
} from '../../support/renderedApp';
import { getTimeline, refreshConversation } from '../../support/renderedConversation';
import { openRow } from '../../support/renderedInbox';

const TITLE = 'Retry payments';
const COMMENT = 'Should this add jitter?';

let thread;

beforeEach(async () => {
  thread = github.addThread({ title: TITLE, checks: 'SUCCESS' }).addComment(users.ines, COMMENT);
  await launchConnectedApp();
});

describe('without a cached conversation', () => {
  test('shows the header from the notification before any response', async () => {
    github.traffic.holdResponses(/./);

    fireEvent.press(screen.getByText(TITLE));

    expect(await screen.findByLabelText('Loading the conversation')).toBeOnTheScreen();
    for (const text of [TITLE, 'Open', 'Checks passed', 'mara-v']) {
      expect(getTimeline().getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [500, 'GitHub isn’t responding'],
    [422, 'Couldn’t load the conversation'],
    ['connectionReset', 'Can’t reach GitHub'],
    ['truncatedJson', 'Can’t reach GitHub'],
    ['rateLimit', 'GitHub’s rate limit was reached'],
  ])('explains the fault %s', async (fault, expectedText) => {
    github.traffic.addFault(CONVERSATION_REQUEST, fault);

    await openRow(TITLE);

    expect(getTimeline().getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['forbidden', 'You don’t have access'],
    ['subjectDeleted', 'No longer on GitHub'],
  ])('explains access=%s', async (access, expectedText) => {
    thread.subject.access = access;

    await openRow(TITLE);

    expect(getTimeline().getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows when a rate limit ends', async () => {
    github.traffic.addFault(API_REQUEST, 'rateLimit');

    await openRow(TITLE);

    expect(getTimeline().getByText(/^Try again after 9:51/)).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    github.traffic.addFault(CONVERSATION_REQUEST, 500, 1);
    await openRow(TITLE);

    await pressControl('Retry');

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
  });

  test('loads when the device is online again', async () => {
    await setOnline(false);
    await openRow(TITLE);
    expect(getTimeline().getByText('You’re offline')).toBeOnTheScreen();

    await setOnline(true);

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
  });

  test('loads after an expired session is reconnected', async () => {
    github.authorization.revokeAllTokens();
    await openRow(TITLE);
    await pressControl('Reconnect');

    await answerDeviceCode('approved');

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
  });

  test('shows the comments with a notice when only GraphQL fails', async () => {
    github.traffic.addFault(GRAPHQL_REQUEST, 502);

    await openRow(TITLE);

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t load the checks/)).toBeOnTheScreen();
  });

  test('shows the comments with a toast when the cache cannot be written', async () => {
    device.isDiskFull = true;

    await openRow(TITLE);

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t save this conversation/)).toBeOnTheScreen();
  });
});

describe('with a cached conversation', () => {
  beforeEach(async () => {
    await openRow(TITLE);
    await pressControl('Back');
  });

  test('shows it before any response', async () => {
    github.traffic.holdResponses(/./);

    fireEvent.press(screen.getByText(TITLE));

    expect(await getTimeline().findByText(COMMENT)).toBeOnTheScreen();
  });

  test('shows it offline after a relaunch', async () => {
    await setOnline(false);
    await launchApp();

    await openRow(TITLE);

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline\. Last updated 9:41/)).toBeOnTheScreen();
  });

  test('refreshes it on opening', async () => {
    thread.addComment(users.tomas, 'Yes, please.');

    await openRow(TITLE);

    expect(getTimeline().getByText('Yes, please.')).toBeOnTheScreen();
  });

  test('keeps it when a refresh fails', async () => {
    await openRow(TITLE);
    github.traffic.addFault(CONVERSATION_REQUEST, 500);

    await refreshConversation();

    expect(getTimeline().getByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText(/^GitHub isn’t responding\. Last updated/)).toBeOnTheScreen();
  });
});
