import { screen } from '@testing-library/react-native';
import { github } from './environment';
import { enterText, press } from './renderedApp';
import { pullToRefresh } from './renderedInbox';

const TOKEN_LABEL = 'Personal access token (classic)';

export function queryWelcome() {
  return screen.queryByRole('heading', { name: 'Trilane' });
}

export async function confirmDisconnect() {
  await press('Disconnect and delete data');
  await press('Delete everything');
}

export async function disconnectInSettings() {
  await press('Settings');
  await confirmDisconnect();
}

export function expireSession() {
  github.authorization.revokeAllTokens();
  return pullToRefresh();
}

export function getTokenInput() {
  return screen.getByLabelText(TOKEN_LABEL);
}

export async function submitToken(text) {
  await enterText(TOKEN_LABEL, text);
  await press('Connect');
}

export async function connectWithToken(token = github.authorization.issuePersonalToken()) {
  await press('Use a personal access token');
  await submitToken(token);
  return token;
}
