import { users } from '../../../dev/github/accounts';
import { CONVERSATION_REQUEST } from '../../../dev/github/requestMatchers';
import { github, MINUTE } from '../../support/environment';
import { advanceClock, launchApp, launchConnectedApp, setOnline } from '../../support/renderedApp';
import {
  getTimeline,
  getTimelineRow,
  reopenConversation,
} from '../../support/renderedConversation';
import { openRow } from '../../support/renderedInbox';

const TITLE = 'Retry payments';
const SYNC_INTERVAL = 5 * MINUTE;

let thread;

beforeEach(async () => {
  thread = github
    .addThread({ title: TITLE })
    .addComment(users.ines, 'Read on GitHub.')
    .markRead()
    .addComment(users.tomas, 'Posted before the visit.');
  await launchConnectedApp();
  await openRow(TITLE);
});

test('marks the thread read on opening', () => {
  expect(thread.unread).toBe(false);
});

test('marks only the comments since the last read as new', () => {
  expect(getTimeline().getAllByText('New')).toHaveLength(1);
  expect(getTimelineRow('New')).toHaveTextContent(/Posted before the visit/);
});

test('keeps the New mark when a sync reports the read', async () => {
  thread.pushCommit(users.mara);

  await advanceClock(SYNC_INTERVAL);

  expect(getTimelineRow('New')).toHaveTextContent(/Posted before the visit/);
});

test('does not mark a seen comment as new at the next visit', async () => {
  await reopenConversation(thread);

  expect(getTimelineRow('tomas-k')).not.toHaveTextContent(/New/);
});

test('remembers the seen comments after an offline relaunch', async () => {
  await setOnline(false);
  await launchApp();

  await openRow(TITLE);

  expect(getTimelineRow('tomas-k')).not.toHaveTextContent(/New/);
});

test('marks a comment that was posted between two visits as new', async () => {
  thread.addComment(users.yuki, 'Posted between the visits.');

  await reopenConversation(thread);

  expect(getTimelineRow('New')).toHaveTextContent(/Posted between the visits/);
});

describe('when a sync brings new activity during the visit', () => {
  beforeEach(() => {
    thread.addComment(users.yuki, 'Posted during the visit.');
  });

  test('shows it', async () => {
    await advanceClock(SYNC_INTERVAL);

    expect(getTimeline().getByText('Posted during the visit.')).toBeOnTheScreen();
  });

  test('marks the thread read again', async () => {
    await advanceClock(SYNC_INTERVAL);

    expect(thread.unread).toBe(false);
  });

  test('leaves the thread unread if the activity fails to load', async () => {
    github.traffic.addFault(CONVERSATION_REQUEST, 500);

    await advanceClock(SYNC_INTERVAL);

    expect(thread.unread).toBe(true);
  });

  test("shows the sync's state if the activity fails to load", async () => {
    thread.changeState(users.mara, 'merged');
    github.traffic.addFault(CONVERSATION_REQUEST, 500);

    await advanceClock(SYNC_INTERVAL);

    expect(getTimeline().getByText('Merged')).toBeOnTheScreen();
  });
});
