import type { IncomingHttpHeaders } from 'node:http';

/** A number is an HTTP status with a JSON error body. Only `lostResponse` applies the request. */
export type FaultKind =
  | number
  | 'rateLimit'
  | 'secondaryRateLimit'
  | 'timeout'
  | 'queryAborted'
  | 'connectionReset'
  | 'lostResponse'
  | 'captivePortal'
  | 'truncatedJson';

export interface RecordedRequest {
  /** For example `PATCH /api/notifications/threads/1`. Patterns are matched against it. */
  line: string;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Null until the response is computed. */
  status: number | null;
  responseByteCount: number;
  /** Length of the longest sequence of non-overlapping requests that ends with this one. */
  chainLength: number;
}

type RequestMatcher = RegExp | ((request: RecordedRequest) => boolean);

interface Fault {
  matcher: RequestMatcher;
  kind: FaultKind;
  remainingCount: number;
}

interface Hold {
  matcher: RequestMatcher;
  released: Promise<void>;
}

/** Records requests, and fails or delays them on demand. */
export class TrafficControl {
  requests: RecordedRequest[] = [];
  latencyMs = 0;
  inFlightCount = 0;
  maxInFlightCount = 0;
  /** The greatest `chainLength` of an answered request. */
  completedChainLength = 0;
  /** Runs before each request is handled, to change the server's state between two requests. */
  onRequest: ((request: RecordedRequest) => void) | null = null;
  private faults: Fault[] = [];
  private readonly holds = new Set<Hold>();

  findRequests(matcher: RequestMatcher): RecordedRequest[] {
    return this.requests.filter(request => matchesRequest(matcher, request));
  }

  addFault(matcher: RequestMatcher, kind: FaultKind, count: number = Infinity): void {
    this.faults.push({ matcher, kind, remainingCount: count });
  }

  clearFaults(): void {
    this.faults = [];
  }

  consumeFault(request: RecordedRequest): FaultKind | undefined {
    const fault = this.faults.find(
      ({ matcher, remainingCount }) => remainingCount > 0 && matchesRequest(matcher, request),
    );
    if (fault) {
      fault.remainingCount -= 1;
    }
    return fault?.kind;
  }

  /** Matching responses are computed at once, and delivered when the returned function is called. */
  holdResponses(matcher: RequestMatcher): () => void {
    let release = (): void => undefined;
    const hold = { matcher, released: new Promise<void>(resolve => (release = resolve)) };
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      release();
    };
  }

  async waitForHolds(request: RecordedRequest): Promise<void> {
    await Promise.all(
      [...this.holds]
        .filter(hold => matchesRequest(hold.matcher, request))
        .map(hold => hold.released),
    );
  }
}

function matchesRequest(matcher: RequestMatcher, request: RecordedRequest): boolean {
  return typeof matcher === 'function' ? matcher(request) : matcher.test(request.line);
}
