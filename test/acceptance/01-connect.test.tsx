import { seedInbox } from '../../dev/seed/seedInbox';
import { github } from '../support/environment';
import { answerDeviceCode, launchApp, pressControl } from '../support/renderedApp';
import { getRow, selectLane } from '../support/renderedInbox';
import { getRuleNames, PRESET_NAMES } from '../support/renderedRules';

beforeEach(async () => {
  seedInbox(github);
  await launchApp();
  await pressControl('Connect account');
  await answerDeviceCode('approved');
});

test.each([
  ['Humans', 'Retry card payments after a gateway timeout'],
  ['AI', 'Page through the audit log'],
  ['Bots', 'Redesign the billing page'],
])('fills the %s lane after the code is approved', async (laneName, title) => {
  await selectLane(laneName);

  expect(getRow(title)).toBeOnTheScreen();
});

test('lists the three presets under Rules', async () => {
  await pressControl('Rules');

  expect(getRuleNames()).toEqual(PRESET_NAMES);
});
