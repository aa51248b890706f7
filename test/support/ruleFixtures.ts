import { readFileSync } from 'node:fs';
import path from 'node:path';

function readBody(name) {
  return readFileSync(path.join(__dirname, '../fixtures/markdown', `${name}.md`), 'utf8');
}

export const SNYK_FIX_BODY = readBody('snyk-fix');
export const RENOVATE_BODY = readBody('renovate-update');
export const DEPENDABOT_BODY = readBody('dependabot-version-update');
export const NITPICK_REVIEW = { body: readBody('coderabbit-nitpick-review') };
export const ACTIONABLE_REVIEW = {
  body: '**Actionable comments posted: 1**',
  comments: [{ body: readBody('coderabbit-inline-actionable') }],
};

export const PATCH_UPDATE = { name: 'lodash', from: '4.17.20', to: '4.17.21' };
export const SECURITY_UPDATE = { ...PATCH_UPDATE, isSecurityFix: true };

/** Opened under a person's login, with its severity only in the body. */
export const SNYK_FIX = {
  title: '[Snyk] Fix for 2 vulnerabilities',
  headBranch: 'snyk-fix-41d7',
  body: SNYK_FIX_BODY,
};
