import { bots } from '../../dev/github/accounts';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { CODERABBIT_NITPICK_REVIEW } from '../../dev/seed/botBodies';
import { getAcceptedMutations, github, MINUTE } from '../support/environment';
import { advanceClock, launchConnectedApp, pressControl } from '../support/renderedApp';
import { getRow, selectFilter, selectLane } from '../support/renderedInbox';

let update;

beforeEach(async () => {
  update = addDependabotUpdate(github, { name: 'zod', from: '3.22.4', to: '3.23.8' });
  github
    .addThread({ title: 'Log slow queries' })
    .addReview(bots.coderabbit, { body: CODERABBIT_NITPICK_REVIEW });
  await launchConnectedApp();
});

test('opens both archived and collapsed items from the footer', async () => {
  await pressControl('Rules cleared 2 items');

  expect(getRow(update.subject.title)).toBeOnTheScreen();
  expect(getRow('Log slow queries')).toBeOnTheScreen();
});

test("sends none of a rule's effects to GitHub", async () => {
  await advanceClock(MINUTE);

  expect(getAcceptedMutations()).toEqual([]);
});

test('marks the items that rules archived as done on request', async () => {
  await selectLane('Bots');
  await selectFilter('Archived');

  await pressControl('Mark 1 done on GitHub');
  await advanceClock(MINUTE);

  expect(getAcceptedMutations()).toEqual([`DELETE ${update.id}`]);
});
