import { uniq } from 'es-toolkit';
import {
  GRAPHQL_REQUEST,
  LIST_REQUEST,
  MUTATION_REQUEST,
  THREAD_REQUEST,
} from '../../dev/github/requestMatchers';
import { storeConnectedAccount } from '../../dev/services/storeConnectedAccount';
import { getAvailableToggles } from '../../src/components/toggles/availableToggles';
import { createTemplateDraft, TEMPLATE_IDS } from '../../src/rules/templates';
import { readSyncState } from '../../src/services/database/syncStateRepository';
import { getStore } from '../../src/store/createStore';
import { saveRule, setRuleEnabled } from '../../src/store/rules/ruleThunks';
import { launchApp } from '../../src/store/session/launchApp';
import { refreshInbox } from '../../src/store/sync/refreshInbox';
import { selectNotification } from '../../src/store/threads/notificationSelectors';
import { toggleThreads } from '../../src/store/threads/toggleThreads';
import { undoToastAction } from '../../src/store/toast/toastThunks';
import { ThreadModel } from './ThreadModel';

const HOUR = 3_600_000;
const MIN_RECOVERY_ROUNDS = 3;
const MAX_RECOVERY_ROUNDS = 60;

const FAULT_TARGETS = {
  listing: LIST_REQUEST,
  thread: THREAD_REQUEST,
  graphql: GRAPHQL_REQUEST,
  mutation: MUTATION_REQUEST,
};

/** Runs the app without React. Each step of a scenario calls the method that its `type` names. */
export class Simulation {
  models = [];

  constructor(environment) {
    this.environment = environment;
  }

  async startScenario(threadKinds) {
    threadKinds.forEach(kind => this.addThread({ kind }));
    await this.runStep({ type: 'reconnectAccount' });
  }

  async runStep(step) {
    await this[step.type](step);
    await this.environment.waitUntilIdle();
    if (this.isTerminated) {
      await this.runStep({ type: 'startAppProcess' });
    }
  }

  /** Clears every fault, advances the clock until the queue and the snoozes have ended, and syncs. */
  async recoverFromFaults() {
    this.environment.onStatement = null;
    this.environment.github.traffic.clearFaults();
    await this.runStep({ type: 'setAppStatus', status: 'active' });
    await this.runStep({ type: 'setOnline', isOnline: true });
    for (let round = 0; round < MAX_RECOVERY_ROUNDS; round++) {
      if (round >= MIN_RECOVERY_ROUNDS && this.store.getState().sync.pendingCount === 0) {
        break;
      }
      await this.runStep({ type: 'advanceClock', durationSec: 4000 });
      await this.runStep({ type: 'reconnectAccount' });
    }
    await this.runStep({ type: 'advanceClock', durationSec: 4000 });
    await this.runStep({ type: 'requestManualSync' });
  }

  getNotification(model) {
    return selectNotification(this.store.getState(), model.thread.id);
  }

  getModel(threadIndex) {
    return this.models[threadIndex % this.models.length];
  }

  startAppProcess() {
    this.isTerminated = false;
    this.services = this.environment.startProcess();
    const store = getStore(this.services);
    let previousToast = null;
    store.subscribe(() => {
      const toast = store.getState().toast.current;
      if (toast !== previousToast && toast?.kind === 'error') {
        this.recordReportedReverts();
      }
      previousToast = toast;
    });
    this.store = store;
    store.dispatch(launchApp());
  }

  /** One toast reports all the reverts that are stored when it appears. */
  async recordReportedReverts() {
    const { unreportedReverts } = await readSyncState(this.environment.connection);
    for (const { kind, title } of unreportedReverts) {
      this.models.find(({ thread }) => thread.subject.title === title).recordRevert(kind);
    }
  }

  async reconnectAccount() {
    if (this.store?.getState().session.status !== 'active') {
      this.environment.terminateProcess();
      await storeConnectedAccount(this.environment);
      this.startAppProcess();
    }
  }

