import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { AxiosAdapter } from 'axios';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Services } from '../../src/types/services';
import type { SqlConnection } from '../../src/types/services/database';
import { createFakeGitHubServer, type FakeGitHubServer } from '../github/createFakeGitHubServer';
import { FakeGitHub } from '../github/FakeGitHub';
import type { FakeGitHubOptions } from '../github/model';
import { requireWithNode } from '../requireWithNode';
import { createWasmConnection } from './createWasmConnection';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { InMemoryStorage } from './InMemoryStorage';

/** Wednesday, 9:41 in the local time zone. */
export const START_TIME = new Date(2027, 0, 13, 9, 41).getTime();

const sendWithNode: AxiosAdapter = requireWithNode('axios').getAdapter('http');

let sqliteModule: Promise<Sqlite3Static> | undefined;

/** A fake device and a fake GitHub server in one Node process, for tests and benchmarks. */
export class NodeEnvironment {
  readonly device: FakeDevice;
  /** Direct access to the device's database, outside any app process. */
  readonly connection: SqlConnection;
  /** Runs before each SQL statement of the app. */
  onStatement: ((sql: string) => void) | null = null;
  private appProcess = { isTerminated: false, requestCount: 0 };

  private constructor(
    readonly clock: FakeClock,
    readonly github: FakeGitHub,
    readonly sqliteDatabase: WasmDatabase,
    private readonly server: FakeGitHubServer,
  ) {
    this.connection = createWasmConnection(sqliteDatabase);
    this.device = new FakeDevice({
      clock,
      connection: this.connection,
      githubUrl: github.webUrl,
      httpAdapter: sendWithNode,
      keychainStorage: new InMemoryStorage(),
      settingsStorage: new InMemoryStorage(),
    });
  }

  static async create(options: Partial<FakeGitHubOptions> = {}): Promise<NodeEnvironment> {
    const clock = new FakeClock(START_TIME);
    const github = new FakeGitHub({ getTime: () => clock.getTrueTime() }, options);
    const sqlite = await loadSqlite();
    return new NodeEnvironment(
      clock,
      github,
      new sqlite.oo1.DB(':memory:'),
      await createFakeGitHubServer(github),
    );
  }

  /** Terminates the running app process, and returns the services of a new one. */
  startProcess(): Services {
    this.terminateProcess();
    const appProcess = { isTerminated: false, requestCount: 0 };
    this.appProcess = appProcess;
    // The code of a terminated process cannot be stopped, so its input and output never complete.
    const blockIfTerminated = (): Promise<void> | undefined =>
      appProcess.isTerminated ? new Promise(() => undefined) : undefined;

    return this.device.createServices({
      connection: {
        execute: async (sql, parameters) => {
          await blockIfTerminated();
          this.onStatement?.(sql);
          return appProcess.isTerminated
            ? new Promise(() => undefined)
            : this.connection.execute(sql, parameters);
        },
        deleteFile: async () => {
          await blockIfTerminated();
          await this.connection.deleteFile();
        },
      },
      async httpAdapter(config) {
        await blockIfTerminated();
        appProcess.requestCount += 1;
        return sendWithNode(config).finally(() => {
          appProcess.requestCount -= 1;
          return blockIfTerminated();
        });
      },
    });
  }

  /** Ends the app process as the system does: with no callback, and without its open transaction. */
  terminateProcess(): void {
    this.appProcess.isTerminated = true;
    this.clock.cancelAllTimers();
    this.device.removeAllListeners();
    // SAVEPOINT opens a transaction when there is none, so that ROLLBACK is valid in both cases.
    this.sqliteDatabase.exec('SAVEPOINT termination; ROLLBACK');
  }

  /** Resolves when the app has no request in flight, and so waits only for the user or the clock. */
  async waitUntilIdle(): Promise<void> {
    do {
      await waitForImmediate();
    } while (this.appProcess.requestCount > 0);
  }

  async close(): Promise<void> {
    this.terminateProcess();
    this.sqliteDatabase.close();
    await this.server.close();
  }
}

export function loadSqlite(): Promise<Sqlite3Static> {
  const initializeModule: () => Promise<Sqlite3Static> =
    requireWithNode('@sqlite.org/sqlite-wasm').default;
  sqliteModule ??= initializeModule();
  return sqliteModule;
}
