import type { Page } from 'playwright-core';
import {
  clickControl,
  connectAccount,
  getButton,
  scrollTimeline,
  selectLane,
} from '../../browser/previewActions';
import { bots, createUser, users } from '../../github/accounts';
import { CONVERSATION_REQUEST } from '../../github/requestMatchers';
import { CODERABBIT_ACTIONABLE_REVIEW, createDependabotBody } from '../../seed/botBodies';
import type { Scenario } from '../ScreenshotSession';

const SHOWCASE_TITLE = 'Retry card payments';

async function openRow(page: Page, title: string): Promise<void> {
  await page.getByText(title).first().click();
}

async function waitForText(page: Page, text: string): Promise<void> {
  await page.getByTestId('timeline-list').getByText(text).first().waitFor();
}

export const captureTimeline: Scenario = async ({ page, github, captureState }) => {
  await connectAccount(page);
  const releaseResponses = github.traffic.holdResponses(CONVERSATION_REQUEST);
  await openRow(page, SHOWCASE_TITLE);
  await captureState('conversation-loading');
  releaseResponses();

  await waitForText(page, 'Should this add jitter?');
  await captureState('conversation');

  await getButton(page, /gateway\.ts/).click();
  await scrollTimeline(page, 2000);
  await captureState('conversation-resolved-thread');

  await scrollTimeline(page, -4000);
  await getButton(page, /^Bot: codecov/).click();
  await clickControl(page, 'Offline');
  await captureState('conversation-offline-cached');
};

export const captureFailures: Scenario = async ({ page, github, captureState }) => {
  await connectAccount(page);
  github.traffic.addFault(CONVERSATION_REQUEST, 500);
  await openRow(page, SHOWCASE_TITLE);
  await waitForText(page, 'GitHub isn’t responding');
  await captureState('conversation-error');

  for (const [status, title, stateName] of [
    [403, 'You don’t have access', 'conversation-forbidden'],
    [404, 'No longer on GitHub', 'conversation-deleted'],
  ] as const) {
    github.traffic.clearFaults();
    github.traffic.addFault(CONVERSATION_REQUEST, status);
    await getButton(page, 'Retry').click();
    await waitForText(page, title);
    await captureState(stateName);
  }

  github.traffic.clearFaults();
  github.traffic.addFault(/graphql/, 500);
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Should this add jitter?');
  await captureState('conversation-status-missing');

  github.traffic.addFault(CONVERSATION_REQUEST, 500);
  await getButton(page, /^Couldn’t load the checks/).click();
  await page.getByText(/Last updated/).waitFor();
  await captureState('conversation-refresh-failed');
};

export const captureSubjects: Scenario = async ({ page, github, captureState }) => {
  const longNameUser = createUser('alexandria-montgomery-featherstonehaugh');
  const thread = github
    .addThread({
      repo: 'acme/customer-identity-and-access-management',
      title: 'Move the session store behind an interface '.repeat(3),
      author: longNameUser,
      state: 'draft',
      checks: 'FAILURE',
      forkOwner: longNameUser.login,
      headBranch: 'refactor/session-store-interface',
      labels: ['breaking change', 'needs design review', 'area: authentication'],
    })
    .addReview(null, {
      comments: [{ body: 'Is this limit shared?', isResolved: true, isOutdated: true }],
    })
    .markRead()
    .addReview(users.felix, { state: 'CHANGES_REQUESTED', body: 'The migration is missing.' })
    .addComment(longNameUser, 'Adding it now.')
    .addReview(bots.actions, { state: 'APPROVED' })
    .addReview(bots.coderabbit, CODERABBIT_ACTIONABLE_REVIEW)
    .requestReview(longNameUser);
  github.addThread({
    title: 'Bump left-pad from 1.3.0 to 2.0.0',
    author: bots.dependabot,
    state: 'merged',
    headBranch: 'dependabot/npm_and_yarn/left-pad-2.0.0',
    body: createDependabotBody({ name: 'left-pad', from: '1.3.0', to: '2.0.0' }),
  });
  await connectAccount(page);

  await openRow(page, thread.subject.title);
  await waitForText(page, 'No description provided.');
  await captureState('conversation-long-names');
  await scrollTimeline(page, 2000);
  await getButton(page, /^Bot: coderabbitai/).click();
  await scrollTimeline(page, 2000);
  await captureState('conversation-bot-review');
  await getButton(page, 'Back').click();

  await openRow(page, 'Date picker loses focus');
  await getButton(page, 'Read conversation').click();
  await page.getByTestId('timeline-row').first().waitFor();
  await captureState('conversation-issue');
  await getButton(page, 'Back').click();

  await selectLane(page, 'Bots');
  await openRow(page, 'Bump left-pad');
  await waitForText(page, 'No comments yet.');
  await captureState('conversation-dependabot');
};

export const captureLongConversation: Scenario = async ({ page, github, captureState }) => {
  const thread = github.addThread({ title: 'Agree on a retry policy' });
  for (let number = 1; number <= 500; number++) {
    thread.addComment(number % 2 === 0 ? users.ines : users.tomas, `Comment ${number}.`);
    if (number === 400) {
      thread.markRead();
    }
  }
  await connectAccount(page);
  await openRow(page, thread.subject.title);
  await waitForText(page, 'Comment 1.');
  await getButton(page, 'Jump to 100 new comments').click();
  await waitForText(page, 'Comment 401.');
  await captureState('conversation-new-comments');
};
