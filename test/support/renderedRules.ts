import { screen } from '@testing-library/react-native';
import { launchConnectedApp, pressControl } from './renderedApp';

export const PRESET_NAMES = [
  'Minor dependency updates',
  'Trivial review suggestions',
  'High-risk findings',
];

export async function openRules() {
  await launchConnectedApp();
  await pressControl('Rules');
}

export async function openNewRule() {
  await openRules();
  await pressControl('New rule');
}

/** The names on the Rules screen, from top to bottom. */
export function getRuleNames() {
  return screen.queryAllByRole('switch').map(element => element.props.accessibilityLabel);
}
