import { screen } from '@testing-library/react-native';
import { device, github, MINUTE } from '../support/environment';
import {
  advanceClock,
  getRow,
  launchConnected,
  perform,
  pullToRefresh,
  selectFilter,
  swipeAndPress,
} from '../support/renderedApp';

test('queues an archive offline and sends it after reconnecting', async () => {
  const thread = github.addThread({ title: 'Retry payments' });
  await launchConnected();
  await perform(() => device.isOnline.set(false));
  await swipeAndPress(thread, 'Archive');
  await advanceClock(MINUTE);
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  expect(thread.done).toBe(false);

  await perform(() => device.isOnline.set(true));

  expect(thread.done).toBe(true);
  await pullToRefresh();
  await selectFilter('Archived');
  expect(getRow('Retry payments')).toBeOnTheScreen();
});
