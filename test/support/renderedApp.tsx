import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { defineBackgroundSync } from '../../src/store/sync/defineBackgroundSync';
import type { Services } from '../../src/types/services';
import { clock, device, environment, github, SECOND } from './environment';

// Drives the rendered app. Each action resolves once the app is idle again.

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export let services: Services;
let renderResult;

afterEach(() => {
  renderResult = undefined;
});

/** Runs `action`, then waits for the requests that it starts and for those of the resulting effects. */
export async function runAction(action) {
  await act(async () => {
    await action();
    await environment.waitUntilIdle();
  });
  await act(() => environment.waitUntilIdle());
}

/** Starts a new app process without waiting for it. */
export function renderApp() {
  renderResult?.unmount();
  services = environment.startProcess();
  defineBackgroundSync(services);
  renderResult = render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

export async function launchApp() {
  renderApp();
  await runAction(() => undefined);
}

export async function launchConnectedApp() {
  const accessToken = await storeConnectedAccount(environment);
  await launchApp();
  return accessToken;
}

export function pressControl(name, role = 'button') {
  const element = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(element));
}

export function advanceClock(durationMs) {
  return runAction(() => clock.advance(durationMs));
}

export function fireDragGesture(gestureTestId, translation) {
  const event = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...translation };
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      event,
      { ...event, state: State.END },
    ]),
  );
}

/** Answers the newest device code as the user would in a browser, and waits for the next poll. */
export async function answerDeviceCode(status) {
  github.authorization.deviceCodes.at(-1).status = status;
  await advanceClock(5 * SECOND);
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export function setAppStatus(appStatus) {
  return runAction(() => device.appStatus.set(appStatus));
}

export function setOnline(isOnline) {
  return runAction(() => device.isOnline.set(isOnline));
}
