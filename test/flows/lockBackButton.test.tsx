import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { perform, press } from '../support/renderedApp';
import { launchAndUnlock, lockAndFailPrompt, retryAndPassPrompt } from '../support/renderedLock';

/** Returns a function that presses Android's back button, whose newest handler runs first. */
function simulateBackButton() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => perform(() => [...handlers].reverse().some(handler => handler()));
}

test('Android’s back button leaves the locked app and changes nothing behind the lock', async () => {
  const pressBackButton = simulateBackButton();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launchAndUnlock();
  await press('Settings');
  await press(/^Lock after/);
  await lockAndFailPrompt();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
  await retryAndPassPrompt();
  expect(screen.getByRole('radio', { name: 'Immediately' })).toBeOnTheScreen();
});
