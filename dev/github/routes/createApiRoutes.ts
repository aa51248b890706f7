import { Router } from 'express';
import type { FakeGitHub } from '../FakeGitHub';
import { executeQuery } from '../graphql/executeQuery';
import { createConversationRoutes } from './createConversationRoutes';
import { createNotificationRoutes } from './createNotificationRoutes';
import { createSubjectRoutes } from './createSubjectRoutes';
import { createUserPayload } from './restPayloads';

export function createApiRoutes(github: FakeGitHub): Router {
  const router = Router();

  router.post('/credentials/revoke', (request, response) => {
    if (request.get('Authorization')) {
      response
        .status(403)
        .json({ message: 'This endpoint accepts only unauthenticated requests.' });
      return;
    }
    request.body.credentials.forEach((token: string) => github.authorization.revokeToken(token));
    response.status(202).json({});
  });

  router.use((request, response, next) => {
    const scopes = github.authorization.getScopes(
      request.get('Authorization')?.replace(/^Bearer /, '') ?? '',
    );
    if (!scopes) {
      response.status(401).json({ message: 'Bad credentials' });
      return;
    }
    response.set('X-OAuth-Scopes', scopes.join(', '));
    next();
  });

  router.get('/user', (_request, response) =>
    response.json(createUserPayload(github, github.viewer)),
  );
  router.post('/graphql', (request, response) => response.json(executeQuery(github, request.body)));
  router.use('/notifications', createNotificationRoutes(github));
  router.use('/repos/:owner/:name', createSubjectRoutes(github), createConversationRoutes(github));
  router.use((_request, response) => response.status(404).json({ message: 'Not Found' }));

  return router;
}
