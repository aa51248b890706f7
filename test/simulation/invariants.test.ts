import { memoize, pick } from 'es-toolkit';
import fc from 'fast-check';
import { NodeEnvironment } from '../../dev/services/NodeEnvironment';
import { getStateFilter, isHiddenByRule } from '../../src/triage/inbox/stateFilters';
import { isArchivedByUser } from '../../src/triage/threads/threadState';
import { scenarioArbitrary } from './scenarioArbitrary';
import { Simulation } from './Simulation';

const PARAMETERS = {
  numRuns: globalThis.SIMULATION_SEQUENCE_COUNT ?? 120,
  seed: Number(process.env.SIMULATION_SEED ?? 1),
};

/** The tests draw the same scenarios, so each scenario runs once. */
const runScenario = memoize(
  async ({ serverOptions, threadKinds, steps }) => {
    const environment = await NodeEnvironment.create(serverOptions);
    const simulation = new Simulation(environment);
    const observeThreads = () =>
      simulation.models.map(model => ({
        notification: simulation.getNotification(model),
        server: {
          ...pick(model.thread, ['updatedAt', 'unread', 'ignored']),
          done: model.thread.done,
        },
        model: model.createSnapshot(),
        hasOnlyPresets: simulation.store.getState().rules.every(rule => rule.isPreset),
      }));
    try {
      await simulation.startScenario(threadKinds);
      const observations = [];
      for (const step of steps) {
        await simulation.runStep(step);
        observations.push(...observeThreads());
      }
      await simulation.recoverFromFaults();
      // A thread that was done before the app first listed it is never cached.
      const finalObservations = observeThreads().filter(
        ({ notification, server }) => notification || !server.done,
      );
      return {
        finalObservations,
        // Until the app has listed a thread's latest activity, it cannot act on it.
        syncedObservations: [
          ...observations.filter(
            ({ notification, server }) => notification?.updatedAt === server.updatedAt,
          ),
          ...finalObservations,
        ],
        pendingCount: simulation.store.getState().sync.pendingCount,
      };
    } finally {
      await environment.close();
    }
  },
  { getCacheKey: JSON.stringify },
);

function checkScenarios(checkResult) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario =>
    checkResult(await runScenario(scenario), scenario.serverOptions),
  );
  return fc.assert(property, PARAMETERS);
}

test('a pending human request is in Humans under the presets', () =>
  checkScenarios(({ finalObservations }) => {
    const requestedItems = finalObservations.filter(({ model }) => model.lastRequestAt > 0);
    for (const { notification, model, hasOnlyPresets } of requestedItems) {
      const isMuteExpected =
        model.actions.mute?.seenAt >= model.lastRequestAt || model.hadMuteRevert;
      const isHiddenByTemplate = !hasOnlyPresets && isHiddenByRule(notification);

      expect(notification.lane).toBe('humans');
      expect(isMuteExpected || isHiddenByTemplate ? 'active' : getStateFilter(notification)).toBe(
        'active',
      );
    }
  }));

test('no preset or template hides a protected item', () =>
  checkScenarios(({ syncedObservations }) => {
    const protectedItems = syncedObservations.filter(
      ({ notification, model }) => model.isProtected || notification.alert,
    );

    expect(protectedItems.filter(({ notification }) => isHiddenByRule(notification))).toEqual([]);
  }));

test('every action reaches the server, is superseded, or is reverted with a message', () =>
  checkScenarios(({ finalObservations }) => {
    expect(finalObservations.flatMap(findLostActions)).toEqual([]);
  }));

test('app and server agree after the faults stop', () =>
  checkScenarios(({ finalObservations, pendingCount }, serverOptions) => {
    expect(pendingCount).toBe(0);
    expect(
      finalObservations.flatMap(observation => findDisagreements(observation, serverOptions)),
    ).toEqual([]);
  }));

function findLostActions({ notification, server, model }) {
  return Object.values(model.actions).filter(({ name, seenAt, enrichedAt, isReverted }) => {
    const hasLaterChange = Math.max(model.lastActivityAt, model.lastWebChangeAt) > seenAt;
    const isInterrupted = model.lastInterruptionAt > enrichedAt || notification.isAlertRaised;
    const isSatisfied = {
      read: !server.unread || model.lastActivityAt > seenAt,
      unread: !notification.read || hasLaterChange,
      archive:
        server.done || model.lastActivityAt > seenAt || model.lastInterruptionAt > enrichedAt,
      unarchive: !notification.archived || hasLaterChange,
      mute: server.ignored || isInterrupted,
      unmute: !server.ignored,
      snooze:
        notification.snoozedUntil === null &&
        (!notification.read || hasLaterChange || isInterrupted || 'read' in model.actions),
      unsnooze: notification.snoozedUntil === null,
      unknown: true,
    }[name];
    return !isSatisfied && !isReverted;
  });
}

function findDisagreements({ notification, server, model }, { doneFilter }) {
  const agreements = {
    muted:
      Boolean(notification.manualMuted) === server.ignored ||
      model.hadMuteRevert ||
      (!server.ignored && model.hadRequestEndedOnWeb),
    ...(server.done
      ? {
          // GitHub cannot undo "done", and a server that ignores `is_done` does not reveal it.
          done:
            isArchivedByUser(notification) ||
            notification.ignoresRemoteDone ||
            (doneFilter === 'ignored' && (model.lastWebChangeAt > 0 || 'mute' in model.actions)),
        }
      : {
          updatedAt: notification.updatedAt === server.updatedAt,
          enrichment: notification.enrichmentStatus === 'complete',
          read: notification.read === !server.unread || notification.manualRead === false,
          // Activity that was read on the web before a sync does not end an archive.
          notDone: !isArchivedByUser(notification) || (!server.unread && model.lastWebChangeAt > 0),
        }),
  };
  return Object.keys(agreements).filter(field => !agreements[field]);
}
