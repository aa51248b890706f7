import type { Request, RequestHandler, Response } from 'express';
import { STATUS_CODES } from 'node:http';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { FakeGitHub } from '../FakeGitHub';
import type { FaultKind, RecordedRequest } from '../TrafficControl';

export const RATE_LIMIT_DURATION_SEC = 600;
export const RETRY_AFTER_SEC = 90;

/** Applies `github.traffic` to each request: recording, faults, latency and holds. */
export function createTrafficMiddleware(github: FakeGitHub): RequestHandler {
  const { traffic } = github;
  return (request, response, next) => {
    const record: RecordedRequest = {
      line: `${request.method} ${request.url}`,
      headers: request.headers,
      body: request.body,
      status: null,
      responseByteCount: 0,
      chainLength: traffic.completedChainLength + 1,
    };
    traffic.requests.push(record);
    traffic.inFlightCount += 1;
    traffic.maxInFlightCount = Math.max(traffic.maxInFlightCount, traffic.inFlightCount);
    response.on('close', () => (traffic.inFlightCount -= 1));
    traffic.onRequest?.(record);

    const sendNow = response.send.bind(response);
    response.send = (body?: string) => {
      record.status = response.statusCode;
      record.responseByteCount = Buffer.byteLength(body ?? '');
      void Promise.all([
        traffic.waitForHolds(record),
        traffic.latencyMs > 0 && waitForTimeout(traffic.latencyMs),
      ]).then(() => {
        traffic.completedChainLength = Math.max(traffic.completedChainLength, record.chainLength);
        sendNow(body);
      });
      return response;
    };
    response.set('Date', new Date(github.getTime()).toUTCString());

    const fault = traffic.consumeFault(record);
    if (fault === undefined) {
      next();
    } else if (fault === 'lostResponse') {
      request.socket.destroy();
      next();
    } else {
      sendFault(fault, request, response, github.getTime());
    }
  };
}

function sendFault(
  fault: Exclude<FaultKind, 'lostResponse'>,
  request: Request,
  response: Response,
  now: number,
): void {
  switch (fault) {
    case 'timeout':
      break;
    case 'queryAborted':
      response.json({ errors: [{ message: 'Something went wrong while executing your query.' }] });
      break;
    case 'connectionReset':
      request.socket.destroy();
      break;
    case 'captivePortal':
      response.type('html').send('<!doctype html><title>Sign in to Wi-Fi</title>');
      break;
    case 'truncatedJson':
      response.type('json').send('[{"id":"1","unread":tr');
      break;
    case 'secondaryRateLimit':
      response
        .status(403)
        .set('Retry-After', String(RETRY_AFTER_SEC))
        .json({ message: 'You have exceeded a secondary rate limit.' });
      break;
    case 'rateLimit': {
      const message = 'API rate limit exceeded';
      response.set({
        'X-RateLimit-Remaining': '0',
        'X-RateLimit-Reset': String(Math.floor(now / 1000) + RATE_LIMIT_DURATION_SEC),
      });
      if (request.path.endsWith('/graphql')) {
        response.json({ errors: [{ type: 'RATE_LIMITED', message }] });
      } else {
        response.status(403).json({ message });
      }
      break;
    }
    default:
      response.status(fault).json({ message: STATUS_CODES[fault] });
  }
}
