import { screen } from '@testing-library/react-native';
import { enterText, launch, press } from '../support/renderedApp';
import { getRuleNames, openNewRule, PRESET_NAMES } from '../support/renderedRules';

beforeEach(async () => {
  await openNewRule();
  await enterText('Name', 'Deploy previews');
  await enterText('Condition', 'actor ==');
  await press('Save');
});

test('shows the column of the parse error', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Column 9: add a value after ==');
});

test('does not save the rule', async () => {
  await launch();
  await press('Rules');

  expect(getRuleNames()).toEqual(PRESET_NAMES);
});
