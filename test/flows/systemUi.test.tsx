import { device, github, SECOND } from '../support/environment';
import { advanceClock, enterText, launchConnectedApp, pressControl } from '../support/renderedApp';
import { longPressRow, openRow } from '../support/renderedInbox';

const TITLE = 'Date picker loses focus';

function getFocusedTexts() {
  return device.focusedElements.map(element => element.props.children);
}

beforeEach(async () => {
  github.addThread({ type: 'Issue', title: TITLE });
  await launchConnectedApp();
});

test.each([
  ['Dark', 'dark'],
  ['Light', 'light'],
  ['System', 'system'],
])('the %s appearance sets the native color scheme to %s', async (name, expectedScheme) => {
  await pressControl('Settings');
  await pressControl(/^Appearance/);

  await pressControl(name, 'radio');

  expect(device.appearance).toBe(expectedScheme);
});

describe('the screen reader', () => {
  test('focuses the title of a sheet that opens', async () => {
    await openRow(TITLE);
    await advanceClock(SECOND);

    expect(getFocusedTexts()).toEqual(['Issue']);
  });

  test('focuses the title of a sheet that replaces another', async () => {
    await openRow(TITLE);
    await advanceClock(SECOND);

    await pressControl('Why is this here?');
    await advanceClock(SECOND);

    expect(getFocusedTexts()).toEqual(['Issue', 'Why is this here?']);
  });

  test('announces the selection count', async () => {
    await longPressRow(TITLE);
    await advanceClock(SECOND);

    expect(device.announcements).toEqual(['1 selected']);
  });

  test('announces only the error that remains when typing pauses', async () => {
    await pressControl('Rules');
    await pressControl('New rule');
    await enterText('Condition', 'actor');

    await enterText('Condition', 'actor ==');
    await advanceClock(SECOND);

    expect(device.announcements).toEqual([expect.stringMatching(/^Column 9: /)]);
  });
});
