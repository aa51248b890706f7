import fc from 'fast-check';

const THREAD_KINDS = [
  'humanPullRequest',
  'ownPullRequest',
  'issue',
  'patchUpdate',
  'securityUpdate',
  'snykFinding',
];

// Few threads, so that most steps act on a thread that an earlier step changed.
const threadIndex = fc.nat(3);
const toggleName = fc.constantFrom(
  'read',
  'unread',
  'archive',
  'unarchive',
  'mute',
  'unmute',
  'snooze',
  'unsnooze',
);

function defineStep(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
  };
}

const step = fc.oneof(
  defineStep(8, 'applyToggle', { name: toggleName, threadIndexes: fc.tuple(threadIndex) }),
  defineStep(2, 'applyToggle', {
    name: toggleName,
    threadIndexes: fc.uniqueArray(threadIndex, { minLength: 2 }),
  }),
  defineStep(2, 'undoToggle'),
  defineStep(2, 'addTemplate', { templateIndex: fc.nat(7) }),
  defineStep(1, 'switchRule', { ruleIndex: fc.nat(7) }),
  defineStep(1, 'addThread', { kind: fc.constantFrom(...THREAD_KINDS) }),
  defineStep(8, 'addActivity', {
    threadIndex,
    activity: fc.constantFrom(
      'mention',
      'reviewRequest',
      'humanComment',
      'viewerComment',
      'botComment',
      'manyBotComments',
      'nitpickReview',
      'scannerComment',
      'push',
      'close',
    ),
  }),
  defineStep(2, 'readOnWeb', { threadIndex }),
  defineStep(1, 'markDoneOnWeb', { threadIndex }),
  defineStep(4, 'requestManualSync'),
  defineStep(5, 'advanceClock', { durationSec: fc.constantFrom(1, 5, 61, 300, 4000) }),
  defineStep(1, 'setClock', { offsetMin: fc.constantFrom(-60, 0, 60) }),
  defineStep(2, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(1, 'setAppStatus', { status: fc.constantFrom('active', 'background') }),
  defineStep(4, 'addFault', {
    target: fc.constantFrom('listing', 'thread', 'graphql', 'mutation'),
    fault: fc.constantFrom(
      500,
      504,
      422,
      'rateLimit',
      'secondaryRateLimit',
      'connectionReset',
      'lostResponse',
      'captivePortal',
    ),
    count: fc.integer({ min: 1, max: 4 }),
  }),
  defineStep(1, 'timeOutRequests'),
  defineStep(1, 'revokeToken'),
  defineStep(2, 'reconnectAccount'),
  defineStep(2, 'scheduleTermination', { statementCount: fc.nat(40) }),
);

const serverOptions = fc.record({
  filtersConditionalListing: fc.boolean(),
  hasLastModifiedWhenEmpty: fc.boolean(),
  doneFilter: fc.constantFrom('immediate', 'delayed', 'ignored'),
  doneClearsUnread: fc.boolean(),
  reasonPolicy: fc.constantFrom('priority', 'latest'),
  latestCommentUrlAfterPush: fc.constantFrom('null', 'subjectUrl'),
  tokensExpire: fc.boolean(),
  teamReviewer: fc.constantFrom('typename', 'error'),
});

export const scenarioArbitrary = fc.record({
  serverOptions,
  threadKinds: fc.array(fc.constantFrom(...THREAD_KINDS), { minLength: 1, maxLength: 3 }),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});
