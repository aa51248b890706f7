import { screen } from '@testing-library/react-native';
import { github } from './environment';
import { enterText, pressControl } from './renderedApp';
import { pullToRefresh } from './renderedInbox';

const TOKEN_LABEL = 'Personal access token (classic)';

export function queryWelcome() {
  return screen.queryByRole('heading', { name: 'Trilane' });
}

export async function confirmDisconnect() {
  await pressControl('Disconnect and delete data');
  await pressControl('Delete everything');
}

export async function disconnectInSettings() {
  await pressControl('Settings');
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
  await pressControl('Connect');
}

export async function connectWithToken(token = github.authorization.issuePersonalToken()) {
  await pressControl('Use a personal access token');
  await submitToken(token);
  return token;
}
