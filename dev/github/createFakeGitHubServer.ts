import express, { type Express } from 'express';
import { once } from 'node:events';
import type { FakeGitHub } from './FakeGitHub';
import { getListeningPort } from '../getListeningPort';
import { createApiRoutes } from './routes/createApiRoutes';
import { createOAuthRoutes } from './routes/createOAuthRoutes';
import { createPageRoutes } from './routes/createPageRoutes';
import { createTrafficMiddleware } from './routes/createTrafficMiddleware';

export interface FakeGitHubServer {
  close(): Promise<void>;
}

/** The website at `/` and the API at `/api`. */
export function createFakeGitHubApplication(github: FakeGitHub): Express {
  return express()
    .disable('etag')
    .use(express.json({ limit: '1mb' }), express.urlencoded(), createTrafficMiddleware(github))
    .use('/api', createApiRoutes(github))
    .use('/login', createOAuthRoutes(github))
    .use(createPageRoutes(github));
}

/** Serves `github` on a free loopback port, and sets `github.webUrl`. */
export async function createFakeGitHubServer(github: FakeGitHub): Promise<FakeGitHubServer> {
  const server = createFakeGitHubApplication(github).listen(0, '127.0.0.1');
  await once(server, 'listening');
  github.webUrl = `http://127.0.0.1:${getListeningPort(server)}`;
  return {
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
