import { bots } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { launchConnectedApp } from '../support/renderedApp';
import { getRow, selectLane } from '../support/renderedInbox';

const TITLE = 'Bump react from 17.0.2 to 18.2.0';

test("keeps Dependabot's major update active in Bots", async () => {
  github.addThread({ title: TITLE, author: bots.dependabot });

  await launchConnectedApp();

  await selectLane('Bots');
  expect(getRow(TITLE)).toHaveTextContent(/Major update/);
});
