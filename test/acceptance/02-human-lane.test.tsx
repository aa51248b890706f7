import { screen } from '@testing-library/react-native';
import { users } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { launchApp, launchConnectedApp, setOnline } from '../support/renderedApp';
import { getRow } from '../support/renderedInbox';

test('shows a cached review request from a human in Humans', async () => {
  github.addThread({ title: 'Retry payments' }).requestReview(users.mara);
  await launchConnectedApp();
  await setOnline(false);

  await launchApp();

  expect(screen.getByRole('tab', { name: 'Humans, 1 unread' })).toBeSelected();
  expect(getRow('Retry payments')).toHaveTextContent(/mara-v · Review requested/);
});
