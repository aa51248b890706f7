import { escape } from 'es-toolkit';
import { Router } from 'express';
import { createHash } from 'node:crypto';
import type { FakeGitHub } from '../FakeGitHub';

const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif; }
  body { display: grid; min-height: 90vh; place-items: center; text-align: center; }
  main, form { display: grid; gap: 12px; width: min(320px, 90vw); overflow-wrap: anywhere; }
  h1, p { margin: 0; }
  small { opacity: 0.7; }
  input { min-width: 0; padding: 12px; font: 28px monospace; text-align: center; border: 1px solid gray; border-radius: 8px; }
  button { padding: 14px; font: inherit; font-weight: 600; border: 0; border-radius: 8px; cursor: pointer; }
  button[value='approved'] { background: #1f883d; color: white; }`;

/** The pages that the app opens in a browser, and avatars. */
export function createPageRoutes(github: FakeGitHub): Router {
  const router = Router();
  const { authorization } = github;

  router.get('/login/device', (_request, response) => {
    response.send(
      renderVerificationPage(
        `Signed in as ${github.viewer.login}.`,
        authorization.deviceCodes.at(-1)?.userCode ?? '',
      ),
    );
  });

  router.post('/login/device', (request, response) => {
    const userCode = String(request.body.user_code).trim().toUpperCase();
    const code = authorization.deviceCodes.find(candidate => candidate.userCode === userCode);
    if (!code) {
      response.send(renderVerificationPage('That code is not valid.', userCode));
      return;
    }
    code.status = request.body.decision === 'approved' ? 'approved' : 'denied';
    response.send(
      renderPage(
        code.status === 'approved' ? 'Device connected' : 'Access denied',
        '<p>Close this tab and return to Trilane.</p>',
      ),
    );
  });

  router.get('/settings/tokens/new', (request, response) => {
    const token = authorization.issuePersonalToken(String(request.query.scopes).split(','));
    response.send(renderPage('New personal access token', `<code>${token}</code>`));
  });

  router.get('/avatars/:login', (request, response) => {
    response.type('svg').send(renderAvatar(request.params.login));
  });

  router.get('/*path', (request, response) => {
    response.send(
      renderPage('On a phone, this opens', `<code>github.com${escape(request.url)}</code>`),
    );
  });

  return router;
}

function renderVerificationPage(message: string, userCode: string): string {
  return renderPage(
    'Authorize Trilane',
    `<p>${escape(message)}</p>
     <form method="post">
       <input name="user_code" aria-label="Code" value="${escape(userCode)}" />
       <button name="decision" value="approved">Authorize</button>
       <button name="decision" value="denied">Cancel</button>
     </form>`,
  );
}

function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width" />
    <link rel="icon" href="data:," /><title>${title}</title><style>${PAGE_STYLE}</style>
    <main><small>Stand-in for GitHub</small><h1>${title}</h1>${bodyHtml}</main></html>`;
}

function renderAvatar(login: string): string {
  const hue = createHash('sha256').update(login).digest().readUInt16BE() % 360;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="80" height="80" viewBox="0 0 80 80">
    <rect width="80" height="80" fill="hsl(${hue} 45% 40%)" />
    <text x="40" y="55" font-family="system-ui, sans-serif" font-size="42" font-weight="700"
      text-anchor="middle" fill="white">${escape(login.charAt(0).toUpperCase())}</text></svg>`;
}
