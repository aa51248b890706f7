import { getAcceptedMutations, github } from '../support/environment';
import { launchConnectedApp } from '../support/renderedApp';
import { getRow, swipeRowRight } from '../support/renderedInbox';

test('toggles read and unread with two right swipes and one remote call', async () => {
  const thread = github.addThread({ title: 'Retry payments' });
  await launchConnectedApp();

  await swipeRowRight(thread);
  expect(getRow('Retry payments')).not.toHaveAccessibleName(/^Unread/);
  await swipeRowRight(thread);

  expect(getRow('Retry payments')).toHaveAccessibleName(/^Unread/);
  expect(getAcceptedMutations()).toEqual([`PATCH ${thread.id}`]);
});
