import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { FakeGitHub } from '../github/FakeGitHub';
import { API_REQUEST } from '../github/requestMatchers';
import type { ControlCommand, ServerStatus } from '../preview/sendControlCommand';
import { addNewActivity } from '../seed/addNewActivity';
import { seedInbox } from '../seed/seedInbox';
import { ThreadGenerator } from '../seed/ThreadGenerator';

const PREVIEW_LATENCY_MS = 120;

/** The preview's fake GitHub, and the commands through which the page's controls change it. */
export class PreviewGitHub {
  readonly github = new FakeGitHub({ getTime: () => Date.now() + this.clockOffsetMs });
  private clockOffsetMs = 0;
  private activityCount = 0;
  private serverId = '';

  constructor() {
    this.reset();
  }

  private reset(): void {
    const { github } = this;
    this.serverId = randomUUID();
    this.activityCount = 0;
    this.clockOffsetMs = 0;
    github.reset();
    github.traffic.latencyMs = PREVIEW_LATENCY_MS;
    seedInbox(github);
  }

  createControlRoutes(): Router {
    const { github } = this;
    const commands: Record<ControlCommand, (amount: number) => unknown> = {
      status: () => undefined,
      'new-activity': () => addNewActivity(github, this.activityCount++),
      'add-threads': threadCount =>
        new ThreadGenerator(github, github.threads.length).addThreads(threadCount),
      'expire-token': () => github.authorization.revokeAllTokens(),
      'rate-limit': () => github.traffic.addFault(API_REQUEST, 'rateLimit', 1),
      'server-error': () => github.traffic.addFault(API_REQUEST, 503, 1),
      'advance-clock': durationMs => (this.clockOffsetMs += durationMs),
      reset: () => this.reset(),
    };
    const router = Router();
    for (const [name, runCommand] of Object.entries(commands)) {
      router.post(`/${name}`, (request, response) => {
        runCommand(Number(request.query.amount));
        const status: ServerStatus = { serverId: this.serverId, time: github.getTime() };
        response.json(status);
      });
    }
    return router;
  }
}
