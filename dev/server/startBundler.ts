import { retry } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { getListeningPort } from '../getListeningPort';
import { requireWithNode } from '../requireWithNode';

const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true';

interface Bundler {
  url: string;
  stop(): void;
}

/** Starts Metro on a free port, and resolves once it has built the preview's bundle. */
export async function startBundler({ watchesFiles }: { watchesFiles: boolean }): Promise<Bundler> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const bundlerProcess = spawn(
    process.execPath,
    [requireWithNode.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        NODE_ENV: 'development',
        CI: String(!watchesFiles),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  let errorOutput = '';
  bundlerProcess.stderr.on('data', chunk => (errorOutput += chunk));
  const stop = (): void => {
    bundlerProcess.kill();
  };
  process.once('exit', stop);

  try {
    await retry(() => fetch(`${url}/status`), { retries: 240, delay: 250 });
    const response = await fetch(url + BUNDLE_PATH);
    const body = await response.text();
    if (!response.ok) {
      throw new Error(body);
    }
  } catch (error) {
    stop();
    throw new Error(`Metro did not build ${BUNDLE_PATH}.\n${errorOutput}`, { cause: error });
  }
  return { url, stop };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const port = getListeningPort(server);
  await once(server.close(), 'close');
  return port;
}
