import { screen } from '@testing-library/react-native';
import { enterText, launchApp, pressControl } from '../support/renderedApp';
import { getRuleNames, openNewRule, PRESET_NAMES } from '../support/renderedRules';

beforeEach(async () => {
  await openNewRule();
  await enterText('Name', 'Deploy previews');
  await enterText('Condition', 'actor ==');
  await pressControl('Save');
});

test('shows the column of the parse error', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Column 9: add a value after ==');
});

test('does not save the rule', async () => {
  await launchApp();
  await pressControl('Rules');

  expect(getRuleNames()).toEqual(PRESET_NAMES);
});
