import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 6_500_000;

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds the release bundle of `platform`, compiles it to Hermes bytecode and checks both. */
function buildReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
    ],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources.filter(source =>
    /^\/?(dev|test|bench)\//.test(source.replace(process.cwd(), '')),
  );
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
  }

  const compilerPath = path.join(
    'node_modules/hermes-compiler/hermesc',
    COMPILER_PATHS[process.platform] ?? '',
  );
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const byteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`,
  );
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(buildReleaseBundle);
