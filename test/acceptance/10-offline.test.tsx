import { screen } from '@testing-library/react-native';
import { github, MINUTE } from '../support/environment';
import { advanceClock, launchConnectedApp, setOnline } from '../support/renderedApp';
import { getRow, pressSwipeAction, pullToRefresh, selectFilter } from '../support/renderedInbox';

test('queues an archive offline and sends it after reconnecting', async () => {
  const thread = github.addThread({ title: 'Retry payments' });
  await launchConnectedApp();
  await setOnline(false);
  await pressSwipeAction(thread, 'Archive');
  await advanceClock(MINUTE);
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  expect(thread.done).toBe(false);

  await setOnline(true);

  expect(thread.done).toBe(true);
  await pullToRefresh();
  await selectFilter('Archived');
  expect(getRow('Retry payments')).toBeOnTheScreen();
});
