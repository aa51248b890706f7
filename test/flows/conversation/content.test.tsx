import { screen } from '@testing-library/react-native';
import { agents, bots, users } from '../../../dev/github/accounts';
import { device, github } from '../../support/environment';
import { pressControl } from '../../support/renderedApp';
import {
  getTimeline,
  getTimelineRow,
  launchIntoConversation,
} from '../../support/renderedConversation';
import { getRow, queryRow } from '../../support/renderedInbox';

describe('header', () => {
  test("shows the pull request's facts", async () => {
    const thread = github
      .addThread({
        title: 'Retry payments',
        headBranch: 'payment-retry',
        checks: 'FAILURE',
        labels: ['payments'],
        diffStat: { fileCount: 4, additionCount: 86, deletionCount: 12 },
      })
      .requestReview(users.mara);

    await launchIntoConversation(thread);

    const timeline = getTimeline();
    expect(timeline.getByRole('heading', { name: 'Retry payments' })).toBeOnTheScreen();
    expect(timeline.getByLabelText('From payment-retry into main')).toBeOnTheScreen();
    for (const text of [
      'Open',
      'mara-v',
      'Checks failed',
      'Review required',
      '4 files +86 −12',
      'payments',
    ]) {
      expect(timeline.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens the pull request in the browser', async () => {
    await launchIntoConversation(github.addThread({ number: 7 }));

    await pressControl('Open in browser');

    expect(device.openedUrls).toEqual([`${github.webUrl}/acme/api/pull/7`]);
  });

  test('says that a null body has no description', async () => {
    await launchIntoConversation(github.addThread({ body: null }));

    expect(getTimeline().getByText('No description provided.')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  test('says that there are no comments', async () => {
    await launchIntoConversation(github.addThread());

    expect(getTimeline().getByText('No comments yet.')).toBeOnTheScreen();
  });

  test('shows a deleted author as ghost on each kind of post', async () => {
    const thread = github
      .addThread({ author: null })
      .addComment(null)
      .addReview(null, { state: 'APPROVED', comments: [{ body: 'Nice.' }] });

    await launchIntoConversation(thread);

    expect(getTimeline().getAllByText('ghost')).toHaveLength(4);
  });

  test.each([
    ['APPROVED', /Approved/],
    ['CHANGES_REQUESTED', /Changes requested/],
    ['COMMENTED', /Reviewed/],
    ['DISMISSED', /Review dismissed/],
  ])('shows the verdict of a review with state %s', async (state, expectedVerdict) => {
    await launchIntoConversation(
      github.addThread().addReview(users.ines, { state, body: 'Done.' }),
    );

    expect(getTimelineRow('ines-r')).toHaveTextContent(expectedVerdict);
  });

  test("shows an AI agent's comment with an AI label", async () => {
    const thread = github
      .addThread()
      .addComment(agents.claude, 'I traced the callers.')
      .requestReview(users.mara);

    await launchIntoConversation(thread);

    expect(getTimelineRow('AI')).toHaveTextContent(/I traced the callers\./);
  });

  test('shows the file path and the diff hunk of a review thread', async () => {
    const comment = { path: 'src/retry.ts', diffHunk: '@@ -0,0 +1 @@\n+sleep', body: 'Why?' };

    await launchIntoConversation(github.addThread().addReview(users.ines, { comments: [comment] }));

    expect(getTimelineRow('src/retry.ts')).toHaveTextContent(/sleep/);
  });

  test.each([
    ['Resolved', { isResolved: true }],
    ['Outdated', { isOutdated: true }],
  ])('expands a thread that is labelled %s on a tap', async (label, threadState) => {
    await launchIntoConversation(
      github.addThread().addReview(users.ines, { comments: [{ body: 'Why?', ...threadState }] }),
    );

    await pressControl(new RegExp(label));

    expect(getTimeline().getByText('Why?')).toBeOnTheScreen();
  });

  test("collapses a bot's comment again on a second tap", async () => {
    await launchIntoConversation(
      github.addThread().addComment(bots.codecov, 'Covered.').requestReview(users.mara),
    );
    await pressControl(/^Bot: codecov/);

    await pressControl(/codecov/);

    expect(getTimeline().queryByText('Covered.')).toBeNull();
  });

  test("opens an issue's conversation from its summary", async () => {
    await launchIntoConversation(
      github.addThread({ type: 'Issue' }).addComment(users.ines, 'Same here.'),
    );

    await pressControl('Read conversation');

    expect(getTimeline().getByText('Same here.')).toBeOnTheScreen();
  });
});

describe('bottom bar', () => {
  beforeEach(() => launchIntoConversation(github.addThread({ title: 'Retry payments' })));

  test('returns to the Inbox with the item unread', async () => {
    await pressControl('Mark as unread');

    expect(screen.queryByTestId('timeline-list')).toBeNull();
    expect(getRow('Retry payments')).toHaveAccessibleName(/^Unread/);
  });

  test.each([[['Mute']], [['Archive']], [['Snooze', /^In 1 hour/]]])(
    'returns to the Inbox without the item after %p',
    async buttonNames => {
      for (const buttonName of buttonNames) {
        await pressControl(buttonName);
      }

      expect(screen.queryByTestId('timeline-list')).toBeNull();
      expect(queryRow('Retry payments')).toBeNull();
    },
  );
});
