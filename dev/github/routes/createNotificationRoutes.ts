import { Router, type Request, type RequestHandler, type Response } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import type { FakeThread } from '../FakeThread';
import { formatTimestamp } from '../urls';
import { createThreadPayload, type Schemas } from './restPayloads';
import { selectPage } from './selectPage';

const DONE_FILTER_DELAY_MS = 60_000;

export function createNotificationRoutes(github: FakeGitHub): Router {
  const router = Router();

  const handleThread =
    (handler: (thread: FakeThread, request: Request, response: Response) => void): RequestHandler =>
    (request, response, next) => {
      const thread = github.threads.find(({ id }) => id === request.params.id);
      if (thread && thread.subject.access !== 'repositoryDeleted') {
        handler(thread, request, response);
      } else {
        next();
      }
    };

  router.get('/', (request, response) => sendListing(github, request, response));

  router.get(
    '/threads/:id',
    handleThread((thread, _request, response) =>
      response.json(createThreadPayload(github, thread)),
    ),
  );

  router.patch(
    '/threads/:id',
    handleThread((thread, _request, response) => {
      response.status(thread.unread ? 205 : 304);
      thread.markRead();
      response.send();
    }),
  );

  router.delete(
    '/threads/:id',
    handleThread((thread, _request, response) => {
      thread.markDone();
      response.status(204).send();
    }),
  );

  router.put(
    '/threads/:id/subscription',
    handleThread((thread, request, response) => {
      thread.ignored = request.body?.ignored === true;
      const threadUrl = `${github.apiUrl}/notifications/threads/${thread.id}`;
      const subscription: Schemas['thread-subscription'] = {
        subscribed: !thread.ignored,
        ignored: thread.ignored,
        reason: null,
        created_at: formatTimestamp(thread.createdAt),
        url: `${threadUrl}/subscription`,
        thread_url: threadUrl,
      };
      response.json(subscription);
    }),
  );

  return router;
}

function sendListing(github: FakeGitHub, request: Request, response: Response): void {
  response.set({
    'X-Poll-Interval': String(github.pollIntervalSec),
    'Cache-Control': 'private, max-age=60, s-maxage=60',
  });
  const conditionHeader = request.get('If-Modified-Since');
  const modifiedSince = conditionHeader === undefined ? -Infinity : Date.parse(conditionHeader);
  if (Number.isNaN(modifiedSince)) {
    response.status(422).json({ message: 'Unable to parse If-Modified-Since request header.' });
    return;
  }

  const matchingThreads = findMatchingThreads(github, request);
  const modifiedThreads = matchingThreads.filter(thread => thread.notifiedAt > modifiedSince);
  if (conditionHeader !== undefined && modifiedThreads.length === 0) {
    response.status(304).send();
    return;
  }

  const threads = github.options.filtersConditionalListing ? modifiedThreads : matchingThreads;
  const pageThreads = selectPage(github, request, response, threads, { default: 50, max: 50 });
  const lastModified =
    pageThreads[0]?.updatedAt ??
    (github.options.hasLastModifiedWhenEmpty ? github.createTimestamp() : null);
  if (lastModified !== null) {
    response.set('Last-Modified', new Date(lastModified).toUTCString());
  }
  if (github.hasPartialSsoResults) {
    response.set('X-GitHub-SSO', 'partial-results; organizations=1');
  }
  const rawEntries = Number(request.query.page ?? 1) === 1 ? github.rawListingEntries : [];
  response.json([...rawEntries, ...pageThreads.map(thread => createThreadPayload(github, thread))]);
}

function findMatchingThreads(github: FakeGitHub, { query }: Request): FakeThread[] {
  const { doneFilter } = github.options;
  const since = typeof query.since === 'string' ? Date.parse(query.since) : -Infinity;
  const indexedUntil = github.getTime() - (doneFilter === 'delayed' ? DONE_FILTER_DELAY_MS : 0);
  const matchesDoneFilter = ({ doneAt }: FakeThread): boolean =>
    doneFilter === 'ignored' ||
    query.is_done === undefined ||
    query.is_done === String(doneAt !== null && doneAt <= indexedUntil);
  return github.threads
    .filter(
      thread =>
        (query.all === 'true' || thread.unread) &&
        thread.updatedAt >= since &&
        matchesDoneFilter(thread),
    )
    .sort((first, second) => second.notifiedAt - first.notifiedAt);
}
