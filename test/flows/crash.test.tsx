import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { clock, github } from '../support/environment';
import { launchConnectedApp, pressControl } from '../support/renderedApp';
import { getRow } from '../support/renderedInbox';

test('returns to the inbox from the screen that a render error shows', async () => {
  github.addThread({ title: 'Retry payments' });
  await launchConnectedApp();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  const getTimeSpy = jest.spyOn(clock, 'getTime').mockImplementation(() => {
    throw new Error('The clock is unavailable.');
  });
  await pressControl('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getTimeSpy.mockRestore();

  await pressControl('Try again');

  expect(getRow('Retry payments')).toBeOnTheScreen();
});
