import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { SystemUiContext } from '../../src/hooks/useSystemUi';
import { systemUi } from '../../src/services/device/systemUi';
import { environment, github, SECOND } from '../support/environment';
import { advanceClock, longPressRow, openRow, perform, press } from '../support/renderedApp';

const TITLE = 'Date picker loses focus';
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

function getFocusedTexts() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls
    .filter(([, eventType]) => eventType === 'focus')
    .map(([element]) => element.props.children);
}

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

function typeCondition(text) {
  return perform(() => fireEvent.changeText(screen.getByLabelText('Condition'), text));
}

beforeEach(async () => {
  jest.clearAllMocks();
  github.addThread({ type: 'Issue', title: TITLE });
  await storeConnectedAccount(environment);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <SystemUiContext value={systemUi}>
        <App services={environment.startProcess()} />
      </SystemUiContext>
    </SafeAreaProvider>,
  );
  await perform(() => undefined);
});

test.each([
  ['Dark', 'dark'],
  ['Light', 'light'],
  ['System', 'unspecified'],
])('the %s appearance sets the native color scheme to %s', async (name, expectedScheme) => {
  await press('Settings');
  await press(/^Appearance/);

  await press(name, 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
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

    await press('Why is this here?');
    await advanceClock(SECOND);

    expect(getFocusedTexts()).toEqual(['Issue', 'Why is this here?']);
  });

  test('announces the selection count', async () => {
    await longPressRow(TITLE);
    await advanceClock(SECOND);

    expect(getAnnouncements()).toEqual(['1 selected']);
  });

  test('announces only the error that remains when typing pauses', async () => {
    await press('Rules');
    await press('New rule');
    await typeCondition('actor');

    await typeCondition('actor ==');
    await advanceClock(SECOND);

    expect(getAnnouncements()).toEqual([expect.stringMatching(/^Column 9: /)]);
  });
});
