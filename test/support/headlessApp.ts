import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { createGitHubClient } from '../../src/services/github/createGitHubClient';
import { getStore, type AppStore } from '../../src/store/createStore';
import { launchApp } from '../../src/store/session/launchApp';
import { defineBackgroundSync } from '../../src/store/sync/defineBackgroundSync';
import { refreshInbox } from '../../src/store/sync/refreshInbox';
import {
  selectNotification,
  selectNotifications,
} from '../../src/store/threads/notificationSelectors';
import { toggleThreads } from '../../src/store/threads/toggleThreads';
import { clock, environment, findRequests, MINUTE, SECOND } from './environment';

// Drives the store, sync and database without React.

export let store: AppStore;

/** Does what the app's entry point does before React renders. */
export function startProcess() {
  const services = environment.startProcess();
  defineBackgroundSync(services);
  store = getStore(services);
}

export function startLaunch() {
  startProcess();
  return store.dispatch(launchApp());
}

export async function relaunchApp() {
  await startLaunch();
  await environment.waitUntilIdle();
}

export async function launchConnectedApp() {
  const accessToken = await storeConnectedAccount(environment);
  await relaunchApp();
  return accessToken;
}

export async function runManualSync() {
  await store.dispatch(refreshInbox());
  await environment.waitUntilIdle();
}

export async function advanceClock(durationMs) {
  clock.advance(durationMs);
  await environment.waitUntilIdle();
}

export function startToggle(thread, name, fields = {}) {
  return store.dispatch(toggleThreads([thread.id], { name, ...fields }));
}

export async function toggleThread(thread, name, fields = {}) {
  await startToggle(thread, name, fields);
  await environment.waitUntilIdle();
}

/** Advances the clock in steps of one second, which is the pace of the mutation queue. */
export async function advanceSeconds(secondCount) {
  for (let elapsedSec = 0; elapsedSec < secondCount; elapsedSec++) {
    await advanceClock(SECOND);
  }
}

/** Advances the clock by the default sync interval. */
export function waitForPoll() {
  return advanceClock(5 * MINUTE);
}

/** Resolves when the server has computed `count` matching responses, delivered or held. */
export async function waitForResponses(matcher, count = 1) {
  await waitUntil(
    () => findRequests(matcher).filter(request => request.status !== null).length >= count,
  );
}

export async function waitUntil(isConditionMet, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!isConditionMet()) {
    if (Date.now() > deadline) {
      throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${isConditionMet}`);
    }
    await waitForImmediate();
  }
}

export function getNotification(thread) {
  return selectNotification(store.getState(), thread.id);
}

export function getNotifications() {
  return selectNotifications(store.getState());
}

/** The GitHub client of a new process that has no store or session. */
export function createStandaloneClient() {
  return createGitHubClient(environment.startProcess(), {
    signal: new AbortController().signal,
    onSessionExpired: jest.fn(),
  });
}
