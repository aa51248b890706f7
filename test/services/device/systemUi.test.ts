import { Appearance } from 'react-native';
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
