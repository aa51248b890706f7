import { startBundler } from './startBundler';
import { startPreviewServer } from './startPreviewServer';

const DEFAULT_PORT = 8080;

// An explicit exit runs the handler that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

async function startPreview(): Promise<void> {
  console.log('Building the preview. The first build takes about a minute.');
  const bundler = await startBundler({ watchesFiles: true });
  const server = await startPreviewServer(bundler.url, Number(process.env.PORT ?? DEFAULT_PORT));
  console.log(`Trilane is running at ${server.url}`);
}

startPreview().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
