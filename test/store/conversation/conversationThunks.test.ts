import { range } from 'es-toolkit';
import { bots, users } from '../../../dev/github/accounts';
import { API_REQUEST } from '../../../dev/github/requestMatchers';
import { readAccount, replaceAccount } from '../../../src/services/database/accountRepository';
import { cacheConversation } from '../../../src/store/conversation/conversationThunks';
import { stopSession } from '../../../src/store/session/startSession';
import { clearRequests, DAY, environment, findRequests, github } from '../../support/environment';
import {
  advanceClock,
  launchConnectedApp,
  relaunchApp,
  runManualSync,
  store,
  waitForResponses,
} from '../../support/headlessApp';
import { loadConversation, startConversationRequest } from '../../support/headlessConversation';

const COMMENTS_REQUEST = /^GET \/api\/repos\/acme\/api\/issues\/\d+\/comments/;

async function readCachedThreadIds() {
  const rows = await environment.connection.execute('SELECT notification_id FROM pr_cache');
  return rows.map(row => row.notification_id);
}

describe('requestConversation', () => {
  test.each(['open', 'draft', 'closed', 'merged'])('reports the state %s', async state => {
    const conversation = await loadConversation(github.addThread({ state }));

    expect(conversation.state).toBe(state);
  });

  test("prefixes a fork's branch with its owner", async () => {
    const conversation = await loadConversation(
      github.addThread({ forkOwner: 'ines-r', headBranch: 'main' }),
    );

    expect(conversation.changes).toMatchObject({ headBranch: 'ines-r:main', baseBranch: 'main' });
  });

  test('follows a renamed repository', async () => {
    const conversation = await loadConversation(
      github.addThread({ renamedTo: 'acme/core' }).addComment(users.ines),
    );

    expect(conversation.posts).toHaveLength(1);
  });

  test('sends all of its requests before the first response', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    clearRequests();
    const releaseResponses = github.traffic.holdResponses(API_REQUEST);

    const result = startConversationRequest(thread);
    await waitForResponses(API_REQUEST, 5);
    releaseResponses();
    await result;

    expect(findRequests(API_REQUEST)).toHaveLength(5);
  });

  test('fetches every page of comments in order', async () => {
    const thread = github.addThread();
    const bodies = range(250).map(String);
    bodies.forEach(body => thread.addComment(users.ines, body));

    const conversation = await loadConversation(thread);

    expect(conversation.posts.map(post => post.body)).toEqual(bodies);
  });

  test('fetches every page of thread states', async () => {
    const comments = range(150).map(() => ({ body: 'Fixed.', isResolved: true }));

    const conversation = await loadConversation(
      github.addThread().addReview(users.ines, { comments }),
    );

    expect(conversation.reviewThreads.filter(thread => thread.isResolved)).toHaveLength(150);
  });

  test('takes only the page number from a Link header', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    github.linkHeaderOverride = `<${github.apiUrl}/elsewhere?page=2>; rel="next"`;

    await startConversationRequest(thread);

    expect(findRequests(COMMENTS_REQUEST)).toHaveLength(2);
    expect(findRequests(/elsewhere/)).toEqual([]);
  });

  test('truncates a list after 30 pages', async () => {
    const thread = github.addThread();
    range(3001).forEach(() => thread.addComment(users.ines));

    const conversation = await loadConversation(thread);

    expect(findRequests(COMMENTS_REQUEST)).toHaveLength(30);
    expect(conversation.isTruncated).toBe(true);
  });

  test("attributes an inline comment to its review's author", async () => {
    const thread = github
      .addThread()
      .addReview(bots.copilotReviewer, { comments: [{ body: 'Typo.' }] });
    thread.inlineComments[0].author = { ...bots.copilotReviewer, id: 1, restLogin: 'Copilot' };

    const { reviewThreads } = await loadConversation(thread);

    expect(reviewThreads[0].comments[0].author.login).toBe('copilot-pull-request-reviewer[bot]');
  });

  test('dates a drafted inline comment from the submission of its review', async () => {
    const thread = github.addThread().addReview(users.ines, { comments: [{ body: 'Why?' }] });
    thread.inlineComments[0].createdAt -= DAY;

    const { reviewThreads } = await loadConversation(thread);

    expect(reviewThreads[0].comments[0].publishedAt).toBe(thread.reviews[0].createdAt);
  });

  test("omits the viewer's pending review", async () => {
    const thread = github
      .addThread()
      .addReview(users.viewer, { state: 'PENDING', body: 'Draft', comments: [{ body: 'Draft' }] });

    const conversation = await loadConversation(thread);

    expect(conversation).toMatchObject({ posts: [], reviewThreads: [] });
  });

  test('reports a 404 as a missing scope when the token lacks repo', async () => {
    const thread = github.addThread();
    await launchConnectedApp();
    const account = await readAccount(environment.connection);
    await replaceAccount(environment.connection, { ...account, scopes: ['notifications'] });
    await relaunchApp();
    github.traffic.addFault(/\/repos\//, 404);

    const { failure } = await startConversationRequest(thread);

    expect(failure).toBe('missingScope');
  });

  test('sends nothing during the pause that a rate limit started', async () => {
    const thread = github.addThread();
    github.traffic.addFault(COMMENTS_REQUEST, 'rateLimit', 1);
    await loadConversation(thread);
    await environment.waitUntilIdle();
    clearRequests();

    const { failure } = await startConversationRequest(thread);

    expect(failure).toBe('rateLimited');
    expect(findRequests(API_REQUEST)).toEqual([]);
  });
});

describe('cacheConversation', () => {
  test('writes nothing after the session has stopped', async () => {
    const thread = github.addThread();
    const conversation = await loadConversation(thread);
    store.dispatch(stopSession());

    await store.dispatch(cacheConversation(thread.id, conversation));

    expect(await readCachedThreadIds()).toEqual([]);
  });

  test('writes a row that expires with its thread', async () => {
    const [activeThread, archivedThread] = [github.addThread(), github.addThread()];
    const conversation = await loadConversation(activeThread);
    await store.dispatch(cacheConversation(activeThread.id, conversation));
    await store.dispatch(cacheConversation(archivedThread.id, conversation));
    archivedThread.markDone();
    await advanceClock(190 * DAY);

    await runManualSync();

    expect(await readCachedThreadIds()).toEqual([activeThread.id]);
  });
});
