import { startPreviewServer } from './startPreviewServer';

const DEFAULT_PORT = 8080;

// An explicit exit runs the handler that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer({ port: Number(process.env.PORT ?? DEFAULT_PORT), watchesFiles: true }).then(
  ({ url }) => console.log(`Trilane is running at ${url}`),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
