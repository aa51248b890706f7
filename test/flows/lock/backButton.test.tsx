import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressControl, runAction } from '../../support/renderedApp';
import {
  launchAndUnlockApp,
  lockAndFailPrompt,
  retryAndPassPrompt,
} from '../../support/renderedLock';

/** Returns a function that presses Android's back button, whose newest handler runs first. */
function simulateBackButton() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => runAction(() => [...handlers].reverse().some(handler => handler()));
}

describe('Android’s back button on the lock screen', () => {
  let exitApp;

  beforeEach(async () => {
    const pressBackButton = simulateBackButton();
    exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    await launchAndUnlockApp();
    await pressControl('Settings');
    await pressControl(/^Lock after/);
    await lockAndFailPrompt();
    await pressBackButton();
  });

  test('exits the app', () => {
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('does not close a sheet that the lock hides', async () => {
    await retryAndPassPrompt();

    expect(screen.getByRole('radio', { name: 'Immediately' })).toBeOnTheScreen();
  });
});
