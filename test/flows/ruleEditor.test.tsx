import { fireEvent, screen } from '@testing-library/react-native';
import { bots, users } from '../../dev/github/accounts';
import { FIELD_NAMES } from '../../src/rules/fields';
import { device, github, rejectSqlStatements } from '../support/environment';
import { enterText, pressControl } from '../support/renderedApp';
import { getRow, selectLane } from '../support/renderedInbox';
import { getRuleNames, openNewRule, openRules, PRESET_NAMES } from '../support/renderedRules';

const RULE_NAME = 'API repository';

function getConditionInput() {
  return screen.getByLabelText('Condition');
}

async function fillNewRule() {
  await openNewRule();
  await enterText('Name', RULE_NAME);
  await enterText('Condition', 'repo == “Acme/API”');
}

describe('Save', () => {
  test('appends a new rule', async () => {
    await fillNewRule();

    await pressControl('Save');

    expect(getRuleNames()).toEqual([...PRESET_NAMES, RULE_NAME]);
  });

  test('keeps an edited rule at its index', async () => {
    await openRules();
    await pressControl(/^Minor dependency updates, /);
    await enterText('Name', RULE_NAME);

    await pressControl('Save');

    expect(getRuleNames()).toEqual([RULE_NAME, ...PRESET_NAMES.slice(1)]);
  });

  test('moves matches to the selected lane', async () => {
    github.addThread({ title: 'Add retries' });
    await fillNewRule();
    await pressControl('Move to lane', 'radio');
    await pressControl('AI', 'radio');

    await pressControl('Save');

    await pressControl('Back');
    await selectLane('AI');
    expect(getRow('Add retries')).toBeOnTheScreen();
  });

  test('asks for a missing name', async () => {
    await fillNewRule();
    await enterText('Name', '  ');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this rule a name');
  });

  test.each([
    ['Alert', 'granted'],
    ['Archive', 'undetermined'],
  ])('with the action %s leaves notification permission %s', async (actionName, expected) => {
    await fillNewRule();
    await pressControl(actionName, 'radio');

    await pressControl('Save');

    expect(device.alertNotifier.permission).toBe(expected);
  });

  test('keeps the draft when the rule cannot be stored', async () => {
    await fillNewRule();
    rejectSqlStatements('SQLITE_FULL');

    await pressControl('Save');

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(RULE_NAME);
  });
});

describe('Test', () => {
  test('shows the match count and the first five matches', async () => {
    for (let index = 0; index < 7; index++) {
      github.addThread();
    }
    github.addThread({ repo: 'acme/web' });
    await fillNewRule();

    await pressControl('Test');

    expect(screen.getByRole('heading', { name: '7 matches' })).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')).toHaveLength(5);
  });

  test('reports the skipped matches', async () => {
    github.addThread();
    github.addThread().addComment(users.tomas, '@sam-dev ping');
    await fillNewRule();

    await pressControl('Test');

    expect(screen.getByText('1 match is skipped.')).toBeOnTheScreen();
    expect(screen.getByText('Skipped: mentions you')).toBeOnTheScreen();
  });

  test('finds the matches of a disabled rule', async () => {
    github.addThread({ title: 'Bump ky from 1.0.0 to 1.0.1', author: bots.dependabot });
    await openRules();
    await pressControl('Minor dependency updates', 'switch');
    await pressControl(/^Minor dependency updates, /);

    await pressControl('Test');

    expect(screen.getByRole('heading', { name: '1 match' })).toBeOnTheScreen();
  });
});

describe('the condition', () => {
  test('can be written with chips alone', async () => {
    github.addThread().addComment(bots.vercel);
    await openNewRule();

    for (const text of ['actor', '==', '"vercel[bot]"', 'and', 'state', 'in [', 'open', ']']) {
      await pressControl(`Insert ${text}`);
    }

    expect(getConditionInput()).toHaveDisplayValue('actor == "vercel[bot]" and state in [open]');
  });

  test('takes a chip at the cursor', async () => {
    await openNewRule();
    await enterText('Condition', 'bump ==  and security');
    fireEvent(getConditionInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 8, end: 8 } },
    });

    await pressControl('Insert patch');

    expect(getConditionInput()).toHaveDisplayValue('bump == patch and security');
  });

  test('is filled by a template', async () => {
    await openNewRule();
    await pressControl('Start from a template');

    await pressControl(/^Merged and closed/);

    expect(getConditionInput()).toHaveDisplayValue('state in [merged, closed]');
  });

  test('has help that lists every field', async () => {
    await fillNewRule();

    await pressControl('Fields and operators');

    expect(FIELD_NAMES.filter(field => screen.queryAllByText(field).length === 0)).toEqual([]);
  });
});

describe('unsaved edits', () => {
  test('remain after "Keep editing"', async () => {
    await fillNewRule();
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(RULE_NAME);
  });

  test('are dropped after "Discard changes"', async () => {
    await fillNewRule();
    await pressControl('Back');

    await pressControl('Discard changes');

    expect(getRuleNames()).toEqual(PRESET_NAMES);
  });

  test('need a confirmation before a template replaces them', async () => {
    await fillNewRule();
    await pressControl('Start from a template');

    await pressControl(/^Merged and closed/);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('closes without a confirmation when nothing was edited', async () => {
  await openNewRule();

  await pressControl('Back');

  expect(getRuleNames()).toEqual(PRESET_NAMES);
});
