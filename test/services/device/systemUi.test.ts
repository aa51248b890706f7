import { AccessibilityInfo, Appearance } from 'react-native';
import { systemUi } from '../../../src/services/device/systemUi';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('maps the appearance %s to the native color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('passes an announcement to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  systemUi.announceMessage('Archived');

  expect(announce).toHaveBeenLastCalledWith('Archived');
});
