import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { bots, users } from '../../../dev/github/accounts';
import { github } from '../../support/environment';
import { pressControl } from '../../support/renderedApp';
import {
  getTimeline,
  getTimelineRow,
  getTimelineRows,
  launchIntoConversation,
  scrollRows,
} from '../../support/renderedConversation';

const MAX_MOUNTED_ROW_COUNT = 40;

function addComments(thread, firstNumber, lastNumber) {
  range(firstNumber, lastNumber + 1).forEach(number =>
    thread.addComment(users.ines, `Comment ${number}`),
  );
  return thread;
}

function addReviewThread(thread, firstNumber, lastNumber) {
  thread.addReview(users.ines, { comments: [{ body: `Comment ${firstNumber}` }] });
  range(firstNumber + 1, lastNumber + 1).forEach(number =>
    thread.addReply(users.ines, `Comment ${number}`),
  );
  return thread;
}

test('renders a comment of 65,536 characters', async () => {
  const body = 'First words. '.padEnd(65_536, 'The limit depends on the gateway. ');

  await launchIntoConversation(github.addThread().addComment(users.ines, body));

  expect(getTimelineRow('ines-r')).toHaveTextContent(body.trim(), { exact: false });
});

describe.each([
  ['500 comments', addComments],
  ['500 comments in one review thread', addReviewThread],
])('with %s', (_name, addPosts) => {
  beforeEach(() => launchIntoConversation(addPosts(github.addThread(), 1, 500)));

  test('mounts only the first rows', () => {
    expect(getTimeline().getByText('Comment 1')).toBeOnTheScreen();
    expect(getTimelineRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('mounts only the last rows after a scroll to the end', async () => {
    await scrollRows(0, 492);

    expect(getTimeline().getByText('Comment 500')).toBeOnTheScreen();
    expect(getTimelineRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

test("keeps a bot's comment expanded after its row is recycled", async () => {
  const thread = github.addThread().addComment(bots.codecov, 'Covered.');
  range(100).forEach(() => thread.addComment(bots.vercel, 'Deployed.'));
  await launchIntoConversation(thread.requestReview(users.mara));
  await pressControl(/^Bot: codecov/);
  await scrollRows(0, 90);
  expect(getTimeline().queryByText(/Covered|Deployed/)).toBeNull();

  await scrollRows(90, 0);

  expect(getTimeline().getByText('Covered.')).toBeOnTheScreen();
});

describe('with 100 new comments after 400 read ones', () => {
  beforeEach(() => {
    const thread = addComments(github.addThread(), 1, 400).markRead();
    return launchIntoConversation(addComments(thread, 401, 500));
  });

  test('jumps to the first new comment', async () => {
    await pressControl('Jump to 100 new comments');

    expect(await getTimeline().findByText('Comment 401')).toBeOnTheScreen();
  });

  test('hides the jump control while the new comments are on the screen', async () => {
    await scrollRows(0, 400);

    expect(screen.queryByRole('button', { name: /^Jump to/ })).toBeNull();
  });
});
