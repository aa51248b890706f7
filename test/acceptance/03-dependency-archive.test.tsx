import { bots } from '../../dev/github/accounts';
import { github } from '../support/environment';
import { launchConnectedApp } from '../support/renderedApp';
import { getRow, queryRow, selectFilter, selectLane } from '../support/renderedInbox';

const TITLE = 'Bump lodash from 4.17.20 to 4.17.21';

test("lists Dependabot's patch update only under Archived, with the rule's chip", async () => {
  github.addThread({ title: TITLE, author: bots.dependabot });

  await launchConnectedApp();

  await selectLane('Bots');
  expect(queryRow(TITLE)).toBeNull();
  await selectFilter('Archived');
  expect(getRow(TITLE)).toHaveTextContent(/Minor dependency updates/);
});
