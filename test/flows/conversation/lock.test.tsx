import { users } from '../../../dev/github/accounts';
import { github, MINUTE } from '../../support/environment';
import { advanceClock } from '../../support/renderedApp';
import { getTimelineRow } from '../../support/renderedConversation';
import { openRow } from '../../support/renderedInbox';
import {
  launchAndUnlockApp,
  lockAndFailPrompt,
  retryAndPassPrompt,
} from '../../support/renderedLock';

let thread;

beforeEach(async () => {
  thread = github.addThread();
  await launchAndUnlockApp();
  await openRow(thread.subject.title);
  await lockAndFailPrompt();
  thread.addComment(users.ines, 'Posted during the lock.');
  await advanceClock(5 * MINUTE);
});

test('leaves new activity unread while the lock covers the conversation', () => {
  expect(thread.unread).toBe(true);
});

test('shows the new activity after the unlock', async () => {
  await retryAndPassPrompt();

  expect(getTimelineRow('New')).toHaveTextContent(/Posted during the lock/);
});
