export interface FakeAccount {
  id: number;
  /** GraphQL spelling: an app's slug has no `[bot]` suffix. */
  login: string;
  restLogin: string;
  type: 'User' | 'Bot';
}

let nextAccountId = 1000;

export function createUser(login: string): FakeAccount {
  return { id: nextAccountId++, login, restLogin: login, type: 'User' };
}

export function createApp(slug: string, overrides: Partial<FakeAccount> = {}): FakeAccount {
  return { id: nextAccountId++, login: slug, restLogin: `${slug}[bot]`, type: 'Bot', ...overrides };
}

/** Invented people. */
export const users = {
  viewer: createUser('sam-dev'),
  mara: createUser('mara-v'),
  tomas: createUser('tomas-k'),
  ines: createUser('ines-r'),
  yuki: createUser('yuki-o'),
  noor: createUser('noor-a'),
  felix: createUser('felix-brandt'),
};

export const agents = {
  copilot: createApp('copilot-swe-agent', { id: 198982749, restLogin: 'Copilot' }),
  claude: createApp('claude'),
  devin: createApp('devin-ai-integration'),
  cursor: createApp('cursor'),
};

export const bots = {
  actions: createApp('github-actions'),
  codecov: createApp('codecov'),
  coderabbit: createApp('coderabbitai'),
  copilotReviewer: createApp('copilot-pull-request-reviewer', { id: 175728472 }),
  dependabot: createApp('dependabot'),
  gitguardian: createApp('gitguardian'),
  renovate: createApp('renovate'),
  snyk: createUser('snyk-bot'),
  stale: createApp('stale'),
  vercel: createApp('vercel'),
};
