import { bots, users } from '../../../dev/github/accounts';
import { buildTimeline } from '../../../src/triage/conversation/buildTimeline';
import { DEFAULT_ACTOR_LISTS } from '../../../src/triage/actors/defaultActorLists';
import { github } from '../../support/environment';
import { loadConversation } from '../../support/headlessConversation';

const INLINE_COMMENT = { path: 'a.ts', body: 'Inline' };

let thread;

beforeEach(() => {
  thread = github.addThread();
});

/** Each item as its body or file path, followed by its flags. */
async function describeTimeline(options = {}) {
  const items = buildTimeline(await loadConversation(thread), {
    actorLists: DEFAULT_ACTOR_LISTS,
    viewerLogin: users.viewer.login,
    seenUntil: null,
    expansions: {},
    ...options,
  });
  return items.map(
    item =>
      (item.type === 'post' ? item.post.body : item.thread.path) +
      (item.expansion === 'collapsed' ? ' (collapsed)' : '') +
      (item.isNew ? ' (new)' : ''),
  );
}

test('orders comments and reviews by time', async () => {
  thread
    .addComment(users.ines, 'First')
    .addReview(users.tomas, { body: 'Second' })
    .addComment(users.ines, 'Third');

  expect(await describeTimeline()).toEqual(['First', 'Second', 'Third']);
});

test('groups a later reply with its thread, without the empty review of the reply', async () => {
  thread
    .addReview(users.ines, { body: 'Review', comments: [INLINE_COMMENT] })
    .addComment(users.tomas, 'Comment')
    .addReply(users.mara, 'Reply');

  expect(await describeTimeline()).toEqual(['Review', 'a.ts', 'Inline', 'Reply', 'Comment']);
});

test('keeps the replies to a deleted comment in one thread', async () => {
  thread
    .addReview(users.ines, { comments: [INLINE_COMMENT] })
    .addReply(users.mara, 'First')
    .addReply(users.tomas, 'Second');
  thread.reviews.shift();

  expect(await describeTimeline()).toEqual(['a.ts', 'First', 'Second']);
});

test('collapses a comment that is hidden on GitHub', async () => {
  thread.addComment(users.ines, 'Off topic').comments[0].isMinimized = true;

  expect(await describeTimeline()).toEqual(['Off topic (collapsed)']);
});

test('collapses the comment of a login in the bot list', async () => {
  thread.addComment(users.ines, 'Comment');

  expect(await describeTimeline({ actorLists: { ai: [], bot: ['ines-r'] } })).toEqual([
    'Comment (collapsed)',
  ]);
});

test("never marks the viewer's own comment as new", async () => {
  thread.addComment(users.viewer, 'Own').addComment(users.ines, 'Other');

  expect(await describeTimeline({ seenUntil: thread.createdAt })).toEqual(['Own', 'Other (new)']);
});

describe("a bot's review", () => {
  beforeEach(() => {
    thread.addReview(bots.coderabbit, { body: 'Review', comments: [INLINE_COMMENT] });
  });

  test('is one line together with its inline comments', async () => {
    expect(await describeTimeline()).toEqual(['Review (collapsed)']);
  });

  test('shows its inline comments when it is expanded', async () => {
    const expansions = { [`C_${thread.reviews[0].id}`]: 'expanded' };

    expect(await describeTimeline({ expansions })).toEqual(['Review', 'a.ts', 'Inline']);
  });

  test("does not hide a human's reply", async () => {
    thread.addReply(users.ines, 'Reply');

    expect(await describeTimeline()).toEqual([
      'Review (collapsed)',
      'a.ts',
      'Inline (collapsed)',
      'Reply',
    ]);
  });
});

describe.each(['isResolved', 'isOutdated'])('a thread with %s', field => {
  let seenUntil;

  beforeEach(() => {
    thread.addReview(users.ines, { comments: [{ ...INLINE_COMMENT, [field]: true }] });
    seenUntil = thread.updatedAt;
  });

  test('is collapsed', async () => {
    expect(await describeTimeline({ seenUntil })).toEqual(['a.ts (collapsed)']);
  });

  test("is expanded by a human's new reply", async () => {
    thread.addReply(users.mara, 'Reply');

    expect(await describeTimeline({ seenUntil })).toEqual(['a.ts', 'Inline', 'Reply (new)']);
  });

  test("is only marked by a bot's new reply", async () => {
    thread.addReply(bots.coderabbit, 'Reply');

    expect(await describeTimeline({ seenUntil })).toEqual(['a.ts (collapsed) (new)']);
  });
});
