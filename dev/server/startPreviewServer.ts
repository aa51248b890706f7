import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { getListeningPort } from '../getListeningPort';
import { createFakeGitHubApplication } from '../github/createFakeGitHubServer';
import { requireWithNode } from '../requireWithNode';
import { PreviewGitHub } from './PreviewGitHub';
import { startBundler } from './startBundler';

export interface PreviewServer {
  url: string;
  previewGitHub: PreviewGitHub;
  stop(): void;
}

interface PreviewOptions {
  /** 0 selects a free port. */
  port?: number;
  watchesFiles?: boolean;
}

/** Serves the page, the bundle and the fake GitHub from one loopback origin. */
export async function startPreviewServer({
  port = 0,
  watchesFiles = false,
}: PreviewOptions = {}): Promise<PreviewServer> {
  const previewGitHub = new PreviewGitHub();
  const bundler = await startBundler(watchesFiles);
  const application = express()
    .use('/github', createFakeGitHubApplication(previewGitHub.github))
    .use('/control', previewGitHub.createControlRoutes())
    .use(
      '/sqlite',
      express.static(path.dirname(requireWithNode.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'))),
    )
    .use(
      express.static(path.join(__dirname, '../preview/public')),
      express.static(path.join(__dirname, '../../assets')),
    )
    .use(createProxyMiddleware({ target: bundler.url, ws: true }));

  const server = createServer(application).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://localhost:${getListeningPort(server)}/`;
  previewGitHub.github.webUrl = `${url}github`;
  return {
    url,
    previewGitHub,
    stop() {
      bundler.stop();
      server.close().closeAllConnections();
    },
  };
}