  async applyToggle({ name, threadIndexes }) {
    const models = uniq(threadIndexes.map(index => this.getModel(index))).filter(model =>
      isToggleAvailable(name, this.getNotification(model)),
    );
    if (models.length === 0) {
      return;
    }
    const previousToast = this.store.getState().toast.current;
    models.forEach(model => model.recordToggle(name, this.getNotification(model)));
    const until = this.environment.clock.getTime() + HOUR;
    const pendingToggle = this.store.dispatch(
      toggleThreads(
        models.map(({ thread }) => thread.id),
        { name, until },
      ),
    );
    const toast = this.store.getState().toast.current;
    this.lastToggle = { name, models, toast: toast !== previousToast && toast };

    const isStored = await Promise.race([
      pendingToggle.then(() => true),
      this.environment.waitUntilIdle(),
    ]);
    if (!isStored) {
      models.forEach(model => model.markToggleUnknown(name));
    }
  }

  undoToggle() {
    if (!this.lastToggle?.toast || this.lastToggle.toast !== this.store.getState().toast.current) {
      return;
    }
    const { name, models } = this.lastToggle;
    models.forEach(model => model.recordUndo(name, this.getNotification(model)));
    this.store.dispatch(undoToastAction());
  }

  addTemplate({ templateIndex }) {
    const templateId = TEMPLATE_IDS[templateIndex];
    this.store.dispatch(saveRule(templateId, createTemplateDraft(templateId)));
  }

  switchRule({ ruleIndex }) {
    const { rules } = this.store.getState();
    const rule = rules[ruleIndex % rules.length];
    this.store.dispatch(setRuleEnabled(rule.id, !rule.enabled));
  }

  addThread({ kind }) {
    this.models.push(new ThreadModel(this.environment.github, kind));
  }

  addActivity({ threadIndex, activity }) {
    this.getModel(threadIndex).addActivity(activity);
  }

  readOnWeb({ threadIndex }) {
    const model = this.getModel(threadIndex);
    model.readOnWeb(this.getNotification(model) !== undefined);
  }

  markDoneOnWeb({ threadIndex }) {
    this.getModel(threadIndex).markDoneOnWeb();
  }

  requestManualSync() {
    this.store.dispatch(refreshInbox());
  }

  advanceClock({ durationSec }) {
    this.environment.clock.advance(durationSec * 1000);
  }

  setClock({ offsetMin }) {
    this.environment.clock.offsetMs = offsetMin * 60_000;
  }

  setOnline({ isOnline }) {
    this.environment.device.isOnline.set(isOnline);
  }

  setAppStatus({ status }) {
    this.environment.device.appStatus.set(status);
  }

  addFault({ target, fault, count }) {
    this.environment.github.traffic.addFault(FAULT_TARGETS[target], fault, count);
  }

  /** Every request of the next five minutes times out. */
  async timeOutRequests() {
    const { defaults } = this.services.httpClient;
    const normalTimeoutMs = defaults.timeout;
    // The header also identifies a request that the server reads after the client's timeout.
    this.environment.github.traffic.addFault(
      request => 'x-unanswered' in request.headers,
      'timeout',
    );
    defaults.headers.common['X-Unanswered'] = 'true';
    defaults.timeout = 5;
    this.advanceClock({ durationSec: 300 });
    await this.environment.waitUntilIdle();
    delete defaults.headers.common['X-Unanswered'];
    defaults.timeout = normalTimeoutMs;
  }

  revokeToken() {
    this.environment.github.authorization.revokeAllTokens();
  }

  /** Terminates the process between two SQL statements of a later step. */
  scheduleTermination({ statementCount }) {
    let remainingCount = statementCount;
    this.environment.onStatement = () => {
      if (remainingCount-- === 0) {
        this.isTerminated = true;
        this.environment.terminateProcess();
      }
    };
  }
}

function isToggleAvailable(toggleName, notification) {
  return (
    notification !== undefined &&
    Object.values(getAvailableToggles([notification])).includes(toggleName)
  );
}
