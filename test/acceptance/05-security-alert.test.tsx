import { screen } from '@testing-library/react-native';
import { bots } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { launchConnectedApp } from '../support/renderedApp';
import { getRow, selectLane } from '../support/renderedInbox';

const TITLE = '[High] Prototype pollution';

beforeEach(async () => {
  github.addThread({ title: TITLE, author: bots.snyk });
  github.addThread({ title: 'Newer bot item', author: bots.renovate });
  await launchConnectedApp();
  await selectLane('Bots');
});

test('pins a high-severity finding at the top of Bots', () => {
  expect(screen.getAllByLabelText(/^Unread, /)[0]).toHaveTextContent(TITLE, { exact: false });
  expect(getRow('Newer bot item')).toBeOnTheScreen();
});

test('shows a banner for the finding', () => {
  expect(screen.getByText('1 new security alert')).toBeOnTheScreen();
});
