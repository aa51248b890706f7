import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { getListeningPort } from '../getListeningPort';
import { createFakeGitHubApplication } from '../github/createFakeGitHubServer';
import { requireWithNode } from '../requireWithNode';
import { PreviewGitHub } from './PreviewGitHub';

interface PreviewServer {
  url: string;
  previewGitHub: PreviewGitHub;
  stop(): void;
}

/** Serves the page, the bundle and a fake GitHub from one loopback origin. Port 0 selects a free port. */
export async function startPreviewServer(
  bundlerUrl: string,
  port: number = 0,
): Promise<PreviewServer> {
  const previewGitHub = new PreviewGitHub();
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
    .use(createProxyMiddleware({ target: bundlerUrl, ws: true }));

  const server = createServer(application).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://localhost:${getListeningPort(server)}/`;
  previewGitHub.github.webUrl = `${url}github`;
  return {
    url,
    previewGitHub,
    stop() {
      server.close().closeAllConnections();
    },
  };
}
