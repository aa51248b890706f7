import { cloneDeep, omit, range } from 'es-toolkit';
import { bots, users } from '../../dev/github/accounts';
import { addDependabotUpdate } from '../../dev/seed/addDependabotUpdate';
import { CODERABBIT_NITPICK_REVIEW } from '../../dev/seed/botBodies';

const UPDATE = { name: 'ws', from: '8.17.0', to: '8.17.1' };

const THREAD_FACTORIES = {
  humanPullRequest: github => github.addThread().requestReview(users.mara, 'otherTeam'),
  ownPullRequest: github => github.addThread({ author: users.viewer }),
  issue: github => github.addThread({ type: 'Issue' }),
  patchUpdate: github => addDependabotUpdate(github, UPDATE),
  securityUpdate: github => addDependabotUpdate(github, { ...UPDATE, isSecurityFix: true }),
  snykFinding: github =>
    github.addThread({
      title: '[Snyk] Fix a high severity vulnerability',
      headBranch: 'snyk-fix-1',
    }),
};

const FIELD_BY_TOGGLE = {
  read: 'read',
  unread: 'read',
  archive: 'archive',
  unarchive: 'archive',
  mute: 'mute',
  unmute: 'mute',
  snooze: 'snooze',
  unsnooze: 'snooze',
};

/** The history of one thread, recorded independently of the app, for the invariants to check. */
export class ThreadModel {
  /** The user's latest toggle of each field: `{ name, seenAt, enrichedAt, isReverted }`. */
  actions = {};
  /** Server times of the unanswered human requests, by kind. */
  requestTimes = {};
  lastActivityAt = 0;
  /** Server time of the latest activity that may end a mute or a snooze. */
  lastInterruptionAt = 0;
  lastWebChangeAt = 0;
  wasEverArchived = false;
  /** GitHub does not list the mute state, so after a lost response and a refusal it is unknown. */
  hadMuteRevert = false;
  /** A request that ends on the web before a sync has unmuted the thread only on GitHub. */
  hadRequestEndedOnWeb = false;

  constructor(github, kind) {
    this.thread = THREAD_FACTORIES[kind](github);
    // A revert message names the title, so each title is unique.
    this.thread.subject.title += ` in /package${github.threads.length}`;
    this.isSecurityItem = kind === 'securityUpdate' || kind === 'snykFinding';
  }

  recordToggle(name, notification) {
    const seenAt = notification.updatedAt;
    const enrichedAt = notification.details?.completeUntil ?? 0;
    this.actions[FIELD_BY_TOGGLE[name]] = { name, seenAt, enrichedAt, isReverted: false };
    if (name === 'snooze') {
      delete this.actions.archive;
      delete this.actions.read;
    }
    if (name === 'archive') {
      this.dismissRequests(Math.max(seenAt, this.lastWebChangeAt));
    }
  }

  /** The process ended before the toggle was confirmed as stored, so either outcome is valid. */
  markToggleUnknown(name) {
    this.actions[FIELD_BY_TOGGLE[name]].name = 'unknown';
  }

  /** An undo restores an earlier state, which only the agreement of app and server checks. */
  recordUndo(name, notification) {
    this.markToggleUnknown(name);
    if (this.wasEverArchived) {
      this.dismissRequests(Math.max(notification.updatedAt, this.lastWebChangeAt));
    }
  }

  createSnapshot() {
    const lastRequestAt = Math.max(0, ...Object.values(this.requestTimes));
    const isOpen = this.thread.subject.state === 'open';
    return {
      ...cloneDeep(omit({ ...this }, ['thread'])),
      lastRequestAt,
      isProtected:
        'mention' in this.requestTimes || (isOpen && (lastRequestAt > 0 || this.isSecurityItem)),
    };
  }

  recordRevert(name) {
    const action = this.actions[FIELD_BY_TOGGLE[name]];
    if (action) {
      action.isReverted = true;
    }
    this.hadMuteRevert ||= FIELD_BY_TOGGLE[name] === 'mute';
  }

  addActivity(activity) {
    const { thread } = this;
    const isPullRequest = thread.subject.type === 'PullRequest';
    if (activity === 'viewerComment') {
      thread.addComment(users.viewer);
      this.endRequestsOnWeb();
      this.lastWebChangeAt = thread.updatedAt;
      return;
    }
    const activities = {
      mention: () => thread.addComment(users.tomas, '@sam-dev ping'),
      humanComment: () => thread.addComment(users.ines),
      botComment: () => thread.addComment(bots.codecov),
      manyBotComments: () => range(12).forEach(() => thread.addComment(bots.vercel)),
      scannerComment: () => thread.addComment(bots.gitguardian),
      close: () => thread.changeState(users.mara, isPullRequest ? 'merged' : 'closed'),
      ...(isPullRequest && {
        reviewRequest: () => thread.requestReview(users.tomas),
        nitpickReview: () => thread.addReview(bots.coderabbit, { body: CODERABBIT_NITPICK_REVIEW }),
        push: () => thread.pushCommit(users.mara),
      }),
    };
    if (!activities[activity]) {
      return;
    }
    activities[activity]();
    this.lastActivityAt = thread.updatedAt;
    this.isSecurityItem ||= activity === 'scannerComment';
    if (['mention', 'reviewRequest'].includes(activity)) {
      this.requestTimes[activity] = thread.updatedAt;
    }
    if (['mention', 'reviewRequest', 'humanComment'].includes(activity)) {
      this.lastInterruptionAt = thread.updatedAt;
    }
  }

  readOnWeb(isCached) {
    this.lastWebChangeAt = this.thread.markRead().lastReadAt;
    // Activity that was read before the app saw it is not new, so it neither counts nor ends an archive.
    if (!isCached || this.wasEverArchived) {
      this.endRequestsOnWeb();
    }
  }

  markDoneOnWeb() {
    this.lastWebChangeAt = this.thread.markDone().doneAt;
    this.wasEverArchived = true;
    this.endRequestsOnWeb();
  }

  endRequestsOnWeb() {
    this.hadRequestEndedOnWeb ||= Object.keys(this.requestTimes).length > 0;
    this.requestTimes = {};
  }

  dismissRequests(seenAt) {
    this.wasEverArchived = true;
    this.requestTimes = Object.fromEntries(
      Object.entries(this.requestTimes).filter(([, time]) => time > seenAt),
    );
  }
}
