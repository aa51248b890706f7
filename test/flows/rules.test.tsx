import { fireEvent, screen } from '@testing-library/react-native';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { environment, github, rejectSqlStatements } from '../support/environment';
import { launchApp, pressControl, runAction } from '../support/renderedApp';
import { getRow, selectLane } from '../support/renderedInbox';
import { PATCH_UPDATE } from '../support/ruleFixtures';
import { getRuleNames, openRules, PRESET_NAMES } from '../support/renderedRules';

const [MINOR_UPDATES, TRIVIAL_REVIEWS, HIGH_RISK] = PRESET_NAMES;

function getRuleCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, `) });
}

async function relaunchIntoRules() {
  await launchApp();
  await pressControl('Rules');
}

test("shows a rule's expression, action and match count", async () => {
  addDependabotUpdate(github, PATCH_UPDATE);

  await openRules();

  expect(getRuleCard(MINOR_UPDATES)).toHaveTextContent(/bump in \[minor, patch\]Archive1 match$/);
});

test('returns the items of a disabled rule to Active at once', async () => {
  const thread = addDependabotUpdate(github, PATCH_UPDATE);
  await openRules();

  await pressControl(MINOR_UPDATES, 'switch');

  await pressControl('Back');
  await selectLane('Bots');
  expect(getRow(thread.subject.title)).toBeOnTheScreen();
});

test.each([
  ['moveUp', [TRIVIAL_REVIEWS, MINOR_UPDATES, HIGH_RISK]],
  ['moveDown', [MINOR_UPDATES, HIGH_RISK, TRIVIAL_REVIEWS]],
])('stores the order after the screen reader action %s', async (actionName, expectedNames) => {
  await openRules();

  await runAction(() =>
    fireEvent(getRuleCard(TRIVIAL_REVIEWS), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  await relaunchIntoRules();
  expect(getRuleNames()).toEqual(expectedNames);
});

test('offers no move past either end of the list', async () => {
  await openRules();

  const actionLabels = PRESET_NAMES.map(name =>
    getRuleCard(name).props.accessibilityActions.map(action => action.label),
  );

  expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
});

test('restores a deleted rule at its index on Undo', async () => {
  await openRules();
  await pressControl(`Delete ${TRIVIAL_REVIEWS}`);

  await pressControl('Undo');

  expect(getRuleNames()).toEqual(PRESET_NAMES);
});

test('does not create deleted presets again at the next launch', async () => {
  await openRules();
  for (const name of PRESET_NAMES) {
    await pressControl(`Delete ${name}`);
  }

  await relaunchIntoRules();

  expect(screen.getByText('No rules')).toBeOnTheScreen();
});

test('marks a stored rule that does not parse', async () => {
  await openRules();
  await environment.connection.execute(
    "UPDATE rules SET json = json_set(json, '$[0].expression', 'sender ==')",
  );

  await relaunchIntoRules();

  expect(getRuleCard(MINOR_UPDATES)).toHaveTextContent(/Not running/);
});

test('turns a switch back on when the change cannot be stored', async () => {
  await openRules();
  rejectSqlStatements('SQLITE_FULL');

  await pressControl(MINOR_UPDATES, 'switch');

  expect(screen.getByRole('switch', { name: MINOR_UPDATES })).toBeChecked();
  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
});
