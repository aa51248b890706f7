import { screen } from '@testing-library/react-native';
import { users } from '../../dev/github/accounts';
import { device, github } from '../support/environment';
import { getRow, launch, launchConnected, perform } from '../support/renderedApp';

test('shows a cached review request from a human in Humans', async () => {
  github.addThread({ title: 'Retry payments' }).requestReview(users.mara);
  await launchConnected();
  await perform(() => device.isOnline.set(false));

  await launch();

  expect(screen.getByRole('tab', { name: 'Humans, 1 unread' })).toBeSelected();
  expect(getRow('Retry payments')).toHaveTextContent(/mara-v · Review requested/);
});
