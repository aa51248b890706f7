import { screen } from '@testing-library/react-native';
import { bots, createUser, users } from '../../dev/github/accounts';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { github } from '../support/environment';
import { launchConnectedApp, pressControl } from '../support/renderedApp';
import { getRow, longPressRow, openRow, selectLane } from '../support/renderedInbox';

const TITLE = 'Retry payments';

async function openExplanation(title = TITLE, laneName = 'Humans') {
  await launchConnectedApp();
  await selectLane(laneName);
  await longPressRow(title);
  await pressControl('Why is this here?');
}

test('explains the actor and the lane of a review request', async () => {
  github.addThread({ title: TITLE }).requestReview(users.tomas).addComment(bots.codecov);

  await openExplanation();

  expect(screen.getByText(/^Asked for your review/)).toBeOnTheScreen();
  expect(screen.getByText(/^tomas-k is a person’s account/)).toBeOnTheScreen();
});

test('explains why a rule skipped a security fix', async () => {
  const { subject } = addDependabotUpdate(github, {
    name: 'ws',
    from: '8.17.0',
    to: '8.17.1',
    isSecurityFix: true,
  });

  await openExplanation(subject.title, 'Bots');

  expect(screen.getByText('Minor dependency updates')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: this is a security item.')).toBeOnTheScreen();
});

test.each(['Release', 'PullRequest'])('is reachable from an opened %s', async type => {
  github.addThread({ type, title: TITLE });
  await launchConnectedApp();
  await openRow(TITLE);

  await pressControl('Why is this here?');

  expect(screen.getByText('Humans lane')).toBeOnTheScreen();
});

test.each([
  ['Treat as AI agent', 'AI'],
  ['Treat as bot', 'Bots'],
])('"%s" moves the item to %s', async (buttonName, laneName) => {
  github.addThread({ title: TITLE, author: createUser('Acme-Helper') });
  await openExplanation();

  await pressControl(buttonName);

  await selectLane(laneName);
  expect(getRow(TITLE)).toBeOnTheScreen();
});

test("keeps a person's earlier request in Humans when the actor becomes a bot", async () => {
  github
    .addThread({ title: TITLE })
    .requestReview(users.tomas)
    .addComment(createUser('acme-ci'), '@sam-dev the build failed');
  await openExplanation();

  await pressControl('Treat as bot');

  expect(getRow(TITLE)).toHaveTextContent(/tomas-k · Review requested/);
});

test('prefills a rule from the item', async () => {
  github.addThread({ title: TITLE }).addComment(bots.vercel);
  await openExplanation(TITLE, 'Bots');

  await pressControl('Create rule from this');

  expect(
    screen.getByDisplayValue('actor == "vercel[bot]" and repo == "acme/api"'),
  ).toBeOnTheScreen();
});
